import formBody from '@fastify/formbody';
import { resolveLocale } from '@leeward/domain';

import { addMilliseconds, MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import { areTokensEqual, createRandomToken, hashToken } from '../crypto/tokens';
import { ApiError } from '../http/ApiError';
import type { App } from '../http/app';
import { getPublicUrl, type RequestOrigin } from '../http/getPublicUrl';
import { getClientNetwork } from '../rateLimits/getClientNetwork';
import { startSession } from '../sessions/session';

import { findOrCreateAppleUser, parseAppleDisplayName } from './appleUser';
import { authorizeSchema, callbackSchema, providersSchema, signInSchema } from './routeSchemas';

const APP_PROTOCOL = 'leeward:';
const CALLBACK_PATH = '/auth/apple/callback';
const AUTHORIZATION_TTL_MS = 30 * MINUTE_MS;
const SIGN_IN_CODE_TTL_MS = 2 * MINUTE_MS;
const AUTHORIZATION_LIMIT = { name: 'apple_authorizations_per_network', maximum: 500, windowMs: 15 * MINUTE_MS };

const isAllowedRedirectUri = (redirectUri: string, allowedOrigins: ServerContext['allowedOrigins']): boolean => {
  if (!URL.canParse(redirectUri)) return false;
  const { protocol, origin } = new URL(redirectUri);
  if (protocol === APP_PROTOCOL) return true;
  return allowedOrigins.some((allowed) => (typeof allowed === 'string' ? allowed === origin : allowed.test(origin)));
};

const createExpiredError = () => new ApiError(400, 'apple_sign_in_failed', 'The sign-in is unknown, used or expired.');

/** Apple can only post its result to an HTTPS address, so the server relays it to the app as an OAuth code with PKCE. */
export const registerAppleRoutes = async (app: App, context: ServerContext): Promise<void> => {
  const { stores, rateLimiter, clock } = context;
  const config = { isPublic: true };
  const getCallbackUrl = (request: RequestOrigin) => `${getPublicUrl(context, request)}${CALLBACK_PATH}`;
  const getAppleClient = () => {
    if (!context.apple) throw new ApiError(404, 'apple_unavailable', 'Sign in with Apple is not configured.');
    return context.apple;
  };

  await app.register(formBody);

  app.get('/auth/providers', { config, schema: providersSchema }, () => ({ apple: context.apple !== undefined }));

  app.get('/auth/apple/authorize', { config, schema: authorizeSchema }, async (request, reply) => {
    const apple = getAppleClient();
    const { redirect_uri: redirectUri, state: appState, code_challenge: codeChallenge } = request.query;
    if (!isAllowedRedirectUri(redirectUri, context.allowedOrigins)) {
      throw new ApiError(400, 'invalid_request', "redirect_uri must use the app's scheme or an allowed origin.");
    }
    await rateLimiter.consume([{ ...AUTHORIZATION_LIMIT, subject: getClientNetwork(request) }]);

    const state = createRandomToken();
    const nonce = createRandomToken();
    await stores.pendingActions.insert({
      id: hashToken(state),
      purpose: 'apple_authorization',
      email: null,
      payload: { nonce, redirectUri, appState, codeChallenge },
      expiresAt: addMilliseconds(clock.now(), AUTHORIZATION_TTL_MS)
    });
    return reply.redirect(apple.getAuthorizationUrl({ state, nonce, callbackUrl: getCallbackUrl(request) }), 303);
  });

  app.post(CALLBACK_PATH, { config, schema: callbackSchema }, async (request, reply) => {
    const apple = getAppleClient();
    const { state, code, id_token: identityToken, user } = request.body;
    const authorization = await stores.pendingActions.find('apple_authorization', hashToken(state), clock.now());
    if (!authorization || !(await stores.pendingActions.delete(authorization.id))) throw createExpiredError();

    const { nonce, redirectUri, appState, codeChallenge } = authorization.payload;
    const redirectToApp = (result: { code: string } | { error: string }) => {
      const url = new URL(redirectUri);
      url.search = new URLSearchParams({ ...result, state: appState }).toString();
      return reply.redirect(url.href, 303);
    };
    if (!code || !identityToken) return redirectToApp({ error: 'access_denied' });

    const identity = await apple
      .redeemAuthorization({ identityToken, code, nonce, callbackUrl: getCallbackUrl(request) })
      .catch((error: unknown) => request.log.warn({ err: error }, 'An Apple authorization failed verification.'));
    if (!identity) return redirectToApp({ error: 'apple_sign_in_failed' });

    const { subject, verifiedEmail, refreshToken } = identity;
    const signInCode = createRandomToken();
    await stores.pendingActions.insert({
      id: hashToken(signInCode),
      purpose: 'apple_sign_in',
      email: verifiedEmail,
      payload: { codeChallenge, subject, refreshToken, displayName: parseAppleDisplayName(user) },
      expiresAt: addMilliseconds(clock.now(), SIGN_IN_CODE_TTL_MS)
    });
    return redirectToApp({ code: signInCode });
  });

  app.post('/auth/apple', { config, schema: signInSchema }, async ({ body }) => {
    const signIn = await stores.pendingActions.find('apple_sign_in', hashToken(body.code), clock.now());
    if (!signIn || !areTokensEqual(hashToken(body.codeVerifier), signIn.payload.codeChallenge)) {
      throw createExpiredError();
    }
    if (!(await stores.pendingActions.delete(signIn.id))) throw createExpiredError();

    const { subject, refreshToken, displayName } = signIn.payload;
    const locale = resolveLocale(body.locale);
    const user = await findOrCreateAppleUser(context, { subject, verifiedEmail: signIn.email, displayName, locale });
    await stores.appleAccounts.upsert({ subject, userId: user.id, refreshToken });
    return startSession(context, user);
  });
};
