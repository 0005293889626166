import { connectDatabase, runTransaction } from '../../server/src/database/connection';
import { isDatabaseUnavailableError } from '../../server/src/database/errors';

import { createTestDatabase } from './support/testDatabase';

const QUERY_TIMEOUT_MS = 100;

const runUnansweredQuery = async (executor) => executor.execute('select pg_sleep(600)');

let testDatabase;
let database;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = connectDatabase(testDatabase.url, QUERY_TIMEOUT_MS);
});

afterAll(async () => {
  await database.$client.end();
  await testDatabase.drop();
});

describe.each([
  ['a query', () => runUnansweredQuery(database)],
  ['a transaction', () => runTransaction(database, runUnansweredQuery)]
])('%s that times out', (_description, runOperation) => {
  test('reports the database as unavailable', async () => {
    expect(await runOperation().catch(isDatabaseUnavailableError)).toBe(true);
  });

  test('removes its connection from the pool', async () => {
    await expect(runOperation()).rejects.toThrow();
    expect(database.$client.totalCount).toBe(0);
  });
});
