import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Locale } from '@leeward/domain';

import { timestampColumn } from '../database/columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  displayName: text('display_name').notNull(),
  locale: text('locale').$type<Locale>().notNull(),
  passwordHash: text('password_hash'),
  dailyReminderTime: text('daily_reminder_time'),
  premiumExpiresAt: timestampColumn('premium_expires_at'),
  createdAt: timestampColumn('created_at').notNull()
});

/** The owner of a row. Deleting the user deletes the row. */
export const userIdColumn = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
