import { type Pattern, PATTERNS } from './dimensions';
import type { PatternScores } from './types';

/** `flat`: no pattern stands out. `tied`: two or three patterns share the top score. */
type ProfileShape = 'clear' | 'tied' | 'flat';

// With four statements a pattern, one point on one answer moves a score by 6.25.
const FLAT_SCORE_RANGE = 10;

/** The patterns that share the highest score, in tie-break order. */
export const getTopPatterns = (scores: PatternScores): Pattern[] => {
  const highestScore = Math.max(...Object.values(scores));
  return PATTERNS.filter((pattern) => scores[pattern] === highestScore);
};

export const getProfileShape = (scores: PatternScores): ProfileShape => {
  const values = Object.values(scores);
  if (Math.max(...values) - Math.min(...values) < FLAT_SCORE_RANGE) return 'flat';
  return getTopPatterns(scores).length > 1 ? 'tied' : 'clear';
};
