import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

// multiGet removes duplicate keys with indexOf, so its time is quadratic in the number of keys.
const MAX_KEYS_PER_READ = 200;

const getItems: KeyValueStorage['getItems'] = async (keys) => {
  const values: (string | null)[] = [];
  for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_READ) {
    const entries = await AsyncStorage.multiGet(keys.slice(offset, offset + MAX_KEYS_PER_READ));
    values.push(...entries.map(([, value]) => value));
  }
  return values;
};

const listKeys = async (prefix: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const listEntries: KeyValueStorage['listEntries'] = async (prefix) => {
  const keys = await listKeys(prefix);
  const values = await getItems(keys);
  return keys.flatMap((key, index) => {
    const value = values[index];
    return typeof value === 'string' ? [[key, value] as const] : [];
  });
};

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  getItems,
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  setItems: async (entries) => {
    // multiSet rejects an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  listKeys,
  listEntries
};
