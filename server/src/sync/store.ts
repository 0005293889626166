import type { RecordKind, RecordReference, ServerRecord, SyncedRecord } from '@leeward/domain';

export const MAX_PAGE_RECORD_COUNT = 500;
export const MAX_PAGE_BYTES = 1_000_000;

/** `sequence` is that of the user's last write, or 0. */
export type SyncCounter = { epoch: string; sequence: number };

/** The sequence numbers greater than `after` and at most `upTo`. */
export type SequenceRange = { after: number; upTo: number };

export type SequencedRecord = { sequence: number; record: ServerRecord };

/** `nextUpTo` is the upper bound of the next page, or null after the last page. */
type RecordPage = { records: ServerRecord[]; nextUpTo: number | null };

/** Selects the records of `references`, tombstones included, and every live record of `kinds`. */
export type RecordSelection = { references: RecordReference[]; kinds: RecordKind[] };

export type SyncStore = {
  /** Creates the counter if the user has none. */
  getCounter: (userId: string) => Promise<SyncCounter>;
  findRecord: (userId: string, reference: RecordReference) => Promise<SequencedRecord | undefined>;
  /** A compare-and-swap. `expectedSequence` is 0 for a new record. Returns undefined if nothing was written. */
  replaceRecord: (userId: string, record: ServerRecord, expectedSequence: number) => Promise<SyncCounter | undefined>;
  /** A read-modify-write under the user's lock. */
  updateRecords: <Outcome extends { writtenRecords: ServerRecord[] }>(
    userId: string,
    selection: RecordSelection,
    computeOutcome: (records: ServerRecord[]) => Outcome
  ) => Promise<Outcome & { counter: SyncCounter }>;
  /** Newest write first. */
  listRecords: (userId: string, range: SequenceRange) => Promise<RecordPage>;
  exportUserData: (userId: string) => Promise<{ records: SyncedRecord[] }>;
  /** Makes the devices of one user, or of all users, push and pull every record again. */
  startNewEpoch: (userId?: string) => Promise<void>;
};
