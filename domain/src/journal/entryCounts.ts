import { getMean, sumValues } from '../collections';
import type { Pattern } from '../map/dimensions';
import { getTopPatterns } from '../map/profileShape';

import { type EmotionValence, getEmotionValence } from './emotions';
import type { JournalEntry } from './entry';

/** The minimum sample size for a comparison. With fewer entries, a difference is mostly noise. */
export const MIN_TREND_ENTRY_COUNT = 5;

export type PatternCounts = Record<Pattern, number>;

export type EmotionCount = {
  name: string;
  count: number;
  meanIntensity: number;
  /** How many of the emotion's entries have each reaction pattern. */
  patternCounts: PatternCounts;
};

const createPatternCounts = (): PatternCounts => ({ fight: 0, flight: 0, freeze: 0, fawn: 0 });

export const sumPatternCounts = (patternCounts: PatternCounts): number => sumValues(Object.values(patternCounts));

export const countPatterns = (entries: readonly JournalEntry[]): PatternCounts => {
  const patternCounts = createPatternCounts();
  for (const { data } of entries) {
    if (data.reactionPattern) patternCounts[data.reactionPattern] += 1;
  }
  return patternCounts;
};

/** Returns the emotions that occur in `entries`, most frequent first. */
export const countEmotions = (entries: readonly JournalEntry[]): EmotionCount[] => {
  const totalsByName = new Map<string, { count: number; intensitySum: number; patternCounts: PatternCounts }>();
  for (const { data } of entries) {
    for (const { name, intensity } of data.emotions) {
      const totals = totalsByName.get(name) ?? { count: 0, intensitySum: 0, patternCounts: createPatternCounts() };
      totals.count += 1;
      totals.intensitySum += intensity;
      if (data.reactionPattern) totals.patternCounts[data.reactionPattern] += 1;
      totalsByName.set(name, totals);
    }
  }
  return [...totalsByName]
    .map(([name, { intensitySum, ...totals }]) => ({ name, ...totals, meanIntensity: intensitySum / totals.count }))
    .sort((first, second) => second.count - first.count || second.meanIntensity - first.meanIntensity);
};

/** Returns null without an emotion of `valence`. A mean over both valences would equate joy with panic. */
export const getMeanIntensity = (entries: readonly JournalEntry[], valence: EmotionValence): number | null => {
  const intensities = entries
    .flatMap(({ data }) => data.emotions)
    .filter(({ name }) => getEmotionValence(name) === valence)
    .map(({ intensity }) => intensity);
  return intensities.length > 0 ? getMean(intensities) : null;
};

/** Returns the most frequent pattern, or null for a tie or too few entries. */
export const findLeadingPattern = (patternCounts: PatternCounts): Pattern | null => {
  if (sumPatternCounts(patternCounts) < MIN_TREND_ENTRY_COUNT) return null;
  const [leadingPattern = null, tiedPattern] = getTopPatterns(patternCounts);
  return tiedPattern ? null : leadingPattern;
};
