import { appendToGroup, findReachableNodes } from '../collections';

import type { GenogramRelationData } from './kinds/genogramRelation';
import { type GenogramViolationCode, RecordError } from './recordError';
import type { RecordKind, RecordWrite } from './recordKinds';

export const MAX_PERSON_COUNT = 200;
export const GENOGRAM_KINDS: RecordKind[] = ['genogramPerson', 'genogramRelation'];

type RelationEdge = Pick<GenogramRelationData, 'fromId' | 'toId' | 'kind'>;

/** The people and relations that are not deleted. `relations` is keyed by record id. */
type GenogramGraph = { personIds: Set<string>; relations: Map<string, RelationEdge> };

const isSameEdge = (left: RelationEdge, right: RelationEdge): boolean => {
  if (left.kind !== right.kind) return false;
  if (left.fromId === right.fromId && left.toId === right.toId) return true;
  return left.kind !== 'parent' && left.fromId === right.toId && left.toId === right.fromId;
};

const isAncestor = (relations: RelationEdge[], ancestorId: string, descendantId: string): boolean => {
  const childIdsByParentId = new Map<string, string[]>();
  for (const { kind, fromId, toId } of relations) {
    if (kind === 'parent') appendToGroup(childIdsByParentId, fromId, toId);
  }
  return findReachableNodes([ancestorId], (personId) => childIdsByParentId.get(personId) ?? []).has(descendantId);
};

/** Returns the rule that saving `relation` under `relationId` would break, or null. */
export const findRelationViolation = (
  graph: GenogramGraph,
  relationId: string,
  relation: RelationEdge
): GenogramViolationCode | null => {
  const { kind, fromId, toId } = relation;
  if (fromId === toId) return 'self_relation';
  if (!graph.personIds.has(fromId) || !graph.personIds.has(toId)) return 'missing_person';
  const currentRelation = graph.relations.get(relationId);
  if (currentRelation && isSameEdge(currentRelation, relation)) return null;
  const otherRelations = [...graph.relations].filter(([id]) => id !== relationId).map(([, other]) => other);
  if (otherRelations.some((other) => isSameEdge(other, relation))) return 'duplicate_relation';
  if (kind === 'parent' && isAncestor(otherRelations, toId, fromId)) return 'ancestor_cycle';
  return null;
};

/** Throws a RecordError if `write` would break a rule. Deletions and other kinds break none. */
export const assertGenogramWrite = (graph: GenogramGraph, write: RecordWrite): void => {
  if (!write.data) return;
  const violation = write.kind === 'genogramRelation' && findRelationViolation(graph, write.id, write.data);
  if (violation) throw new RecordError(violation);
  const isNewPerson = write.kind === 'genogramPerson' && !graph.personIds.has(write.id);
  if (isNewPerson && graph.personIds.size >= MAX_PERSON_COUNT) throw new RecordError('person_limit');
};

/** Mutates `graph`. Returns the ids of the relations that the deletion of a person cascades to. */
export const applyGenogramWrite = (graph: GenogramGraph, write: RecordWrite): string[] => {
  if (write.kind === 'genogramRelation') {
    if (write.data) graph.relations.set(write.id, write.data);
    else graph.relations.delete(write.id);
  }
  if (write.kind !== 'genogramPerson') return [];
  if (write.data) {
    graph.personIds.add(write.id);
    return [];
  }
  graph.personIds.delete(write.id);
  const cascadedIds = [...graph.relations]
    .filter(([, { fromId, toId }]) => fromId === write.id || toId === write.id)
    .map(([id]) => id);
  cascadedIds.forEach((id) => graph.relations.delete(id));
  return cascadedIds;
};

/** Ignores tombstones and records of other kinds. */
export const createGenogramGraph = (records: RecordWrite[]): GenogramGraph => {
  const graph: GenogramGraph = { personIds: new Set(), relations: new Map() };
  records.filter(({ data }) => data).forEach((record) => applyGenogramWrite(graph, record));
  return graph;
};

type SortableWrite = { kind: RecordKind; data: object | null };

const getWriteRank = ({ kind, data }: SortableWrite): number => (kind === 'genogramRelation' ? 2 : 0) + (data ? 1 : 0);

/** Stable sort: people before relations, and within each, deletions first because they free capacity. */
export const sortWrites = <Write extends SortableWrite>(writes: Write[]): Write[] =>
  [...writes].sort((left, right) => getWriteRank(left) - getWriteRank(right));
