import { hash, randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Client } from 'pg';

import { locateDatabase, replaceDatabaseName, runWithAdminClient, runWithClient } from '../../../dev/server/postgres';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { MIGRATIONS_DIRECTORY } from '../../../server/src/paths';

type TestDatabase = { url: string; drop: () => Promise<void> };

const createDatabaseName = () => `leeward_test_${randomUUID().replaceAll('-', '')}`;

/** Returns the name of a database with the current migrations applied. It is built once and reused across runs. */
const ensureTemplate = async (admin: Client, serverUrl: string) => {
  const migrationHashes = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((file) => file.hash);
  const templateName = `leeward_template_${hash('sha256', migrationHashes.join()).slice(0, 12)}`;

  await admin.query('select pg_advisory_lock(hashtext($1))', [templateName]);
  const { rowCount } = await admin.query('select from pg_database where datname = $1', [templateName]);
  if (rowCount === 0) {
    // Built under another name, so that an interrupted run leaves no half-migrated template.
    const temporaryName = createDatabaseName();
    await admin.query(`create database ${temporaryName}`);
    await migrateDatabase(replaceDatabaseName(serverUrl, temporaryName));
    await admin.query(`alter database ${temporaryName} rename to ${templateName}`);
  }
  await admin.query('select pg_advisory_unlock_all()');
  return templateName;
};

/**
 * Creates a throw-away database on the server at DATABASE_URL, or on the local one. It is migrated and skips waiting for
 * the disk, unless `isEmpty` asks for one as an operator would create it.
 */
export const createTestDatabase = async ({ isEmpty = false } = {}): Promise<TestDatabase> => {
  const { databaseUrl: serverUrl } = await locateDatabase();
  const databaseName = createDatabaseName();

  await runWithAdminClient(serverUrl, async (admin) => {
    const templateName = isEmpty ? 'template0' : await ensureTemplate(admin, serverUrl);
    await admin.query(`create database ${databaseName} template ${templateName}`);
    if (!isEmpty) await admin.query(`alter database ${databaseName} set synchronous_commit = off`);
  });

  return {
    url: replaceDatabaseName(serverUrl, databaseName),
    drop: async () => {
      await runWithAdminClient(serverUrl, (admin) => admin.query(`drop database ${databaseName} with (force)`));
    }
  };
};

/** Runs one statement on its own connection and returns the rows. */
export const queryDatabase = (databaseUrl: string, statement: string, values?: unknown[]) =>
  runWithClient(databaseUrl, async (client) => (await client.query(statement, values)).rows);
