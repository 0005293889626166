import { useNetworkStore } from '@/stores/networkStore';
import { fakeVideo } from '@/test/support/fakeVideo';
import { mockApi } from '@/test/support/mockApi';
import { createPracticeItem, flushPromises } from '@/test/support/practiceFixtures';

import { watchCompletions } from './completionWatcher';
import {
  pausePlayback,
  resumePlayback,
  seekBy,
  seekTo,
  selectItem,
  setSoundscape,
  setSoundscapeVolume,
  stopPlayback
} from './engine';
import { usePlaybackStore } from './playbackStore';
import { setSleepTimer } from './sleepTimer';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const meditation = createPracticeItem({ id: 'meditation' });
const story = createPracticeItem({ id: 'story', type: 'story', isSleepItem: true });
const wind = createPracticeItem({ id: 'wind', type: 'sound' });

const { advancePlayback, getPlayingPlayers } = fakeVideo;
const { getState } = usePlaybackStore;
const getPlayingTitles = () => getPlayingPlayers().map((player) => player.source.metadata.title);
const getTotalPower = () => getPlayingPlayers().reduce((sum, player) => sum + player.volume ** 2, 0);
const respondWithUrl = jest.fn();
const onComplete = jest.fn();

const play = async (item) => {
  selectItem(item);
  resumePlayback();
  await flushPromises();
};

const playWithSoundscape = async (item) => {
  await play(item);
  setSoundscape(wind);
  await flushPromises();
};

beforeAll(() => void watchCompletions(onComplete));

beforeEach(() => {
  let urlCount = 0;
  respondWithUrl.mockImplementation(() => ({ data: { url: `https://media.test/${++urlCount}` } }));
  mockApi(Object.fromEntries([meditation, story, wind].map((item) => [`GET /media/${item.mediaKey}`, respondWithUrl])));
  useNetworkStore.setState({ isOnline: true });
  fakeVideo.unplayableUris.clear();
});

afterEach(stopPlayback);

describe('playback', () => {
  it('plays in the background with lock-screen controls, and lets the screen sleep', async () => {
    await play(meditation);
    expect(getPlayingPlayers()).toMatchObject([
      { staysActiveInBackground: true, showNowPlayingNotification: true, keepScreenOnWhilePlaying: false }
    ]);
  });

  it('plays only the last of two items that are started in quick succession', async () => {
    await Promise.all([play(wind), play(meditation)]);
    expect(getPlayingTitles()).toEqual(['meditation']);
  });

  it('stays silent when paused before the URL arrives', async () => {
    const pendingPlay = play(meditation);
    pausePlayback();
    await pendingPlay;
    expect(getPlayingTitles()).toEqual([]);
  });

  it('does not seek before the start', async () => {
    await play(meditation);
    await advancePlayback(5);
    seekBy(-15);
    expect(getPlayingPlayers()[0].currentTime).toBe(0);
  });

  it('reports buffering as loading, not as a pause', async () => {
    await play(meditation);
    getPlayingPlayers()[0].stall();
    expect(getState().status).toBe('loading');
  });
});

describe('loops', () => {
  it('keeps constant power through three repetitions and never lets a player reach its end', async () => {
    await play(wind);
    for (let elapsedSec = 0; elapsedSec < 300; elapsedSec += 0.4) {
      await advancePlayback(0.4);
      expect(getTotalPower()).toBeCloseTo(1);
      expect(Math.max(...getPlayingPlayers().map((player) => player.currentTime))).toBeLessThan(99);
    }
  });

  it('moves the lock-screen controls to the player that takes over', async () => {
    await play(wind);
    await advancePlayback(110);
    expect(fakeVideo.players.filter((player) => player.showNowPlayingNotification)).toEqual(getPlayingPlayers());
  });

  it('pauses both players during a crossfade', async () => {
    await play(wind);
    await advancePlayback(97);
    expect(getPlayingPlayers()).toHaveLength(2);
    pausePlayback();
    expect(getPlayingPlayers()).toHaveLength(0);
  });

  it('keeps looping on one player when the second cannot load', async () => {
    await play(wind);
    fakeVideo.unplayableUris.add('https://media.test/1');
    await advancePlayback(150);
    expect(getPlayingPlayers()).toMatchObject([{ volume: 1 }]);
  });
});

