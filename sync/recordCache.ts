import { getRecordKey, isEqualJson, type RecordKind, type RecordReference } from '@leeward/domain';

import { isPendingRecord, toLocalRecord } from './deviceRecord';
import type { DeviceRecord, LocalRecord } from './types';

type KindCache = {
  /** A value of undefined marks a record that is known to be absent or deleted. */
  recordsById: Map<string, LocalRecord | undefined>;
  list: LocalRecord[] | null;
  isComplete: boolean;
};

const reuseReferences = (previous: LocalRecord | undefined, next: LocalRecord | undefined) => {
  if (!previous || !next || !isEqualJson(previous.data, next.data)) return next;
  return isEqualJson(previous, next) ? previous : { ...next, data: previous.data };
};

/** The in-memory copy of the records that were read or written. Each getter's result is stable until it changes. */
export const createRecordCache = () => {
  const kindCaches = new Map<RecordKind, KindCache>();
  const pendingByKey = new Map<string, DeviceRecord>();
  let pendingList: DeviceRecord[] | null = null;

  const getKindCache = (kind: RecordKind): KindCache => {
    const kindCache = kindCaches.get(kind) ?? { recordsById: new Map(), list: null, isComplete: false };
    kindCaches.set(kind, kindCache);
    return kindCache;
  };

  const updatePending = (record: DeviceRecord) => {
    const key = getRecordKey(record);
    const pendingRecord = isPendingRecord(record) ? record : undefined;
    if (isEqualJson(pendingByKey.get(key), pendingRecord)) return;
    if (pendingRecord) pendingByKey.set(key, pendingRecord);
    else pendingByKey.delete(key);
    pendingList = null;
  };

  const putRecords = (records: DeviceRecord[]) => {
    for (const record of records) {
      const kindCache = getKindCache(record.kind);
      const previous = kindCache.recordsById.get(record.id);
      const next = reuseReferences(previous, toLocalRecord(record));
      kindCache.recordsById.set(record.id, next);
      if (next !== previous) kindCache.list = null;
      updatePending(record);
    }
  };

  const putCompleteKind = (kind: RecordKind, records: DeviceRecord[]) => {
    putRecords(records);
    getKindCache(kind).isComplete = true;
  };

  /** Returns undefined until the whole kind is loaded. */
  const getRecords = <Kind extends RecordKind>(kind: Kind): LocalRecord<Kind>[] | undefined => {
    const kindCache = getKindCache(kind);
    if (!kindCache.isComplete) return undefined;
    kindCache.list ??= [...kindCache.recordsById.values()].filter((record) => record !== undefined);
    return kindCache.list as LocalRecord<Kind>[];
  };

  const getRecord = <Kind extends RecordKind>({ kind, id }: RecordReference<Kind>) =>
    getKindCache(kind).recordsById.get(id) as LocalRecord<Kind> | undefined;

  const isRecordLoaded = ({ kind, id }: RecordReference): boolean => {
    const kindCache = getKindCache(kind);
    return kindCache.isComplete || kindCache.recordsById.has(id);
  };

  const getPendingRecords = (): DeviceRecord[] => (pendingList ??= [...pendingByKey.values()]);

  return { putRecords, putCompleteKind, getRecords, getRecord, isRecordLoaded, getPendingRecords };
};
