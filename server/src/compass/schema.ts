import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { LOCALES, PATTERNS, TIP_KINDS } from '@leeward/domain';

import { isNotBlank, isOneOf } from '../catalogue/constraints';
import { contentSchema } from '../catalogue/schema';
import { timestampColumn } from '../database/columns';
import { userIdColumn, users } from '../users/schema';

import type { InviteStatus } from './store';

export const invites = pgTable(
  'invites',
  {
    code: text('code').primaryKey(),
    inviterId: userIdColumn(),
    status: text('status').$type<InviteStatus>().notNull(),
    createdAt: timestampColumn('created_at').notNull(),
    expiresAt: timestampColumn('expires_at').notNull()
  },
  (invite) => [
    index('invites_user_id_index').on(invite.inviterId),
    uniqueIndex('invites_one_open_per_user')
      .on(invite.inviterId)
      .where(sql`${invite.status} = 'open'`)
  ]
);

/** One row a person, so the primary key rules out a second link. */
export const links = pgTable('relationship_links', {
  userId: userIdColumn().primaryKey(),
  partnerId: uuid('partner_id')
    .unique()
    .references(() => users.id, { onDelete: 'set null' }),
  createdAt: timestampColumn('created_at').notNull()
});

export const compassTips = contentSchema.table(
  'compass_tips',
  {
    id: text('id').primaryKey(),
    patternA: text('pattern_a', { enum: PATTERNS }).notNull(),
    patternB: text('pattern_b', { enum: PATTERNS }).notNull(),
    kind: text('kind', { enum: TIP_KINDS }).notNull(),
    locale: text('locale', { enum: LOCALES }).notNull(),
    title: text('title').notNull(),
    text: text('text').notNull()
  },
  (tip) => [
    check(`pattern_a must be one of: ${PATTERNS.join(', ')}`, isOneOf(tip.patternA, PATTERNS)),
    check(`pattern_b must be one of: ${PATTERNS.join(', ')}`, isOneOf(tip.patternB, PATTERNS)),
    check(`kind must be one of: ${TIP_KINDS.join(', ')}`, isOneOf(tip.kind, TIP_KINDS)),
    check(`locale must be one of: ${LOCALES.join(', ')}`, isOneOf(tip.locale, LOCALES)),
    check('text must not be blank', isNotBlank(tip.text))
  ]
);
