import { type Compass, LOCALES, normalizeInviteCode, PATTERNS, STRENGTHS, TIP_KINDS } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import { HOUR_MS } from '../clock';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { getRequestLocale } from '../http/getRequestLocale';
import {
  createEnumSchema,
  createNullableSchema,
  dateTimeSchema,
  localeQuerySchema,
  noContentSchema
} from '../http/schemas';
import { patternScoresSchema } from '../maps/routes';
import { getClientNetwork } from '../rateLimits/getClientNetwork';

import { getCompass } from './getCompass';
import { acceptInvite, createInvite, endLink, revokeInvite } from './linking';

const INVITE_LIMIT = { name: 'invites_per_user', maximum: 20, windowMs: HOUR_MS };
const USER_FAILURE_LIMIT = { name: 'invite_failures_per_user', maximum: 10, windowMs: HOUR_MS };
const NETWORK_FAILURE_LIMIT = { name: 'invite_failures_per_network', maximum: 100, windowMs: HOUR_MS };

const inviteSchema = Type.Object({ code: Type.String(), expiresAt: dateTimeSchema });

// The serializer drops every property that is not listed here.
const profileSchema = createNullableSchema(
  Type.Object({
    displayName: Type.String(),
    hasMap: Type.Optional(Type.Boolean({ description: 'Only while locked' })),
    patternScores: Type.Optional(patternScoresSchema),
    strengths: Type.Optional(Type.Array(createEnumSchema(STRENGTHS)))
  })
);

const tipSchema = Type.Object({
  id: Type.String(),
  patternA: createEnumSchema(PATTERNS),
  patternB: createEnumSchema(PATTERNS),
  kind: createEnumSchema(TIP_KINDS),
  title: Type.String(),
  text: Type.String(),
  locale: createEnumSchema(LOCALES)
});

const compassSchema = Type.Object({
  state: createEnumSchema(['none', 'invited', 'locked', 'ready', 'ended']),
  me: profileSchema,
  partner: profileSchema,
  tips: Type.Array(tipSchema),
  invite: Type.Optional(inviteSchema)
});

const getCompassSchema = {
  summary: 'Get the state of the link and what it shares',
  querystring: localeQuerySchema,
  response: { 200: Type.Unsafe<Compass>(compassSchema) }
};

const createInviteSchema = {
  summary: "Create an invite, which replaces the user's open one",
  response: { 200: inviteSchema }
};

const revokeInviteSchema = { summary: "Withdraw the user's open invite", response: { 204: noContentSchema } };

const acceptInviteSchema = {
  summary: 'Link with the user who created the code',
  body: Type.Object({ code: Type.String({ maxLength: 500 }) }),
  response: { 204: noContentSchema }
};

const endLinkSchema = { summary: 'End the link for both people', response: { 204: noContentSchema } };

export const registerCompassRoutes = (app: App, context: ServerContext): void => {
  const { rateLimiter } = context;

  app.get('/compass', { schema: getCompassSchema }, (request) =>
    getCompass(context, request.session.user, getRequestLocale(request))
  );

  app.post('/invites', { schema: createInviteSchema }, async ({ session: { user } }) => {
    await rateLimiter.consume([{ ...INVITE_LIMIT, subject: user.id }]);
    return createInvite(context, user.id);
  });

  app.delete('/invites', { schema: revokeInviteSchema }, async ({ session: { user } }, reply) => {
    await revokeInvite(context, user.id);
    return reply.code(204).send();
  });

  app.post('/invites/accept', { schema: acceptInviteSchema }, async (request, reply) => {
    const userId = request.session.user.id;
    const limits = [
      { ...USER_FAILURE_LIMIT, subject: userId },
      { ...NETWORK_FAILURE_LIMIT, subject: getClientNetwork(request) }
    ];
    await rateLimiter.consume(limits);
    await acceptInvite(context, userId, normalizeInviteCode(request.body.code));
    await rateLimiter.refund(limits);
    return reply.code(204).send();
  });

  app.delete('/link', { schema: endLinkSchema }, async ({ session: { user } }, reply) => {
    await endLink(context, user.id);
    return reply.code(204).send();
  });
};
