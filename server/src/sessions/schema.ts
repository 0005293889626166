import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from '../database/columns';
import { users } from '../users/schema';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    // A session outlives its user without an owner, so that the user's other devices learn of the deletion.
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    expiresAt: timestampColumn('expires_at').notNull()
  },
  (table) => [index('sessions_user_id_index').on(table.userId)]
);
