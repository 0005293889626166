import { useMemo } from 'react';
import { requireSyncEngine } from '@/stores/syncEngine';
import { toLocalRecord } from '@/sync/deviceRecord';
import type { DeviceRecord, LocalRecord } from '@/sync/types';
import type { RecordData, RecordReference, RefusalCode } from '@leeward/domain';

import { usePendingRecords } from './useSyncStatus';

/** `data` is null for a deletion. */
export type RefusedChange = RecordReference & { data: RecordData | null; code: RefusalCode };
export type RecoveredDraft = RecordReference & { data: RecordData };

const toRefusedChanges = ({ kind, id, unsent }: DeviceRecord): RefusedChange[] =>
  unsent?.refusalCode ? [{ kind, id, data: unsent.change.data, code: unsent.refusalCode }] : [];

const toRecoveredDrafts = ({ kind, id, recoveredDraft }: DeviceRecord): RecoveredDraft[] =>
  recoveredDraft ? [{ kind, id, data: recoveredDraft }] : [];

const toConflictedRecords = (record: DeviceRecord): LocalRecord[] => {
  const localRecord = toLocalRecord(record);
  return localRecord?.earlierVersions.length ? [localRecord] : [];
};

/** Returns what waits for a decision of the user. */
export const useSyncRecovery = () => {
  const { records } = usePendingRecords();
  return useMemo(
    () => ({
      refusedChanges: records.flatMap(toRefusedChanges),
      recoveredDrafts: records.flatMap(toRecoveredDrafts),
      conflictedRecords: records.flatMap(toConflictedRecords)
    }),
    [records]
  );
};

export const getRecoveryActions = () => requireSyncEngine().recovery;
