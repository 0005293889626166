import type { KeyValueStorage, StorageCoordinator } from '@/services/storage/types';

import { deserializeValue, serializeValue, type StorageKeys } from './deviceFormat';
import { throwRecordError } from './storageError';

type QueuedWrite = { serialized: string | null; result: Promise<void> };

/** Unsaved form values. They stay on this device. */
export const createDraftStore = (storage: KeyValueStorage, keys: StorageKeys, coordinator: StorageCoordinator) => {
  const queuedWrites = new Map<string, QueuedWrite>();

  // Keystrokes can outpace the storage, so a write that still waits for the lock takes the newest value.
  const queueWrite = (name: string, serialized: string | null): Promise<void> => {
    const key = keys.getDraftKey(name);
    const flushWrite = async () => {
      const latest = queuedWrites.get(key)?.serialized;
      queuedWrites.delete(key);
      await (latest ? storage.setItem(key, latest) : storage.removeItems([key]));
    };
    const result =
      queuedWrites.get(key)?.result ?? coordinator.runExclusive(keys.userPrefix, flushWrite).catch(throwRecordError);
    queuedWrites.set(key, { serialized, result });
    return result;
  };

  return {
    readDraft: <Value>(name: string) =>
      coordinator.runExclusive(keys.userPrefix, async () =>
        deserializeValue<Value>(await storage.getItem(keys.getDraftKey(name)))
      ),
    saveDraft: (name: string, value: unknown) => queueWrite(name, serializeValue(value)),
    clearDraft: (name: string) => queueWrite(name, null)
  };
};
