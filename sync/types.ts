import type {
  EarlierVersion,
  RecordChange,
  RecordData,
  RecordKind,
  RecordReference,
  RefusalCode,
  SyncedRecord
} from '@leeward/domain';

type UnsentChange = {
  change: RecordChange;
  /** Set once the server has refused `change`, which is then not sent until the user edits or retries it. */
  refusalCode: RefusalCode | null;
  /** `change` holds text that was written on this device. */
  hasNewText: boolean;
};

/** Everything that the device knows of one record. It is stored under one key, so it changes atomically. */
export type DeviceRecord = RecordReference & {
  synced: Omit<SyncedRecord, 'kind' | 'id'> | null;
  unsent: UnsentChange | null;
  /** An unsent edit that lost to a deletion. */
  recoveredDraft: RecordData | null;
};

/** A record that is not deleted, as screens see it: the server's version with the unsent change applied. */
export type LocalRecord<Kind extends RecordKind = RecordKind> = RecordReference<Kind> & {
  data: RecordData<Kind>;
  updatedAt: string;
  isUnsent: boolean;
  refusalCode: RefusalCode | null;
  earlierVersions: EarlierVersion<Kind>[];
};

/** Returns the new data, or undefined to write nothing. */
export type RecordUpdater<Kind extends RecordKind> = (
  current: RecordData<Kind> | undefined
) => RecordData<Kind> | undefined;

export type SaveOptions<Kind extends RecordKind> = {
  /** The data that an editor was filled with, or null if the record did not exist then. */
  baseData?: RecordData<Kind> | null;
};

export type KindWriteRequest<Kind extends RecordKind> = RecordReference<Kind> &
  (({ data: RecordData<Kind> | null } & SaveOptions<Kind>) | { update: RecordUpdater<Kind> });

export type WriteRequest = { [Kind in RecordKind]: KindWriteRequest<Kind> }[RecordKind];

export type SyncState = {
  cursor: string | null;
  epoch: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Null until the device has pulled every page once. */
  lastSyncedAt: string | null;
};

export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'failed';
