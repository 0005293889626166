import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

import { isDeadlockError } from './errors';

/** `transaction` is omitted in favour of runTransaction. */
export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

// A broken connection fails its pending query and the pool replaces it. An unhandled 'error' event would end the process.
const ignoreConnectionError = () => {};

export const connectDatabase = (databaseUrl: string): Database => {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Releases the row locks of an instance that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool);
};

/** Runs `callback` again after a deadlock, so it must have no effect outside the transaction. */
export const runTransaction = async <Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>
): Promise<Result> => {
  // Drizzle's transaction() on a pool leaks the client when BEGIN fails, so outages would exhaust the pool.
  const client = await database.$client.connect();
  try {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await drizzle(client).transaction(callback);
      } catch (error) {
        if (!isDeadlockError(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  } finally {
    client.release();
  }
};
