import { pgTable, text } from 'drizzle-orm/pg-core';

/** Fingerprints of the keys that stored values may be sealed under. */
export const dataKeyIds = pgTable('data_key_ids', { id: text('id').primaryKey() });
