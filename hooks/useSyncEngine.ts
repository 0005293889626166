import { useEffect, useSyncExternalStore } from 'react';
import { useSessionStore } from '@/stores/sessionStore';
import { getSyncEngine } from '@/stores/syncEngine';
import type { SyncEngine } from '@/sync/createSyncEngine';

const LOAD_RETRY_DELAY_MS = 1000;

const subscribeToNothing = () => () => undefined;

export const useSyncEngine = (): SyncEngine | null => useSessionStore(getSyncEngine);

/** Subscribes to a value of the engine. `selectValue` must return a stable reference. */
export const useEngineValue = <Value>(selectValue: (engine: SyncEngine) => Value, signedOutValue: Value): Value => {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine?.subscribe ?? subscribeToNothing, () =>
    engine ? selectValue(engine) : signedOutValue
  );
};

/** Calls `load` until it succeeds, so that a failed read is never shown as empty data. `load` must be stable. */
export const useEngineLoad = (isLoaded: boolean, load: (engine: SyncEngine) => Promise<unknown>): void => {
  const engine = useSyncEngine();

  useEffect(() => {
    if (!engine || isLoaded) return;
    let isActive = true;
    const attemptLoad = () => {
      if (isActive) load(engine).catch(() => setTimeout(attemptLoad, LOAD_RETRY_DELAY_MS));
    };
    attemptLoad();
    return () => {
      isActive = false;
    };
  }, [engine, isLoaded, load]);
};
