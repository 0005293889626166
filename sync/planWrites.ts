import {
  applyGenogramWrite,
  assertGenogramWrite,
  copyParts,
  createGenogramGraph,
  getRecordKey,
  isTextPart,
  listDifferingParts,
  normalizeRecordData,
  parseRecordData,
  type RecordData,
  type RecordKind,
  type RecordReference,
  type RecordWrite,
  sortWrites,
  splitParts,
  stampParts
} from '@leeward/domain';

import { createEmptyRecord } from './deviceFormat';
import { getCurrentData, getCurrentStamp, queueEdit, type RecordEdit } from './deviceRecord';
import type { DeviceRecord, KindWriteRequest } from './types';

type ResolvedWrite = RecordReference & {
  data: RecordData | null;
  /** The write replaces text that changed after its editor was filled. */
  isConflict: boolean;
};

type WritePlan = { editedRecords: DeviceRecord[]; inverseWrites: RecordWrite[] };

const toCurrentWrite = (record: DeviceRecord) =>
  ({ kind: record.kind, id: record.id, data: getCurrentData(record) }) as RecordWrite;

const resolveWrite = (request: KindWriteRequest<RecordKind>, current: RecordData | null): ResolvedWrite => {
  const { kind, id } = request;
  if ('update' in request) {
    const updated = request.update(current ?? undefined);
    return { kind, id, data: updated ? parseRecordData(kind, updated) : current, isConflict: false };
  }
  const data = request.data === null ? null : parseRecordData(kind, request.data);
  if (!data || request.baseData === undefined) return { kind, id, data, isConflict: false };

  // Three-way merge: only the parts that the user edited replace the current ones.
  const base = request.baseData && normalizeRecordData(kind, request.baseData);
  const editedParts = listDifferingParts(kind, base, data);
  if (!current) return { kind, id, data: editedParts.length > 0 ? data : null, isConflict: false };
  const isConflict = listDifferingParts(kind, base, current).some(
    (name) => editedParts.includes(name) && isTextPart(kind, name) && name in splitParts(kind, current)
  );
  return { kind, id, data: copyParts(kind, editedParts, data, current), isConflict };
};

/**
 * Validates a batch and returns the records to store. `records` must hold the record of each request, and the whole
 * genogram if any request is to it. Throws a RecordError.
 */
export const planWrites = (
  records: DeviceRecord[],
  requests: KindWriteRequest<RecordKind>[],
  stamp: string,
  createId: () => string
): WritePlan => {
  const storedByKey = new Map(records.map((record) => [getRecordKey(record), record]));
  const getStored = (reference: RecordReference) =>
    storedByKey.get(getRecordKey(reference)) ?? createEmptyRecord(reference);

  const writesByKey = new Map<string, ResolvedWrite>();
  for (const request of requests) {
    const key = getRecordKey(request);
    const { data } = writesByKey.get(key) ?? toCurrentWrite(getStored(request));
    writesByKey.set(key, resolveWrite(request, data));
  }

  const graph = createGenogramGraph(records.map(toCurrentWrite));
  const editedByKey = new Map<string, DeviceRecord>();
  const editRecord = (record: DeviceRecord, edit: RecordEdit) =>
    editedByKey.set(getRecordKey(record), queueEdit(record, edit, createId()));

  for (const write of sortWrites([...writesByKey.values()])) {
    const record = getStored(write);
    const current = getCurrentData(record);
    const editedParts = listDifferingParts(write.kind, current, write.data);
    if (editedParts.length === 0) continue;
    assertGenogramWrite(graph, write as RecordWrite);

    const addedVersions =
      write.isConflict && current ? [{ id: createId(), updatedAt: getCurrentStamp(record), data: current }] : [];
    editRecord(record, {
      data: write.data,
      updatedAt: stamp,
      partStamps: stampParts(editedParts, stamp),
      addedVersions
    });
    // A cascaded deletion edits no part, so the server keeps the relation if the person's deletion loses a conflict.
    for (const id of applyGenogramWrite(graph, write as RecordWrite)) {
      editRecord(getStored({ kind: 'genogramRelation', id }), { data: null, updatedAt: stamp, partStamps: {} });
    }
  }

  const editedRecords = [...editedByKey.values()];
  return { editedRecords, inverseWrites: editedRecords.map((record) => toCurrentWrite(getStored(record))) };
};
