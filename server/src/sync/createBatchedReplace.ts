import DataLoader from 'dataloader';

import { BATCH_OPTIONS } from '../database/createBatchedLookup';

import type { prepareSyncQueries } from './preparedQueries';
import type { records } from './schema';
import type { SyncCounter } from './store';

type Replacement = Omit<typeof records.$inferSelect, 'sequence'> & { expectedSequence: number };
type ReplaceQuery = ReturnType<typeof prepareSyncQueries>['replaceRecords'];

/**
 * Combines the writes of one event loop turn into one statement. A call resolves after the commit, to the user's new
 * counter, or to undefined if its row was not written.
 */
export const createBatchedReplace = (query: ReplaceQuery) => {
  const loader = new DataLoader<Replacement, SyncCounter | undefined>(async (replacements) => {
    // A statement can increment a counter only once, so it takes one row for each user.
    const rowsByUserId = new Map(replacements.map((row) => [row.userId, row]));
    const rows = [...rowsByUserId.values()];
    const counters = await query.execute({
      userIds: rows.map((row) => row.userId),
      kinds: rows.map((row) => row.kind),
      ids: rows.map((row) => row.id),
      deletionFlags: rows.map((row) => row.isDeleted),
      sealedRecords: rows.map((row) => row.sealedRecord),
      expectedSequences: rows.map((row) => row.expectedSequence)
    });
    const countersByRow = new Map(counters.map(({ userId, ...counter }) => [rowsByUserId.get(userId), counter]));
    return replacements.map((row) => countersByRow.get(row));
  }, BATCH_OPTIONS);

  return (replacement: Replacement) => loader.load(replacement);
};
