import { Platform } from 'react-native';
import { fakeVideo } from '@/test/support/fakeVideo';

import { createLoopTrack, createNarrationTrack, getPlayers } from './players';

jest.useFakeTimers();
jest.replaceProperty(Platform, 'OS', 'android');

const listener = { onStatusChange: jest.fn(), onProgress: jest.fn() };
const source = { location: 'https://media.test/wind', title: 'Wind', artworkUrl: null, isVideo: false };

describe('on Android', () => {
  it('loops a stream on one cached player', async () => {
    await createLoopTrack(listener).start(source, 0);
    await fakeVideo.advancePlayback(197);
    expect(fakeVideo.getPlayingPlayers()).toMatchObject([{ loop: true, source: { useCaching: true } }]);
  });

  it('does not pass a bundled cover to the lock screen', async () => {
    await createNarrationTrack(listener).start({ ...source, artworkUrl: 'content_media_rain' }, 0);
    expect(getPlayers().narration.source.metadata.artwork).toBeUndefined();
  });

  it('waits for the main queue once for each change of volume', () => {
    const readCurrentTime = jest.fn();
    Object.defineProperty(getPlayers().narration, 'currentTime', { get: readCurrentTime, set: jest.fn() });
    const track = createNarrationTrack(listener);
    for (const volume of [0.5, 0.5, 0.25]) track.setVolume(volume);
    expect(readCurrentTime).toHaveBeenCalledTimes(2);
  });
});
