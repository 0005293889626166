import { createParentRelations, createPerson, createRelation } from '@/test/support/genogramFixtures';

import { createGenogram } from '../genogram';
import { createKinship } from '../kinship';

import { suggestLinks } from './relations';

const listDefaultLinks = (relations, role, parentType = 'birth') => {
  const people = ['Ana', 'Bea', 'Ex', 'Tom', 'Mum', 'Dad'].map((name) => createPerson(name));
  return suggestLinks(createKinship(createGenogram(people, relations)), people[0], role, parentType)
    .filter(({ isDefault }) => isDefault)
    .map(({ person, choice }) => `${choice.role}: ${person.id}`);
};

describe('suggestLinks', () => {
  it('makes a second parent the partner of the first', () => {
    expect(listDefaultLinks([createRelation('Mum', 'parent', 'Ana')], 'parent')).toEqual(['partner: Mum']);
  });

  it('does not make an adoptive parent the partner of a birth parent', () => {
    expect(listDefaultLinks([createRelation('Mum', 'parent', 'Ana')], 'parent', 'adoptive')).toEqual([]);
  });

  it('links a new parent to the siblings too', () => {
    expect(listDefaultLinks([createRelation('Ana', 'sibling', 'Bea')], 'parent')).toEqual(['child: Bea']);
  });

  it('links a new child to the current partner rather than a former one', () => {
    const relations = [
      createRelation('Ana', 'partner', 'Ex', { partnershipStatus: 'divorced' }),
      createRelation('Ana', 'partner', 'Tom')
    ];
    expect(listDefaultLinks(relations, 'child')).toEqual(['parent: Tom']);
  });

  it('links a new sibling to both parents', () => {
    const relations = createParentRelations(['Dad', 'Mum'], ['Ana']);
    expect(listDefaultLinks(relations, 'sibling')).toEqual(['parent: Dad', 'parent: Mum']);
  });
});
