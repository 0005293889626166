import { overwriteRecord } from '@leeward/domain';

import { runWithClient } from '../../dev/server/postgres';

import { setUpTestServer } from './support/describeApi';

const server = setUpTestServer({ storeKind: 'postgres', contentDirectory: null });

const createUserId = async () => {
  const { user } = await server.createAccount();
  await server.stores.sync.getCounter(user.id);
  return user.id;
};

const writeEntry = (userId, id, expectedSequence = 0) => {
  const record = overwriteRecord({ kind: 'journalEntry', id }, { situation: userId }, '2027-01-08T12:00:00.000Z');
  return server.stores.sync.replaceRecord(userId, record, expectedSequence);
};

const findEntry = (userId, id) => server.stores.sync.findRecord(userId, { kind: 'journalEntry', id });

let firstUserId;
let secondUserId;

beforeEach(async () => {
  firstUserId = await createUserId();
  secondUserId = await createUserId();
});

test("stores simultaneous writes under each user's own id and counter", async () => {
  const userIds = [firstUserId, secondUserId];
  const counters = await Promise.all(userIds.map((userId) => writeEntry(userId, 'entry')));

  for (const [index, userId] of userIds.entries()) {
    expect(counters[index]).toEqual(await server.stores.sync.getCounter(userId));
    expect((await findEntry(userId, 'entry')).record.data.situation).toBe(userId);
  }
});

test("acknowledges only the stored one of a user's two simultaneous writes", async () => {
  const counters = await Promise.all([writeEntry(firstUserId, 'first'), writeEntry(firstUserId, 'second')]);
  const entries = await Promise.all([findEntry(firstUserId, 'first'), findEntry(firstUserId, 'second')]);

  expect(counters.map((counter) => counter?.sequence)).toEqual([undefined, 1]);
  expect(entries.map((entry) => entry?.sequence)).toEqual([undefined, 1]);
});

test('a wrong expectedSequence affects only its own write', async () => {
  const counters = await Promise.all([writeEntry(firstUserId, 'entry', 7), writeEntry(secondUserId, 'entry')]);
  expect(counters.map((counter) => counter?.sequence)).toEqual([undefined, 1]);
});

test("a locked counter does not delay another user's write", async () => {
  const counters = await runWithClient(server.databaseUrl, async (client) => {
    await client.query('begin');
    await client.query('select from sync_counters where user_id = $1 for update', [firstUserId]);
    return Promise.all([writeEntry(firstUserId, 'entry'), writeEntry(secondUserId, 'entry')]);
  });
  expect(counters.map((counter) => counter?.sequence)).toEqual([undefined, 1]);
});
