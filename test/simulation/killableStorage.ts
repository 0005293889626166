import { createMemoryStorage } from '../support/createMemoryStorage';

/** A storage that fails every write after `writesUntilKill` keys. As on iOS, a write of several keys is not atomic. */
export const createKillableStorage = () => {
  const countWrite = () => {
    if (storage.writesUntilKill-- <= 0) throw new Error('The process was killed.');
  };
  const storage = {
    ...createMemoryStorage(),
    writesUntilKill: Infinity,
    setItem: (key, value) => storage.setItems([[key, value]]),
    setItems: async (entries) => {
      for (const [key, value] of entries) {
        countWrite();
        storage.values.set(key, value);
      }
    },
    removeItems: async (keys) => {
      for (const key of keys) {
        countWrite();
        storage.values.delete(key);
      }
    }
  };
  return storage;
};
