import { useCallback } from 'react';
import { i18n } from '@/locales/i18n';
import { requireSyncEngine } from '@/stores/syncEngine';
import type { SyncEngine } from '@/sync/createSyncEngine';
import type { LocalRecord, RecordUpdater, SaveOptions, WriteRequest } from '@/sync/types';
import { type RecordData, RecordError, type RecordKind, type RecordWrite } from '@leeward/domain';

import { useEngineLoad, useEngineValue } from './useSyncEngine';

const NO_RECORDS: never[] = [];

/** Returns the records of one kind, unsorted. The list and each record keep their reference until they change. */
export const useRecords = <Kind extends RecordKind>(kind: Kind) => {
  const records = useEngineValue<LocalRecord<Kind>[] | undefined>(
    ({ repository }) => repository.cache.getRecords(kind),
    NO_RECORDS
  );
  const isLoaded = records !== undefined;
  const loadKind = useCallback(({ repository }: SyncEngine) => repository.loadKind(kind), [kind]);
  useEngineLoad(isLoaded, loadKind);
  return { records: records ?? NO_RECORDS, isLoaded };
};

export const useRecord = <Kind extends RecordKind>(kind: Kind, id: string | undefined) => {
  const record = useEngineValue(
    ({ repository }) => (id ? repository.cache.getRecord({ kind, id }) : undefined),
    undefined
  );
  const isLoaded = useEngineValue(({ repository }) => !id || repository.cache.isRecordLoaded({ kind, id }), true);
  const loadRecord = useCallback(
    async ({ repository }: SyncEngine) => id && repository.loadRecord({ kind, id }),
    [kind, id]
  );
  useEngineLoad(isLoaded, loadRecord);
  return { record, isLoaded };
};

const loadLatestEntry = ({ repository }: SyncEngine) => repository.loadLatestEntry();

/** Returns the entry with the latest `createdAt` without loading the journal. */
export const useLatestJournalEntry = () => {
  const entryId = useEngineValue(({ repository }) => repository.getLatestEntryId(), null);
  const isLoaded = entryId !== undefined;
  useEngineLoad(isLoaded, loadLatestEntry);
  const { record } = useRecord('journalEntry', entryId ?? undefined);
  return { record, isLoaded };
};

/**
 * Stores a batch on the device, or rejects with a RecordError and stores none of it. Resolves with the writes that
 * undo the batch, which include the relations of a deleted person.
 */
export const writeRecords = async (requests: WriteRequest[]): Promise<RecordWrite[]> =>
  requireSyncEngine().writeRecords(requests);

/** An editor passes `baseData`, so that text which changed elsewhere meanwhile is kept as an earlier version. */
export const saveRecord = async <Kind extends RecordKind>(
  kind: Kind,
  id: string,
  data: RecordData<Kind>,
  options: SaveOptions<Kind> = {}
): Promise<void> => {
  await writeRecords([{ kind, id, data, ...options } as WriteRequest]);
};

/** An atomic read-modify-write. */
export const updateRecord = async <Kind extends RecordKind>(
  kind: Kind,
  id: string,
  update: RecordUpdater<Kind>
): Promise<void> => {
  await writeRecords([{ kind, id, update } as unknown as WriteRequest]);
};

export const deleteRecord = async (kind: RecordKind, id: string): Promise<void> => {
  await writeRecords([{ kind, id, data: null } as WriteRequest]);
};

export const getSaveErrorMessage = (error: unknown): string =>
  i18n.t(`errors.${error instanceof RecordError ? error.code : 'storage_failed'}`, { ns: 'sync' });
