import type { KeyValueStorage } from '@/services/storage/types';
import type { RecordKind, RecordReference } from '@leeward/domain';

import { createEmptyRecord, deserializeValue, serializeValue, type StorageKeys } from './deviceFormat';
import { isEmptyRecord, isPendingRecord } from './deviceRecord';
import { createPendingIndex } from './pendingIndex';
import type { DeviceRecord, SyncState } from './types';

export const INITIAL_SYNC_STATE: SyncState = { cursor: null, epoch: null, clockOffsetMs: 0, lastSyncedAt: null };

/** Reads and writes one user's records. The caller holds the storage lock. */
export const createRecordStorage = (storage: KeyValueStorage, keys: StorageKeys, createId: () => string) => {
  const pendingIndex = createPendingIndex(storage, keys);
  const corruptKeys = new Set<string>();

  const deserializeRecord = (key: string, serialized: string | null): DeviceRecord => {
    const record = deserializeValue<DeviceRecord>(serialized);
    if (!record && serialized !== null) corruptKeys.add(key);
    return record ?? createEmptyRecord(keys.parseRecordKey(key));
  };

  const readSyncState = async () => deserializeValue<SyncState>(await storage.getItem(keys.syncState));

  const writeSyncState = (state: SyncState) => storage.setItem(keys.syncState, serializeValue(state));

  /** Makes the next sync pull every record again. */
  const resetCursor = async () => {
    const state = await readSyncState();
    if (state) await writeSyncState({ ...state, cursor: null, lastSyncedAt: null });
  };

  /** Moves each corrupt value to a key of its own, so that nothing overwrites it and the server's copy can return. */
  const quarantineCorruptValues = async () => {
    for (const key of corruptKeys) {
      const serialized = await storage.getItem(key);
      if (serialized !== null && !deserializeValue(serialized)) {
        await storage.setItem(keys.getQuarantineKey(createId()), serialized);
        await resetCursor();
        await storage.removeItems([key]);
      }
      corruptKeys.delete(key);
    }
  };

  /** Returns a record for each reference, in order. An absent or corrupt one is empty. */
  const readRecords = async (references: RecordReference[]): Promise<DeviceRecord[]> => {
    if (references.length === 0) return [];
    const recordKeys = references.map(keys.getRecordKey);
    const values = await storage.getItems(recordKeys);
    return recordKeys.map((key, index) => deserializeRecord(key, values[index] ?? null));
  };

  const readAllRecords = async (kind?: RecordKind): Promise<DeviceRecord[]> => {
    const entries = await storage.listEntries(kind ? `${keys.recordPrefix}${kind}:` : keys.recordPrefix);
    return entries.map(([key, serialized]) => deserializeRecord(key, serialized));
  };

  const readPendingRecords = async (): Promise<DeviceRecord[]> => {
    const references = await pendingIndex.readReferences();
    const records = (await (references ? readRecords(references) : readAllRecords())).filter(isPendingRecord);
    // The index is rebuilt on the next read, so a full storage must not fail this one.
    if (records.length !== references?.length) await pendingIndex.writeReferences(records).catch(() => undefined);
    return records;
  };

  // The index grows before the write and shrinks after it, so a kill never leaves a pending record unindexed.
  const writeRecords = async (records: DeviceRecord[]) => {
    const entries = records
      .filter((record) => !isEmptyRecord(record))
      .map((record) => [keys.getRecordKey(record), serializeValue(record)] as const);
    const emptyKeys = records.filter(isEmptyRecord).map(keys.getRecordKey);
    await quarantineCorruptValues();
    await pendingIndex.addReferences(records.filter(isPendingRecord));
    if (entries.length > 0) await storage.setItems(entries);
    if (emptyKeys.length > 0) await storage.removeItems(emptyKeys);
    await pendingIndex.removeReferences(records.filter((record) => !isPendingRecord(record)));
  };

  return {
    readSyncState,
    writeSyncState,
    resetCursor,
    quarantineCorruptValues,
    readRecords,
    readAllRecords,
    readPendingRecords,
    writeRecords
  };
};

export type RecordStorage = ReturnType<typeof createRecordStorage>;
