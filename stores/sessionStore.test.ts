import * as SecureStore from 'expo-secure-store';
import { secrets } from '@/services/secrets/secrets';
import { registerTestServices, TEST_USER } from '@/test/support/testServices';

import {
  endSession,
  onSessionEnd,
  restoreSession,
  resumeSessionCleanup,
  startSession,
  updateSessionUser,
  useSessionStore
} from './sessionStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key)
  };
});

const SESSION = { token: 'secret-token', user: TEST_USER };
const SIGNED_OUT = { token: null, user: null };
let storage;

const relaunchApp = async () => {
  useSessionStore.setState(SIGNED_OUT);
  await restoreSession();
};

beforeEach(async () => {
  ({ storage } = registerTestServices({ secrets }));
  await startSession(SESSION);
});

test('keeps the token in the keychain of this device only', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.token', 'secret-token', {
    keychainAccessible: 'after-first-unlock-this-device-only'
  });
  expect([...storage.values.values()].join()).not.toContain('secret-token');
});

test('restores the session after a relaunch', async () => {
  await relaunchApp();
  expect(useSessionStore.getState()).toEqual(SESSION);
});

test('discards a token that survived a reinstall', async () => {
  storage.values.clear();
  await relaunchApp();
  expect(await SecureStore.getItemAsync('session.token')).toBeNull();
});

test('runs every clean-up even if one throws', async () => {
  const listener = jest.fn();
  const unsubscribeAll = [onSessionEnd(() => JSON.parse('{')), onSessionEnd(listener)];
  await endSession('signed_out');
  unsubscribeAll.forEach((unsubscribe) => unsubscribe());
  expect(listener).toHaveBeenCalledWith({ userId: TEST_USER.id, reason: 'signed_out' });
});

test('ignores a user update that arrives after sign-out', async () => {
  await endSession('signed_out');
  await updateSessionUser(TEST_USER);
  expect(storage.values.size).toBe(0);
});

test('repeats a clean-up that a kill interrupted', async () => {
  const listener = jest.fn().mockReturnValueOnce(new Promise(() => undefined));
  const unsubscribe = onSessionEnd(listener);
  void endSession('signed_out');

  await resumeSessionCleanup();
  unsubscribe();

  expect(listener).toHaveBeenNthCalledWith(2, { userId: TEST_USER.id, reason: 'signed_out' });
});

describe('after a failed clean-up', () => {
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(async () => {
    listener.mockRejectedValueOnce(new Error('Storage is unavailable.'));
    unsubscribe = onSessionEnd(listener);
    await endSession('signed_out');
  });

  afterEach(() => unsubscribe());

  test('the next launch repeats it', async () => {
    await resumeSessionCleanup();
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('the next launch keeps a session that started since', async () => {
    await startSession(SESSION);
    await resumeSessionCleanup();
    expect(useSessionStore.getState()).toEqual(SESSION);
  });
});
