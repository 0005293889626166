import { Type } from '@sinclair/typebox';

import { HOUR_MS } from '../clock';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { App } from '../http/app';
import { createNullableSchema, dateTimeSchema, identifierSchema } from '../http/schemas';
import { toUser, userSchema } from '../users/user';

import { fetchSubscription } from './fetchSubscription';
import { recheckDuePurchases } from './recheck';
import { saveSubscription } from './saveSubscription';

// Above the app's own retry rate of one a minute.
const PURCHASE_LIMIT = { name: 'purchases_per_user', maximum: 100, windowMs: HOUR_MS };

const submitPurchaseSchema = {
  summary: 'Verify a new or restored purchase with its app store',
  description: 'Errors: 409 purchase_in_use, 422 store_unsupported, 422 purchase_invalid, 503 store_unavailable.',
  body: Type.Object({
    store: identifierSchema,
    // The token becomes a path segment of the store's URL, so it cannot be "." or "..".
    token: Type.String({ pattern: '^[A-Za-z0-9_-][A-Za-z0-9._-]*$', maxLength: 2000 })
  }),
  response: { 200: userSchema }
};

const getSubscriptionSchema = {
  summary: 'Get the subscription status, after any store check that is due',
  response: {
    200: Type.Object({
      user: userSchema,
      store: createNullableSchema(Type.String()),
      isRenewing: Type.Boolean(),
      serverTime: dateTimeSchema
    })
  }
};

export const registerPurchaseRoutes = (app: App, context: ServerContext): void => {
  const { stores, rateLimiter, clock, purchases: verifiers } = context;

  const reloadUser = async (userId: string) => {
    const record = await stores.users.findById(userId);
    if (!record) throw new ApiError(401, 'account_deleted', 'The account was deleted.');
    return toUser(record, clock.now());
  };

  app.post('/me/purchases', { schema: submitPurchaseSchema }, async ({ body: receipt, session: { user } }) => {
    if (!verifiers.has(receipt.store)) {
      throw new ApiError(422, 'store_unsupported', 'store names no app store that this server is configured for.');
    }
    await rateLimiter.consume([{ ...PURCHASE_LIMIT, subject: user.id }]);

    const result = await fetchSubscription(context, receipt);
    if (result.status === 'unavailable') throw new ApiError(503, 'store_unavailable', 'The app store did not respond.');
    if (result.status === 'unknown') throw new ApiError(422, 'purchase_invalid', 'token is not a premium purchase.');

    const isOwner = await saveSubscription(context, receipt.store, result.subscription, user.id);
    if (!isOwner) throw new ApiError(409, 'purchase_in_use', 'The purchase belongs to another account.');
    return reloadUser(user.id);
  });

  app.get('/me/subscription', { schema: getSubscriptionSchema }, async ({ session: { user } }) => {
    await recheckDuePurchases(context, user.id);
    const purchase = await stores.purchases.findLatestByUser(user.id);
    return {
      user: await reloadUser(user.id),
      store: purchase?.store ?? null,
      isRenewing: purchase?.isRenewing ?? false,
      serverTime: clock.now().toISOString()
    };
  });
};