describe('sleep timer, with JavaScript timers frozen', () => {
  beforeEach(async () => {
    await play(wind);
    setSleepTimer(15);
  });

  it('fades during the last 30 seconds', async () => {
    await advancePlayback(14 * 60 + 29);
    expect(getTotalPower()).toBeCloseTo(1);
    await advancePlayback(16);
    expect(Math.sqrt(getTotalPower())).toBeCloseTo(0.25);
  });

  it('ends at 15:00', async () => {
    await advancePlayback(15 * 60 - 0.2);
    expect(getPlayingTitles()).toEqual(['wind']);
    await advancePlayback(0.2);
    expect(getPlayingTitles()).toEqual([]);
  });

  it('leaves nothing running', async () => {
    await advancePlayback(15 * 60);
    for (const player of fakeVideo.players) {
      expect(player).toMatchObject({ source: null, timeUpdateEventInterval: 0, showNowPlayingNotification: false });
    }
  });

  it('plays at full volume the next time', async () => {
    await advancePlayback(15 * 60);
    await play(wind);
    expect(getPlayingPlayers()).toMatchObject([{ volume: 1 }]);
  });

  it('does not count the time spent paused', async () => {
    pausePlayback();
    await advancePlayback(20 * 60);
    resumePlayback();
    await advancePlayback(60);
    expect(getState().sleepTimer.remainingSec).toBeCloseTo(14 * 60);
  });
});

describe('soundscape', () => {
  it('plays under the voice at its own volume', async () => {
    await playWithSoundscape(meditation);
    setSoundscapeVolume(0.2);
    expect(getPlayingPlayers().map((player) => player.volume)).toEqual([1, 0.2]);
  });

  it('follows a pause and a resume from the lock screen', async () => {
    await playWithSoundscape(meditation);
    const [narrationPlayer] = getPlayingPlayers();
    narrationPlayer.pause();
    expect(getPlayingTitles()).toEqual([]);
    narrationPlayer.play();
    expect(getPlayingTitles()).toEqual(['meditation', 'wind']);
  });

  it('ends with a daytime practice', async () => {
    await playWithSoundscape(meditation);
    await advancePlayback(101);
    expect(getPlayingTitles()).toEqual([]);
  });

  it('continues after a story, at the same volume and with the lock-screen controls', async () => {
    await playWithSoundscape(story);
    await advancePlayback(120);
    expect(getState().item).toBe(wind);
    expect(getPlayingPlayers()).toMatchObject([{ volume: 0.5, showNowPlayingNotification: true }]);
  });

  it('is ended by the sleep timer while the narration is stalled', async () => {
    await playWithSoundscape(story);
    setSleepTimer(15);
    getPlayingPlayers()[0].stall();
    await advancePlayback(15 * 60 + 1);
    expect(getPlayingTitles()).toEqual([]);
  });
});

describe('completion', () => {
  it('is reported at 90% played', async () => {
    await play(meditation);
    await advancePlayback(89);
    expect(onComplete).not.toHaveBeenCalled();
    await advancePlayback(2);
    expect(onComplete).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ contentItemId: 'meditation', secondsPlayed: 90 })
    );
  });

  it('is not reported after a seek to the end', async () => {
    await play(meditation);
    seekTo(95);
    await advancePlayback(10);
    expect(getState().status).toBe('ended');
    expect(onComplete).not.toHaveBeenCalled();
  });

  it('is reported once for a loop', async () => {
    await play(wind);
    await advancePlayback(300);
    expect(onComplete).toHaveBeenCalledTimes(1);
  });

  it('is reported again, with a new id, for a replay', async () => {
    await play(meditation);
    await advancePlayback(101);
    await play(meditation);
    await advancePlayback(101);
    expect(new Set(onComplete.mock.calls.map(([id]) => id)).size).toBe(2);
  });
});

describe('failures', () => {
  it('replaces an expired URL and continues from the same position', async () => {
    await play(meditation);
    await advancePlayback(40);
    getPlayingPlayers()[0].fail();
    await flushPromises();
    expect(getPlayingPlayers()).toMatchObject([
      { source: { uri: 'https://media.test/2' }, currentTime: expect.closeTo(40) }
    ]);
  });

  it('reports an error when the new URL fails too', async () => {
    fakeVideo.unplayableUris.add('https://media.test/1').add('https://media.test/2');
    await play(meditation);
    expect(getState()).toMatchObject({ status: 'error', errorCode: 'unavailable' });
  });

  it('reports offline without sending a request', async () => {
    useNetworkStore.setState({ isOnline: false });
    await play(meditation);
    expect(getState().errorCode).toBe('offline');
    expect(respondWithUrl).not.toHaveBeenCalled();
  });

  it('reports a refused premium item', async () => {
    respondWithUrl.mockReturnValue({ status: 403, data: { code: 'premium_required' } });
    await play(meditation);
    expect(getState().errorCode).toBe('premium_required');
  });
});
