import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { sealedColumn, timestampColumn } from '../database/columns';

export const pendingActions = pgTable('pending_actions', {
  id: text('id').primaryKey(),
  purpose: text('purpose').notNull(),
  email: text('email'),
  sealedPayload: sealedColumn('sealed_payload').notNull(),
  attemptCount: integer('attempt_count').notNull().default(0),
  expiresAt: timestampColumn('expires_at').notNull()
});
