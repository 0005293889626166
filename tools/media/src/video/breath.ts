import { type BreathCue, getEndFullness } from '../../../../domain/src/practice/cues';

import { easeBetween, type Keyframe } from './motion';

const IDLE_CYCLE_SEC = 9;
const IDLE_INHALE_FRACTION = 0.42;

/** A whole number of cycles, so that the next cue starts from empty lungs. */
const createIdleKeyframes = (startSec: number, endSec: number) => {
  const cycleCount = Math.round((endSec - startSec) / IDLE_CYCLE_SEC);
  const cycleSec = (endSec - startSec) / cycleCount;
  return Array.from({ length: cycleCount }).flatMap((_, index): Keyframe<number>[] => [
    [startSec + (index + IDLE_INHALE_FRACTION) * cycleSec, 1],
    [startSec + (index + 1) * cycleSec, 0]
  ]);
};

/** Lung volume (0 to 1) over the whole video: it follows `cues`, with idle breathing between them. */
export const createBreathKeyframes = (cues: BreathCue[], durationSec: number) => {
  const keyframes: Keyframe<number>[] = [[0, 0]];
  cues.forEach((cue, index) => {
    keyframes.push(...createIdleKeyframes(keyframes.at(-1)![0], cue.startSec));
    const endLevel = getEndFullness(cues, index);
    keyframes.push([cue.startSec, keyframes.at(-1)![1]], [cue.endSec, endLevel]);
  });
  return [...keyframes, ...createIdleKeyframes(keyframes.at(-1)![0], durationSec)];
};

/** Number of completed cues, plus the eased fraction of the current one. */
export const getCueProgress = (cues: BreathCue[], timeSec: number) =>
  cues.reduce((sum, cue) => sum + easeBetween(timeSec, cue.startSec, cue.endSec), 0);
