import { addMilliseconds, DAY_MS } from '../clock';
import type { ServerContext } from '../context';

import { fetchSubscription } from './fetchSubscription';
import { RETRY_DELAY_MS, saveSubscription } from './saveSubscription';
import type { Purchase } from './store';

const BATCH_SIZE = 10;
const OUTAGE_GRACE_MS = 7 * DAY_MS;

const recheckPurchase = async (context: ServerContext, purchase: Purchase) => {
  const { stores, clock } = context;
  const result = await fetchSubscription(context, purchase);

  if (result.status === 'unavailable') {
    const isRenewalDue = purchase.isRenewing && purchase.expiresAt <= addMilliseconds(clock.now(), DAY_MS);
    if (isRenewalDue) {
      await stores.purchases.setGraceEnd(purchase, addMilliseconds(purchase.expiresAt, OUTAGE_GRACE_MS));
    }
    return;
  }

  // A purchase that the store no longer knows keeps the period that was paid for.
  const subscription =
    result.status === 'verified'
      ? result.subscription
      : { token: purchase.token, accountId: null, expiresAt: purchase.expiresAt, isRenewing: false };
  await saveSubscription(context, purchase.store, subscription, purchase.userId);
};

/** Asks the app stores again about every purchase whose check is due, or only about those of `userId`. */
export const recheckDuePurchases = async (context: ServerContext, userId?: string): Promise<void> => {
  const { stores, clock } = context;
  // Fixed for the whole run, so that the loop ends while a store is down.
  const now = clock.now();
  let batch: Purchase[];

  do {
    const retryAt = addMilliseconds(clock.now(), RETRY_DELAY_MS);
    batch = await stores.purchases.claimDue({ now, retryAt, limit: BATCH_SIZE, userId });
    await Promise.all(batch.map((purchase) => recheckPurchase(context, purchase)));
  } while (batch.length >= BATCH_SIZE);
};
