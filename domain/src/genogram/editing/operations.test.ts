import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createPerson, createRandomFamily, tidyGenogram } from '@/test/support/genogramFixtures';

import { createGenogram } from '../genogram';
import { RELATIVE_ROLES } from '../kinship';
import { COLUMN_WIDTH, PERSON_BOTTOM, PERSON_TOP, ROW_HEIGHT } from '../metrics';

import { createTidyEdit, previewEdit } from './edit';
import { createAddPersonEdit, createUpdatePersonEdit } from './operations';
import { toPersonDetails, toPersonFormValues } from './personForm';
import { createRelationChoice } from './relations';

const createDetails = (fields) => toPersonDetails(toPersonFormValues(fields));

const addRelative = (genogram, role) => {
  const relative = { anchor: genogram.people[0], choice: createRelationChoice(role), links: [] };
  const newPerson = { id: 'New', details: createDetails({ name: 'New' }), relative };
  return previewEdit(genogram, createAddPersonEdit(genogram, newPerson, randomUUID));
};

describe('createAddPersonEdit', () => {
  const arrangedGenogram = createGenogram([createPerson('Ana', { x: 300 })], []);

  it.each([
    ['parent', { kind: 'parent', fromId: 'New', toId: 'Ana' }],
    ['child', { kind: 'parent', fromId: 'Ana', toId: 'New' }],
    ['partner', { kind: 'partner', fromId: 'Ana', toId: 'New' }],
    ['sibling', { kind: 'sibling', fromId: 'Ana', toId: 'New' }]
  ])('links a new %s', (role, expectedRelation) => {
    expect(addRelative(arrangedGenogram, role).relations).toMatchObject([expectedRelation]);
  });

  it.each([
    ['parent', -ROW_HEIGHT],
    ['child', ROW_HEIGHT],
    ['partner', 0],
    ['sibling', 0]
  ])('places a new %s at y = %i', (role, expectedY) => {
    expect(addRelative(arrangedGenogram, role).personById.get('New').y).toBe(expectedY);
  });

  it('moves nobody in a genogram that the user has arranged', () => {
    expect(addRelative(arrangedGenogram, 'partner').personById.get('Ana').x).toBe(300);
  });

  it('overlaps nobody, wherever the others are', () => {
    const coordinate = fc.integer({ min: -300, max: 300 });
    const positionsArbitrary = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
    fc.assert(
      fc.property(positionsArbitrary, fc.constantFrom(...RELATIVE_ROLES), (positions, role) => {
        const people = positions.map((position, index) => createPerson(String(index), position));
        const result = addRelative(createGenogram(people, []), role);
        const added = result.personById.get('New');
        const overlappingPeople = result.people.filter(
          ({ x, y }) => Math.abs(x - added.x) < COLUMN_WIDTH && Math.abs(y - added.y) < PERSON_BOTTOM - PERSON_TOP
        );
        expect(overlappingPeople).toEqual([added]);
      })
    );
  });

  it.each(RELATIVE_ROLES)('keeps a tidy genogram tidy after a new %s', (role) => {
    const genogram = tidyGenogram(createRandomFamily({ seed: 1, personCount: 20 }));
    expect(createTidyEdit(addRelative(genogram, role)).patches).toEqual([]);
  });
});

describe('createUpdatePersonEdit', () => {
  const ana = createPerson('Ana', { x: 300 });
  const genogram = createGenogram([ana, createPerson('Bea', { isSelf: true })], []);

  it('patches only the fields that changed', () => {
    const edit = createUpdatePersonEdit(genogram, ana, createDetails({ ...ana, notes: 'Sails' }));
    expect(edit.patches.map(({ fields }) => fields)).toEqual([{ notes: 'Sails' }]);
  });

  it('leaves one person marked as self', () => {
    const edit = createUpdatePersonEdit(genogram, ana, createDetails({ ...ana, isSelf: true }));
    expect(previewEdit(genogram, edit).people.filter(({ isSelf }) => isSelf)).toMatchObject([{ id: 'Ana' }]);
  });
});
