import { type Database, runTransaction, type Transaction } from '../database/connection';

import { catalogueEntries } from './schema';

/**
 * Calls `insertEntries` with the entries of `kind` that this database has never loaded, if there are any. An entry is
 * loaded once, so later starts neither overwrite an editor's change nor restore a deleted row.
 */
export const insertCatalogueEntries = async <Entry extends { id: string }>(
  database: Database,
  kind: string,
  entries: Entry[],
  insertEntries: (transaction: Transaction, newEntries: Entry[]) => Promise<void>
): Promise<void> => {
  if (entries.length === 0) return;

  await runTransaction(database, async (transaction) => {
    const newRows = await transaction
      .insert(catalogueEntries)
      .values(entries.map(({ id }) => ({ kind, id })))
      .onConflictDoNothing()
      .returning();
    const newIds = new Set(newRows.map(({ id }) => id));
    const newEntries = entries.filter(({ id }) => newIds.has(id));
    if (newEntries.length > 0) await insertEntries(transaction, newEntries);
  });
};
