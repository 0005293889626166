import { generateKeyPairSync, type KeyObject, type KeyPairKeyObjectResult, randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import formBody from '@fastify/formbody';

import type { AppleSettings } from '../../../server/src/apple/httpClient';
import { hashToken } from '../../../server/src/crypto/tokens';

import { renderConsentPage, renderFormPostPage } from './pages';

type ConsentRequest = {
  Querystring: { redirect_uri: string; state: string; nonce: string };
  Body: { decision: string; email: string; firstName: string };
};

type AppleIssuer = {
  /** Settings that point the real Apple client at this issuer. */
  settings: AppleSettings;
  /** Returns the `code` and `id_token` that Apple posts after consent. `claims` override the valid defaults. */
  issueAuthorization: (claims: JWTPayload) => Promise<{ code: string; id_token: string }>;
  /** Refresh tokens that have been issued and not revoked, with their subjects. */
  activeRefreshTokens: Map<string, string | undefined>;
  stop: () => Promise<void>;
};

const CLIENT_ID = 'app.leeward.dev';
const TEAM_ID = 'DEVTEAM001';
const SIGNING_KEY_ID = 'dev-signing-key';

// Generated on first use, because an RSA key pair takes longer to create than the rest of the server takes to start.
let signingKeys: KeyPairKeyObjectResult | undefined;
const getSigningKeys = () => (signingKeys ??= generateKeyPairSync('rsa', { modulusLength: 2048 }));

const isClientSecretValid = (clientSecret: string, publicKey: KeyObject, audience: string) =>
  jwtVerify(clientSecret, publicKey, { algorithms: ['ES256'], issuer: TEAM_ID, subject: CLIENT_ID, audience }).then(
    () => true,
    () => false
  );

/** Starts a stand-in for appleid.apple.com on loopback. It vouches for any address that is typed into its page. */
export const startAppleIssuer = async (): Promise<AppleIssuer> => {
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grantsByCode = new Map<string, { subject?: string; identityToken: string }>();
  const activeRefreshTokens: AppleIssuer['activeRefreshTokens'] = new Map();
  const app = fastify({ forceCloseConnections: true });
  await app.register(formBody);

  const issueAuthorization: AppleIssuer['issueAuthorization'] = async (claims) => {
    const issuedAt = Math.floor(Date.now() / 1000);
    const defaultClaims = { iss: app.listeningOrigin, aud: CLIENT_ID, iat: issuedAt, exp: issuedAt + 600 };
    const identityToken = await new SignJWT({ ...defaultClaims, email_verified: 'true', ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(getSigningKeys().privateKey);
    const code = randomUUID();
    grantsByCode.set(code, { subject: claims.sub, identityToken });
    return { code, id_token: identityToken };
  };

  app.get('/auth/keys', () => ({
    keys: [{ ...getSigningKeys().publicKey.export({ format: 'jwk' }), kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }]
  }));

  app.get('/auth/authorize', (_request, reply) => reply.type('text/html').send(renderConsentPage()));

  app.post<ConsentRequest>('/auth/authorize', async ({ query, body }, reply) => {
    const claims = { sub: hashToken(body.email.toLowerCase()), email: body.email, nonce: query.nonce };
    const user = JSON.stringify({ name: { firstName: body.firstName }, email: body.email });
    const result: Record<string, string> =
      body.decision === 'continue'
        ? { ...(await issueAuthorization(claims)), user }
        : { error: 'user_cancelled_authorize' };
    return reply.type('text/html').send(renderFormPostPage(query.redirect_uri, { ...result, state: query.state }));
  });

  app.post<{ Body: { client_secret: string; code: string } }>('/auth/token', async ({ body }, reply) => {
    if (!(await isClientSecretValid(body.client_secret, clientKeys.publicKey, app.listeningOrigin))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    const grant = grantsByCode.get(body.code);
    if (!grant) return reply.code(400).send({ error: 'invalid_grant' });

    grantsByCode.delete(body.code);
    const refreshToken = randomUUID();
    activeRefreshTokens.set(refreshToken, grant.subject);
    return { token_type: 'Bearer', refresh_token: refreshToken, id_token: grant.identityToken };
  });

  app.post<{ Body: { client_secret: string; token: string } }>('/auth/revoke', async ({ body }, reply) => {
    if (!(await isClientSecretValid(body.client_secret, clientKeys.publicKey, app.listeningOrigin))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    activeRefreshTokens.delete(body.token);
    return reply.send();
  });

  const issuerUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    settings: {
      issuerUrl,
      clientId: CLIENT_ID,
      teamId: TEAM_ID,
      keyId: 'DEVKEY0001',
      privateKey: clientKeys.privateKey
    },
    issueAuthorization,
    activeRefreshTokens,
    stop: () => app.close()
  };
};
