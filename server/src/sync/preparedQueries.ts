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

const isUserRecord = eq(records.userId, placeholder('userId'));
const isRequestedRecord = and(isUserRecord, eq(records.kind, placeholder('kind')), eq(records.id, placeholder('id')));

/**
 * Writes one record for each of several users, and increments their counters, in one statement. It skips a user whose
 * counter is locked, so one user's transaction never delays another's write.
 */
const prepareReplaceRecords = (database: Database) => {
  const submittedRows = sql`unnest(
    ${placeholder('userIds')}::uuid[], ${placeholder('kinds')}::text[], ${placeholder('ids')}::text[],
    ${placeholder('deletionFlags')}::boolean[], ${placeholder('sealedRecords')}::bytea[],
    ${placeholder('expectedSequences')}::bigint[]
  ) as submitted(user_id, kind, id, is_deleted, sealed_record, expected_sequence)`;
  const storedSequence = sql`(
    select sequence from ${records} where (user_id, kind, id) = (submitted.user_id, submitted.kind, submitted.id)
  )`;
  const lockedRows = database.$with('locked', {}).as(sql`
    select submitted.* from ${submittedRows} join ${syncCounters} using (user_id)
    where coalesce(${storedSequence}, 0) = expected_sequence
    for no key update of ${syncCounters} skip locked`);
  const counters = database.$with('counters', {}).as(sql`
    update ${syncCounters} set sequence = sequence + 1
    where user_id = any(array(select user_id from locked))
    returning user_id, epoch, sequence`);

  return database
    .with(lockedRows, counters)
    .insert(records)
    .select(
      sql`select user_id, kind, id, sequence, is_deleted, sealed_record from locked join counters using (user_id)`
    )
    .onConflictDoUpdate({
      ...recordUpsert,
      // Checked again, because another write can commit between the statement's snapshot and its lock.
      setWhere: sql`${records.sequence} = (select expected_sequence from locked where user_id = excluded.user_id)`
    })
    .returning({
      userId: records.userId,
      epoch: sql<string>`(select epoch from counters where counters.user_id = ${records}.user_id)`,
      sequence: records.sequence
    })
    .prepare('replace_records');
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
  replaceRecords: prepareReplaceRecords(database),
  listRecords: prepareListRecords(database)
});
