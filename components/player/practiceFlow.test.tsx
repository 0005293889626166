import { impactAsync } from 'expo-haptics';
import { ChestScreen } from '@/components/chest/ChestScreen';
import { FirstAidNeedScreen } from '@/components/first-aid/FirstAidNeedScreen';
import { FirstAidScreen } from '@/components/first-aid/FirstAidScreen';
import { LibraryScreen } from '@/components/library/LibraryScreen';
import { Button } from '@/components/ui/Button';
import { startDownloadTracking } from '@/stores/downloadStore';
import { useNetworkStore } from '@/stores/networkStore';
import { endSession, updateSessionUser } from '@/stores/sessionStore';
import { fakeVideo } from '@/test/support/fakeVideo';
import { createPracticeItem } from '@/test/support/practiceFixtures';
import { renderScreen } from '@/test/support/renderScreen';
import { TEST_USER } from '@/test/support/testServices';
import { NavigationContainer, NavigationIndependentTree } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { MiniPlayer } from './MiniPlayer';
import { PlaybackHost } from './PlaybackHost';
import { PlayerScreen } from './PlayerScreen';

jest.useFakeTimers();
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const items = [
  createPracticeItem({ id: 'grounding', title: 'Grounding', firstAidNeeds: ['stress'] }),
  createPracticeItem({ id: 'breath', title: 'Slow breath', type: 'breathing', firstAidNeeds: ['stress'] }),
  createPracticeItem({ id: 'story', title: 'Night train', type: 'story', isSleepItem: true }),
  createPracticeItem({ id: 'video', title: 'Stretch', type: 'video', isPremium: true }),
  createPracticeItem({ id: 'card', title: 'Rest is allowed.', type: 'inspiration' })
];
const timeline = {
  captions: [{ startSec: 0, endSec: 2, text: 'Settle in.' }],
  breathCues: [
    { phase: 'in', startSec: 2, endSec: 6 },
    { phase: 'out', startSec: 6, endSec: 12 }
  ],
  steps: [{ title: 'Shoulders', startSec: 0, endSec: 100 }]
};
const api = Object.fromEntries([
  ['GET /content', () => ({ data: { items } })],
  ...items.map(({ id }) => [`GET /content/${id}/timeline`, () => ({ data: timeline })]),
  ...items.map(({ id, mediaKey }) => [`GET /media/${mediaKey}`, () => ({ data: { url: `https://media.test/${id}` } })])
]);

const Paywall = ({ navigation }) => (
  <>
    <Button
      label="Buy"
      onPress={() => updateSessionUser({ ...TEST_USER, isPremium: true, premiumExpiresAt: '2999-01-01T00:00:00.000Z' })}
    />
    <Button label="Leave the paywall" onPress={navigation.goBack} />
  </>
);

const Stack = createNativeStackNavigator();

const renderFlow = (FirstScreen, options = {}) => {
  const Flow = () => (
    <NavigationIndependentTree>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="First" component={FirstScreen} />
          <Stack.Screen name="FirstAidNeed" component={FirstAidNeedScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Paywall" component={Paywall} />
        </Stack.Navigator>
        <MiniPlayer />
        <PlaybackHost />
      </NavigationContainer>
    </NavigationIndependentTree>
  );
  return renderScreen(Flow, { api, ...options });
};

const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));
const pressLabel = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const advancePlayback = (seconds) => act(() => fakeVideo.advancePlayback(seconds));

const playFromLibrary = async (title) => {
  await renderFlow(LibraryScreen);
  await pressText(title);
  await screen.findByText('Settle in.');
};

beforeAll(startDownloadTracking);
beforeEach(() => useNetworkStore.setState({ isOnline: true }));

describe('first aid', () => {
  it('plays a bundled item for a guest without a connection', async () => {
    useNetworkStore.setState({ isOnline: false });
    await renderFlow(FirstAidScreen, { user: null, api: {} });
    await pressText('Stress');
    await pressText('The long exhale');
    expect(fakeVideo.getPlayingPlayers()).toMatchObject([{ source: { metadata: { title: 'The long exhale' } } }]);
  });

  it('lists first the item that was rated as helpful', async () => {
    await renderFlow(FirstAidScreen);
    await pressText('Stress');
    await pressText('Slow breath');
    await advancePlayback(101);
    await pressText('Better');
    await pressText('Done');
    const titles = screen.getAllByText(/Grounding|Slow breath/).map((element) => element.props.children);
    expect(titles).toEqual(['Slow breath', 'Grounding']);
  });
});

describe('player', () => {
  it('makes breathing in and out feel different with the voice off', async () => {
    const recordPulses = async (playbackSec) => {
      impactAsync.mockClear();
      await advancePlayback(playbackSec);
      await act(() => jest.advanceTimersByTimeAsync(1000));
      return impactAsync.mock.calls.flat();
    };
    await playFromLibrary('Slow breath');
    await pressLabel('Turn the voice off');
    expect(await recordPulses(3)).toEqual(['light', 'light', 'light', 'light']);
    expect(await recordPulses(4)).toEqual(['heavy']);
    expect(fakeVideo.getPlayingPlayers()).toMatchObject([{ volume: 0 }]);
  });

  it('asks for no rating after a sleep item', async () => {
    await playFromLibrary('Night train');
    await advancePlayback(101);
    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
    expect(screen.queryByText('How do you feel now?')).toBeNull();
  });

  it('lets a screen reader seek without dragging', async () => {
    await playFromLibrary('Grounding');
    await fireEventAsync(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' }
    });
    expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: '0:05 of 1:40' });
  });

  it('stops and forgets the item on sign-out', async () => {
    await playFromLibrary('Grounding');
    await act(() => endSession('signed_out'));
    expect(fakeVideo.getPlayingPlayers()).toEqual([]);
    expect(screen.queryByText('Grounding')).toBeNull();
  });
});

describe('a locked item', () => {
  beforeEach(async () => {
    await renderFlow(LibraryScreen);
    await pressText('Stretch');
  });

  it('plays after a purchase', async () => {
    await pressText('Buy');
    await pressText('Leave the paywall');
    expect(await screen.findByText('Step 1 of 1')).toBeOnTheScreen();
    expect(fakeVideo.getPlayingPlayers()).toMatchObject([{ source: { uri: 'https://media.test/video' } }]);
  });

  it('does not play when the user leaves the paywall', async () => {
    await pressText('Leave the paywall');
    expect(fakeVideo.getPlayingPlayers()).toEqual([]);
  });
});

it('saves today’s card from the empty chest', async () => {
  await renderFlow(ChestScreen);
  await pressText('Save today’s card');
  expect(await screen.findByText('Rest is allowed.')).toBeOnTheScreen();
});
