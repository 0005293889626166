import { getRecordKey, isPlainObject, type RecordKind, type RecordReference } from '@leeward/domain';

import type { DeviceRecord } from './types';

const FORMAT_VERSION = 1;

export const createStorageKeys = (userId: string) => {
  const userPrefix = `user:${userId}:`;
  const recordPrefix = `${userPrefix}record:`;
  return {
    userPrefix,
    recordPrefix,
    syncState: `${userPrefix}syncState`,
    pendingIndex: `${userPrefix}pendingIndex`,
    latestJournalEntry: `${userPrefix}latestJournalEntry`,
    getRecordKey: (reference: RecordReference) => recordPrefix + getRecordKey(reference),
    // A kind has no colon, but an id can.
    parseRecordKey: (key: string): RecordReference => {
      const separatorIndex = key.indexOf(':', recordPrefix.length);
      return { kind: key.slice(recordPrefix.length, separatorIndex) as RecordKind, id: key.slice(separatorIndex + 1) };
    },
    getDraftKey: (name: string) => `${userPrefix}draft:${name}`,
    getQuarantineKey: (uniqueName: string) => `${userPrefix}quarantine:${uniqueName}`
  };
};

export type StorageKeys = ReturnType<typeof createStorageKeys>;

export const serializeValue = (value: unknown): string => JSON.stringify({ formatVersion: FORMAT_VERSION, value });

/** Returns undefined if `serialized` is absent, truncated or of an unknown format version. */
export const deserializeValue = <Value>(serialized: string | null): Value | undefined => {
  if (serialized === null) return undefined;
  try {
    const envelope: unknown = JSON.parse(serialized);
    return isPlainObject(envelope) && envelope.formatVersion === FORMAT_VERSION ? (envelope.value as Value) : undefined;
  } catch {
    return undefined;
  }
};

export const createEmptyRecord = ({ kind, id }: RecordReference): DeviceRecord => ({
  kind,
  id,
  synced: null,
  unsent: null,
  recoveredDraft: null
});
