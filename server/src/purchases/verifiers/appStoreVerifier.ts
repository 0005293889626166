import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { array, type InferType, number, object, string } from 'yup';
import { isPremiumProductId } from '@leeward/domain';

import type { Clock } from '../../clock';
import { assertSuccess, type OutboundResponse, sendOutboundRequest } from '../../http/outboundRequest';
import { STORE_TIMEOUT_MS, type StoreVerifier, type VerifiedSubscription } from '../verifier';

export type AppStoreSettings = { issuerId: string; keyId: string; privateKey: KeyObject; bundleId: string };

const APP_STORE_API = {
  productionUrl: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
  timeoutMs: STORE_TIMEOUT_MS
};

const TOKEN_TTL_SEC = 300;
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;
const ERROR_INVALID_TRANSACTION_ID = 4000006;
const ERROR_TRANSACTION_ID_NOT_FOUND = 4040010;

const statusSchema = object({
  status: number().required(),
  signedTransactionInfo: string().required(),
  signedRenewalInfo: string().required()
});

const responseSchema = object({
  data: array(object({ lastTransactions: array(statusSchema).required() })).required()
});

const transactionSchema = object({
  originalTransactionId: string().required(),
  bundleId: string().required(),
  productId: string().required(),
  appAccountToken: string().lowercase(),
  expiresDate: number().required(),
  revocationDate: number()
});

const renewalSchema = object({ autoRenewStatus: number().required(), gracePeriodExpiresDate: number() });

// The payloads come straight from Apple over TLS and never through the device, so their signatures add nothing.
const decodeStatus = ({ status, signedTransactionInfo, signedRenewalInfo }: InferType<typeof statusSchema>) => ({
  status,
  transaction: transactionSchema.validateSync(decodeJwt(signedTransactionInfo)),
  renewal: renewalSchema.validateSync(decodeJwt(signedRenewalInfo))
});

const toSubscription = (
  { status, transaction, renewal }: ReturnType<typeof decodeStatus>,
  now: Date
): VerifiedSubscription => {
  const isActive = status === STATUS_ACTIVE || status === STATUS_GRACE_PERIOD;
  const expiresAtMs = isActive
    ? Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0)
    : Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity, now.getTime());

  return {
    token: transaction.originalTransactionId,
    accountId: transaction.appAccountToken || null,
    expiresAt: new Date(expiresAtMs),
    isRenewing: isActive && renewal.autoRenewStatus === AUTO_RENEW_ON
  };
};

// Other error codes with these statuses are retryable or mean that the app is misconfigured.
const isUnknownTransaction = ({ status, body }: OutboundResponse) =>
  [400, 404].includes(status) &&
  [ERROR_INVALID_TRANSACTION_ID, ERROR_TRANSACTION_ID_NOT_FOUND].includes(JSON.parse(body).errorCode);

export const createAppStoreVerifier = (
  settings: AppStoreSettings,
  clock: Clock,
  api = APP_STORE_API
): StoreVerifier => {
  const signApiToken = () => {
    const issuedAtSec = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({ bid: settings.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
      .setIssuer(settings.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAtSec)
      .setExpirationTime(issuedAtSec + TOKEN_TTL_SEC)
      .sign(settings.privateKey);
  };

  const requestStatuses = async (transactionId: string): Promise<OutboundResponse> => {
    const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
    const init = { headers: { authorization: `Bearer ${await signApiToken()}` } };

    // App Review buys in the sandbox, and production responds with 401 until the app's first release.
    const productionResponse = await sendOutboundRequest(api.productionUrl + path, init, api.timeoutMs);
    if (productionResponse.status !== 401 && !isUnknownTransaction(productionResponse)) return productionResponse;

    const sandboxResponse = await sendOutboundRequest(api.sandboxUrl + path, init, api.timeoutMs);
    return isUnknownTransaction(sandboxResponse) ? productionResponse : sandboxResponse;
  };

  return {
    fetchSubscription: async (transactionId) => {
      const response = await requestStatuses(transactionId);
      if (isUnknownTransaction(response)) return null;
      assertSuccess(response);

      const subscriptions = responseSchema
        .validateSync(JSON.parse(response.body))
        .data.flatMap(({ lastTransactions }) => lastTransactions.map(decodeStatus))
        .filter(
          ({ transaction }) => transaction.bundleId === settings.bundleId && isPremiumProductId(transaction.productId)
        )
        .map((status) => toSubscription(status, clock.now()))
        .sort((first, second) => second.expiresAt.getTime() - first.expiresAt.getTime());
      // The response lists all of the customer's subscriptions, such as one that a family member shares.
      return subscriptions.find(({ token }) => token === transactionId) ?? subscriptions[0] ?? null;
    }
  };
};
