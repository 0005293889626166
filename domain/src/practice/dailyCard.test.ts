import { createPracticeItem } from '@/test/support/practiceFixtures';

import { getCardDate, pickDailyCard } from './dailyCard';

const createCard = (id, publishedAt = '2026-01-01T09:00:00.000Z') =>
  createPracticeItem({ id, type: 'inspiration', publishedAt });
const cards = ['a', 'b', 'c', 'd', 'e'].map((id) => createCard(id));

const pickCardIds = (items, firstDay, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => {
    const date = new Date(Date.UTC(2026, 2, firstDay + index)).toISOString().slice(0, 10);
    return pickDailyCard(items, date)?.id;
  });

describe('pickDailyCard', () => {
  it.each([1, 2, 3, 4, 5])('shows every card before any repeats, starting on day %i', (firstDay) => {
    expect(pickCardIds(cards, firstDay, 5).sort()).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('does not depend on the order of the catalogue', () => {
    expect(pickCardIds([...cards].reverse(), 1, 5)).toEqual(pickCardIds(cards, 1, 5));
  });

  it('keeps the current card in every time zone when an editor publishes another', () => {
    const extendedCards = [...cards, createCard('new', '2026-03-10T23:00:00.000Z')];
    expect(pickCardIds(extendedCards, 9, 3)).toEqual(pickCardIds(cards, 9, 3));
  });

  it('shows a newly published card before any repeats', () => {
    const extendedCards = [...cards, createCard('new', '2026-03-10T12:00:00.000Z')];
    expect(new Set(pickCardIds(extendedCards, 9, 6)).size).toBe(6);
  });

  it('has a card on the local day before the first UTC publication date', () => {
    expect(pickDailyCard(cards, '2025-12-31')?.id).toBe('a');
  });

  it('returns undefined for a catalogue without inspiration cards', () => {
    expect(pickDailyCard([createPracticeItem({ id: 'calm' })], '2026-03-01')).toBeUndefined();
  });
});

describe('getCardDate', () => {
  it('takes the date of a phone in Shanghai at 04:00', () => {
    const now = new Date('2026-03-01T20:00:00.000Z');
    now.getTimezoneOffset = () => -480;
    expect(getCardDate(now)).toBe('2026-03-02');
  });
});
