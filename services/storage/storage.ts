import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  getItems: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  setItems: async (entries) => {
    // multiSet rejects an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
};
