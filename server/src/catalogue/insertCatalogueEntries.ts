import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

import { type Database, runTransaction, type Transaction } from '../database/connection';

import { catalogueEntries } from './schema';

type CatalogueInsert<Entry> = {
  kind: string;
  table: PgTable & { id: AnyPgColumn<{ data: string; notNull: true }> };
  entries: Entry[];
  /** Not called if no entry was inserted. */
  insertTranslations?: (transaction: Transaction, insertedEntries: Entry[]) => Promise<unknown>;
};

const selectByIds = <Entry extends { id: string }>(entries: Entry[], rows: { id: string }[]): Entry[] => {
  const ids = new Set(rows.map(({ id }) => id));
  return entries.filter(({ id }) => ids.has(id));
};

/**
 * Inserts the entries of `kind` that this database has never loaded, so that later starts neither overwrite an editor's
 * change nor restore a deleted row. An entry whose id an editor has already used is skipped.
 */
export const insertCatalogueEntries = async <Entry extends { id: string }>(
  database: Database,
  { kind, table, entries, insertTranslations }: CatalogueInsert<Entry>
): Promise<void> => {
  if (entries.length === 0) return;

  await runTransaction(database, async (transaction) => {
    const newRows = await transaction
      .insert(catalogueEntries)
      .values(entries.map(({ id }) => ({ kind, id })))
      .onConflictDoNothing()
      .returning();
    if (newRows.length === 0) return;

    const insertedRows = await transaction
      .insert(table)
      .values(selectByIds(entries, newRows))
      .onConflictDoNothing()
      .returning({ id: table.id });
    if (insertedRows.length > 0) await insertTranslations?.(transaction, selectByIds(entries, insertedRows));
  });
};
