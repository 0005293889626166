import type { FirstAidNeed } from '../content';

import { EN_NEED_EXCEPTIONS, EN_NEED_PHRASES } from './en/needPhrases';
import { EN_VOCABULARY } from './en/vocabulary';
import { ES_NEED_EXCEPTIONS, ES_NEED_PHRASES } from './es/needPhrases';
import { ES_VOCABULARY } from './es/vocabulary';
import { createPhraseMatcher } from './matching/createPhraseMatcher';

/** A tie goes to the earlier, more specific need. */
const NEEDS_BY_PRIORITY: FirstAidNeed[] = [
  'night_racing_thoughts',
  'insomnia',
  'anger',
  'difficult_conversation',
  'anxiety',
  'overwhelm',
  'tension',
  'stress'
];

const createNeedMatcher = () =>
  createPhraseMatcher({
    vocabularies: [EN_VOCABULARY, ES_VOCABULARY],
    topics: NEEDS_BY_PRIORITY.map((need) => ({
      topic: need,
      phrases: [...EN_NEED_PHRASES[need], ...ES_NEED_PHRASES[need]]
    })),
    exceptions: [...EN_NEED_EXCEPTIONS, ...ES_NEED_EXCEPTIONS]
  });

let countMatches: ReturnType<typeof createNeedMatcher> | undefined;

/** Returns the need that `text`, in English or Spanish, mentions most often, or null if it mentions none. */
export const suggestFirstAidNeed = (text: string): FirstAidNeed | null => {
  if (text.trim() === '') return null;
  countMatches ??= createNeedMatcher();
  const bestResult = countMatches(text).reduce((best, result) => (result.matchCount > best.matchCount ? result : best));
  return bestResult.matchCount > 0 ? bestResult.topic : null;
};
