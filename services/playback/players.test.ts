import { Platform } from 'react-native';
import { fakeVideo } from '@/test/support/fakeVideo';

import { createLoopTrack } from './players';

jest.useFakeTimers();

it('loops a stream on one cached player on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const track = createLoopTrack({ onStatusChange: jest.fn(), onProgress: jest.fn() });
  await track.start({ location: 'https://media.test/wind', title: 'Wind', artworkUrl: null, isVideo: false }, 0);
  await fakeVideo.advancePlayback(197);
  expect(fakeVideo.getPlayingPlayers()).toMatchObject([{ loop: true, source: { useCaching: true } }]);
});
