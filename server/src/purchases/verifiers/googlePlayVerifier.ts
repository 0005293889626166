import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { array, boolean, date, type InferType, number, object, string } from 'yup';
import { isPremiumProductId } from '@leeward/domain';

import { addMilliseconds, type Clock, MINUTE_MS } from '../../clock';
import { assertSuccess, sendOutboundRequest } from '../../http/outboundRequest';
import { STORE_TIMEOUT_MS, type StoreVerifier } from '../verifier';

export type GooglePlaySettings = { packageName: string; clientEmail: string; privateKey: KeyObject };

const GOOGLE_PLAY_API = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  publisherUrl: 'https://androidpublisher.googleapis.com',
  timeoutMs: STORE_TIMEOUT_MS
};

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_TTL_SEC = 300;

// 400: malformed, or issued for another package. 404: unknown. 410: expired more than 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A cancelled subscription runs until its expiryTime.
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED'
];

const accessTokenSchema = object({ access_token: string().required(), expires_in: number().required() });

const purchaseSchema = object({
  subscriptionState: string().required(),
  acknowledgementState: string(),
  externalAccountIdentifiers: object({ obfuscatedExternalAccountId: string() }),
  lineItems: array(
    object({
      productId: string().required(),
      /** Absent until the first payment is made. */
      expiryTime: date(),
      autoRenewingPlan: object({ autoRenewEnabled: boolean().default(false) })
    })
  ).required()
});

/** After a deferred change of plan, a purchase lists both the old and the new product. */
const findCurrentLineItem = ({ lineItems }: InferType<typeof purchaseSchema>) =>
  lineItems
    .filter(({ productId }) => isPremiumProductId(productId))
    .sort((first, second) => Number(second.expiryTime ?? 0) - Number(first.expiryTime ?? 0))[0];

export const createGooglePlayVerifier = (
  settings: GooglePlaySettings,
  clock: Clock,
  api = GOOGLE_PLAY_API
): StoreVerifier => {
  const purchasesUrl = `${api.publisherUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases`;
  let accessToken: { value: string; renewsAt: Date } | null = null;

  const fetchAccessToken = async () => {
    const now = clock.now();
    const issuedAtSec = Math.floor(now.getTime() / 1000);
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(settings.clientEmail)
      .setAudience(api.tokenUrl)
      .setIssuedAt(issuedAtSec)
      .setExpirationTime(issuedAtSec + ASSERTION_TTL_SEC)
      .sign(settings.privateKey);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });

    const response = await sendOutboundRequest(api.tokenUrl, { method: 'POST', body }, api.timeoutMs);
    assertSuccess(response);
    const grant = accessTokenSchema.validateSync(JSON.parse(response.body));
    return { value: grant.access_token, renewsAt: addMilliseconds(now, grant.expires_in * 1000 - MINUTE_MS) };
  };

  const sendRequest = async (method: 'GET' | 'POST', path: string) => {
    if (!accessToken || accessToken.renewsAt <= clock.now()) accessToken = await fetchAccessToken();
    const headers = { authorization: `Bearer ${accessToken.value}` };
    const response = await sendOutboundRequest(purchasesUrl + path, { method, headers }, api.timeoutMs);
    if (response.status === 401) accessToken = null;
    return response;
  };

  return {
    fetchSubscription: async (token) => {
      const tokenPath = `tokens/${encodeURIComponent(token)}`;
      const response = await sendRequest('GET', `/subscriptionsv2/${tokenPath}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      assertSuccess(response);

      const purchase = purchaseSchema.validateSync(JSON.parse(response.body));
      const lineItem = findCurrentLineItem(purchase);
      if (!lineItem?.expiryTime) return null;

      const now = clock.now();
      const isActive = ACTIVE_STATES.includes(purchase.subscriptionState);
      const needsAcknowledgement = isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      const acknowledge = async () =>
        assertSuccess(await sendRequest('POST', `/subscriptions/${lineItem.productId}/${tokenPath}:acknowledge`));

      return {
        token,
        accountId: purchase.externalAccountIdentifiers.obfuscatedExternalAccountId ?? null,
        expiresAt: isActive || lineItem.expiryTime < now ? lineItem.expiryTime : now,
        isRenewing: isActive && lineItem.autoRenewingPlan.autoRenewEnabled,
        acknowledge: needsAcknowledgement ? acknowledge : undefined
      };
    }
  };
};
