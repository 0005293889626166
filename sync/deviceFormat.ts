import { getRecordKey, isPlainObject, type RecordKind, type RecordReference } from '@leeward/domain';

import type { DeviceRecord } from './types';

const FORMAT_VERSION = 1;

export const createStorageKeys = (userId: string) => {
  const userPrefix = `user:${userId}:`;
  const recordPrefix = `${userPrefix}record:`;
  const markerPrefix = `${userPrefix}pending:`;
  return {
    userPrefix,
    recordPrefix,
    markerPrefix,
    syncState: `${userPrefix}syncState`,
    latestJournalEntry: `${userPrefix}latestJournalEntry`,
    getRecordKey: (reference: RecordReference) => recordPrefix + getRecordKey(reference),
    getMarkerKey: (reference: RecordReference) => markerPrefix + getRecordKey(reference),
    getDraftKey: (name: string) => `${userPrefix}draft:${name}`,
    getQuarantineKey: (uniqueName: string) => `${userPrefix}quarantine:${uniqueName}`
  };
};

export type StorageKeys = ReturnType<typeof createStorageKeys>;

/** Inverse of getRecordKey and getMarkerKey. A kind has no colon, but an id can. */
export const parseReference = (key: string, prefix: string): RecordReference => {
  const separatorIndex = key.indexOf(':', prefix.length);
  return { kind: key.slice(prefix.length, separatorIndex) as RecordKind, id: key.slice(separatorIndex + 1) };
};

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
