import type { KeyValueStorage, StorageCoordinator } from '@/services/storage/types';
import type { RecordKind, RecordReference } from '@leeward/domain';

import type { StorageKeys } from './deviceFormat';
import { createLatestEntryIndex } from './latestEntryIndex';
import { createRecordCache } from './recordCache';
import { createRecordStorage, type RecordStorage } from './recordStorage';
import type { DeviceRecord, SyncState } from './types';

type Dependencies = {
  keys: StorageKeys;
  storage: KeyValueStorage;
  coordinator: StorageCoordinator;
  createId: () => string;
  onChange: () => void;
};

/** Serializes access to one user's stored records, and keeps this cache and those of other browser tabs current. */
export const createRecordRepository = ({ keys, storage, coordinator, createId, onChange }: Dependencies) => {
  const recordStorage = createRecordStorage(storage, keys, createId);
  const latestEntryIndex = createLatestEntryIndex(storage, keys, recordStorage);
  const cache = createRecordCache();
  /** Undefined until it is loaded, and null for an empty journal. */
  let latestEntryId: string | null | undefined;
  let lastSyncedAt: string | null = null;
  let isStatusLoaded = false;

  const runExclusive = <Result>(task: () => Promise<Result>): Promise<Result> =>
    coordinator.runExclusive(keys.userPrefix, task).finally(onChange);

  const refreshLatestEntry = async () => {
    const entry = await latestEntryIndex.readLatestEntry();
    if (entry) cache.putRecords([entry]);
    latestEntryId = entry?.id ?? null;
  };

  const refreshLastSyncedAt = async () => {
    lastSyncedAt = (await recordStorage.readSyncState())?.lastSyncedAt ?? null;
  };

  const updateCache = async (records: DeviceRecord[]) => {
    cache.putRecords(records);
    if (latestEntryId === undefined || !records.some(({ kind }) => kind === 'journalEntry')) return;
    // A failed read must not fail a write that was stored. The reader loads the entry again.
    await refreshLatestEntry().catch(() => (latestEntryId = undefined));
  };

  const lockedStorage: RecordStorage = {
    ...recordStorage,
    readRecords: async (references: RecordReference[]) => {
      const records = await recordStorage.readRecords(references);
      cache.putRecords(records);
      return records;
    },
    writeRecords: async (records: DeviceRecord[]) => {
      if (records.length === 0) return;
      await latestEntryIndex.writeRecords(records);
      coordinator.publishChange(records.map(keys.getRecordKey));
      await updateCache(records);
    },
    writeSyncState: async (state: SyncState) => {
      await recordStorage.writeSyncState(state);
      coordinator.publishChange([keys.syncState]);
      lastSyncedAt = state.lastSyncedAt;
    }
  };

  const reloadKeys = (changedKeys: string[]) =>
    runExclusive(async () => {
      const recordKeys = changedKeys.filter((key) => key.startsWith(keys.recordPrefix));
      await updateCache(await recordStorage.readRecords(recordKeys.map(keys.parseRecordKey)));
      if (changedKeys.includes(keys.syncState)) await refreshLastSyncedAt();
    });

  return {
    cache,
    reloadKeys,
    getLatestEntryId: () => latestEntryId,
    getLastSyncedAt: () => lastSyncedAt,
    isStatusLoaded: () => isStatusLoaded,

    /** Runs `task` while no other task, in this or another tab, reads or writes. A failure is not rolled back. */
    runLocked: <Result>(task: (records: RecordStorage) => Promise<Result>) => runExclusive(() => task(lockedStorage)),

    loadKind: (kind: RecordKind) =>
      runExclusive(async () => {
        if (!cache.getRecords(kind)) cache.putCompleteKind(kind, await recordStorage.readAllRecords(kind));
      }),

    loadRecord: (reference: RecordReference) => runExclusive(() => lockedStorage.readRecords([reference])),

    loadLatestEntry: () => runExclusive(refreshLatestEntry),

    loadStatus: () =>
      runExclusive(async () => {
        if (isStatusLoaded) return;
        cache.putRecords(await recordStorage.readPendingRecords());
        await refreshLastSyncedAt();
        isStatusLoaded = true;
      }),

    /** Removes what the server has, and keeps unsent changes and drafts. */
    clearSyncedData: () =>
      runExclusive(async () => {
        // The cursor goes first: if it outlived the records, they would never be pulled again.
        await recordStorage.resetCursor();
        const records = await recordStorage.readAllRecords();
        await lockedStorage.writeRecords(records.map((record) => ({ ...record, synced: null })));
      }),

    /** Removes every key of the user, including those of other features. */
    clearAllData: () =>
      runExclusive(async () => {
        const userKeys = await storage.listKeys(keys.userPrefix);
        await storage.removeItems([keys.syncState]);
        await storage.removeItems(userKeys);
        coordinator.publishChange(userKeys);
      })
  };
};

export type RecordRepository = ReturnType<typeof createRecordRepository>;
