import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';

import { type Clock, HOUR_MS } from '../../../../server/src/clock';
import { createGooglePlayVerifier } from '../../../../server/src/purchases/verifiers/googlePlayVerifier';

import { APP_ID, type FakeSubscription, GRACE_PERIOD_MS, startFakeStoreServer } from './fakeStoreServer';

const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';
const STATE_NAMES = {
  grace_period: 'IN_GRACE_PERIOD',
  billing_retry: 'ON_HOLD',
  refunded: 'EXPIRED',
  pending: 'PENDING'
};

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const SETTINGS = { packageName: APP_ID, clientEmail: 'verifier@example.com', privateKey };

const getStateName = ({ state, expiresAtMs, isAutoRenewOn }: FakeSubscription, nowMs: number) => {
  if (state !== 'active') return STATE_NAMES[state];
  if (expiresAtMs <= nowMs) return 'EXPIRED';
  return isAutoRenewOn ? 'ACTIVE' : 'CANCELED';
};

const createPurchaseResponse = (subscription: FakeSubscription, nowMs: number) => {
  const { state, accountId } = subscription;
  const expiryTime = new Date(subscription.expiresAtMs + (state === 'grace_period' ? GRACE_PERIOD_MS : 0));
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${getStateName(subscription, nowMs)}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: state === 'pending' ? undefined : expiryTime,
        // Google omits a false value.
        autoRenewingPlan: subscription.isAutoRenewOn ? { autoRenewEnabled: true } : {}
      }
    ]
  };
};

const sendError = (reply, code: number, reason: string) =>
  reply.code(code).send({ error: { code, errors: [{ reason }] } });

/** Serves Google's token endpoint and two Play Developer API methods, and returns the real verifier aimed at them. */
export const startFakeGooglePlay = async (clock: Clock) => {
  const server = await startFakeStoreServer((app, subscriptions) => {
    // An access token is its own expiry time.
    const requireAccessToken = async ({ headers }, reply) => {
      const isValid = Number(headers.authorization?.replace('Bearer ', '')) > clock.now().getTime();
      if (!isValid) return sendError(reply, 401, 'authError');
    };

    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request, body) => new URLSearchParams(body)
    );

    app.post('/oauth/token', async ({ body }, reply) => {
      const { payload } = await jwtVerify(body.get('assertion'), publicKey, {
        issuer: SETTINGS.clientEmail,
        audience: `${server.url}/oauth/token`,
        requiredClaims: ['iat', 'exp'],
        currentDate: clock.now()
      });
      const isValid =
        body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      if (!isValid) return reply.code(400).send({ error: 'invalid_grant' });
      return { access_token: String(clock.now().getTime() + HOUR_MS), expires_in: 3600, token_type: 'Bearer' };
    });

    app.get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      { preHandler: requireAccessToken },
      async ({ params }, reply) => {
        const subscription = subscriptions.get(params.token);
        if (!subscription) return sendError(reply, 404, 'notFound');
        if (subscription.appId !== params.packageName) return sendError(reply, 400, 'purchaseTokenMismatch');
        return createPurchaseResponse(subscription, clock.now().getTime());
      }
    );

    app.post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:call`,
      { preHandler: requireAccessToken },
      async ({ params }, reply) => {
        const [token, method] = params.call.split(':');
        const subscription = subscriptions.get(token);
        if (method !== 'acknowledge' || subscription?.productId !== params.productId) {
          return sendError(reply, 404, 'notFound');
        }
        subscription.isAcknowledged = true;
        return reply.code(204).send();
      }
    );
  });

  const verifier = createGooglePlayVerifier(SETTINGS, clock, {
    tokenUrl: `${server.url}/oauth/token`,
    publisherUrl: server.url,
    get timeoutMs() {
      return server.getTimeoutMs();
    }
  });
  return { ...server, verifier };
};
