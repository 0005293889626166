import type { ServerRecord } from '@leeward/domain';

import { type Cursor, parseCursor } from './cursor';
import type { PushResult } from './pushChanges';
import type { SyncStore } from './store';

type PullResult = { records: ServerRecord[]; cursor: Cursor; more: boolean };

/** Returns the next page after `cursorText`. Newest first, so that a new device shows recent entries at once. */
export const pullRecords = async (
  store: SyncStore,
  userId: string,
  cursorText: string | null,
  { counter, writtenRecords }: Pick<PushResult, 'counter' | 'writtenRecords'>
): Promise<PullResult> => {
  const cursor = parseCursor(cursorText, counter.epoch);
  const sequenceBeforePush = counter.sequence - writtenRecords.length;

  // The device has seen writes that the database does not have, so the database was restored from a backup.
  if (cursor.sequence > sequenceBeforePush) {
    await store.startNewEpoch(userId);
    return pullRecords(store, userId, null, { counter: await store.getCounter(userId), writtenRecords: [] });
  }

  if (!cursor.gap && cursor.sequence === sequenceBeforePush) {
    return { records: writtenRecords, cursor: { ...counter, gap: null }, more: false };
  }

  const range = cursor.gap ?? { after: cursor.sequence, upTo: counter.sequence };
  const { records, nextUpTo } = await store.listRecords(userId, range);
  const sequence = cursor.gap ? cursor.sequence : counter.sequence;
  const gap = nextUpTo === null ? null : { after: range.after, upTo: nextUpTo };
  return {
    records,
    cursor: { epoch: counter.epoch, sequence, gap },
    more: gap !== null || sequence < counter.sequence
  };
};
