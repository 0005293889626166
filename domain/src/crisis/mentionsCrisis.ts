import { EN_ACTION_PHRASES } from './en/actionPhrases';
import { EN_IDEATION_PHRASES } from './en/ideationPhrases';
import { EN_IDIOMS } from './en/idioms';
import { EN_VOCABULARY } from './en/vocabulary';
import { ES_ACTION_PHRASES } from './es/actionPhrases';
import { ES_IDEATION_PHRASES } from './es/ideationPhrases';
import { ES_IDIOMS } from './es/idioms';
import { ES_VOCABULARY } from './es/vocabulary';
import { createPhraseMatcher } from './matching/createPhraseMatcher';

const createCrisisMatcher = () =>
  createPhraseMatcher({
    vocabularies: [EN_VOCABULARY, ES_VOCABULARY],
    topics: [
      {
        topic: 'crisis',
        phrases: [...EN_IDEATION_PHRASES, ...EN_ACTION_PHRASES, ...ES_IDEATION_PHRASES, ...ES_ACTION_PHRASES]
      }
    ],
    exceptions: [...EN_IDIOMS, ...ES_IDIOMS]
  });

// Created on first use, to keep the parsing of the tables out of the app's start-up.
let countMatches: ReturnType<typeof createCrisisMatcher> | undefined;

/** True if `text` has direct or indirect wording of suicide or self-harm, in English or Spanish. */
export const mentionsCrisis = (text: string): boolean => {
  if (text.trim() === '') return false;
  countMatches ??= createCrisisMatcher();
  return countMatches(text).some(({ matchCount }) => matchCount > 0);
};
