import { createPracticeItem } from '@/test/support/practiceFixtures';

import { createLibraryIndex, searchLibrary } from './librarySearch';

const index = createLibraryIndex([
  createPracticeItem({ id: 'card', type: 'inspiration', title: 'Body and mind' }),
  createPracticeItem({ id: 'counted', type: 'breathing', title: '4-7-8', isPremium: true }),
  createPracticeItem({ id: 'exhale', type: 'breathing', title: 'La exhalación larga' }),
  createPracticeItem({ id: 'scan', title: 'Body scan' })
]);
const searchIds = (query, type = null) => searchLibrary(index, { query, type }).map((item) => item.id);

describe('searchLibrary', () => {
  it('lists the playable items by type, free first, for a blank query', () => {
    expect(searchIds('  ')).toEqual(['scan', 'exhale', 'counted']);
  });

  it.each([
    ['EXHALACION', 'exhale'],
    ['  larga   exhalación ', 'exhale'],
    ['bodyscan', 'scan'],
    ['body-scan', 'scan'],
    ['478', 'counted'],
    ['4 7 8', 'counted']
  ])('finds "%s"', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it('combines the query with the type filter', () => {
    expect(searchIds('a', 'meditation')).toEqual(['scan']);
  });

  it('treats pattern characters as text', () => {
    expect(searchIds('(*')).toEqual([]);
  });
});
