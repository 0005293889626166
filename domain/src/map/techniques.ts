import type { ContentItem, ContentType } from '../content/types';

import type { Dimension } from './dimensions';
import { type Profile, type RatedAnswer, scoreDimension } from './scoring';
import type { TechniqueReason } from './types';

type TechniqueCandidate = Pick<ContentItem, 'id' | 'type' | 'patternTags' | 'triggerTags' | 'isPremium'> & {
  isLessonVideo: boolean;
};

const TECHNIQUE_COUNT = 3;
const REQUIRED_TYPES: ContentType[] = ['breathing', 'regulation'];
const MIN_REASON_RATING = 3;

const getMatchingTriggers = (item: TechniqueCandidate, profile: Profile): Dimension[] =>
  profile.triggers
    .filter((trigger) => item.triggerTags.includes(trigger))
    .map((trigger) => `trigger_${trigger}` as const);

/** Orders free items first, then by the user's scores for the item's triggers, then by id. */
const rankCandidates = (items: TechniqueCandidate[], profile: Profile, ratedAnswers: RatedAnswer[]) => {
  const scoreTriggerFit = (item: TechniqueCandidate) =>
    getMatchingTriggers(item, profile).reduce((sum, dimension) => sum + scoreDimension(ratedAnswers, dimension), 0);

  return items
    .filter((item) => item.type !== 'inspiration' && !item.isLessonVideo)
    .sort(
      (first, second) =>
        Number(first.isPremium) - Number(second.isPremium) ||
        scoreTriggerFit(second) - scoreTriggerFit(first) ||
        (first.id < second.id ? -1 : 1)
    );
};

/** Picks a breathing item, a regulation item and one more. The secondary pattern only fills what the dominant cannot. */
export const pickTechniques = (
  items: TechniqueCandidate[],
  profile: Profile,
  ratedAnswers: RatedAnswer[]
): TechniqueCandidate[] => {
  const rankedItems = rankCandidates(items, profile, ratedAnswers);
  const techniques: TechniqueCandidate[] = [];

  for (const pattern of [profile.dominantPattern, profile.secondaryPattern]) {
    const taggedItems = rankedItems.filter((item) => item.patternTags.includes(pattern));
    const missingTypes = REQUIRED_TYPES.filter((type) => !techniques.some((item) => item.type === type));
    const requiredItems = missingTypes.flatMap((type) => taggedItems.find((item) => item.type === type) ?? []);

    for (const item of [...requiredItems, ...taggedItems]) {
      if (techniques.length < TECHNIQUE_COUNT && !techniques.includes(item)) techniques.push(item);
    }
  }
  return techniques;
};

/** Cites, for each technique, the user's strongest answer about a trigger or the pattern that it was picked for. */
export const explainTechniques = (
  techniques: TechniqueCandidate[],
  profile: Profile,
  ratedAnswers: RatedAnswer[]
): TechniqueReason[] => {
  const { dominantPattern, secondaryPattern } = profile;
  const reasons: TechniqueReason[] = [];

  for (const technique of techniques) {
    const pattern = technique.patternTags.includes(dominantPattern) ? dominantPattern : secondaryPattern;
    const relevantAnswers = [...getMatchingTriggers(technique, profile), pattern]
      .flatMap((dimension) => ratedAnswers.filter((answer) => answer.dimension === dimension))
      .sort((first, second) => second.rating - first.rating);

    // A repeated reason is better than a statement that the user disagreed with.
    const uncitedAnswer = relevantAnswers.find(
      ({ questionId, rating }) =>
        rating >= MIN_REASON_RATING && !reasons.some((reason) => reason.questionId === questionId)
    );
    const citedAnswer = uncitedAnswer ?? relevantAnswers[0];
    if (citedAnswer) {
      const { dimension, questionId, answer } = citedAnswer;
      reasons.push({ techniqueId: technique.id, dimension, questionId, answer });
    }
  }
  return reasons;
};
