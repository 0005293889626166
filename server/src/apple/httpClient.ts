import type { KeyObject } from 'node:crypto';
import { createRemoteJWKSet, jwtVerify, SignJWT } from 'jose';

import { assertSuccess, sendOutboundRequest } from '../http/outboundRequest';

import type { AppleClient } from './client';

export type AppleSettings = {
  issuerUrl: string;
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
};

type IdentityClaims = { sub: string; nonce?: string; email?: string; email_verified?: boolean | string };

const REQUEST_TIMEOUT_MS = 5000;

export const createAppleClient = ({ issuerUrl, clientId, teamId, keyId, privateKey }: AppleSettings): AppleClient => {
  const publicKeys = createRemoteJWKSet(new URL(`${issuerUrl}/auth/keys`), { timeoutDuration: REQUEST_TIMEOUT_MS });

  const verifyIdentityToken = async (token: string) => {
    const options = { issuer: issuerUrl, audience: clientId, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };
    const { payload } = await jwtVerify<IdentityClaims>(token, publicKeys, options);
    return payload;
  };

  const postForm = async (path: string, fields: Record<string, string>) => {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(issuerUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const body = new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields });
    const response = await sendOutboundRequest(`${issuerUrl}${path}`, { method: 'POST', body }, REQUEST_TIMEOUT_MS);
    assertSuccess(response);
    return response.body;
  };

  return {
    getAuthorizationUrl: ({ state, nonce, callbackUrl }) => {
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: callbackUrl,
        response_type: 'code id_token',
        response_mode: 'form_post',
        scope: 'name email',
        state,
        nonce
      });
      // Apple requires spaces to be percent-encoded.
      return `${issuerUrl}/auth/authorize?${query.toString().replaceAll('+', '%20')}`;
    },

    redeemAuthorization: async ({ identityToken, code, nonce, callbackUrl }) => {
      const claims = await verifyIdentityToken(identityToken);
      if (claims.nonce !== nonce) throw new Error('The nonce claim of identityToken does not match nonce.');

      const fields = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
      const tokens: { id_token: string; refresh_token: string } = JSON.parse(await postForm('/auth/token', fields));
      const exchangedClaims = await verifyIdentityToken(tokens.id_token);
      if (exchangedClaims.sub !== claims.sub) throw new Error('code and identityToken have different subjects.');

      // Apple sends email_verified as a boolean or as a string.
      const isEmailVerified = String(claims.email_verified) === 'true';
      const verifiedEmail = isEmailVerified && claims.email ? claims.email.toLowerCase() : null;
      return { subject: claims.sub, verifiedEmail, refreshToken: tokens.refresh_token };
    },

    revokeRefreshToken: async (refreshToken) => {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    }
  };
};
