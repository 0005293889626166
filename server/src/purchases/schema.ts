import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { timestampColumn } from '../database/columns';
import { userIdColumn } from '../users/schema';

export const purchases = pgTable(
  'purchases',
  {
    store: text('store').notNull(),
    token: text('token').notNull(),
    userId: userIdColumn(),
    expiresAt: timestampColumn('expires_at').notNull(),
    graceEndsAt: timestampColumn('grace_ends_at'),
    isRenewing: boolean('is_renewing').notNull(),
    nextCheckAt: timestampColumn('next_check_at')
  },
  (purchase) => [
    primaryKey({ columns: [purchase.store, purchase.token] }),
    index().on(purchase.userId),
    index().on(purchase.nextCheckAt)
  ]
);
