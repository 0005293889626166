import { AppState, BackHandler, Linking } from 'react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { deviceLock } from '@/services/deviceLock/deviceLock';
import { startAppLock, useAppLockStore } from '@/stores/appLockStore';
import { useSessionStore } from '@/stores/sessionStore';
import { registerTestServices, TEST_USER } from '@/test/support/testServices';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { ScreenStack } from '../ScreenStack';

import { AppLockGuard } from './AppLockGuard';

jest.mock('expo-screen-capture', () => ({ enableAppSwitcherProtectionAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn()
}));
jest.mock('../public/screens', () => {
  const { Text } = require('@/components/ui/Text');
  const { useIsSignedIn } = require('@/hooks/useSession');
  const PublicScreen = ({ route }) => <Text>{`${route.name} for a ${useIsSignedIn() ? 'user' : 'guest'}`}</Text>;
  return { PUBLIC_SCREENS: ['FirstAid', 'Help'].map((name) => ({ name, component: PublicScreen })) };
});

const EditorScreen = () => (
  <>
    <Text>Private entry</Text>
    <Dialog isOpen title="Private dialog" />
  </>
);
const TabsScreen = () => <Text>Private home</Text>;

const PRIVATE_SCREENS = [
  { name: 'JournalEditor', component: EditorScreen },
  { name: 'Tabs', component: TabsScreen }
];
const LINKING = { prefixes: ['leeward://'], config: { screens: { Tabs: 'today' } } };

const emitEvent = (emitter, event) =>
  act(async () => emitter.addEventListener.mock.calls.forEach(([, listener]) => listener(event)));
const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

const unlockWithPasscode = async () => {
  authenticateAsync.mockResolvedValueOnce({ success: true });
  await pressButton('Unlock');
};

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  getEnrolledLevelAsync.mockResolvedValue(1);
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  registerTestServices({ deviceLock }).storage.values.set('appLock', 'true');
  useSessionStore.setState({ token: 'test-token', user: TEST_USER });
  useAppLockStore.setState({ isEnabled: false, isLocked: false });
  await startAppLock();
  await renderAsync(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
      <AppLockGuard>
        <NavigationContainer linking={LINKING}>
          <ScreenStack screens={PRIVATE_SCREENS} />
        </NavigationContainer>
      </AppLockGuard>
    </QueryClientProvider>
  );
});

test('covers the app in the app switcher', () => {
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test('stays locked after a cancelled prompt', async () => {
  await pressButton('Unlock');
  expect(screen.queryByText(/Private/)).toBeNull();
});

test('shows the open screen after a passed prompt', async () => {
  await unlockWithPasscode();
  expect(screen.getByText('Private dialog')).toBeOnTheScreen();
});

test('hides the open screen and its dialog when the app goes to the background', async () => {
  await unlockWithPasscode();
  await emitEvent(AppState, 'background');
  expect(screen.queryByText('Private entry')).toBeNull();
  expect(screen.queryByText('Private dialog', { includeHiddenElements: true })).toBeNull();
});

test('Back on the lock screen leaves the app', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const backHandlers = BackHandler.addEventListener.mock.calls.map(([, handler]) => handler);
  backHandlers.findLast((handleBack) => handleBack());
  expect(exitApp).toHaveBeenCalled();
});

test("a notification's link opens its screen behind the lock", async () => {
  await emitEvent(Linking, { url: 'leeward://today' });
  expect(screen.getByText('Private home', { includeHiddenElements: true })).not.toBeVisible();
});

test.each([
  ['I need calm right now', 'FirstAid for a guest'],
  ['Talk to someone now', 'Help for a guest']
])('"%s" opens without private data while locked', async (buttonName, expectedText) => {
  await pressButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("unlocks if the device's passcode has been removed", async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);
  await pressButton('Unlock');
  expect(screen.getByText('Private dialog')).toBeOnTheScreen();
});
