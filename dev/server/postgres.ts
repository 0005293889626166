import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

import { getDriverError } from '../../server/src/database/errors';
import { StartupError } from '../../server/src/StartupError';

const DEV_DATABASE_NAME = 'leeward_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE = '3D000';

// Containers and Linux packages create the role "postgres". Homebrew and Postgres.app use the login name.
const LOCAL_CREDENTIALS = ['postgres:postgres', encodeURIComponent(userInfo().username)];

export const replaceDatabaseName = (databaseUrl: string, databaseName: string): string => {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
};

export const runWithClient = async <Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>
): Promise<Result> => {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    return await callback(client);
  } finally {
    await client.end();
  }
};

/** Connects to the same server's maintenance database, from which other databases can be created and dropped. */
export const runWithAdminClient: typeof runWithClient = (databaseUrl, callback) =>
  runWithClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), callback);

/** Finds the database at DATABASE_URL, or without that setting the dev database on the local server. */
export const locateDatabase = async (): Promise<{ databaseUrl: string; isCreated: boolean }> => {
  const localUrls = LOCAL_CREDENTIALS.map((login) => `postgres://${login}@127.0.0.1:5432/${DEV_DATABASE_NAME}`);
  const candidateUrls = process.env.DATABASE_URL ? [process.env.DATABASE_URL] : localUrls;
  const failureReasons = [];

  for (const databaseUrl of candidateUrls) {
    try {
      await runWithClient(databaseUrl, (client) => client.query('select 1'));
      return { databaseUrl, isCreated: true };
    } catch (error) {
      const { code, message } = getDriverError(error);
      if (code === UNKNOWN_DATABASE) return { databaseUrl, isCreated: false };
      failureReasons.push(message || code);
    }
  }
  throw new StartupError(
    `Cannot connect to PostgreSQL (${failureReasons[0]}): start it, or set DATABASE_URL to postgres://user:password@host:5432/${DEV_DATABASE_NAME}.`
  );
};

/** Creates the dev database if it is missing, and returns its URL. */
export const ensureDevDatabase = async (): Promise<string> => {
  const { databaseUrl, isCreated } = await locateDatabase();
  if (!isCreated) {
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runWithAdminClient(databaseUrl, (client) =>
      client.query(`create database ${escapeIdentifier(databaseName)}`)
    );
  }
  return databaseUrl;
};
