import { Platform } from 'react-native';
import type { VideoPlayer, VideoSource } from 'expo-video';

import type { Track, TrackListener, TrackSource, TrackStatus } from './types';

export const PROGRESS_INTERVAL_SEC = 0.2;
const END_TOLERANCE_SEC = 0.5;
/** Native players store the volume as a 32-bit float. */
const VOLUME_TOLERANCE = 1e-6;
const LOCK_SCREEN_ARTIST = 'Leeward';

type Options = { isLooping?: boolean; isStreamCached?: boolean };

const createVideoSource = ({ location, title, artworkUrl }: TrackSource, isStreamCached: boolean): VideoSource => {
  // The lock screen fetches artwork over HTTP, so it cannot show a bundled cover.
  const artwork = artworkUrl?.startsWith('http') ? artworkUrl : undefined;
  const metadata = { title, artist: LOCK_SCREEN_ARTIST, artwork };
  if (typeof location === 'number') return { assetId: location, metadata };
  return { uri: location, metadata, useCaching: isStreamCached && location.startsWith('http') };
};

export const createPlayerTrack = (
  player: VideoPlayer,
  listener: TrackListener,
  { isLooping = false, isStreamCached = false }: Options = {}
): Track => {
  let status: TrackStatus | 'unloaded' = 'unloaded';
  let currentSource: TrackSource | null = null;
  let pendingUnload = Promise.resolve();

  const isRunning = () => status === 'loading' || status === 'playing';
  const isAtEnd = () => !isLooping && player.duration > 0 && player.duration - player.currentTime < END_TOLERANCE_SEC;

  const setStatus = (nextStatus: TrackStatus) => {
    if (!currentSource || status === nextStatus) return;
    status = nextStatus;
    // On Android and the web this clock would otherwise keep running while paused.
    player.timeUpdateEventInterval = status === 'playing' ? PROGRESS_INTERVAL_SEC : 0;
    listener.onStatusChange(nextStatus);
  };

  player.addListener('statusChange', (event) => {
    if (event.status === 'error') setStatus('error');
    else if (event.status === 'loading' && status === 'playing') setStatus('loading');
    else if (event.status === 'readyToPlay' && status === 'loading' && player.playing) setStatus('playing');
  });
  player.addListener('playingChange', ({ isPlaying }) => {
    // isPlaying is also false while buffering and just before playToEnd. Neither is a pause.
    if (isPlaying) setStatus('playing');
    else if (status === 'playing' && !isAtEnd()) setStatus('paused');
  });
  player.addListener('playToEnd', () => {
    // Android also sends this event when the source is cleared.
    if (isAtEnd()) setStatus('ended');
  });
  player.addListener('timeUpdate', ({ currentTime }) => {
    if (status === 'playing') listener.onProgress(currentTime);
  });

  return {
    start: async (source, startSec) => {
      currentSource = source;
      setStatus('loading');
      player.loop = isLooping;
      player.staysActiveInBackground = true;
      player.keepScreenOnWhilePlaying = source.isVideo;
      // 'doNotMix' would hold Android's audio focus even while paused.
      player.audioMixingMode = 'auto';
      try {
        await pendingUnload;
        if (currentSource === source) await player.replaceAsync(createVideoSource(source, isStreamCached));
        if (currentSource !== source) return;
        if (startSec > 0) player.currentTime = startSec;
        if (isRunning()) player.play();
      } catch {
        if (currentSource === source) setStatus('error');
      }
    },
    play: () => {
      if (status !== 'paused') return;
      setStatus('loading');
      player.play();
    },
    pause: () => {
      if (!isRunning()) return;
      setStatus('paused');
      player.pause();
    },
    seekTo: (positionSec) => {
      player.currentTime = positionSec;
    },
    setVolume: (volume) => {
      if (Math.abs(player.volume - volume) < VOLUME_TOLERANCE) return;
      player.volume = volume;
      // On Android two queued volume writes re-post each other forever. This getter waits for the main queue to drain.
      if (Platform.OS === 'android') void player.currentTime;
    },
    setLockScreenControls: (isShown) => {
      player.showNowPlayingNotification = isShown;
    },
    unload: () => {
      if (!currentSource) return;
      currentSource = null;
      status = 'unloaded';
      player.timeUpdateEventInterval = 0;
      player.pause();
      pendingUnload = player.replaceAsync(null);
    }
  };
};
