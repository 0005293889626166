import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_SETTINGS } from '../../dev/server/devSettings';
import { resealDatabase } from '../../server/src/crypto/resealDatabase';
import { connectDatabase } from '../../server/src/database/connection';
import { openSqlStores } from '../../server/src/openSqlStores';

import { setUpTestServer } from './support/describeApi';
import { setUpFixtureContent } from './support/fixtureContent';
import { createPopulatedAccount, fetchUserData, PRIVATE_NAME, PRIVATE_TEXT } from './support/populateAccount';
import { startTestServer, TEST_PASSWORD } from './support/startTestServer';
import { createTestDatabase, queryDatabase } from './support/testDatabase';

const [ORIGINAL_KEY] = DEV_SETTINGS.dataKeys;
const NEW_KEY = Buffer.alloc(32, 7);

const cleanupSteps = [];
afterEach(async () => {
  for (const runCleanup of cleanupSteps.splice(0).reverse()) await runCleanup();
});

const createEmptyDatabase = async () => {
  const database = await createTestDatabase({ isEmpty: true });
  cleanupSteps.push(database.drop);
  return database.url;
};

const restoreDump = async (dump) => {
  const databaseUrl = await createEmptyDatabase();
  execFileSync('pg_restore', ['--single-transaction', `--dbname=${databaseUrl}`], { input: dump });
  return databaseUrl;
};

const startServer = async (databaseUrl, dataKeys) => {
  const server = await startTestServer({ databaseUrl, dataKeys, contentDirectory: null });
  cleanupSteps.push(server.stop);
  return server;
};

describe('a database dump', () => {
  const originalServer = setUpTestServer(setUpFixtureContent());
  let account;
  let userData;
  let dump;

  beforeAll(async () => {
    account = await createPopulatedAccount(originalServer);
    userData = await fetchUserData(originalServer, account.token);
    dump = execFileSync('pg_dump', ['--format=custom', originalServer.databaseUrl]);
  });

  test('holds no readable record, map or credential', () => {
    const refreshTokens = originalServer.appleIssuer.activeRefreshTokens.keys();
    const secrets = [PRIVATE_TEXT, 'dominantPattern', account.password, account.token, ...refreshTokens];
    const encodedSecrets = secrets.flatMap((secret) => [secret, Buffer.from(secret).toString('hex')]);
    const dumpText = execFileSync('pg_restore', ['--file=-'], { input: dump, encoding: 'utf8' });

    expect(dumpText).toContain(account.user.id);
    expect(encodedSecrets.filter((secret) => dumpText.includes(secret))).toEqual([]);
  });

  test('restores everything with its key', async () => {
    const server = await startServer(await restoreDump(dump), [ORIGINAL_KEY]);
    expect(await fetchUserData(server, account.token)).toEqual(userData);
  });

  test('is refused with another key', async () => {
    await expect(openSqlStores(await restoreDump(dump), [NEW_KEY])).rejects.toThrow('sealed with another key');
  });

  test('is readable with its key as a previous key', async () => {
    const server = await startServer(await restoreDump(dump), [NEW_KEY, ORIGINAL_KEY]);
    expect(await fetchUserData(server, account.token)).toEqual(userData);
  });

  test('needs only the new key after resealing', async () => {
    const databaseUrl = await restoreDump(dump);
    const database = connectDatabase(databaseUrl);
    await resealDatabase(database, [NEW_KEY, ORIGINAL_KEY]).finally(() => database.$client.end());

    expect(await fetchUserData(await startServer(databaseUrl, [NEW_KEY]), account.token)).toEqual(userData);
  });
});

test('the first stored format still migrates and reads', async () => {
  const databaseUrl = await createEmptyDatabase();
  await queryDatabase(databaseUrl, readFileSync(path.join(__dirname, 'fixtures/stored-format-1.sql'), 'utf8'));
  const server = await startServer(databaseUrl, [ORIGINAL_KEY]);
  const { body } = await server.request('POST', '/auth/login', {
    body: { email: 'stored@example.com', password: TEST_PASSWORD }
  });

  expect(await fetchUserData(server, body.token)).toMatchObject({
    user: { displayName: PRIVATE_NAME, premiumExpiresAt: expect.any(String) },
    appleUserIds: [expect.any(String)],
    maps: [{ patternScores: { fawn: 100 }, dominantPattern: 'fawn', techniqueIds: ['first-aid', 'free', 'sound'] }],
    records: [
      { kind: 'journalEntry', data: { situation: PRIVATE_TEXT } },
      { kind: 'genogramPerson', data: { name: PRIVATE_TEXT } },
      { kind: 'questionnaireAttempt', data: { status: 'submitted' } }
    ]
  });
});
