import { customType, timestamp } from 'drizzle-orm/pg-core';

export const timestampColumn = <Name extends string>(name: Name) => timestamp(name, { withTimezone: true });

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/**
 * A value from Sealer.seal. Key rotation finds these columns by their prefix, and expects the owner id to be the row's
 * `user_id`, or its `id` in a table without one.
 */
export const sealedColumn = <Name extends `sealed_${string}`>(name: Name) => bytea(name);
