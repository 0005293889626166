import type { BreathPhase, Timeline, TimeRange } from '../content';

export type BreathCue = Timeline['breathCues'][number];

const PHASE_END_FULLNESS: Record<BreathPhase, number> = { in: 1, top_up: 1, hold: 1, out: 0, rest: 0 };
const FULLNESS_BEFORE_TOP_UP = 0.75;

/** Returns the index of the last cue that starts at or before `positionSec`, or -1. `cues` are in time order. */
export const findStartedCueIndex = (cues: readonly TimeRange[], positionSec: number): number =>
  cues.findLastIndex((cue) => cue.startSec <= positionSec);

/** Returns the cue at `positionSec`. A cue stays current for `extensionSec` after its end, unless the next one starts. */
export const findCurrentCue = <Cue extends TimeRange>(
  cues: readonly Cue[],
  positionSec: number,
  extensionSec = 0
): Cue | undefined => {
  const cue = cues[findStartedCueIndex(cues, positionSec)];
  return cue && positionSec < cue.endSec + extensionSec ? cue : undefined;
};

/** Returns how full the lungs are at the end of `cues[cueIndex]`, from 0 to 1. */
export const getEndFullness = (cues: readonly BreathCue[], cueIndex: number): number => {
  const cue = cues[cueIndex];
  if (!cue) return 0;
  return cues[cueIndex + 1]?.phase === 'top_up' ? FULLNESS_BEFORE_TOP_UP : PHASE_END_FULLNESS[cue.phase];
};

/** Returns how full the lungs are at `positionSec`, from 0 to 1, eased within each phase. */
export const getBreathFullness = (cues: readonly BreathCue[], positionSec: number): number => {
  const cueIndex = findStartedCueIndex(cues, positionSec);
  const cue = cues[cueIndex];
  if (!cue) return 0;
  const progress = Math.min(1, (positionSec - cue.startSec) / (cue.endSec - cue.startSec));
  const easedProgress = (1 - Math.cos(progress * Math.PI)) / 2;
  const startFullness = getEndFullness(cues, cueIndex - 1);
  return startFullness + (getEndFullness(cues, cueIndex) - startFullness) * easedProgress;
};
