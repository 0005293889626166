import type { BreathPhase, Timeline } from '../content';

import { type BreathCue, findCurrentCue } from './cues';

/** Cue times are rounded, so adjacent cues can be slightly apart. */
const ADJACENT_CUE_GAP_SEC = 0.1;
const PARAGRAPH_GAP_SEC = 2;

type BreathingBlock = { kind: 'breathing'; phases: { phase: BreathPhase; seconds: number }[]; repeatCount: number };

export type TranscriptBlock = { startSec: number } & ({ kind: 'heading' | 'paragraph'; text: string } | BreathingBlock);

/** Splits `values` into consecutive groups; a new group starts wherever `isBoundary(previous, current)` is true. */
const splitAtBoundaries = <Value>(
  values: readonly Value[],
  isBoundary: (previous: Value, current: Value) => boolean
) => {
  const groups: [Value, ...Value[]][] = [];
  for (const value of values) {
    const group = groups.at(-1);
    if (group && !isBoundary(group.at(-1) ?? group[0], value)) group.push(value);
    else groups.push([value]);
  }
  return groups;
};

const getPhases = (breath: BreathCue[]) =>
  breath.map(({ phase, startSec, endSec }) => ({ phase, seconds: Math.round((endSec - startSec) * 10) / 10 }));

const createBreathingBlocks = (cues: readonly BreathCue[]): TranscriptBlock[] =>
  splitAtBoundaries(cues, (previous, cue) => cue.startSec - previous.endSec > ADJACENT_CUE_GAP_SEC)
    .map((run) => splitAtBoundaries(run, (_previous, cue) => cue.phase === 'in'))
    .flatMap((breaths) =>
      splitAtBoundaries(
        breaths,
        (previous, breath) => JSON.stringify(getPhases(previous)) !== JSON.stringify(getPhases(breath))
      )
    )
    .map((breaths) => ({
      kind: 'breathing',
      startSec: breaths[0][0].startSec,
      phases: getPhases(breaths[0]),
      repeatCount: breaths.length
    }));

/** Turns a timeline into readable text. Paced breaths become one block in place of their repeated spoken prompts. */
export const createTranscript = ({ captions, breathCues, steps }: Timeline): TranscriptBlock[] => {
  const headings = steps.map(({ startSec, title }): TranscriptBlock => ({ kind: 'heading', startSec, text: title }));
  const paragraphs = splitAtBoundaries(
    captions.filter((caption) => !findCurrentCue(breathCues, (caption.startSec + caption.endSec) / 2)),
    (previous, caption) =>
      caption.startSec - previous.endSec > PARAGRAPH_GAP_SEC ||
      findCurrentCue(steps, caption.startSec) !== findCurrentCue(steps, previous.startSec)
  ).map((group): TranscriptBlock => ({
    kind: 'paragraph',
    startSec: group[0].startSec,
    text: group.map((caption) => caption.text).join(' ')
  }));
  return [...headings, ...paragraphs, ...createBreathingBlocks(breathCues)].sort(
    (first, second) => first.startSec - second.startSec
  );
};
