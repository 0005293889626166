import { randomUUID } from 'node:crypto';
import {
  applyChanges,
  type ChangeOutcome,
  GENOGRAM_KINDS,
  listRelatedPeople,
  type ParsedChange
} from '@leeward/domain';

import type { SyncCounter, SyncStore } from './store';

export type PushResult = ChangeOutcome & { counter: SyncCounter };

/** Optimistic: a new record takes one query and an edit two. Returns undefined if the stored record was another. */
const tryPushChange = async (store: SyncStore, userId: string, change: ParsedChange) => {
  const stored = change.baseUpdatedAt === null ? undefined : await store.findRecord(userId, change);
  const outcome = applyChanges(stored ? [stored.record] : [], [change], randomUUID);
  const [record] = outcome.writtenRecords;
  const counter = await (record
    ? store.replaceRecord(userId, record, stored?.sequence ?? 0)
    : store.getCounter(userId));
  return counter && { ...outcome, counter };
};

export const pushChanges = async (store: SyncStore, userId: string, changes: ParsedChange[]): Promise<PushResult> => {
  const [firstChange] = changes;
  if (!firstChange) {
    return { writtenRecords: [], acceptedRecords: [], refused: [], counter: await store.getCounter(userId) };
  }

  // The genogram's rules span records, so they are only checked under the lock.
  const isGenogramChanged = changes.some(({ kind }) => GENOGRAM_KINDS.includes(kind));
  const result = changes.length === 1 && !isGenogramChanged && (await tryPushChange(store, userId, firstChange));
  if (result) return result;

  const selection = {
    references: changes.flatMap((change) => [change, ...listRelatedPeople(change.data)]),
    kinds: isGenogramChanged ? GENOGRAM_KINDS : []
  };
  return store.updateRecords(userId, selection, (records) => applyChanges(records, changes, randomUUID));
};
