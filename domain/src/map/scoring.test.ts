import fc from 'fast-check';

import { answerQuestions, answersArbitrary, QUESTIONS } from '../../../test/server/support/questionnaire';

import { PATTERNS } from './dimensions';
import { rateAnswers, scoreProfile } from './scoring';

const scoreAnswers = (answers, questions = QUESTIONS) => scoreProfile(rateAnswers(questions, answers));
const assertForAllAnswers = (assertion) => fc.assert(fc.property(answersArbitrary, assertion), { seed: 1 });

test('fight answered 5 and the rest 1 scores 100 and dominates', () => {
  expect(scoreAnswers(answerQuestions({ fight: 5 }))).toMatchObject({
    patternScores: { fight: 100, flight: 0, freeze: 0, fawn: 0 },
    dominantPattern: 'fight'
  });
});

test('scores are not rounded', () => {
  expect(scoreAnswers({ ...answerQuestions({}), 'freeze-1': 2 }).patternScores.freeze).toBe(6.25);
});

test('each point above the minimum adds 6.25 to a pattern of four statements', () =>
  assertForAllAnswers((answers) => {
    for (const pattern of PATTERNS) {
      const points = [1, 2, 3, 4].reduce((sum, number) => sum + answers[`${pattern}-${number}`] - 1, 0);
      expect(scoreAnswers(answers).patternScores[pattern]).toBe(points * 6.25);
    }
  }));

test('a reversed statement counts as 6 minus its answer', () =>
  assertForAllAnswers((answers) => {
    const reversedQuestions = QUESTIONS.map((question) => ({ ...question, reverse: true }));
    const mirroredAnswers = Object.fromEntries(QUESTIONS.map(({ id }) => [id, 6 - answers[id]]));
    expect(scoreAnswers(mirroredAnswers, reversedQuestions)).toEqual(scoreAnswers(answers));
  }));

test('dominant and secondary are the two highest patterns, with ties in the order fight, flight, freeze, fawn', () =>
  assertForAllAnswers((answers) => {
    const { patternScores, dominantPattern, secondaryPattern } = scoreAnswers(answers);
    const ranking = ['fight', 'flight', 'freeze', 'fawn'].sort((a, b) => patternScores[b] - patternScores[a]);
    expect([dominantPattern, secondaryPattern]).toEqual(ranking.slice(0, 2));
  }));

test.each(['trigger', 'strength'])(
  'the top three of each %s are the highest answers, with ties in question order',
  (group) =>
    assertForAllAnswers((answers) => {
      const expectedNames = QUESTIONS.filter(({ dimension }) => dimension.startsWith(group))
        .sort((a, b) => answers[b.id] - answers[a.id] || a.order - b.order)
        .slice(0, 3)
        .map(({ dimension }) => dimension.replace(`${group}_`, ''));
      expect(scoreAnswers(answers, QUESTIONS.toReversed())[`${group}s`]).toEqual(expectedNames);
    })
);

test('a pattern without statements scores 0', () => {
  const questions = QUESTIONS.filter(({ dimension }) => dimension !== 'fawn');
  expect(scoreAnswers(answerQuestions({ fawn: 5 }), questions).patternScores.fawn).toBe(0);
});

test.each([
  [undefined, 'missing_answer'],
  [null, 'missing_answer'],
  [0, 'invalid_answer'],
  [6, 'invalid_answer'],
  [2.5, 'invalid_answer'],
  ['3', 'invalid_answer']
])('the answer %j is refused as %s with its question id', (answer, code) => {
  expect(() => scoreAnswers({ ...answerQuestions({}), 'fawn-2': answer })).toThrow(
    expect.objectContaining({ code, questionId: 'fawn-2' })
  );
});
