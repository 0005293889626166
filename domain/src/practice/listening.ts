import type { TimeRange } from '../content';

const COMPLETION_FRACTION = 0.9;
/** Position events and the wall clock are sampled separately, so they drift slightly. */
const CLOCK_TOLERANCE_SEC = 1;

type PositionSample = { positionSec: number; timeMs: number };

/** What was really played of one item since it was started. */
type Listening = { playedRanges: readonly TimeRange[]; lastSample: PositionSample | null };

export const NEW_LISTENING: Listening = { playedRanges: [], lastSample: null };

const mergeRange = (ranges: readonly TimeRange[], added: TimeRange): TimeRange[] => {
  const isOverlapping = (range: TimeRange) => range.startSec <= added.endSec && added.startSec <= range.endSec;
  const overlappingRanges = [added, ...ranges.filter(isOverlapping)];
  const merged = {
    startSec: Math.min(...overlappingRanges.map((range) => range.startSec)),
    endSec: Math.max(...overlappingRanges.map((range) => range.endSec))
  };
  return [...ranges.filter((range) => !isOverlapping(range)), merged];
};

/** Counts the range since the last sample, unless the position moved backwards or faster than the clock (a seek). */
export const addPositionSample = ({ playedRanges, lastSample }: Listening, sample: PositionSample): Listening => {
  if (!lastSample) return { playedRanges, lastSample: sample };
  const advancedSec = sample.positionSec - lastSample.positionSec;
  const elapsedSec = (sample.timeMs - lastSample.timeMs) / 1000;
  const isPlayed = advancedSec > 0 && advancedSec <= elapsedSec + CLOCK_TOLERANCE_SEC;
  const range = { startSec: lastSample.positionSec, endSec: sample.positionSec };
  return { playedRanges: isPlayed ? mergeRange(playedRanges, range) : playedRanges, lastSample: sample };
};

/** Call on pause and on seek: the time that passes until the next sample is not playing time. */
export const interruptListening = (listening: Listening): Listening => ({ ...listening, lastSample: null });

export const getSecondsPlayed = ({ playedRanges }: Listening): number =>
  playedRanges.reduce((totalSec, range) => totalSec + range.endSec - range.startSec, 0);

export const isListeningComplete = (listening: Listening, durationSec: number): boolean =>
  durationSec > 0 && getSecondsPlayed(listening) >= durationSec * COMPLETION_FRACTION;
