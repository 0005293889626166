import { ensureDevDatabase } from '../../dev/server/postgres';
import { loadSampleData, SAMPLE_ACCOUNTS } from '../../dev/server/sampleData/loadSampleData';

import { startDatabaseProxy } from './support/databaseProxy';
import { setUpTestServer } from './support/describeApi';
import { fetchUserData } from './support/populateAccount';

const server = setUpTestServer();
const logIn = (account) => server.request('POST', '/auth/login', { body: account });
const fetchSampleData = async () => fetchUserData(server, (await logIn(SAMPLE_ACCOUNTS[0])).body.token);

beforeAll(() => loadSampleData(server.app, server.stores));
afterEach(() => jest.restoreAllMocks());

test.each(SAMPLE_ACCOUNTS)('the sample account $email can sign in', async (account) => {
  expect((await logIn(account)).status).toBe(200);
});

test('each sample map has three techniques from the shipped catalogue', async () => {
  const { maps } = await fetchSampleData();
  expect(maps.map(({ techniqueIds }) => techniqueIds.length)).toEqual([3, 3]);
});

test('loading the sample data again changes nothing', async () => {
  const dataBefore = await fetchSampleData();
  await loadSampleData(server.app, server.stores);
  expect(await fetchSampleData()).toEqual(dataBefore);
});

test('an unreachable PostgreSQL is reported in one sentence', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  proxy.disconnect();
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: proxy.url });
  await expect(ensureDevDatabase().finally(proxy.stop)).rejects.toThrow(
    /^Cannot connect to PostgreSQL .* set DATABASE_URL .*\.$/
  );
});
