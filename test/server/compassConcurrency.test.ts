import { createCompassClient } from './support/compassClient';
import { startTestServer } from './support/startTestServer';

let instances;

beforeAll(async () => {
  const options = { storeKind: 'postgres', contentDirectory: null };
  const firstInstance = await startTestServer(options);
  instances = [firstInstance, await startTestServer({ ...options, databaseUrl: firstInstance.databaseUrl })];
});

afterAll(async () => {
  for (const instance of instances.toReversed()) await instance.stop();
});

/** Creates users who alternate between the two instances. */
const createUsers = (userCount) =>
  Promise.all(
    Array.from({ length: userCount }, async (_, index) =>
      createCompassClient(instances[index % 2], await instances[0].createAccount())
    )
  );

const expectOneLink = async (users, responses) => {
  const compasses = await Promise.all(users.map((user) => user.fetchCompass()));
  expect(compasses.filter(({ state }) => state === 'locked')).toHaveLength(2);
  expect(responses.map(({ status }) => status).filter((status) => status !== 409 && status !== 410)).toEqual([204]);
};

test('20 people accept one code at once and one link results', async () => {
  const [inviter, ...invitees] = await createUsers(21);
  const code = await inviter.createCode();
  await expectOneLink([inviter, ...invitees], await Promise.all(invitees.map((invitee) => invitee.acceptCode(code))));
});

test("two people accept each other's codes at once and one link results", async () => {
  const users = await createUsers(2);
  const codes = await Promise.all(users.map((user) => user.createCode()));
  await expectOneLink(users, await Promise.all([users[0].acceptCode(codes[1]), users[1].acceptCode(codes[0])]));
});

test('one person accepts six codes at once and one link results', async () => {
  const inviters = await createUsers(6);
  const codes = await Promise.all(inviters.map((inviter) => inviter.createCode()));
  const account = await instances[0].createAccount();
  const clients = instances.map((instance) => createCompassClient(instance, account));
  await expectOneLink(
    [clients[0], ...inviters],
    await Promise.all(codes.map((code, index) => clients[index % 2].acceptCode(code)))
  );
});

test('only 10 of 30 simultaneous guesses are checked', async () => {
  const account = await instances[0].createAccount();
  const responses = await Promise.all(
    Array.from({ length: 30 }, (_, index) => createCompassClient(instances[index % 2], account).acceptCode('000000'))
  );
  expect(responses.filter(({ body }) => body.code === 'invite_unknown')).toHaveLength(10);
});
