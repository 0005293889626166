import { appendToGroup, findConnectedComponents, getOrThrow } from '../collections';
import type { ParentType, RelationKind } from '../sync';

import { compareByAge, type Genogram, type GenogramPerson, type GenogramRelation } from './genogram';

export const RELATIVE_ROLES = ['parent', 'partner', 'sibling', 'child'] as const;
export type RelativeRole = (typeof RELATIVE_ROLES)[number];

export const EMOTIONAL_KINDS = ['close', 'conflict', 'distant'] as const;
export type EmotionalKind = (typeof EMOTIONAL_KINDS)[number];

/** What the other person of a relation is to a given person. */
export type ConnectionRole = RelationKind | 'child';
export type Connection = { role: ConnectionRole; otherPerson: GenogramPerson; relation: GenogramRelation };

export type Kinship = {
  getConnections: (person: GenogramPerson) => Connection[];
  getRelatives: (person: GenogramPerson, role: ConnectionRole) => GenogramPerson[];
};

export type FamilyChild = { person: GenogramPerson; parentType: ParentType };

/** A set of parents with their children, oldest first. `parents` is empty for people joined by sibling relations. */
export type Family = { parents: GenogramPerson[]; children: FamilyChild[] };

export const createKinship = ({ relations, personById }: Genogram): Kinship => {
  const connectionsByPersonId = new Map<string, Connection[]>();
  for (const relation of relations) {
    const { kind, fromId, toId } = relation;
    const toRole = kind === 'parent' ? 'child' : kind;
    appendToGroup(connectionsByPersonId, fromId, { role: toRole, otherPerson: getOrThrow(personById, toId), relation });
    appendToGroup(connectionsByPersonId, toId, { role: kind, otherPerson: getOrThrow(personById, fromId), relation });
  }
  const getConnections = (person: GenogramPerson) => connectionsByPersonId.get(person.id) ?? [];
  return {
    getConnections,
    getRelatives: (person, role) =>
      getConnections(person)
        .filter((connection) => connection.role === role)
        .map(({ otherPerson }) => otherPerson)
  };
};

const groupParentsByType = (kinship: Kinship, person: GenogramPerson): Map<ParentType, GenogramPerson[]> => {
  const parentsByType = new Map<ParentType, GenogramPerson[]>();
  for (const { role, otherPerson, relation } of kinship.getConnections(person)) {
    if (role === 'parent') appendToGroup(parentsByType, relation.parentType ?? 'birth', otherPerson);
  }
  return parentsByType;
};

const findParentFamilies = (people: GenogramPerson[], kinship: Kinship): Family[] => {
  const familyByParentIds = new Map<string, Family>();
  for (const person of people) {
    for (const [parentType, parents] of groupParentsByType(kinship, person)) {
      const key = JSON.stringify(parents.map(({ id }) => id).sort());
      const family = familyByParentIds.get(key) ?? { parents, children: [] };
      family.children.push({ person, parentType });
      familyByParentIds.set(key, family);
    }
  }
  return [...familyByParentIds.values()];
};

/** Ignores a sibling relation between two children of one parent, because the parent's lines already show it. */
const findSiblingFamilies = (people: GenogramPerson[], { getRelatives }: Kinship): Family[] => {
  const hasSharedParent = (left: GenogramPerson, right: GenogramPerson) =>
    getRelatives(left, 'parent').some((parent) => getRelatives(right, 'parent').includes(parent));
  const getSiblings = (person: GenogramPerson) =>
    getRelatives(person, 'sibling').filter((sibling) => !hasSharedParent(person, sibling));
  return findConnectedComponents(people, getSiblings)
    .filter((siblings) => siblings.length > 1)
    .map((siblings) => ({ parents: [], children: siblings.map((person) => ({ person, parentType: 'birth' })) }));
};

export const findFamilies = ({ people }: Genogram, kinship: Kinship): Family[] => {
  const families = [...findParentFamilies(people, kinship), ...findSiblingFamilies(people, kinship)];
  families.forEach(({ children }) => children.sort((left, right) => compareByAge(left.person, right.person)));
  return families;
};

export const getFamilyChildren = ({ children }: Family): GenogramPerson[] => children.map(({ person }) => person);
