import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { type ServerRecord, toSyncedRecord } from '@leeward/domain';

import type { Sealer } from '../crypto/sealer';
import { type Database, runTransaction, type Transaction } from '../database/connection';
import { createBatchedLookup } from '../database/createBatchedLookup';

import { createBatchedReplace } from './createBatchedReplace';
import { counterColumns, prepareSyncQueries, recordUpsert } from './preparedQueries';
import { records, syncCounters } from './schema';
import type { RecordSelection, SyncCounter, SyncStore } from './store';

/** Creates or locks the user's counter and adds `increment` to it. */
const incrementCounter = async (executor: Database | Transaction, userId: string, increment: number) => {
  const [counter] = await executor
    .insert(syncCounters)
    .values({ userId, sequence: increment })
    .onConflictDoUpdate({
      target: syncCounters.userId,
      set: { sequence: sql`${syncCounters.sequence} + ${increment}` }
    })
    .returning(counterColumns);
  return counter as SyncCounter;
};

const selectSealedRecords = (transaction: Transaction, userId: string, { references, kinds }: RecordSelection) => {
  const selectRecords = (...conditions: SQL[]) =>
    transaction
      .select({ sealedRecord: records.sealedRecord })
      .from(records)
      .where(and(eq(records.userId, userId), ...conditions));
  const referencedKinds = sql.param(references.map(({ kind }) => kind));
  const referencedIds = sql.param(references.map(({ id }) => id));
  // A correlated subquery is always one primary key lookup per reference. A join can scan all of the user's records.
  const referencedRecord = selectRecords(eq(records.kind, sql`reference.kind`), eq(records.id, sql`reference.id`));
  return transaction
    .select({ sealedRecord: sql<Buffer | null>`${referencedRecord}` })
    .from(sql`unnest(${referencedKinds}::text[], ${referencedIds}::text[]) as reference(kind, id)`)
    .unionAll(selectRecords(inArray(records.kind, kinds), eq(records.isDeleted, false)));
};

export const createSqlSyncStore = (database: Database, sealer: Sealer): SyncStore => {
  const queries = prepareSyncQueries(database);
  const findCounterRow = createBatchedLookup(
    (userIds) => queries.selectCounters.execute({ userIds }),
    ({ userId }) => userId
  );
  const replaceRow = createBatchedReplace(queries.replaceRecords);

  const toRow = (userId: string, record: ServerRecord) => ({
    userId,
    kind: record.kind,
    id: record.id,
    isDeleted: record.data === null,
    sealedRecord: sealer.seal(record, userId)
  });

  const unsealRows = (userId: string, rows: { sealedRecord: Buffer | null }[]) =>
    rows.flatMap(({ sealedRecord }) => (sealedRecord ? sealer.unseal<ServerRecord>(sealedRecord, userId) : []));

  return {
    getCounter: async (userId) => (await findCounterRow(userId))?.counter ?? incrementCounter(database, userId, 0),

    findRecord: async (userId, { kind, id }) => {
      const [row] = await queries.findRecord.execute({ userId, kind, id });
      return row && { sequence: row.sequence, record: sealer.unseal<ServerRecord>(row.sealedRecord, userId) };
    },

    replaceRecord: (userId, record, expectedSequence) => replaceRow({ ...toRow(userId, record), expectedSequence }),

    updateRecords: (userId, selection, computeOutcome) =>
      runTransaction(database, async (transaction) => {
        const counter = await incrementCounter(transaction, userId, 0);
        const outcome = computeOutcome(unsealRows(userId, await selectSealedRecords(transaction, userId, selection)));
        const rows = outcome.writtenRecords.map((record, index) => ({
          ...toRow(userId, record),
          sequence: counter.sequence + index + 1
        }));
        if (rows.length === 0) return { ...outcome, counter };
        await transaction.insert(records).values(rows).onConflictDoUpdate(recordUpsert);
        return { ...outcome, counter: await incrementCounter(transaction, userId, rows.length) };
      }),

    listRecords: async (userId, range) => {
      const rows = await queries.listRecords.execute({ userId, ...range });
      const firstOmittedRow = rows.find(({ sealedRecord }) => sealedRecord === null);
      return { records: unsealRows(userId, rows), nextUpTo: firstOmittedRow?.sequence ?? null };
    },

    exportUserData: async (userId) => {
      const rows = await database
        .select({ sealedRecord: records.sealedRecord })
        .from(records)
        .where(and(eq(records.userId, userId), eq(records.isDeleted, false)))
        .orderBy(records.sequence);
      return { records: unsealRows(userId, rows).map(toSyncedRecord) };
    },

    startNewEpoch: async (userId) => {
      await database
        .update(syncCounters)
        .set({ epoch: sql`gen_random_uuid()` })
        .where(userId ? eq(syncCounters.userId, userId) : undefined);
    }
  };
};
