import type { Track, TrackListener, TrackStatus } from '@/services/playback/types';
import type { ContentItem } from '@leeward/domain';

import type { PlaybackErrorCode } from './playbackStore';
import { getPlaybackErrorCode, resolveSource, resolveStreamSource } from './resolveSource';

/** A second failure within this time is reported instead of retried. */
const RECOVERY_INTERVAL_MS = 30_000;

export type ChannelListener = {
  onStatusChange: (status: Exclude<TrackStatus, 'error'>) => void;
  onProgress: (positionSec: number) => void;
  onError: (errorCode: PlaybackErrorCode) => void;
};

export type Channel = Omit<Track, 'start'> & { selectItem: (item: ContentItem) => void };

/** Plays content items on a track: finds their source, and recovers from an expired URL or an unreadable file. */
export const createChannel = (createTrack: (listener: TrackListener) => Track, listener: ChannelListener): Channel => {
  let item: ContentItem | null = null;
  let positionSec = 0;
  let isLoaded = false;
  let loadId = 0;
  let lastRecoveryMs = -Infinity;

  const unload = () => {
    loadId++;
    isLoaded = false;
    track.unload();
  };

  const load = async (resolveItemSource: typeof resolveSource) => {
    if (!item) return;
    unload();
    const currentLoadId = loadId;
    listener.onStatusChange('loading');
    try {
      const source = await resolveItemSource(item);
      if (currentLoadId !== loadId) return;
      isLoaded = true;
      await track.start(source, positionSec);
    } catch (error) {
      if (currentLoadId === loadId) listener.onError(getPlaybackErrorCode(error));
    }
  };

  const handleTrackError = () => {
    if (Date.now() - lastRecoveryMs > RECOVERY_INTERVAL_MS) {
      lastRecoveryMs = Date.now();
      void load(resolveStreamSource);
      return;
    }
    unload();
    listener.onError(getPlaybackErrorCode());
  };

  const track = createTrack({
    onStatusChange: (status) => (status === 'error' ? handleTrackError() : listener.onStatusChange(status)),
    onProgress: (nextPositionSec) => {
      positionSec = nextPositionSec;
      listener.onProgress(nextPositionSec);
    }
  });

  return {
    selectItem: (nextItem) => {
      unload();
      item = nextItem;
      positionSec = 0;
      lastRecoveryMs = -Infinity;
    },
    play: () => {
      if (isLoaded) track.play();
      else void load(resolveSource);
    },
    pause: () => {
      if (isLoaded) return track.pause();
      unload();
      listener.onStatusChange('paused');
    },
    seekTo: (nextPositionSec) => {
      positionSec = nextPositionSec;
      if (isLoaded) track.seekTo(nextPositionSec);
    },
    setVolume: track.setVolume,
    setLockScreenControls: track.setLockScreenControls,
    unload
  };
};
