import { DAY_MS, MINUTE_MS } from '../../server/src/clock';

import { describeApi } from './support/describeApi';

describeApi(
  'sessions',
  (server) => {
    let account;
    beforeEach(async () => {
      account = await server.createAccount();
    });

    const logIn = ({ email = account.email, password = account.password, ip = undefined } = {}) =>
      server.request('POST', '/auth/login', { ip, body: { email, password } });
    const getUser = (token = account.token) => server.request('GET', '/me', { token });
    const updateUser = (body) => server.request('PATCH', '/me', { token: account.token, body });

    describe('login', () => {
      const failLogins = (count, ip) =>
        Promise.all(Array.from({ length: count }, () => logIn({ password: 'wrong', ip })));

      test('accepts the address in another case and with spaces', async () => {
        expect((await logIn({ email: ` ${account.email.toUpperCase()} ` })).body.user).toEqual(account.user);
      });

      test('answers a wrong password and an unknown address alike', async () => {
        const { status, body } = await logIn({ password: 'wrong' });
        expect([status, body.code]).toEqual([401, 'invalid_credentials']);
        expect(await logIn({ email: 'unknown@example.com' })).toMatchObject({ status, body });
      });

      test('checks 10 of any number of concurrent guesses', async () => {
        const responses = await failLogins(14, '203.0.113.1');
        expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
      });

      test('refuses a limited client for 15 minutes', async () => {
        await failLogins(10, '203.0.113.2');
        const { status, headers } = await logIn({ ip: '203.0.113.2' });
        expect([status, headers.has('retry-after')]).toEqual([429, true]);

        server.clock.advance(15 * MINUTE_MS);
        expect((await logIn({ ip: '203.0.113.2' })).status).toBe(200);
      });

      test('guesses from one network do not lock the owner out of another', async () => {
        await failLogins(12, '203.0.113.3');
        expect((await logIn({ ip: '198.51.100.1' })).status).toBe(200);
      });

      test('guesses at one account do not lock others out of the same network', async () => {
        await failLogins(12, '203.0.113.4');
        const { email } = await server.createAccount();
        expect((await logIn({ email, ip: '203.0.113.4' })).status).toBe(200);
      });

      test('successful logins are not limited', async () => {
        for (let loginCount = 0; loginCount < 10; loginCount += 1) await logIn();
        expect((await logIn()).status).toBe(200);
      });
    });

    describe('lifetime', () => {
      test.each([
        ['/auth/logout', [401, 200]],
        ['/auth/logout-others', [200, 401]]
      ])('after %s, this session and another get %j', async (path, expectedStatuses) => {
        const { body: otherSession } = await logIn();
        await server.request('POST', path, { token: account.token });
        expect([(await getUser()).status, (await getUser(otherSession.token)).status]).toEqual(expectedStatuses);
      });

      test.each(['application/json', 'application/x-www-form-urlencoded'])(
        'logout accepts an empty %s body',
        async (type) => {
          const options = { token: account.token, headers: { 'content-type': type } };
          expect((await server.request('POST', '/auth/logout', options)).status).toBe(204);
        }
      );

      test('logout accepts an empty chunked JSON body', async () => {
        const { statusCode } = await server.app.inject({
          method: 'POST',
          url: '/auth/logout',
          headers: {
            authorization: `Bearer ${account.token}`,
            'content-type': 'application/json',
            'transfer-encoding': 'chunked'
          }
        });
        expect(statusCode).toBe(204);
      });

      test('a session expires after 90 days without use', async () => {
        server.clock.advance(90 * DAY_MS);
        expect(await getUser()).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
      });

      test('use renews a session', async () => {
        server.clock.advance(80 * DAY_MS);
        await getUser();
        server.clock.advance(80 * DAY_MS);
        expect((await getUser()).status).toBe(200);
      });

      test("a deleted account's other session gets account_deleted, however late it returns", async () => {
        const { body: otherSession } = await logIn();
        await server.request('DELETE', '/me', { token: account.token });
        server.clock.advance(400 * DAY_MS);
        await server.app.runMaintenance();

        expect(await getUser(otherSession.token)).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
      });
    });

    describe('PATCH /me', () => {
      test('stores the name, language and reminder time', async () => {
        const { body } = await updateUser({ displayName: ' Ana ', locale: 'es', dailyReminderTime: '08:30' });
        expect(body).toEqual({ ...account.user, displayName: 'Ana', locale: 'es', dailyReminderTime: '08:30' });
        expect((await getUser()).body).toEqual(body);
      });

      test('null clears the reminder time', async () => {
        await updateUser({ dailyReminderTime: '08:30' });
        await updateUser({ dailyReminderTime: null });
        expect((await getUser()).body.dailyReminderTime).toBeNull();
      });

      test('ignores every other field', async () => {
        const fields = {
          email: 'other@example.com',
          isPremium: true,
          premiumExpiresAt: '2099-01-01',
          passwordHash: null
        };
        expect((await updateUser(fields)).body).toEqual(account.user);
        expect((await getUser()).body).toEqual(account.user);
      });

      test.each([{ displayName: '' }, { locale: 'xx' }, { dailyReminderTime: '24:00' }])('refuses %j', async (body) => {
        expect((await updateUser(body)).status).toBe(400);
      });
    });
  },
  { contentDirectory: null }
);
