import {
  getRecordKey,
  parseChange,
  type ParsedChange,
  type SyncRefusal,
  type SyncResponse,
  toRefusal,
  toSyncedRecord
} from '@leeward/domain';

import type { Clock } from '../clock';

import { formatCursor } from './cursor';
import { pullRecords } from './pullRecords';
import { pushChanges } from './pushChanges';
import type { SyncStore } from './store';

type UnvalidatedRequest = { cursor?: string | null; changes?: { kind: string; id: string }[] };

/** An invalid change is refused on its own and does not affect the others. */
export const handleSyncRequest = async (
  store: SyncStore,
  clock: Clock,
  userId: string,
  request: UnvalidatedRequest
): Promise<SyncResponse> => {
  const nowMs = clock.now().getTime();
  const validChanges: ParsedChange[] = [];
  const refused: SyncRefusal[] = [];
  for (const change of request.changes ?? []) {
    try {
      validChanges.push(parseChange(change, nowMs));
    } catch (error) {
      refused.push(toRefusal(change, error));
    }
  }

  const pushResult = await pushChanges(store, userId, validChanges);
  const { records, cursor, more } = await pullRecords(store, userId, request.cursor ?? null, pushResult);
  const recordsByKey = new Map(
    [...pushResult.acceptedRecords, ...records].map((record) => [getRecordKey(record), record])
  );

  return {
    cursor: formatCursor(cursor),
    more,
    changes: [...recordsByKey.values()].map(toSyncedRecord),
    refused: [...refused, ...pushResult.refused],
    serverTime: clock.now().toISOString(),
    epoch: cursor.epoch
  };
};
