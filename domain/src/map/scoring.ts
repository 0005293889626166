import { type Dimension, type Pattern, PATTERNS, STRENGTHS, TRIGGERS } from './dimensions';
import type { AutopilotMap, Question } from './types';

export const MIN_ANSWER = 1;
export const MAX_ANSWER = 5;
const TOP_DIMENSION_COUNT = 3;

export class AnswerError extends Error {
  constructor(
    readonly code: 'missing_answer' | 'invalid_answer',
    readonly questionId: string
  ) {
    super(`Question ${questionId} requires an integer answer from ${MIN_ANSWER} to ${MAX_ANSWER}.`);
  }
}

/** `rating` is `answer` after reversal, so a higher rating always means more of the dimension. */
export type RatedAnswer = { questionId: string; dimension: Dimension; answer: number; rating: number };

export type Profile = Pick<
  AutopilotMap,
  'patternScores' | 'dominantPattern' | 'secondaryPattern' | 'triggers' | 'strengths'
>;

export const isValidAnswer = (answer: unknown): answer is number =>
  typeof answer === 'number' && Number.isInteger(answer) && answer >= MIN_ANSWER && answer <= MAX_ANSWER;

/** Returns the answers in question order. Throws AnswerError for the first that is missing or out of range. */
export const rateAnswers = (questions: Question[], answers: Record<string, unknown>): RatedAnswer[] =>
  [...questions]
    .sort((first, second) => first.order - second.order)
    .map(({ id, dimension, reverse }) => {
      const answer = answers[id];
      if (answer === undefined || answer === null) throw new AnswerError('missing_answer', id);
      if (!isValidAnswer(answer)) throw new AnswerError('invalid_answer', id);
      return { questionId: id, dimension, answer, rating: reverse ? MIN_ANSWER + MAX_ANSWER - answer : answer };
    });

/** The mean rating, scaled to 0–100 and not rounded. A dimension without questions scores 0. */
export const scoreDimension = (ratedAnswers: RatedAnswer[], dimension: Dimension): number => {
  const ratings = ratedAnswers.filter((answer) => answer.dimension === dimension).map(({ rating }) => rating);
  if (ratings.length === 0) return 0;
  const mean = ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length;
  return ((mean - MIN_ANSWER) / (MAX_ANSWER - MIN_ANSWER)) * 100;
};

/** Ties go to the dimension that is asked first. */
const selectTopNames = <Name extends string>(ratedAnswers: RatedAnswer[], prefix: string, names: readonly Name[]) =>
  Array.from(new Set(ratedAnswers.map(({ dimension }) => dimension)))
    .sort((first, second) => scoreDimension(ratedAnswers, second) - scoreDimension(ratedAnswers, first))
    .flatMap((dimension) => names.filter((name) => `${prefix}_${name}` === dimension))
    .slice(0, TOP_DIMENSION_COUNT);

export const scoreProfile = (ratedAnswers: RatedAnswer[]): Profile => {
  const patternScores = {
    fight: scoreDimension(ratedAnswers, 'fight'),
    flight: scoreDimension(ratedAnswers, 'flight'),
    freeze: scoreDimension(ratedAnswers, 'freeze'),
    fawn: scoreDimension(ratedAnswers, 'fawn')
  };
  const selectHighest = (patterns: readonly Pattern[]) =>
    patterns.reduce((highest, pattern) => (patternScores[pattern] > patternScores[highest] ? pattern : highest));
  const dominantPattern = selectHighest(PATTERNS);

  return {
    patternScores,
    dominantPattern,
    secondaryPattern: selectHighest(PATTERNS.filter((pattern) => pattern !== dominantPattern)),
    triggers: selectTopNames(ratedAnswers, 'trigger', TRIGGERS),
    strengths: selectTopNames(ratedAnswers, 'strength', STRENGTHS)
  };
};
