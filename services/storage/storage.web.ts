import { createStore, delMany, get, getMany, promisifyRequest, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './types';

// IndexedDB, because AsyncStorage in a browser is localStorage, which holds about 5 MB.
const store = createStore('leeward', 'values');

const createPrefixRange = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

const readKeys = async (objectStore: IDBObjectStore, prefix: string) =>
  (await promisifyRequest(objectStore.getAllKeys(createPrefixRange(prefix)))).map(String);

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
  listKeys: (prefix) => store('readonly', (objectStore) => readKeys(objectStore, prefix)),
  listEntries: (prefix) =>
    store('readonly', async (objectStore) => {
      const [keys, values] = await Promise.all([
        readKeys(objectStore, prefix),
        promisifyRequest(objectStore.getAll(createPrefixRange(prefix)))
      ]);
      return keys.map((key, index) => [key, values[index]] as const);
    })
};
