import { createPerson } from '@/test/support/genogramFixtures';

import { listHighlights, parseTraits } from './highlight';

describe('listHighlights', () => {
  it('treats spellings of a trait that differ in case or accents as one', () => {
    const people = [createPerson('Ana', { traits: ['Tímida'] }), createPerson('Bea', { traits: ['timida'] })];
    expect(listHighlights(people)).toMatchObject([{ trait: 'Tímida', personIds: new Set(['Ana', 'Bea']) }]);
  });

  it('lists the patterns in use, then the traits by frequency', () => {
    const people = [
      createPerson('Ana', { traits: ['calm', 'worrier'], stressPattern: 'fawn' }),
      createPerson('Bea', { traits: ['worrier'] })
    ];
    expect(listHighlights(people).map(({ key }) => key)).toEqual(['pattern:fawn', 'trait:worrier', 'trait:calm']);
  });
});

describe('parseTraits', () => {
  it.each([
    ['', []],
    [' kind ,, hard  worker;Kind\n', ['kind', 'hard worker']],
    ['優しい、頑固', ['優しい', '頑固']]
  ])('parses %j', (text, expected) => {
    expect(parseTraits(text)).toEqual(expected);
  });
});
