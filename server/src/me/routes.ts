import { displayNameChangeSchema, LOCALES } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import { queueAppleRevocations, sendAppleRevocations } from '../apple/revocation';
import { HOUR_MS } from '../clock';
import { exportCompassData } from '../compass/exportCompassData';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { parseInput } from '../http/parseInput';
import { createEnumSchema, createNullableSchema, dateTimeSchema, noContentSchema } from '../http/schemas';
import { userSchema } from '../users/user';

const EXPORT_LIMIT = { name: 'exports_per_user', maximum: 20, windowMs: HOUR_MS };

const getUserSchema = { summary: 'Get the signed-in user', response: { 200: userSchema } };

const updateUserSchema = {
  summary: 'Change the name, language or reminder time',
  body: Type.Object(
    {
      displayName: Type.Optional(Type.String()),
      locale: Type.Optional(createEnumSchema(LOCALES)),
      dailyReminderTime: Type.Optional(createNullableSchema(Type.String({ pattern: '^([01]\\d|2[0-3]):[0-5]\\d$' })))
    },
    // Fastify strips other properties, so a client cannot set premiumExpiresAt or passwordHash.
    { additionalProperties: false }
  ),
  response: { 200: userSchema }
};

const deleteUserSchema = { summary: 'Delete the account and all of its data', response: { 204: noContentSchema } };

const exportSchema = {
  summary: 'Get a copy of everything that is stored about the user',
  response: { 200: Type.Object({ exportedAt: dateTimeSchema, user: userSchema }, { additionalProperties: true }) }
};

export const registerMeRoutes = (app: App, context: ServerContext): void => {
  const { stores, rateLimiter, clock } = context;

  app.get('/me', { schema: getUserSchema }, ({ session }) => session.user);

  app.patch('/me', { schema: updateUserSchema }, async ({ body, session }) => {
    const changes = body.displayName === undefined ? body : { ...body, ...parseInput(displayNameChangeSchema, body) };
    await stores.users.update(session.user.id, changes);
    return { ...session.user, ...changes };
  });

  app.delete('/me', { schema: deleteUserSchema }, async ({ session: { user } }, reply) => {
    const revocations = await queueAppleRevocations(context, user.id);
    await stores.pendingActions.deleteByEmail(user.email);
    await stores.users.delete(user.id);
    await sendAppleRevocations(context, revocations);
    return reply.code(204).send();
  });

  app.get('/me/export', { schema: exportSchema }, async ({ session: { user } }) => {
    await rateLimiter.consume([{ ...EXPORT_LIMIT, subject: user.id }]);
    const appleAccounts = await stores.appleAccounts.listByUser(user.id);
    return {
      exportedAt: clock.now().toISOString(),
      user,
      appleUserIds: appleAccounts.map(({ subject }) => subject),
      maps: await stores.maps.listByUser(user.id),
      ...(await stores.sync.exportUserData(user.id)),
      ...(await exportCompassData(stores.compass, user.id)),
      ...(await stores.purchases.exportUserData(user.id))
    };
  });
};
