import { pgSchema, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Holds the tables that editors may change. The role leeward_editor has access to this schema only. */
export const contentSchema = pgSchema('content');

/** The shipped entries that have been loaded before, whether or not they still exist. */
export const catalogueEntries = pgTable(
  'catalogue_entries',
  { kind: text('kind').notNull(), id: text('id').notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.id] })]
);
