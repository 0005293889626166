import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '../../server/src/clock';

import { describeApi } from './support/describeApi';
import { getWrongCode } from './support/testMailbox';

const PASSWORD = 'tide tables at dawn';

describeApi(
  'registration',
  (server) => {
    let email;
    beforeEach(() => {
      email = `${randomUUID()}@example.com`;
    });

    const requestRegistration = (fields = {}, ip = undefined) =>
      server.request('POST', '/auth/register', {
        ip,
        body: { email, password: PASSWORD, displayName: 'Maya', ...fields }
      });
    const verifyCode = (pendingId, code, ip = undefined) =>
      server.request('POST', '/auth/verify', { ip, body: { pendingId, code } });
    const logIn = (password) => server.request('POST', '/auth/login', { body: { email, password } });
    const requestCode = async (fields = {}, ip = undefined) => {
      const { body } = await requestRegistration(fields, ip);
      return { pendingId: body.pendingId, code: server.mailbox.getLatestCode(email) };
    };
    const exhaustCode = async (ip = undefined) => {
      const { pendingId, code } = await requestCode({}, ip);
      for (let attempt = 0; attempt < 5; attempt += 1) await verifyCode(pendingId, getWrongCode(code), ip);
      return { pendingId, code };
    };

    test('the mailed code creates the account and signs in', async () => {
      const { pendingId, code } = await requestCode();
      const { body } = await verifyCode(pendingId, code);

      expect(body.user).toEqual({
        id: expect.any(String),
        email,
        displayName: 'Maya',
        locale: 'en',
        createdAt: expect.any(String),
        dailyReminderTime: null,
        pushToken: null,
        isPremium: false,
        premiumExpiresAt: null,
        hasPassword: true
      });
      expect((await server.request('GET', '/me', { token: body.token })).body).toEqual(body.user);
    });

    test('no account exists before verification', async () => {
      await requestRegistration();
      expect((await logIn(PASSWORD)).status).toBe(401);
    });

    test('normalizes the address, the name and the code', async () => {
      const { pendingId, code } = await requestCode({ email: ` ${email.toUpperCase()} `, displayName: ' Ana  María ' });
      const { body } = await verifyCode(pendingId, `${code.slice(0, 3)} ${code.slice(3)}`);
      expect(body.user).toMatchObject({ email, displayName: 'Ana María' });
    });

    test('uses the requested language for the mail and the account', async () => {
      const { pendingId, code } = await requestCode({ locale: 'es-MX' });
      expect(server.mailbox.getLatestMessage(email).subject).toBe('Tu código de Leeward');
      expect((await verifyCode(pendingId, code)).body.user.locale).toBe('es');
    });

    test.each([
      ['email', 'maya@example', 'invalid_email'],
      ['email', 'maya@example.com, sam@example.com', 'invalid_email'],
      ['email', 'maya@example.com\r\nBcc: sam@example.com', 'invalid_email'],
      ['password', 'seven77', 'password_too_short'],
      ['password', `${'long phrase '.repeat(10)}nine more`, 'password_too_long'],
      ['password', 'Password123', 'password_too_common'],
      ['password', '12345678', 'password_too_common'],
      ['password', 'aaaaaaaaaa', 'password_too_common'],
      ['displayName', '   ', 'required'],
      ['displayName', 'a\u0000b', 'invalid_value']
    ])('refuses the %s %j with %s', async (field, value, code) => {
      expect(await requestRegistration({ [field]: value })).toMatchObject({ status: 400, body: { code, field } });
    });

    test('concurrent uses of one code succeed once', async () => {
      const { pendingId, code } = await requestCode();
      const responses = await Promise.all([1, 2, 3].map(() => verifyCode(pendingId, code)));
      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    });

    test('a code expires after 10 minutes', async () => {
      const { pendingId, code } = await requestCode();
      server.clock.advance(10 * MINUTE_MS);
      expect((await verifyCode(pendingId, code)).body.code).toBe('code_expired');
    });

    test('the correct code is refused after 5 wrong ones', async () => {
      const { pendingId, code } = await exhaustCode();
      expect((await verifyCode(pendingId, code)).body.code).toBe('code_expired');
    });

    test('concurrent guesses get 5 comparisons in total', async () => {
      const { pendingId, code } = await requestCode();
      const responses = await Promise.all(Array.from({ length: 12 }, () => verifyCode(pendingId, getWrongCode(code))));
      expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
    });

    test('wrong guesses are capped across codes', async () => {
      for (let codeCount = 0; codeCount < 3; codeCount += 1) await exhaustCode();
      const { pendingId, code } = await requestCode();
      expect((await verifyCode(pendingId, code)).status).toBe(429);
    });

    test('wrong guesses are capped across networks', async () => {
      for (let host = 1; host <= 10; host += 1) await exhaustCode(`203.0.113.${host}`);
      const { pendingId, code } = await requestCode({}, '203.0.113.99');
      expect((await verifyCode(pendingId, code, '203.0.113.99')).status).toBe(429);
    });

    test('one client gets 5 mails an hour for an address', async () => {
      for (let mailCount = 0; mailCount < 5; mailCount += 1) await requestRegistration();
      expect((await requestRegistration()).status).toBe(429);
      server.clock.advance(HOUR_MS);
      expect((await requestRegistration()).status).toBe(202);
    });

    test("one network cannot use up an address's mails or guesses", async () => {
      for (let codeCount = 0; codeCount < 5; codeCount += 1) await exhaustCode('203.0.113.66');
      for (let mailCount = 0; mailCount < 20; mailCount += 1) await requestRegistration({}, '203.0.113.66');
      const { pendingId, code } = await requestCode();
      expect((await verifyCode(pendingId, code)).status).toBe(200);
    });

    test('attempts during a mail outage do not count against the limit', async () => {
      server.mailbox.isAvailable = false;
      for (let mailCount = 0; mailCount < 6; mailCount += 1) await requestRegistration();
      server.mailbox.isAvailable = true;
      expect((await requestRegistration()).status).toBe(202);
    });

    test('a code from before the account existed does not alter it', async () => {
      const { pendingId, code } = await requestCode();
      const account = await server.createAccount({ email });

      expect((await verifyCode(pendingId, code)).body.code).toBe('account_exists');
      expect((await logIn(account.password)).body.user).toEqual(account.user);
    });

    describe('for an address that has an account', () => {
      beforeEach(() => server.createAccount({ email }));

      test('the reply is the same', async () => {
        expect(await requestRegistration()).toMatchObject({ status: 202, body: { pendingId: expect.any(String) } });
      });

      test('the mail is a notice without a code', async () => {
        const { code } = await requestCode();
        expect(code).toBeUndefined();
        expect(server.mailbox.getLatestMessage(email).subject).toBe('You already have a Leeward account');
      });

      test('a guess fails like any wrong code', async () => {
        const { pendingId } = await requestCode();
        expect((await verifyCode(pendingId, '123456')).body.code).toBe('wrong_code');
      });

      test('a mail outage gives the same error as for a new address', async () => {
        server.mailbox.isAvailable = false;
        const { status, body } = await requestRegistration();
        expect([status, body.code]).toEqual([503, 'mail_unavailable']);
        expect(await requestRegistration({ email: 'new@example.com' })).toMatchObject({ status, body });
      });
    });
  },
  { contentDirectory: null }
);
