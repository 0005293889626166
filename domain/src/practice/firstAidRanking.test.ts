import { createPracticeItem } from '@/test/support/practiceFixtures';

import { rankFirstAidItems } from './firstAidRanking';

const createItems = (ids) => ids.map((id) => createPracticeItem({ id, firstAidNeeds: ['stress'] }));
const items = [...createItems(['a', 'b', 'stored']), createPracticeItem({ id: 'other', firstAidNeeds: ['anger'] })];
const createRating = (contentItemId, rating, firstAidNeed = 'stress') => ({ contentItemId, rating, firstAidNeed });
const defaultOptions = { need: 'stress', completions: [], isOnline: true, isStored: (item) => item.id === 'stored' };
const rankIds = (options) => rankFirstAidItems(items, { ...defaultOptions, ...options }).map(({ item }) => item.id);

describe('rankFirstAidItems', () => {
  it('lists the items of the need, stored ones first', () => {
    expect(rankIds({})).toEqual(['stored', 'a', 'b']);
  });

  it('puts what helped first and what made it worse last', () => {
    const completions = [createRating('b', 'better'), createRating('stored', 'worse'), createRating('a', null)];
    expect(rankIds({ completions })).toEqual(['b', 'a', 'stored']);
  });

  it('prefers an item that helped repeatedly', () => {
    const completions = [createRating('a', 'better'), createRating('b', 'better'), createRating('b', 'better')];
    expect(rankIds({ completions })[0]).toBe('b');
  });

  it('prefers a rating given for the same need', () => {
    expect(rankIds({ completions: [createRating('a', 'better', 'anger'), createRating('b', 'better')] })[0]).toBe('b');
  });

  it('puts a stored item first when offline, whatever helped', () => {
    expect(rankIds({ isOnline: false, completions: [createRating('b', 'better')] })).toEqual(['stored', 'b', 'a']);
  });

  it('lists at most five items', () => {
    expect(rankFirstAidItems(createItems([...'abcdefg']), defaultOptions)).toHaveLength(5);
  });
});
