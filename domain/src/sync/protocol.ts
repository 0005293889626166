import type { RefusalCode } from './recordError';
import type { RecordData, RecordKind, RecordReference } from './recordKinds';

export const MAX_CHANGES_PER_REQUEST = 200;
export const MAX_SYNC_REQUEST_BYTES = 1_000_000;

/** Data that lost a conflict. */
export type EarlierVersion<Kind extends RecordKind = RecordKind> = {
  id: string;
  updatedAt: string;
  data: RecordData<Kind>;
};

/** Maps the name of a part (see recordParts.ts) to the time of its last edit. */
export type PartStamps = Record<string, string>;

/** The successive edits of one record on one device, up to the server's acknowledgement of the last one. */
export type EditSeries = { id: string; index: number };

type SyncChange = RecordReference & {
  changeId: string;
  updatedAt: string;
  /** `updatedAt` of the stored version that the change started from, or null. */
  baseUpdatedAt: string | null;
  deleted?: boolean;
  data?: RecordData;
  /** Default: a series of one, identified by `changeId`. */
  series?: EditSeries;
  /** The parts that were edited since the base. By default the server infers them. */
  partStamps?: PartStamps;
  addedVersions?: EarlierVersion[];
  removedVersionIds?: string[];
};

/** A change with every default filled in. `data` is null for a deletion. */
export type RecordChange = Required<Omit<SyncChange, 'deleted' | 'data'>> & { data: RecordData | null };

/** A change that the server has validated. Without `hasPartStamps`, its `partStamps` name every part. */
export type ParsedChange = RecordChange & { hasPartStamps: boolean };

/** The server's version of a record. */
export type SyncedRecord = RecordReference & {
  updatedAt: string;
  deleted?: true;
  data?: RecordData;
  /** Default: every part, at `updatedAt`. */
  partStamps?: PartStamps;
  earlierVersions?: EarlierVersion[];
};

export type SyncRefusal = { kind: string; id: string; code: RefusalCode };

export type SyncRequest = { cursor: string | null; changes: SyncChange[] };

export type SyncResponse = {
  cursor: string;
  more: boolean;
  /** The stored version of each accepted change, and the next page of records after the request's cursor. */
  changes: SyncedRecord[];
  refused: SyncRefusal[];
  serverTime: string;
  /** Changes when the database is restored from a backup. */
  epoch: string;
};

export const toSyncChange = ({ data, ...change }: RecordChange): SyncChange =>
  data ? { ...change, data } : { ...change, deleted: true };
