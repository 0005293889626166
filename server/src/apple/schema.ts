import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { sealedColumn } from '../database/columns';
import { userIdColumn } from '../users/schema';

export const appleAccounts = pgTable(
  'apple_accounts',
  {
    subject: text('subject').primaryKey(),
    userId: userIdColumn(),
    sealedRefreshToken: sealedColumn('sealed_refresh_token').notNull()
  },
  (table) => [index('apple_accounts_user_id_index').on(table.userId)]
);
