import fc from 'fast-check';

import { answerQuestions, answersArbitrary, QUESTIONS } from '../../../test/server/support/questionnaire';
import { CONTENT_TYPES } from '../content/types';

import { PATTERNS, TRIGGERS } from './dimensions';
import { rateAnswers, scoreProfile } from './scoring';
import { explainTechniques, pickTechniques } from './techniques';

const FIGHT_THEN_FLIGHT = answerQuestions({ fight: 5, flight: 4, trigger_conflict: 5, trigger_overload: 3 });

const createItem = (id, type, fields = {}) => ({
  id,
  type,
  patternTags: ['fight'],
  triggerTags: [],
  isPremium: false,
  isLessonVideo: false,
  ...fields
});

const runPick = (items, answers = FIGHT_THEN_FLIGHT) => {
  const ratedAnswers = rateAnswers(QUESTIONS, answers);
  const profile = scoreProfile(ratedAnswers);
  const techniques = pickTechniques(items, profile, ratedAnswers);
  const reasons = explainTechniques(techniques, profile, ratedAnswers);
  return { profile, techniques, reasons, ids: techniques.map(({ id }) => id) };
};

const itemsArbitrary = fc
  .array(
    fc.record({
      type: fc.constantFrom(...CONTENT_TYPES),
      patternTags: fc.subarray([...PATTERNS], { maxLength: 2 }),
      triggerTags: fc.subarray([...TRIGGERS]),
      isPremium: fc.boolean(),
      isLessonVideo: fc.constantFrom(false, false, false, true)
    }),
    { maxLength: 40, size: 'max' }
  )
  .map((items) => items.map((item, index) => ({ ...item, id: `item-${index}` })));

const assertForAllCatalogues = (assertion) =>
  fc.assert(
    fc.property(itemsArbitrary, answersArbitrary, (items, answers) => {
      const result = runPick(items, answers);
      const listEligibleItems = (pattern) =>
        items.filter(
          (item) => item.patternTags.includes(pattern) && item.type !== 'inspiration' && !item.isLessonVideo
        );
      const dominantItems = listEligibleItems(result.profile.dominantPattern);
      const eligibleItems = [...new Set([...dominantItems, ...listEligibleItems(result.profile.secondaryPattern)])];
      assertion({ ...result, items, answers, dominantItems, eligibleItems });
    }),
    { seed: 1, numRuns: 200 }
  );

describe('pickTechniques', () => {
  test('picks three distinct items, or all that are eligible', () =>
    assertForAllCatalogues(({ ids, eligibleItems }) => {
      expect([ids.length, new Set(ids).size]).toEqual(Array(2).fill(Math.min(3, eligibleItems.length)));
    }));

  test('never picks a card, a lesson video or an item of another pattern', () =>
    assertForAllCatalogues(({ techniques, eligibleItems }) => {
      expect(techniques.filter((item) => !eligibleItems.includes(item))).toEqual([]);
    }));

  test("uses the secondary pattern only when the dominant pattern's items run out", () =>
    assertForAllCatalogues(({ techniques, dominantItems }) => {
      expect(techniques.filter((item) => dominantItems.includes(item))).toHaveLength(Math.min(3, dominantItems.length));
    }));

  test.each(['breathing', 'regulation'])('includes a free %s item whenever the dominant pattern has one', (type) =>
    assertForAllCatalogues(({ techniques, dominantItems }) => {
      const freeItems = dominantItems.filter((item) => item.type === type && !item.isPremium);
      expect(techniques.some((item) => freeItems.includes(item))).toBe(freeItems.length > 0);
    })
  );

  test('does not depend on the order of the catalogue', () =>
    assertForAllCatalogues(({ ids, items, answers }) => {
      expect(runPick(items.toReversed(), answers).ids).toEqual(ids);
    }));

  test('prefers a free item to a premium one that fits the triggers', () => {
    const items = [createItem('a', 'story', { isPremium: true, triggerTags: ['conflict'] }), createItem('b', 'story')];
    expect(runPick(items).ids).toEqual(['b', 'a']);
  });

  test('orders by trigger fit, then by id', () => {
    const items = [
      createItem('b', 'story'),
      createItem('a', 'story'),
      createItem('c', 'story', { triggerTags: ['overload'] }),
      createItem('d', 'story', { triggerTags: ['conflict'] })
    ];
    expect(runPick(items).ids).toEqual(['d', 'c', 'a']);
  });

  test('fills a missing type first from the secondary pattern', () => {
    const items = [
      createItem('a', 'breathing'),
      createItem('b', 'story'),
      createItem('c', 'breathing', { patternTags: ['flight'] }),
      createItem('d', 'regulation', { patternTags: ['flight'] })
    ];
    expect(runPick(items).ids).toEqual(['a', 'b', 'd']);
  });
});

describe('explainTechniques', () => {
  const THREE_ITEMS = [createItem('a', 'breathing'), createItem('b', 'regulation'), createItem('c', 'story')];

  test("cites the user's own answer about one of each technique's tags", () =>
    assertForAllCatalogues(({ techniques, reasons, answers }) => {
      techniques.forEach(({ id, patternTags, triggerTags }, index) => {
        const reason = reasons[index];
        expect(reason).toMatchObject({ techniqueId: id, answer: answers[reason.questionId] });
        expect([...patternTags, ...triggerTags.map((trigger) => `trigger_${trigger}`)]).toContain(reason.dimension);
      });
    }));

  test('cites a different statement for each technique', () => {
    expect(runPick(THREE_ITEMS).reasons.map(({ questionId }) => questionId)).toEqual(['fight-1', 'fight-2', 'fight-3']);
  });

  test('repeats a statement instead of citing one that the user disagreed with', () => {
    const { reasons } = runPick(THREE_ITEMS, { ...answerQuestions({}), 'fight-2': 5 });
    expect(reasons.map(({ questionId }) => questionId)).toEqual(['fight-2', 'fight-2', 'fight-2']);
  });
});
