import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT } from 'jose';

import { MINUTE_MS } from '../../server/src/clock';

import { APP_STATE, createAppleFlow } from './support/appleFlow';
import { describeApi, setUpTestServer } from './support/describeApi';

const FAILURE = { error: 'apple_sign_in_failed', state: APP_STATE };
const OTHER_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

const resignToken = (token, alg, key) =>
  new SignJWT(decodeJwt(token)).setProtectedHeader({ ...decodeProtectedHeader(token), alg }).sign(key);

describeApi(
  'Sign in with Apple',
  (server) => {
    const { requestAuthorization, grantConsent, postCallback, redeemCode, signIn } = createAppleFlow(server);

    describe('accounts', () => {
      test('the first sign-in creates an account without a password', async () => {
        const user = JSON.stringify({ name: { firstName: 'Robin', lastName: 'Lee' } });
        const { body } = await signIn({ email: 'Robin@example.com' }, { user });
        expect((await server.request('GET', '/me', { token: body.token })).body).toMatchObject({
          email: 'robin@example.com',
          displayName: 'Robin',
          hasPassword: false
        });
      });

      test('without a usable name, the name comes from the address', async () => {
        expect((await signIn({ email: 'kit@example.com' }, { user: '{' })).body.user.displayName).toBe('kit');
      });

      test('the subject identifies the account when the address changes', async () => {
        const sub = randomUUID();
        expect((await signIn({ sub })).body.user).toEqual((await signIn({ sub })).body.user);
      });

      test.each([true, 'true'])('email_verified %j joins the account with that address', async (isVerified) => {
        const { email, user } = await server.createAccount();
        expect((await signIn({ email, email_verified: isVerified })).body.user).toEqual(user);
      });

      test.each([false, 'false', undefined])('email_verified %j is refused', async (isVerified) => {
        const { email } = await server.createAccount();
        expect((await signIn({ email, email_verified: isVerified })).body.code).toBe('apple_email_unverified');
      });

      test('the unsigned user field cannot name the address', async () => {
        const { email } = await server.createAccount();
        const { body } = await signIn({ email: 'signed@example.com' }, { user: JSON.stringify({ email }) });
        expect(body.user.email).toBe('signed@example.com');
      });
    });

    describe('identity token', () => {
      test.each([
        ['audience', { aud: 'another.app' }],
        ['issuer', { iss: 'https://issuer.example' }],
        ['nonce', { nonce: 'another-nonce' }],
        ['expiry', { exp: 1 }]
      ])('a wrong %s is refused', async (_claimName, claims) => {
        expect(await postCallback(await grantConsent(claims))).toEqual(FAILURE);
      });

      test.each(['nonce', 'exp', 'sub'])('a missing %s claim is refused', async (claimName) => {
        expect(await postCallback(await grantConsent({ [claimName]: undefined }))).toEqual(FAILURE);
      });

      test.each([
        ['another key', (token) => resignToken(token, 'RS256', OTHER_KEY)],
        ['HS256', (token) => resignToken(token, 'HS256', new Uint8Array(32))],
        ['no signature', (token) => new UnsecuredJWT(decodeJwt(token)).encode()]
      ])('a token with %s is refused', async (_description, replaceToken) => {
        const form = await grantConsent();
        expect(await postCallback({ ...form, id_token: await replaceToken(form.id_token) })).toEqual(FAILURE);
      });

      test('a token from another authorization is refused', async () => {
        const { state } = await grantConsent();
        expect(await postCallback({ ...(await grantConsent()), state })).toEqual(FAILURE);
      });

      test("another user's authorization code is refused", async () => {
        const { code } = await grantConsent();
        expect(await postCallback({ ...(await grantConsent()), code })).toEqual(FAILURE);
      });
    });

    describe('relay', () => {
      test.each([
        ['leeward://apple', 303],
        ['http://localhost:8081/apple', 303],
        ['https://other.example/apple', 400],
        ['http://localhost:8081@other.example', 400],
        ['otherapp://apple', 400],
        ['/apple', 400]
      ])('the redirect URI %s gets %d', async (redirectUri, expectedStatus) => {
        expect((await requestAuthorization(redirectUri)).status).toBe(expectedStatus);
      });

      test('a cancellation returns to the app', async () => {
        const { state } = await grantConsent();
        expect(await postCallback({ state, error: 'user_cancelled_authorize' })).toEqual({
          error: 'access_denied',
          state: APP_STATE
        });
      });

      test('a replayed callback is refused', async () => {
        const form = await grantConsent();
        await postCallback(form);
        expect(await postCallback(form)).toEqual({ status: 400 });
      });

      test('only the app with the code verifier can redeem the code', async () => {
        const { code } = await postCallback(await grantConsent());
        expect([(await redeemCode(code, 'another-verifier')).status, (await redeemCode(code)).status]).toEqual([
          400, 200
        ]);
      });

      test('the code is single-use', async () => {
        const { code } = await postCallback(await grantConsent());
        expect([(await redeemCode(code)).status, (await redeemCode(code)).status]).toEqual([200, 400]);
      });

      test('the code expires after 2 minutes', async () => {
        const { code } = await postCallback(await grantConsent());
        server.clock.advance(2 * MINUTE_MS);
        expect((await redeemCode(code)).status).toBe(400);
      });
    });

    describe('account deletion', () => {
      let sub;
      let token;
      beforeEach(async () => {
        sub = randomUUID();
        ({ token } = (await signIn({ sub })).body);
      });

      const hasActiveRefreshToken = () => [...server.appleIssuer.activeRefreshTokens.values()].includes(sub);

      test('revokes the refresh token', async () => {
        expect(hasActiveRefreshToken()).toBe(true);
        await server.request('DELETE', '/me', { token });
        expect(hasActiveRefreshToken()).toBe(false);
      });

      test('succeeds while Apple is unreachable, and revokes later', async () => {
        const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('fetch failed'));
        const response = await server.app.inject({
          method: 'DELETE',
          url: '/me',
          headers: { authorization: `Bearer ${token}` }
        });
        fetchSpy.mockRestore();
        expect([response.statusCode, hasActiveRefreshToken()]).toEqual([204, true]);

        await server.app.runMaintenance();
        expect(hasActiveRefreshToken()).toBe(false);
      });
    });
  },
  { contentDirectory: null }
);

describe('without Apple settings', () => {
  const server = setUpTestServer({ storeKind: 'memory', contentDirectory: null, apple: undefined });

  test('the provider is listed as unavailable', async () => {
    expect((await server.request('GET', '/auth/providers')).body).toEqual({ apple: false });
  });

  test('an authorization is refused', async () => {
    expect((await createAppleFlow(server).requestAuthorization()).body.code).toBe('apple_unavailable');
  });
});
