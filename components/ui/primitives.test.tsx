import { AppState, DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';
import { useAppLockStore } from '@/stores/appLockStore';
import { showToast } from '@/stores/toastStore';
import { renderScreen } from '@/test/support/renderScreen';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { Dialog } from './Dialog';
import { ScreenScrollView } from './Screen';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();

describe('a dialog', () => {
  const renderDialog = () => renderScreen(() => <Dialog isOpen title="Private" />);

  test('has a maximum height in points', async () => {
    await renderDialog();
    expect(screen.UNSAFE_getByType(PaperModal).props.contentContainerStyle.maxHeight).toEqual(expect.any(Number));
  });

  test.each([
    { isLockEnabled: true, appState: 'inactive', expectedCoverCount: 1 },
    { isLockEnabled: true, appState: 'active', expectedCoverCount: 0 },
    { isLockEnabled: false, appState: 'inactive', expectedCoverCount: 0 }
  ])(
    'has $expectedCoverCount covers while $appState if isLockEnabled is $isLockEnabled',
    async ({ isLockEnabled, appState, expectedCoverCount }) => {
      useAppLockStore.setState({ isEnabled: isLockEnabled });
      await renderDialog();
      await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
      expect(screen.queryAllByTestId('app-switcher-cover', { includeHiddenElements: true })).toHaveLength(
        expectedCoverCount
      );
    }
  );
});

describe('when the keyboard opens, a screen scrolled to 50', () => {
  const VIEWPORT_RECT = { top: 80, bottom: 300 };

  test.each([
    { name: 'scrolls a covered input into view', inputRect: { top: 280, bottom: 380 }, expectedCalls: [[{ y: 142 }]] },
    {
      name: 'keeps the top of a tall input in view',
      inputRect: { top: 180, bottom: 480 },
      expectedCalls: [[{ y: 150 }]]
    },
    { name: 'does not scroll for a visible input', inputRect: { top: 100, bottom: 200 }, expectedCalls: [] }
  ])('$name', async ({ inputRect, expectedCalls }) => {
    await renderScreen(() => <ScreenScrollView testID="page" />);
    const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
    scrollView.getNativeScrollRef.mockReturnValue({ contains: () => true, getBoundingClientRect: () => VIEWPORT_RECT });
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ getBoundingClientRect: () => inputRect });
    await fireEventAsync.scroll(screen.getByTestId('page'), { nativeEvent: { contentOffset: { y: 50 } } });

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
  });
});

describe('a toast', () => {
  test('clears the home indicator', async () => {
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 0, bottom: 34, left: 0 });
    await renderScreen(ToastHost);
    expect(screen.UNSAFE_getByType(Toaster).props.offset).toBe(118);
  });

  test('leaves the screen reachable for VoiceOver', async () => {
    await renderScreen(ToastHost);
    await act(async () => showToast({ message: 'Saved' }));
    expect(screen.UNSAFE_getByType(FullWindowOverlay).props.unstable_accessibilityContainerViewIsModal).toBe(false);
  });
});
