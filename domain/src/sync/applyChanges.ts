import { applyGenogramWrite, assertGenogramWrite, createGenogramGraph, sortWrites } from './genogramIntegrity';
import { inferPartStamps } from './inferPartStamps';
import { isEqualJson } from './json';
import { getLastEditStamp, mergeChange, overwriteRecord, type ServerRecord } from './mergeChange';
import { parseRecordData } from './parseRecordData';
import type { ParsedChange, SyncRefusal } from './protocol';
import { RecordError, type RefusalCode } from './recordError';
import { getRecordKey, type RecordData, type RecordReference, type RecordWrite } from './recordKinds';

export type ChangeOutcome = {
  /** The records to store. */
  writtenRecords: ServerRecord[];
  /** The resulting record of each accepted change, whether it was written or not. */
  acceptedRecords: ServerRecord[];
  refused: SyncRefusal[];
};

/** Rethrows anything but a RecordError. */
export const toRefusal = ({ kind, id }: Omit<SyncRefusal, 'code'>, error: unknown): SyncRefusal => {
  if (!(error instanceof RecordError)) throw error;
  return { kind, id, code: error.code as RefusalCode };
};

/** Returns the two people of a relation, and nothing for other data. */
export const listRelatedPeople = (data: RecordData | null): RecordReference[] =>
  data && 'fromId' in data ? [data.fromId, data.toId].map((id) => ({ kind: 'genogramPerson', id })) : [];

/**
 * Applies one request's changes. `storedRecords` must hold the stored version of each changed record and of its
 * related people, and all live genogram records if any change is to the genogram.
 */
export const applyChanges = (
  storedRecords: ServerRecord[],
  changes: ParsedChange[],
  createId: () => string
): ChangeOutcome => {
  const records = new Map(storedRecords.map((record) => [getRecordKey(record), record]));
  const graph = createGenogramGraph(storedRecords as RecordWrite[]);
  const writtenKeys = new Set<string>();
  const acceptedKeys = new Set<string>();
  const refused: SyncRefusal[] = [];

  const writeRecord = (record: ServerRecord) => {
    records.set(getRecordKey(record), record);
    writtenKeys.add(getRecordKey(record));
    for (const id of applyGenogramWrite(graph, record as RecordWrite)) {
      const relation = records.get(getRecordKey({ kind: 'genogramRelation', id }));
      if (relation) writeRecord(overwriteRecord(relation, null, getLastEditStamp(record.partStamps)));
    }
  };

  const deleteIfOrphaned = (record: ServerRecord): ServerRecord => {
    const deletedPerson = listRelatedPeople(record.data)
      .map((person) => records.get(getRecordKey(person)))
      .find((person) => person?.data === null);
    return deletedPerson ? overwriteRecord(record, null, getLastEditStamp(deletedPerson.partStamps)) : record;
  };

  for (const change of sortWrites(changes)) {
    const key = getRecordKey(change);
    const stored = records.get(key);
    const partStamps = change.hasPartStamps ? change.partStamps : inferPartStamps(stored, change);
    const merged = deleteIfOrphaned(mergeChange(stored, { ...change, partStamps }, createId));
    try {
      // Two valid versions can merge into one that has too many answers.
      if (merged.data && !isEqualJson(merged.data, change.data)) parseRecordData(merged.kind, merged.data);
      assertGenogramWrite(graph, merged as RecordWrite);
    } catch (error) {
      refused.push(toRefusal(change, error));
      continue;
    }
    acceptedKeys.add(key);
    if (merged !== stored) writeRecord(merged);
  }

  const getRecords = (keys: Set<string>) => [...keys].flatMap((key) => records.get(key) ?? []);
  return { writtenRecords: getRecords(writtenKeys), acceptedRecords: getRecords(acceptedKeys), refused };
};
