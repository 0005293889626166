import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

import { isDatabaseUnavailableError, isDeadlockError } from './errors';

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

/** Without `queryTimeoutMs`, a query waits for as long as its connection stays open. */
export const connectDatabase = (databaseUrl: string, queryTimeoutMs?: number): Database => {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Releases the row locks of an instance that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool);
};

type TransactionCallback<Result> = (transaction: Transaction) => Promise<Result>;

// Drizzle's transaction() on a pool leaks the client when BEGIN fails, so outages would exhaust the pool.
const attemptTransaction = async <Result>(database: Database, callback: TransactionCallback<Result>) => {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(callback);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction can still be open, so its connection must not be reused.
    client.release(isDatabaseUnavailableError(error));
    throw error;
  }
};

/** Runs `callback` again after a deadlock, so it must have no effect outside the transaction. */
export const runTransaction = async <Result>(
  database: Database,
  callback: TransactionCallback<Result>
): Promise<Result> => {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await attemptTransaction(database, callback);
    } catch (error) {
      if (!isDeadlockError(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
};
