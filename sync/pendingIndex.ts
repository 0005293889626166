import type { KeyValueStorage } from '@/services/storage/types';
import { getRecordKey, type RecordReference } from '@leeward/domain';

import { deserializeValue, serializeValue, type StorageKeys } from './deviceFormat';

// A longer index is removed instead of stored, which bounds both its size and the cost of a save.
const MAX_INDEX_LENGTH = 1000;

const subtractReferences = (references: RecordReference[], excluded: RecordReference[]) => {
  const excludedKeys = new Set(excluded.map(getRecordKey));
  return references.filter((reference) => !excludedKeys.has(getRecordKey(reference)));
};

/** A stored superset of the pending records, which avoids a full scan at launch. The caller holds the storage lock. */
export const createPendingIndex = (storage: KeyValueStorage, keys: StorageKeys) => {
  /** Returns undefined if the index has to be rebuilt. */
  const readReferences = async () => deserializeValue<RecordReference[]>(await storage.getItem(keys.pendingIndex));

  const writeReferences = (references: RecordReference[]) =>
    references.length > MAX_INDEX_LENGTH
      ? storage.removeItems([keys.pendingIndex])
      : storage.setItem(keys.pendingIndex, serializeValue(references.map(({ kind, id }) => ({ kind, id }))));

  const updateReferences = async (computeReferences: (indexed: RecordReference[]) => RecordReference[]) => {
    const indexed = await readReferences();
    const updated = indexed && computeReferences(indexed);
    if (updated && updated.length !== indexed.length) await writeReferences(updated);
  };

  return {
    readReferences,
    writeReferences,
    addReferences: async (references: RecordReference[]) => {
      if (references.length > 0) {
        await updateReferences((indexed) => [...indexed, ...subtractReferences(references, indexed)]);
      }
    },
    removeReferences: async (references: RecordReference[]) => {
      if (references.length > 0) await updateReferences((indexed) => subtractReferences(indexed, references));
    }
  };
};
