import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { sealedColumn } from '../database/columns';
import { userIdColumn } from '../users/schema';

/** Every write locks and increments its user's row, so one user's sequence numbers become visible in order. */
export const syncCounters = pgTable('sync_counters', {
  userId: userIdColumn().primaryKey(),
  epoch: uuid('epoch').notNull().defaultRandom(),
  sequence: bigint('sequence', { mode: 'number' }).notNull().default(0)
});

export const records = pgTable(
  'records',
  {
    userId: userIdColumn(),
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    isDeleted: boolean('is_deleted').notNull(),
    sealedRecord: sealedColumn('sealed_record').notNull()
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index('records_user_id_sequence_index').on(table.userId, table.sequence)
  ]
);
