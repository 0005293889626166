import {
  getRecordKey,
  MAX_CHANGES_PER_REQUEST,
  MAX_SYNC_REQUEST_BYTES,
  type RecordChange,
  sortWrites,
  type SyncRequest,
  type SyncResponse,
  takeWithinBytes,
  toSyncChange
} from '@leeward/domain';

import { applySyncedRecord } from './deviceRecord';
import { INITIAL_SYNC_STATE, type RecordStorage } from './recordStorage';
import { requeueRecord } from './requeueRecord';
import type { DeviceRecord } from './types';

// Leaves room for the cursor and the JSON around the changes.
const MAX_CHANGES_BYTES = MAX_SYNC_REQUEST_BYTES - 1000;
// A longer round trip means that the app was suspended, so the response says little about the server's clock.
const MAX_CLOCK_SAMPLE_DURATION_MS = 30_000;

type SyncExchange = { request: SyncRequest; response: SyncResponse; sentAtMs: number; receivedAtMs: number };

/** Returns the changes to send, oldest first, so that the server's write order follows the edit order. */
const listSendableChanges = (records: DeviceRecord[]): RecordChange[] => {
  const changes = records.flatMap(({ unsent }) => (unsent && !unsent.refusalCode ? unsent.change : []));
  return sortWrites(changes.sort((left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt)));
};

export const buildRequest = async (storage: RecordStorage, pendingRecords: DeviceRecord[]): Promise<SyncRequest> => {
  // Read again, because another tab may have sent or edited them since they were cached.
  const records = await storage.readRecords(listSendableChanges(pendingRecords).slice(0, MAX_CHANGES_PER_REQUEST));
  await storage.quarantineCorruptValues();
  const state = await storage.readSyncState();
  if (!state) await storage.writeSyncState(INITIAL_SYNC_STATE);
  return {
    cursor: state?.cursor ?? null,
    changes: takeWithinBytes(listSendableChanges(records).map(toSyncChange), MAX_CHANGES_BYTES)
  };
};

const storeResponseRecords = async (storage: RecordStorage, { request, response }: SyncExchange) => {
  const sentChanges = new Map(request.changes.map((change) => [getRecordKey(change), change]));
  const refusals = new Map(response.refused.map((refusal) => [getRecordKey(refusal), refusal]));
  const syncedRecords = new Map(response.changes.map((record) => [getRecordKey(record), record]));
  const refusedChanges = request.changes.filter((change) => !syncedRecords.has(getRecordKey(change)));
  // Otherwise the change would be sent again at once, without end.
  if (!refusedChanges.every((change) => refusals.has(getRecordKey(change)))) {
    throw new Error('The sync response neither accepts nor refuses a change of the request.');
  }

  const updateRecord = (record: DeviceRecord): DeviceRecord => {
    const key = getRecordKey(record);
    const sentChangeId = sentChanges.get(key)?.changeId;
    const refusal = refusals.get(key);
    const synced = syncedRecords.get(key);
    const updated = synced ? applySyncedRecord(record, synced, refusal ? undefined : sentChangeId) : record;
    const { unsent } = updated;
    if (!refusal || !unsent || unsent.change.changeId !== sentChangeId) return updated;
    return { ...updated, unsent: { ...unsent, refusalCode: refusal.code } };
  };

  const records = await storage.readRecords([...syncedRecords.values(), ...refusedChanges]);
  await storage.writeRecords(records.map(updateRecord));
};

/** Stores a response, and the cursor last. Returns true if the device has now pulled every record. */
export const applyResponse = async (
  storage: RecordStorage,
  exchange: SyncExchange,
  createId: () => string
): Promise<boolean> => {
  const { request, response, sentAtMs, receivedAtMs } = exchange;
  const state = await storage.readSyncState();
  // The data was cleared while the request was in flight.
  if (state?.cursor !== request.cursor) return false;

  if (state.epoch !== null && state.epoch !== response.epoch) {
    const records = await storage.readAllRecords();
    await storage.writeRecords(records.map((record) => requeueRecord(record, createId)));
    await storage.writeSyncState({ ...state, cursor: null, epoch: response.epoch });
    return false;
  }

  await storeResponseRecords(storage, exchange);
  const isClockSampleValid = Math.abs(receivedAtMs - sentAtMs) <= MAX_CLOCK_SAMPLE_DURATION_MS;
  await storage.writeSyncState({
    cursor: response.cursor,
    epoch: response.epoch,
    clockOffsetMs: isClockSampleValid ? Date.parse(response.serverTime) - receivedAtMs : state.clockOffsetMs,
    lastSyncedAt: response.more ? state.lastSyncedAt : response.serverTime
  });
  return !response.more;
};
