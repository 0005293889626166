import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { StartupError } from '../StartupError';

import { connectDatabase } from './connection';
import { getDriverError } from './errors';

/** Uses a connection of its own, because a migration can outlast any query timeout. */
export const migrateDatabase = async (databaseUrl: string): Promise<void> => {
  const pool = connectDatabase(databaseUrl).$client;
  const client = await pool.connect().catch((error: unknown) => {
    const { message, code } = getDriverError(error);
    throw new StartupError(`Cannot connect to PostgreSQL (${message || code}): start it or correct DATABASE_URL.`);
  });

  try {
    // Instances that start together migrate one at a time.
    await client.query("select pg_advisory_lock(hashtext('leeward:migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
    await pool.end();
  }
};
