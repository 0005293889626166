import { Type } from '@sinclair/typebox';

import { languageTagSchema } from '../http/schemas';
import { signInResultSchema } from '../sessions/session';

const redirectResponse = { 303: Type.Null({ description: 'A redirect' }) };

export const providersSchema = {
  summary: 'List the configured sign-in providers',
  response: { 200: Type.Object({ apple: Type.Boolean() }) }
};

export const authorizeSchema = {
  summary: 'Start Sign in with Apple',
  description: 'An OAuth 2 authorization endpoint with PKCE. It redirects to Apple.',
  querystring: Type.Object({
    redirect_uri: Type.String({ maxLength: 500 }),
    state: Type.String({ maxLength: 200 }),
    code_challenge: Type.String({ pattern: '^[A-Za-z0-9_-]{43}$' }),
    code_challenge_method: Type.Literal('S256')
  }),
  response: redirectResponse
};

export const callbackSchema = {
  summary: "Receive Apple's form post",
  description: "Redirects to the app's redirect_uri with `state` and either a single-use `code` or an `error`.",
  consumes: ['application/x-www-form-urlencoded'],
  body: Type.Object({
    state: Type.String(),
    code: Type.Optional(Type.String()),
    id_token: Type.Optional(Type.String()),
    user: Type.Optional(Type.String())
  }),
  response: redirectResponse
};

export const signInSchema = {
  summary: 'Finish Sign in with Apple',
  body: Type.Object({ code: Type.String(), codeVerifier: Type.String(), locale: Type.Optional(languageTagSchema) }),
  response: { 200: signInResultSchema }
};
