import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';

import type { Clock } from '../../../../server/src/clock';
import { createAppStoreVerifier } from '../../../../server/src/purchases/verifiers/appStoreVerifier';

import { APP_ID, type FakeSubscription, GRACE_PERIOD_MS, startFakeStoreServer } from './fakeStoreServer';

const STATUS_CODES = { active: 1, expired: 2, billing_retry: 3, grace_period: 4, refunded: 5 };

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SETTINGS = { issuerId: 'test-issuer', keyId: 'TESTKEY', bundleId: APP_ID, privateKey };

const signPayload = (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);

const createStatusResponse = async (subscription: FakeSubscription, nowMs: number) => {
  const { token, state, expiresAtMs } = subscription;
  const lastTransaction = {
    originalTransactionId: token,
    status: STATUS_CODES[state === 'active' && expiresAtMs <= nowMs ? 'expired' : state],
    signedTransactionInfo: await signPayload({
      originalTransactionId: token,
      bundleId: subscription.appId,
      productId: subscription.productId,
      appAccountToken: subscription.accountId,
      expiresDate: expiresAtMs,
      revocationDate: state === 'refunded' ? nowMs : undefined
    }),
    signedRenewalInfo: await signPayload({
      autoRenewStatus: subscription.isAutoRenewOn ? 1 : 0,
      gracePeriodExpiresDate: state === 'grace_period' ? expiresAtMs + GRACE_PERIOD_MS : undefined
    })
  };
  return {
    bundleId: subscription.appId,
    data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }]
  };
};

/** Serves "Get All Subscription Statuses" of the App Store Server API, and returns the real verifier aimed at it. */
export const startFakeAppStore = async (clock: Clock) => {
  const server = await startFakeStoreServer((app, subscriptions) => {
    app.get('/:environment/inApps/v1/subscriptions/:transactionId', async ({ headers, params }, reply) => {
      const { payload, protectedHeader } = await jwtVerify(headers.authorization.replace('Bearer ', ''), publicKey, {
        issuer: SETTINGS.issuerId,
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        requiredClaims: ['iat', 'exp'],
        currentDate: clock.now()
      });
      if (payload.bid !== APP_ID || protectedHeader.kid !== SETTINGS.keyId) return reply.code(401).send();

      const subscription = subscriptions.get(params.transactionId);
      const environment = subscription?.isSandbox ? 'sandbox' : 'production';
      if (subscription && environment === params.environment) {
        return createStatusResponse(subscription, clock.now().getTime());
      }
      return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    });
  });

  const verifier = createAppStoreVerifier(SETTINGS, clock, {
    productionUrl: `${server.url}/production`,
    sandboxUrl: `${server.url}/sandbox`,
    get timeoutMs() {
      return server.getTimeoutMs();
    }
  });
  return { ...server, verifier };
};
