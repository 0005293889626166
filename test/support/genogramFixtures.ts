import { createGenogram, createTidyEdit, genogramPersonSchema, previewEdit } from '@leeward/domain';

/** The id of the person is `name`. */
export const createPerson = (name, fields = {}) => ({
  ...genogramPersonSchema.getDefault(),
  id: name,
  name,
  ...fields
});

export const createRelation = (fromId, kind, toId, fields = {}) => ({
  id: `${fromId}-${kind}-${toId}`,
  fromId,
  toId,
  kind,
  parentType: null,
  partnershipStatus: null,
  ...fields
});

export const createParentRelations = (parentIds, childIds, fields = {}) =>
  parentIds.flatMap((parentId) => childIds.map((childId) => createRelation(parentId, 'parent', childId, fields)));

export const tidyGenogram = (genogram) => previewEdit(genogram, createTidyEdit(genogram));

const createRandomIntegerGenerator = (seed) => {
  let state = seed >>> 0;
  return (upperBound) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * upperBound);
  };
};

/**
 * Grows a family from one person by adding parents, partners, children and siblings, as a user does.
 * Emotional relations are then added until there are `minRelationCount` relations. Everybody is at (0, 0).
 */
export const createRandomFamily = ({ seed, personCount, minRelationCount = 0 }) => {
  const getRandomInteger = createRandomIntegerGenerator(seed);
  const pickItem = (items) => items[getRandomInteger(items.length)];
  const people = [];
  const relations = [];
  const addPerson = () => {
    const fields = {
      birthYear: 1900 + getRandomInteger(120),
      gender: pickItem(['female', 'male', 'female', 'male', 'other']),
      stressPattern: pickItem(['fight', 'flight', 'freeze', 'fawn', null, null]),
      isSelf: people.length === 0
    };
    people.push(createPerson(`Person ${people.length}`, fields));
    return people.at(-1).id;
  };

  addPerson();
  while (people.length < personCount) {
    const { id } = pickItem(people);
    const ownRelations = relations.filter(({ fromId, toId }) => fromId === id || toId === id);
    const parentIds = ownRelations
      .filter(({ kind, toId }) => kind === 'parent' && toId === id)
      .map(({ fromId }) => fromId);
    const couple = pickItem(ownRelations.filter(({ kind }) => kind === 'partner'));
    const hasSiblingRelation = ownRelations.some(({ kind }) => kind === 'sibling');
    const role = pickItem(['parents', 'partner', 'child', 'child', 'sibling']);

    if (role === 'partner') relations.push(createRelation(id, 'partner', addPerson()));
    if (role === 'child') {
      relations.push(...createParentRelations(couple ? [couple.fromId, couple.toId] : [id], [addPerson()]));
    }
    if (role === 'sibling' && parentIds.length > 0) relations.push(...createParentRelations(parentIds, [addPerson()]));
    if (role === 'sibling' && parentIds.length === 0) relations.push(createRelation(id, 'sibling', addPerson()));
    if (role === 'parents' && parentIds.length === 0 && !hasSiblingRelation && people.length + 2 <= personCount) {
      const [firstId, secondId] = [addPerson(), addPerson()];
      relations.push(createRelation(firstId, 'partner', secondId), ...createParentRelations([firstId, secondId], [id]));
    }
  }

  const familyRelations = [...relations];
  const relationById = new Map(relations.map((relation) => [relation.id, relation]));
  while (relationById.size < minRelationCount) {
    const { fromId, toId } = pickItem(familyRelations);
    const relation = createRelation(fromId, pickItem(['close', 'conflict', 'distant']), toId);
    relationById.set(relation.id, relation);
  }
  return createGenogram(people, [...relationById.values()]);
};
