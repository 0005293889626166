import { Platform } from 'react-native';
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

const restoreValue = (key: string, value: string | null | undefined) =>
  typeof value === 'string' ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key);

const setItems: KeyValueStorage['setItems'] = async (entries) => {
  // multiSet rejects an empty array.
  if (entries.length === 0) return;
  if (Platform.OS !== 'ios') return AsyncStorage.multiSet(entries);

  // After a failed disk write iOS keeps the new values in memory, so a retry would take them for stored.
  const keys = entries.map(([key]) => key);
  const previousValues = await getItems(keys);
  try {
    await AsyncStorage.multiSet(entries);
  } catch (error) {
    await Promise.allSettled(keys.map((key, index) => restoreValue(key, previousValues[index])));
    throw error;
  }
};

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  getItems,
  setItem: (key, value) => setItems([[key, value]]),
  setItems,
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  listKeys,
  listEntries
};
