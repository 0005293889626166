import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { timestampColumn } from '../database/columns';

export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  endsAt: timestampColumn('ends_at').notNull()
});
