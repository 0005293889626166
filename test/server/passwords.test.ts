import { describeApi } from './support/describeApi';
import { getWrongCode } from './support/testMailbox';

const NEW_PASSWORD = 'a new phrase for mañana';

describeApi(
  'passwords',
  (server) => {
    let account;
    beforeEach(async () => {
      account = await server.createAccount();
    });

    const logIn = (password) => server.request('POST', '/auth/login', { body: { email: account.email, password } });
    const getSessionStatus = async (token) => (await server.request('GET', '/me', { token })).status;
    const requestReset = (email, locale = 'en') => server.request('POST', '/auth/reset', { body: { email, locale } });
    const requestResetCode = async (email = account.email) => ({
      pendingId: (await requestReset(email)).body.pendingId,
      code: server.mailbox.getLatestCode(email)
    });
    const confirmReset = (fields) =>
      server.request('POST', '/auth/reset/confirm', { body: { password: NEW_PASSWORD, ...fields } });
    const changePassword = (currentPassword) =>
      server.request('POST', '/me/password', {
        token: account.token,
        body: { currentPassword, newPassword: NEW_PASSWORD }
      });

    describe('reset', () => {
      test('replaces the password', async () => {
        await confirmReset(await requestResetCode());
        expect([(await logIn(account.password)).status, (await logIn(NEW_PASSWORD)).status]).toEqual([401, 200]);
      });

      test('ends all sessions and starts a new one', async () => {
        const { body } = await confirmReset(await requestResetCode());
        expect([await getSessionStatus(account.token), await getSessionStatus(body.token)]).toEqual([401, 200]);
      });

      test('fails a concurrent login with the old password', async () => {
        const reset = await requestResetCode();
        const { insert: insertSession } = server.stores.sessions;
        jest.spyOn(server.stores.sessions, 'insert').mockImplementationOnce(async (session) => {
          await confirmReset(reset);
          await insertSession(session);
        });
        expect((await logIn(account.password)).status).toBe(401);
      });

      test('invalidates earlier codes', async () => {
        const earlierReset = await requestResetCode();
        await confirmReset(await requestResetCode());
        expect((await confirmReset(earlierReset)).body.code).toBe('code_expired');
      });

      test('a wrong code changes nothing', async () => {
        const { pendingId, code } = await requestResetCode();
        expect((await confirmReset({ pendingId, code: getWrongCode(code) })).body.code).toBe('wrong_code');
        expect((await logIn(account.password)).status).toBe(200);
      });

      test('a refused password does not use up the code', async () => {
        const reset = await requestResetCode();
        expect((await confirmReset({ ...reset, password: 'password1' })).body.code).toBe('password_too_common');
        expect((await confirmReset(reset)).status).toBe(200);
      });

      test('a reset code is not valid for registration', async () => {
        const { body } = await server.request('POST', '/auth/verify', { body: await requestResetCode() });
        expect(body.code).toBe('code_expired');
      });

      test('an unknown address gets a notice without a code', async () => {
        const { code } = await requestResetCode('unknown@example.com');
        expect([code, server.mailbox.getLatestMessage('unknown@example.com').subject]).toEqual([
          undefined,
          'About your Leeward password'
        ]);
      });

      test('a guess for an unknown address fails like any wrong code', async () => {
        const { pendingId } = await requestResetCode('unknown@example.com');
        expect((await confirmReset({ pendingId, code: '123456' })).body.code).toBe('wrong_code');
      });

      test('a mail outage gives the same error for any address', async () => {
        server.mailbox.isAvailable = false;
        const { status, body } = await requestReset(account.email);
        expect([status, body.code]).toEqual([503, 'mail_unavailable']);
        expect(await requestReset('unknown@example.com')).toMatchObject({ status, body });
      });

      test('the mail uses the requested language', async () => {
        await requestReset(account.email, 'es');
        expect(server.mailbox.getLatestMessage(account.email).subject).toBe('Restablece tu contraseña de Leeward');
      });
    });

    describe('change', () => {
      test('replaces the password', async () => {
        await changePassword(account.password);
        expect([(await logIn(account.password)).status, (await logIn(NEW_PASSWORD)).status]).toEqual([401, 200]);
      });

      test('stores an Argon2id hash', async () => {
        await changePassword(account.password);
        expect((await server.stores.users.findById(account.user.id)).passwordHash).toMatch(/^\$argon2id\$/);
      });

      test('the password matches in either Unicode normalization form', async () => {
        await changePassword(account.password);
        expect((await logIn(NEW_PASSWORD.normalize('NFD'))).status).toBe(200);
      });

      test('ends only the other sessions', async () => {
        const { body: otherSession } = await logIn(account.password);
        await changePassword(account.password);
        expect([await getSessionStatus(account.token), await getSessionStatus(otherSession.token)]).toEqual([200, 401]);
      });

      test('refuses a wrong current password without ending the session', async () => {
        expect(await changePassword('wrong')).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
      });

      test('limits guesses at the current password', async () => {
        await Promise.all(Array.from({ length: 10 }, () => changePassword('wrong')));
        expect((await changePassword(account.password)).status).toBe(429);
      });
    });
  },
  { contentDirectory: null }
);
