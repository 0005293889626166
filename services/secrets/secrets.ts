import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from './types';

// Readable during lock-screen playback, and excluded from backups that move to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStorage = {
  getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS)
};
