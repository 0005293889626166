import { storage } from '../storage/storage';

import type { SecretStorage } from './types';

// A browser has no keychain. The content security policy keeps other scripts from running in this origin.
export const secrets: SecretStorage = {
  getSecret: (key) => storage.getItem(`secret:${key}`),
  setSecret: (key, value) => storage.setItem(`secret:${key}`, value),
  removeSecret: (key) => storage.removeItems([`secret:${key}`])
};
