import { useCallback, useEffect, useMemo, useState } from 'react';
import type { SyncEngine } from '@/sync/createSyncEngine';
import { type JournalEntry, sortEntries } from '@leeward/domain';

import { useEngineLoad, useEngineValue, useSyncEngine } from './useSyncEngine';

const FIRST_PAGE_SIZE = 12;
/** In the draft store, which stays on the device and is cleared with the session. */
const FIRST_PAGE_IDS_KEY = 'journalFirstPageIds';

const readFirstPage = async ({ drafts, repository }: SyncEngine): Promise<JournalEntry[]> => {
  const ids = new Set(await drafts.readDraft<string[]>(FIRST_PAGE_IDS_KEY));
  // An entry written from Home is newer than the stored ids.
  const latestEntryId = repository.getLatestEntryId();
  if (latestEntryId) ids.add(latestEntryId);

  const references = [...ids].map((id) => ({ kind: 'journalEntry' as const, id }));
  await repository.runLocked((storage) => storage.readRecords(references));
  return references.flatMap((reference) => repository.cache.getRecord(reference) ?? []);
};

const loadAllEntries = ({ repository }: SyncEngine) => repository.loadKind('journalEntry');

/**
 * The journal on this device, newest first. Until `isLoaded`, `entries` holds only the newest few, so the time to the
 * first rows does not grow with the journal.
 */
export const useJournalEntries = () => {
  const engine = useSyncEngine();
  const allEntries = useEngineValue<JournalEntry[] | undefined>(
    ({ repository }) => repository.cache.getRecords('journalEntry'),
    undefined
  );
  const [firstPage, setFirstPage] = useState<JournalEntry[]>();
  const isLoaded = allEntries !== undefined;
  const entries = useMemo(() => sortEntries(allEntries ?? firstPage ?? []), [allEntries, firstPage]);

  const loadFirstPage = useCallback(
    async (activeEngine: SyncEngine) => setFirstPage(await readFirstPage(activeEngine)),
    []
  );
  useEngineLoad(isLoaded, firstPage ? loadAllEntries : loadFirstPage);

  useEffect(() => {
    if (!isLoaded) return;
    const ids = entries.slice(0, FIRST_PAGE_SIZE).map(({ id }) => id);
    // After a failure the next launch is only slower.
    engine?.drafts.saveDraft(FIRST_PAGE_IDS_KEY, ids).catch(() => undefined);
  }, [engine, entries, isLoaded]);

  return { entries, isLoaded };
};
