import { randomUUID } from 'node:crypto';
import { getRecordKey, type ServerRecord, takeWithinBytes, toSyncedRecord } from '@leeward/domain';

import {
  MAX_PAGE_BYTES,
  MAX_PAGE_RECORD_COUNT,
  type SequencedRecord,
  type SyncCounter,
  type SyncStore
} from '../../../server/src/sync/store';

import type { MemoryDatabase } from './memoryDatabase';

/** `rows` iterates in sequence order. */
type UserRecords = { counter: SyncCounter; rows: Map<string, SequencedRecord> };

const writeRecords = (user: UserRecords, records: ServerRecord[]): SyncCounter => {
  for (const record of records) {
    user.counter = { ...user.counter, sequence: user.counter.sequence + 1 };
    user.rows.delete(getRecordKey(record));
    user.rows.set(getRecordKey(record), { sequence: user.counter.sequence, record });
  }
  return user.counter;
};

const listLiveRecords = ({ rows }: UserRecords): ServerRecord[] =>
  [...rows.values()].map(({ record }) => record).filter(({ data }) => data);

export const createMemorySyncStore = ({ onUserDeleted }: MemoryDatabase): SyncStore => {
  const recordsByUserId = new Map<string, UserRecords>();
  onUserDeleted((userId) => recordsByUserId.delete(userId));

  const getUser = (userId: string): UserRecords => {
    const user = recordsByUserId.get(userId) ?? { counter: { epoch: randomUUID(), sequence: 0 }, rows: new Map() };
    recordsByUserId.set(userId, user);
    return user;
  };

  return {
    getCounter: async (userId) => getUser(userId).counter,

    findRecord: async (userId, reference) => getUser(userId).rows.get(getRecordKey(reference)),

    replaceRecord: async (userId, record, expectedSequence) => {
      const user = getUser(userId);
      const storedSequence = user.rows.get(getRecordKey(record))?.sequence ?? 0;
      return storedSequence === expectedSequence ? writeRecords(user, [record]) : undefined;
    },

    updateRecords: async (userId, { references, kinds }, computeOutcome) => {
      const user = getUser(userId);
      const outcome = computeOutcome([
        ...references.flatMap((reference) => user.rows.get(getRecordKey(reference))?.record ?? []),
        ...listLiveRecords(user).filter(({ kind }) => kinds.includes(kind))
      ]);
      return { ...outcome, counter: writeRecords(user, outcome.writtenRecords) };
    },

    listRecords: async (userId, { after, upTo }) => {
      const rows = [...getUser(userId).rows.values()]
        .filter(({ sequence }) => sequence > after && sequence <= upTo)
        .reverse();
      const page = takeWithinBytes(rows.slice(0, MAX_PAGE_RECORD_COUNT), MAX_PAGE_BYTES);
      return { records: page.map(({ record }) => record), nextUpTo: rows[page.length]?.sequence ?? null };
    },

    exportUserData: async (userId) => ({ records: listLiveRecords(getUser(userId)).map(toSyncedRecord) }),

    startNewEpoch: async (userId) => {
      const users = userId ? [getUser(userId)] : recordsByUserId.values();
      for (const user of users) user.counter = { ...user.counter, epoch: randomUUID() };
    }
  };
};
