import { useMemo } from 'react';
import { useNetworkStore } from '@/stores/networkStore';
import { getSyncEngine } from '@/stores/syncEngine';
import type { SyncEngine } from '@/sync/createSyncEngine';
import { getEarlierVersions } from '@/sync/deviceRecord';
import type { DeviceRecord, SyncPhase } from '@/sync/types';

import { useEngineLoad, useEngineValue } from './useSyncEngine';

export type SyncStatus = {
  phase: SyncPhase;
  isLoaded: boolean;
  /** Includes the refused changes. */
  unsentCount: number;
  refusedCount: number;
  recoveredDraftCount: number;
  /** The number of records that have earlier versions. */
  conflictCount: number;
  /** Null until this device has pulled every record once. */
  lastSyncedAt: string | null;
};

const NO_RECORDS: DeviceRecord[] = [];

const loadStatus = ({ repository }: SyncEngine) => repository.loadStatus();

/** Returns the records that have an unsent change, a recovered draft or earlier versions. */
export const usePendingRecords = () => {
  const records = useEngineValue(({ repository }) => repository.cache.getPendingRecords(), NO_RECORDS);
  const isLoaded = useEngineValue(({ repository }) => repository.isStatusLoaded(), true);
  useEngineLoad(isLoaded, loadStatus);
  return { records, isLoaded };
};

export const useSyncStatus = (): SyncStatus => {
  const { records, isLoaded } = usePendingRecords();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const phase = useEngineValue(({ scheduler }) => scheduler.getPhase(), 'idle');
  const lastSyncedAt = useEngineValue(({ repository }) => repository.getLastSyncedAt(), null);

  return useMemo(
    () => ({
      phase: isOnline ? phase : 'offline',
      isLoaded,
      unsentCount: records.filter(({ unsent }) => unsent).length,
      refusedCount: records.filter(({ unsent }) => unsent?.refusalCode).length,
      recoveredDraftCount: records.filter(({ recoveredDraft }) => recoveredDraft).length,
      conflictCount: records.filter((record) => getEarlierVersions(record).length > 0).length,
      lastSyncedAt
    }),
    [records, isLoaded, isOnline, phase, lastSyncedAt]
  );
};

/** Resolves after a sync attempt. It never rejects: the outcome is in useSyncStatus. */
export const syncNow = async (): Promise<void> => getSyncEngine()?.scheduler.syncNow();
