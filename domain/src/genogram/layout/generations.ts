import { findReachableNodes, getAdjacentPairs, getOrThrow } from '../../collections';
import type { GenogramPerson } from '../genogram';
import type { Family, Kinship } from '../kinship';

/** People who must share a row, with the children of all of them. */
type RowGroup = { members: GenogramPerson[]; children: GenogramPerson[] };
type PersonPair = [GenogramPerson, GenogramPerson];

/** In order of priority, which decides when two pairs contradict each other. */
const listSameRowPairs = (people: GenogramPerson[], { getRelatives }: Kinship, families: Family[]): PersonPair[] => {
  const listPairs = (role: 'partner' | 'sibling') =>
    people.flatMap((person) => getRelatives(person, role).map((relative): PersonPair => [person, relative]));
  return [
    ...listPairs('partner'),
    ...people.flatMap((person) => getAdjacentPairs(getRelatives(person, 'child'))),
    ...listPairs('sibling'),
    ...families.flatMap(({ parents }) => getAdjacentPairs(parents))
  ];
};

/** Merges the groups of each pair, unless that would put somebody on the row of their own ancestor. */
const createRowGroups = (people: GenogramPerson[], kinship: Kinship, sameRowPairs: PersonPair[]) => {
  const groupByPerson = new Map<GenogramPerson, RowGroup>(
    people.map((person) => [person, { members: [person], children: kinship.getRelatives(person, 'child') }])
  );
  const getGroup = (person: GenogramPerson) => getOrThrow(groupByPerson, person);
  const isAncestorGroup = (ancestor: RowGroup, descendant: RowGroup) =>
    findReachableNodes([ancestor], ({ children }) => children.map(getGroup)).has(descendant);

  for (const [left, right] of sameRowPairs) {
    const [target, source] = [getGroup(left), getGroup(right)];
    if (target === source || isAncestorGroup(target, source) || isAncestorGroup(source, target)) continue;
    target.members.push(...source.members);
    target.children.push(...source.children);
    source.members.forEach((member) => groupByPerson.set(member, target));
  }
  return groupByPerson;
};

/** Returns a generation for each person. It is always lower for a parent than for their child. */
export const assignGenerations = (
  people: GenogramPerson[],
  kinship: Kinship,
  families: Family[]
): Map<GenogramPerson, number> => {
  const groupByPerson = createRowGroups(people, kinship, listSameRowPairs(people, kinship, families));
  const getGroup = (person: GenogramPerson) => getOrThrow(groupByPerson, person);
  const generationByGroup = new Map<RowGroup, number>();
  const getGeneration = (group: RowGroup) => getOrThrow(generationByGroup, group);

  const visitGroup = (group: RowGroup, generation: number) => {
    if (generationByGroup.has(group)) return;
    generationByGroup.set(group, generation);
    const parents = group.members.flatMap((member) => kinship.getRelatives(member, 'parent'));
    parents.forEach((parent) => visitGroup(getGroup(parent), generation - 1));
    group.children.forEach((child) => visitGroup(getGroup(child), generation + 1));
  };
  people.forEach((person) => visitGroup(getGroup(person), 0));

  // A couple that spans two generations gives paths of different lengths. In topological order, the longer one wins.
  const pendingGroups = new Set(groupByPerson.values());
  const postorderGroups: RowGroup[] = [];
  const addDescendants = (group: RowGroup) => {
    if (!pendingGroups.delete(group)) return;
    group.children.map(getGroup).forEach(addDescendants);
    postorderGroups.push(group);
  };
  people.map(getGroup).forEach(addDescendants);
  for (const group of postorderGroups.reverse()) {
    for (const childGroup of group.children.map(getGroup)) {
      generationByGroup.set(childGroup, Math.max(getGeneration(childGroup), getGeneration(group) + 1));
    }
  }
  return new Map(people.map((person) => [person, getGeneration(getGroup(person))]));
};
