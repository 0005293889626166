import type { KeyValueStorage } from '@/services/storage/types';
import type { JournalEntryData } from '@leeward/domain';

import { deserializeValue, serializeValue, type StorageKeys } from './deviceFormat';
import { getCurrentData } from './deviceRecord';
import type { RecordStorage } from './recordStorage';
import type { DeviceRecord } from './types';

/** Null for an empty journal. */
type EntryPointer = { id: string; createdAtMs: number } | null;

const toPointer = (record: DeviceRecord): EntryPointer => {
  const data = getCurrentData(record) as JournalEntryData | null;
  return data && { id: record.id, createdAtMs: Date.parse(data.createdAt) };
};

const pickLaterPointer = (left: EntryPointer, right: EntryPointer): EntryPointer => {
  if (!left || !right) return left ?? right;
  if (left.createdAtMs === right.createdAtMs) return left.id > right.id ? left : right;
  return left.createdAtMs > right.createdAtMs ? left : right;
};

/** Returns undefined if the latest entry was deleted or backdated, because only a full scan can find its successor. */
const advancePointer = (pointer: EntryPointer, writtenEntries: DeviceRecord[]): EntryPointer | undefined => {
  const latestWritten = writtenEntries.map(toPointer).reduce(pickLaterPointer, null);
  if (!pointer || !writtenEntries.some(({ id }) => id === pointer.id)) return pickLaterPointer(pointer, latestWritten);
  return latestWritten && latestWritten.createdAtMs >= pointer.createdAtMs ? latestWritten : undefined;
};

/** A stored pointer to the latest journal entry, so that Home reads one entry. The caller holds the storage lock. */
export const createLatestEntryIndex = (storage: KeyValueStorage, keys: StorageKeys, recordStorage: RecordStorage) => {
  const readPointer = async () => deserializeValue<EntryPointer>(await storage.getItem(keys.latestJournalEntry));

  // A missing pointer is rebuilt on the next read, so a failure here must not fail a save that was stored.
  const tryWritePointer = (pointer: EntryPointer) =>
    storage.setItem(keys.latestJournalEntry, serializeValue(pointer)).catch(() => undefined);

  const readLatestEntry = async (): Promise<DeviceRecord | undefined> => {
    const pointer = await readPointer();
    if (pointer === null) return undefined;
    const [indexedEntry] = pointer ? await recordStorage.readRecords([{ kind: 'journalEntry', id: pointer.id }]) : [];
    if (indexedEntry && getCurrentData(indexedEntry)) return indexedEntry;

    const entries = await recordStorage.readAllRecords('journalEntry');
    const rebuiltPointer = entries.map(toPointer).reduce(pickLaterPointer, null);
    await tryWritePointer(rebuiltPointer);
    return entries.find(({ id }) => id === rebuiltPointer?.id);
  };

  /** Writes `records` and maintains the pointer. It is absent during the write, so it is never stale. */
  const writeRecords = async (records: DeviceRecord[]) => {
    const entries = records.filter(({ kind }) => kind === 'journalEntry');
    const pointer = entries.length > 0 ? await readPointer() : undefined;
    const nextPointer = pointer === undefined ? undefined : advancePointer(pointer, entries);
    if (nextPointer === pointer) return recordStorage.writeRecords(records);
    await storage.removeItems([keys.latestJournalEntry]);
    await recordStorage.writeRecords(records);
    if (nextPointer !== undefined) await tryWritePointer(nextPointer);
  };

  return { readLatestEntry, writeRecords };
};
