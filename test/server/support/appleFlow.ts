import { hash, randomUUID } from 'node:crypto';

import type { TestServer } from './startTestServer';

const CODE_VERIFIER = 'a-code-verifier-that-only-the-starting-app-knows';
export const APP_STATE = 'app-state';

const getRedirectParameters = ({ headers }: { headers: Headers }) =>
  Object.fromEntries(new URL(headers.get('location')).searchParams);

/** The steps of Sign in with Apple, as the app and the browser perform them. */
export const createAppleFlow = (server: TestServer) => {
  const requestAuthorization = (redirectUri = 'leeward://apple') => {
    const query = new URLSearchParams({
      redirect_uri: redirectUri,
      state: APP_STATE,
      code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
      code_challenge_method: 'S256'
    });
    return server.request('GET', `/auth/apple/authorize?${query}`);
  };

  /** Returns the form that Apple would post. `claims` override those of a valid identity token. */
  const grantConsent = async (claims = {}) => {
    const { state, nonce } = getRedirectParameters(await requestAuthorization());
    const validClaims = { sub: randomUUID(), email: `${randomUUID()}@example.com`, nonce };
    return { state, ...(await server.appleIssuer.issueAuthorization({ ...validClaims, ...claims })) };
  };

  /** Returns the parameters that the app receives, or the status if the server does not redirect. */
  const postCallback = async (form: Record<string, string>) => {
    const options = { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' } as const;
    const response = await fetch(`${server.url}/auth/apple/callback`, options);
    return response.status === 303 ? getRedirectParameters(response) : { status: response.status };
  };

  const redeemCode = (code: string, codeVerifier = CODE_VERIFIER) =>
    server.request('POST', '/auth/apple', { body: { code, codeVerifier } });

  const signIn = async (claims = {}, formFields = {}) => {
    const { code } = await postCallback({ ...(await grantConsent(claims)), ...formFields });
    return redeemCode(code);
  };

  return { requestAuthorization, grantConsent, postCallback, redeemCode, signIn };
};
