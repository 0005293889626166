import { useEffect } from 'react';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { playBreathHaptics } from '@/services/playback/breathHaptics';
import { PROGRESS_INTERVAL_SEC } from '@/services/playback/playerTrack';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import { type BreathCue, findCurrentCue, getBreathFullness } from '@leeward/domain';

/** Each position event animates towards a point beyond the next event, so a late event causes no stutter. */
const ANIMATION_LEAD_SEC = 2 * PROGRESS_INTERVAL_SEC;
/** A cue starts between two position events, so half an interval of lead keeps it in time with the voice on average. */
const CUE_LEAD_SEC = PROGRESS_INTERVAL_SEC / 2;

export const useBreathPacer = (cues: BreathCue[]) => {
  const positionSec = usePlaybackStore((state) => state.positionSec);
  const isPlaying = usePlaybackStore((state) => state.status === 'playing');
  const hasHaptics = usePlaybackStore((state) => state.hasHaptics);
  const isMotionReduced = useReducedMotion();
  const fullness = useSharedValue(isMotionReduced ? 1 : 0);
  const cue = findCurrentCue(cues, positionSec + CUE_LEAD_SEC);

  useEffect(() => {
    if (isMotionReduced) return;
    const targetFullness = getBreathFullness(cues, positionSec + ANIMATION_LEAD_SEC);
    fullness.set(withTiming(targetFullness, { duration: ANIMATION_LEAD_SEC * 1000, easing: Easing.linear }));
  }, [cues, positionSec, isMotionReduced, fullness]);

  useEffect(() => {
    if (cue && isPlaying && hasHaptics) return playBreathHaptics(cue.phase);
  }, [cue, isPlaying, hasHaptics]);

  return {
    phase: cue?.phase,
    remainingSec: cue && Math.ceil(cue.endSec - positionSec - CUE_LEAD_SEC),
    fullness,
    isPlaying
  };
};
