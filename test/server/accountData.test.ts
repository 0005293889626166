import { runWithClient } from '../../dev/server/postgres';
import { DAY_MS } from '../../server/src/clock';

import { describeApi, setUpTestServer } from './support/describeApi';
import { setUpFixtureContent } from './support/fixtureContent';
import { createPopulatedAccount, fetchUserData, PRIVATE_NAME, PRIVATE_TEXT } from './support/populateAccount';
import { queryDatabase } from './support/testDatabase';
import { waitForBlockedQuery } from './support/waitUntil';

const fixtureContent = setUpFixtureContent();

describeApi(
  'account data',
  (server) => {
    let account;
    beforeEach(async () => {
      account = await createPopulatedAccount(server);
    });

    const deleteAccount = () => server.request('DELETE', '/me', { token: account.token });

    test('the data export holds the profile, maps and records', async () => {
      expect(await fetchUserData(server, account.token)).toMatchObject({
        user: account.user,
        appleUserIds: [expect.any(String)],
        maps: [{ dominantPattern: 'fawn' }],
        records: [
          { data: { situation: PRIVATE_TEXT } },
          { data: { name: PRIVATE_TEXT } },
          { data: { status: 'submitted' } }
        ]
      });
    });

    test('the data export holds no credential', async () => {
      const exportText = JSON.stringify(await fetchUserData(server, account.token));
      const secrets = ['$argon2', account.token, ...server.appleIssuer.activeRefreshTokens.keys()];
      expect(secrets.filter((secret) => exportText.includes(secret))).toEqual([]);
    });

    test('after a deletion, the same address starts empty', async () => {
      await deleteAccount();
      const { token } = await server.createAccount({ email: account.email });
      expect(await fetchUserData(server, token)).toMatchObject({
        user: { isPremium: false },
        appleUserIds: [],
        maps: [],
        records: []
      });
    });

    test("a deletion leaves another user's data unchanged", async () => {
      const { token } = await createPopulatedAccount(server);
      const dataBefore = await fetchUserData(server, token);
      await deleteAccount();
      expect(await fetchUserData(server, token)).toEqual(dataBefore);
    });
  },
  fixtureContent
);

describe('a deletion on PostgreSQL', () => {
  const server = setUpTestServer(fixtureContent);

  test.each([
    ['sync', 'sync_counters'],
    ['purchase', 'purchases']
  ])('waits for a %s in progress without a deadlock', async (_description, tableName) => {
    const { token, user } = await createPopulatedAccount(server);

    await runWithClient(server.databaseUrl, async (writer) => {
      await writer.query('begin');
      await writer.query(`select from ${tableName} where user_id = $1 for update`, [user.id]);
      const response = server.request('DELETE', '/me', { token });
      await waitForBlockedQuery(writer);
      await writer.query('select from users where id = $1 for key share', [user.id]);
      await writer.query('commit');

      expect((await response).status).toBe(204);
    });
  });

  test('is repeated after a deadlock', async () => {
    const { token, user } = await createPopulatedAccount(server);
    await queryDatabase(
      server.databaseUrl,
      `create sequence deletion_attempts;
       create function fail_first_attempt() returns trigger language plpgsql as $$ begin
         if nextval('deletion_attempts') = 1 then raise deadlock_detected; end if;
         return old;
       end $$;
       create trigger fail_first_attempt before delete on users for each row execute function fail_first_attempt()`
    );

    await server.request('DELETE', '/me', { token });
    expect(await server.stores.users.findById(user.id)).toBeUndefined();
  });
});

describe("PostgreSQL's catalog of tables", () => {
  const server = setUpTestServer(fixtureContent);
  const selectNames = async (statement) => (await queryDatabase(server.databaseUrl, statement)).map(({ name }) => name);

  const listTablesContaining = async (texts) => {
    const tableNames = await selectNames('select relid::regclass::text as name from pg_stat_user_tables');
    const searches = tableNames.map(
      (name) => `select '${name}' as name from ${name} r where r::text ~ '${texts.join('|')}'`
    );
    return selectNames(searches.join(' union '));
  };

  test('no table mentions a deleted user', async () => {
    const { token, user } = await createPopulatedAccount(server);
    const identifiers = [user.id, user.email, PRIVATE_NAME];
    expect(await listTablesContaining(identifiers)).toEqual(
      expect.arrayContaining(['users', 'records', 'relationship_links', 'pending_actions'])
    );

    await server.request('DELETE', '/me', { token });
    expect(await listTablesContaining(identifiers)).toEqual([]);
  });

  // A new table fails this test until it follows its user's deletion or is listed here.
  test('only the known ownerless tables lack a foreign key that acts on deletion', async () => {
    const tableNames = await selectNames(`
      select relname as name from pg_stat_user_tables
      where schemaname = 'public' and not exists (
        select from pg_constraint where conrelid = relid and confrelid = 'users'::regclass and confdeltype in ('c', 'n'))
      order by name`);
    expect(tableNames).toEqual(['catalogue_entries', 'data_key_ids', 'pending_actions', 'rate_limits', 'users']);
  });

  test('maintenance deletes expired codes, rate limits and sessions', async () => {
    await createPopulatedAccount(server);
    server.clock.advance(90 * DAY_MS);
    await server.app.runMaintenance();
    const remainingKeys = await selectNames(`
      select id as name from pending_actions union select key from rate_limits
      union select token_hash from sessions where user_id is not null`);
    expect(remainingKeys).toEqual([]);
  });
});
