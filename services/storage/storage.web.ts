import { createStore, delMany, get, getMany, promisifyRequest, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './types';

// IndexedDB, because AsyncStorage in a browser is localStorage, which holds about 5 MB.
const store = createStore('leeward', 'values');

export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  getItems: async (keys) => (await getMany<string | undefined>([...keys], store)).map((value) => value ?? null),
  setItem: (key, value) => set(key, value, store),
  setItems: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store
    ),
  removeItems: (keys) => delMany([...keys], store),
  listKeys: async (prefix) => {
    const keyRange = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await store('readonly', (objectStore) => promisifyRequest(objectStore.getAllKeys(keyRange)));
    return keys.map(String);
  }
};
