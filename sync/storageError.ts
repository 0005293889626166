import { RecordError } from '@leeward/domain';

// IndexedDB, Android's SQLite and the iOS file system, in that order.
const STORAGE_FULL_PATTERN = /QuotaExceeded|SQLITE_FULL|disk is full|No space left|NSCocoaErrorDomain Code=640/i;

/** Throws `error` as a RecordError. The original message is dropped, because it can quote the stored value. */
export const throwRecordError = (error: unknown): never => {
  if (error instanceof RecordError) throw error;
  throw new RecordError(STORAGE_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'storage_failed');
};
