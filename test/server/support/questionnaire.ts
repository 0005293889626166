import fc from 'fast-check';
import { type Dimension, DIMENSIONS, PATTERNS } from '@leeward/domain';

const patternQuestions = [1, 2, 3, 4].flatMap((number) =>
  PATTERNS.map((dimension) => ({ id: `${dimension}-${number}`, dimension }))
);
// Reversed, so that question order differs from the order of the domain's constants.
const otherQuestions = DIMENSIONS.slice(PATTERNS.length)
  .reverse()
  .map((dimension) => ({ id: dimension, dimension }));

/** A questionnaire of 30 statements with the same structure as the shipped one. */
export const QUESTIONS = [...patternQuestions, ...otherQuestions].map((question, index) => ({
  ...question,
  order: index + 1,
  text: `Statement ${index + 1}`,
  reverse: false
}));

/** Gives every statement of a dimension the same answer. Other dimensions get 1. */
export const answerQuestions = (answersByDimension: Partial<Record<Dimension, number>>) =>
  Object.fromEntries(QUESTIONS.map(({ id, dimension }) => [id, answersByDimension[dimension] ?? 1]));

export const answersArbitrary = fc.record(
  Object.fromEntries(QUESTIONS.map(({ id }) => [id, fc.integer({ min: 1, max: 5 })]))
);
