import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useNetworkStore } from '@/stores/networkStore';
import { onSessionEnd } from '@/stores/sessionStore';
import { clearSessionData } from '@/stores/syncEngine';

import { useSyncEngine } from './useSyncEngine';

/** Synchronizes while a user is signed in and online, and cleans up when the session ends. Mount it once. */
export const useSyncLifecycle = (): void => {
  const engine = useSyncEngine();
  const isOnline = useNetworkStore((state) => state.isOnline);

  useEffect(() => onSessionEnd(clearSessionData), []);

  useEffect(() => {
    if (!engine || !isOnline) return;
    const { scheduler, hasSendableChange } = engine;
    scheduler.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      // Timers stop in the background, so an edit made just before is sent at once.
      if (appState === 'active' || hasSendableChange()) void scheduler.syncNow();
    });
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [engine, isOnline]);
};
