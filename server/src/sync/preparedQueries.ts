import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';

import { records, syncCounters } from './schema';
import { MAX_PAGE_BYTES, MAX_PAGE_RECORD_COUNT } from './store';

const { placeholder } = sql;

export const counterColumns = { epoch: syncCounters.epoch, sequence: syncCounters.sequence };

export const recordUpsert = {
  target: [records.userId, records.kind, records.id],
  set: {
    sequence: sql`excluded.sequence`,
    isDeleted: sql`excluded.is_deleted`,
    sealedRecord: sql`excluded.sealed_record`
  }
};

const isUserCounter = eq(syncCounters.userId, placeholder('userId'));
const isUserRecord = eq(records.userId, placeholder('userId'));
const isRequestedRecord = and(isUserRecord, eq(records.kind, placeholder('kind')), eq(records.id, placeholder('id')));

/** Increments the counter and writes the record in one statement, so the user's lock is held for no round trip. */
const prepareReplaceRecord = (database: Database) => {
  const expectedSequence = placeholder('expectedSequence');
  const storedSequence = database.select({ sequence: records.sequence }).from(records).where(isRequestedRecord);
  const counter = database.$with('counter').as(
    database
      .update(syncCounters)
      .set({ sequence: sql`${syncCounters.sequence} + 1` })
      .where(and(isUserCounter, sql`coalesce(${storedSequence}, 0) = ${expectedSequence}`))
      .returning(counterColumns)
  );
  const values = [
    placeholder('userId'),
    placeholder('kind'),
    placeholder('id'),
    sql`sequence`,
    placeholder('isDeleted'),
    placeholder('sealedRecord')
  ];
  return (
    database
      .with(counter)
      .insert(records)
      .select(sql`select ${sql.join(values, sql`, `)} from ${counter}`)
      // Checked again, because `storedSequence` was read before the statement waited for the lock.
      .onConflictDoUpdate({ ...recordUpsert, setWhere: eq(records.sequence, expectedSequence) })
      .returning({ epoch: sql<string>`(select epoch from ${counter})`, sequence: records.sequence })
      .prepare('replace_record')
  );
};

/** `sealedRecord` is null in the rows that do not fit in the page. */
const prepareListRecords = (database: Database) => {
  const precedingRows = sql`(order by ${records.sequence} desc rows between unbounded preceding and current row)`;
  const byteCount = sql`octet_length(${records.sealedRecord})`;
  const fitsInPage = sql`count(*) over ${precedingRows} <= ${MAX_PAGE_RECORD_COUNT}
    and sum(${byteCount}) over ${precedingRows} - ${byteCount} < ${MAX_PAGE_BYTES}`;
  return database
    .select({
      sequence: records.sequence,
      sealedRecord: sql<Buffer | null>`case when ${fitsInPage} then ${records.sealedRecord} end`
    })
    .from(records)
    .where(and(isUserRecord, gt(records.sequence, placeholder('after')), lte(records.sequence, placeholder('upTo'))))
    .orderBy(desc(records.sequence))
    .limit(MAX_PAGE_RECORD_COUNT + 1)
    .prepare('list_records');
};

/** The queries of the two most frequent requests: an idle sync and the save of one record. */
export const prepareSyncQueries = (database: Database) => ({
  selectCounters: database
    .select({ userId: syncCounters.userId, counter: counterColumns })
    .from(syncCounters)
    .where(sql`${syncCounters.userId} = any(${placeholder('userIds')})`)
    .prepare('select_sync_counters'),
  findRecord: database
    .select({ sequence: records.sequence, sealedRecord: records.sealedRecord })
    .from(records)
    .where(isRequestedRecord)
    .prepare('find_record'),
  replaceRecord: prepareReplaceRecord(database),
  listRecords: prepareListRecords(database)
});
