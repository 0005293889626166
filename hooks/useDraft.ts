import { useCallback, useState } from 'react';
import { getSyncEngine, requireSyncEngine } from '@/stores/syncEngine';
import type { SyncEngine } from '@/sync/createSyncEngine';

import { useEngineLoad, useSyncEngine } from './useSyncEngine';

type LoadedDraft<Value> = { engine: SyncEngine; key: string; value: Value | undefined };

/** A form's unsaved values, kept on this device. `draft` is the stored value at mount; saving does not change it. */
export const useDraft = <Value>(key: string) => {
  const currentEngine = useSyncEngine();
  const [loadedDraft, setLoadedDraft] = useState<LoadedDraft<Value>>();
  const isCurrent = loadedDraft?.engine === currentEngine && loadedDraft.key === key;

  const loadDraft = useCallback(
    async (engine: SyncEngine) => setLoadedDraft({ engine, key, value: await engine.drafts.readDraft<Value>(key) }),
    [key]
  );
  useEngineLoad(isCurrent, loadDraft);

  const saveDraft = useCallback(async (value: Value) => requireSyncEngine().drafts.saveDraft(key, value), [key]);
  const clearDraft = useCallback(async () => getSyncEngine()?.drafts.clearDraft(key), [key]);

  return {
    draft: isCurrent ? loadedDraft.value : undefined,
    isLoaded: isCurrent || !currentEngine,
    saveDraft,
    clearDraft
  };
};
