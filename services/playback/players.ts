import { Platform } from 'react-native';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { createCrossfadeTrack } from './crossfadeTrack';
import { createPlayerTrack } from './playerTrack';
import type { Track, TrackListener } from './types';

type Players = { narration: VideoPlayer; loop: readonly [VideoPlayer, VideoPlayer] };

let players: Players | undefined;

/** The players are created on first use and last as long as the process, because playback outlives every screen. */
export const getPlayers = (): Players =>
  (players ??= { narration: createVideoPlayer(null), loop: [createVideoPlayer(null), createVideoPlayer(null)] });

export const createNarrationTrack = (listener: TrackListener): Track =>
  createPlayerTrack(getPlayers().narration, listener);

/**
 * iOS and browsers loop by seeking, which leaves a gap. ExoPlayer loops without one, but would request a stream again
 * for every repetition unless it is cached.
 */
export const createLoopTrack = (listener: TrackListener): Track =>
  Platform.OS === 'android'
    ? createPlayerTrack(getPlayers().loop[0], listener, { isLooping: true, isStreamCached: true })
    : createCrossfadeTrack(getPlayers().loop, listener);
