import { getMean } from '../../collections';
import { type GenogramRelationData, isEqualJson } from '../../sync';
import type { Genogram, GenogramPerson, PersonDetails } from '../genogram';
import { type Point, snapToGrid } from '../geometry';
import type { RelativeRole } from '../kinship';
import { findFreePosition, placeRelative } from '../layout/placeRelative';

import { type GenogramEdit, type PersonPatch, preserveTidyLayout } from './edit';
import { createRelationData, type RelationChoice } from './relations';

/** `choice.role` is what the new person is to `anchor`. In `links`, it is what `person` is to the new person. */
export type NewRelative = {
  anchor: GenogramPerson;
  choice: RelationChoice<RelativeRole>;
  links: { person: GenogramPerson; choice: RelationChoice }[];
};

const clearOtherSelfFlags = ({ people }: Genogram, selfId: string): PersonPatch[] =>
  people.filter(({ id, isSelf }) => isSelf && id !== selfId).map(({ id }) => ({ id, fields: { isSelf: false } }));

const getNewPersonPosition = (genogram: Genogram, relative?: NewRelative): Point => {
  if (!relative) return findFreePosition(genogram, { x: 0, y: 0 });
  const { anchor, choice, links } = relative;
  const anchors = choice.role === 'child' ? [anchor, ...links.map(({ person }) => person)] : [anchor];
  return placeRelative(genogram, { x: snapToGrid(getMean(anchors.map(({ x }) => x))), y: anchor.y }, choice.role);
};

const listNewRelations = (personId: string, { anchor, choice, links }: NewRelative): GenogramRelationData[] => [
  createRelationData(anchor.id, personId, choice),
  ...links.map((link) => createRelationData(personId, link.person.id, link.choice))
];

export const createAddPersonEdit = (
  genogram: Genogram,
  { id, details, relative }: { id: string; details: PersonDetails; relative?: NewRelative },
  createRelationId: () => string
): GenogramEdit => {
  const relations = relative ? listNewRelations(id, relative) : [];
  return preserveTidyLayout(genogram, {
    writes: [
      { kind: 'genogramPerson', id, data: { ...details, ...getNewPersonPosition(genogram, relative) } },
      ...relations.map((data) => ({ kind: 'genogramRelation' as const, id: createRelationId(), data }))
    ],
    patches: details.isSelf ? clearOtherSelfFlags(genogram, id) : []
  });
};

/** `original` is the person as the form first showed them. Only the fields that differ from it are changed. */
export const createUpdatePersonEdit = (
  genogram: Genogram,
  original: GenogramPerson,
  details: PersonDetails
): GenogramEdit => {
  const changedEntries = Object.entries(details).filter(
    ([fieldName, value]) => !isEqualJson(value, original[fieldName as keyof PersonDetails])
  );
  return preserveTidyLayout(genogram, {
    writes: [],
    patches: [
      { id: original.id, fields: Object.fromEntries(changedEntries), baseData: original },
      ...(details.isSelf ? clearOtherSelfFlags(genogram, original.id) : [])
    ]
  });
};

/** The record store deletes the person's relations, and returns them in the inverse writes. */
export const createDeletePersonEdit = (genogram: Genogram, id: string): GenogramEdit =>
  preserveTidyLayout(genogram, { writes: [{ kind: 'genogramPerson', id, data: null }], patches: [] });

/** Saves the relation, or deletes it if `data` is null. */
export const createRelationEdit = (genogram: Genogram, id: string, data: GenogramRelationData | null): GenogramEdit =>
  preserveTidyLayout(genogram, { writes: [{ kind: 'genogramRelation', id, data }], patches: [] });
