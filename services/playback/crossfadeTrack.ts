import type { VideoPlayer } from 'expo-video';

import { createPlayerTrack } from './playerTrack';
import type { Track, TrackListener, TrackSource } from './types';

const CROSSFADE_SEC = 3;
/** Time that the standby player gets to load and start. */
const START_MARGIN_SEC = 2;

/**
 * Loops without a gap by overlapping two players with an equal-power crossfade. The gains follow the position of the
 * standby player, so if it starts late or fails, the active player stays at full volume and loops by itself.
 */
export const createCrossfadeTrack = (players: readonly [VideoPlayer, VideoPlayer], listener: TrackListener): Track => {
  let source: TrackSource | null = null;
  let volume = 1;
  let hasLockScreenControls = false;
  let isStandbyLoaded = false;
  let fadeProgress: number | null = null;

  const createDeck = (player: VideoPlayer): { player: VideoPlayer; track: Track } => {
    const deckListener: TrackListener = {
      onStatusChange: (status) => {
        if (player !== active.player) return;
        if (status === 'paused') resetStandby();
        listener.onStatusChange(status);
      },
      onProgress: (positionSec) =>
        player === active.player ? handleActiveProgress(positionSec) : handleStandbyProgress(positionSec)
    };
    return { player, track: createPlayerTrack(player, deckListener, { isLooping: true }) };
  };
  let active = createDeck(players[0]);
  let standby = createDeck(players[1]);

  const applyVolumes = () => {
    const angle = ((fadeProgress ?? 0) * Math.PI) / 2;
    active.track.setVolume(volume * Math.cos(angle));
    standby.track.setVolume(volume * Math.sin(angle));
  };

  const resetStandby = () => {
    if (fadeProgress === null) return;
    fadeProgress = null;
    applyVolumes();
    standby.track.pause();
    standby.track.seekTo(0);
  };

  const handleActiveProgress = (positionSec: number) => {
    const { duration } = active.player;
    const isNearEnd = duration > 0 && duration - positionSec <= CROSSFADE_SEC + START_MARGIN_SEC;
    if (source && isNearEnd && fadeProgress === null) {
      fadeProgress = 0;
      if (isStandbyLoaded) standby.track.play();
      else void standby.track.start(source, 0);
      isStandbyLoaded = true;
    }
    listener.onProgress(positionSec);
  };

  const handleStandbyProgress = (positionSec: number) => {
    if (fadeProgress === null) return;
    if (positionSec < CROSSFADE_SEC) {
      fadeProgress = positionSec / CROSSFADE_SEC;
      applyVolumes();
      return;
    }
    [active, standby] = [standby, active];
    active.track.setLockScreenControls(hasLockScreenControls);
    standby.track.setLockScreenControls(false);
    resetStandby();
  };

  return {
    start: (nextSource, startSec) => {
      source = nextSource;
      applyVolumes();
      return active.track.start(nextSource, startSec);
    },
    play: () => active.track.play(),
    pause: () => active.track.pause(),
    seekTo: (positionSec) => {
      resetStandby();
      active.track.seekTo(positionSec);
    },
    setVolume: (nextVolume) => {
      volume = nextVolume;
      applyVolumes();
    },
    setLockScreenControls: (isShown) => {
      hasLockScreenControls = isShown;
      active.track.setLockScreenControls(isShown);
    },
    unload: () => {
      source = null;
      fadeProgress = null;
      isStandbyLoaded = false;
      active.track.unload();
      standby.track.unload();
    }
  };
};
