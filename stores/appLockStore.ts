import { AppState, Keyboard } from 'react-native';
import { create } from 'zustand';
import { i18n } from '@/locales/i18n';
import { getServices } from '@/services/registry';

import { onSessionEnd, useSessionStore } from './sessionStore';

const STORAGE_KEY = 'appLock';

export const useAppLockStore = create(() => ({ isEnabled: false, isLocked: false }));

const storeAppLock = async (isEnabled: boolean) => {
  const { deviceLock, storage } = getServices();
  await storage.setItem(STORAGE_KEY, String(isEnabled));
  useAppLockStore.setState({ isEnabled, isLocked: false });
  await deviceLock?.setAppSwitcherCover(isEnabled);
};

const lockApp = () => {
  if (!useAppLockStore.getState().isEnabled || !useSessionStore.getState().user) return;
  Keyboard.dismiss();
  useAppLockStore.setState({ isLocked: true });
};

// Removing the device's passcode requires that passcode, so a device without one must not lock its owner out.
const verifyDeviceOwner = async () => {
  const { deviceLock } = getServices();
  if (!deviceLock || !(await deviceLock.isEnrolled())) return true;
  return deviceLock.authenticateUser(i18n.t('settings:lock.prompt'));
};

export const unlockApp = async (): Promise<void> => {
  if (await verifyDeviceOwner()) useAppLockStore.setState({ isLocked: false });
};

/** Changes nothing if the user cancels the system prompt. */
export const setAppLockEnabled = async (isEnabled: boolean): Promise<void> => {
  if (await verifyDeviceOwner()) await storeAppLock(isEnabled);
};

/** Call it after the session is restored and before the first render. */
export const startAppLock = async (): Promise<void> => {
  const { deviceLock, storage } = getServices();
  if (!deviceLock) return;

  // Not on "inactive", which iOS also reports during its own Face ID prompt.
  AppState.addEventListener('change', (appState) => appState === 'background' && lockApp());
  onSessionEnd(async ({ reason }) => {
    useAppLockStore.setState({ isLocked: false });
    if (reason !== 'expired') await storeAppLock(false);
  });

  // A failed read counts as enabled.
  const isEnabled = (await storage.getItem(STORAGE_KEY).catch(() => 'true')) === 'true';
  useAppLockStore.setState({ isEnabled });
  lockApp();
  await deviceLock.setAppSwitcherCover(isEnabled);
};
