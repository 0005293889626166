import { index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { sealedColumn, timestampColumn } from '../database/columns';
import { userIdColumn } from '../users/schema';

export const maps = pgTable(
  'maps',
  {
    id: uuid('id').primaryKey(),
    userId: userIdColumn(),
    createdAt: timestampColumn('created_at').notNull(),
    sealedResult: sealedColumn('sealed_result').notNull()
  },
  (table) => [index('maps_user_id_index').on(table.userId)]
);
