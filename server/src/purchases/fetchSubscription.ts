import type { PurchaseReceipt } from '@leeward/domain';

import type { ServerContext } from '../context';

import type { VerifiedSubscription } from './verifier';

type VerificationResult =
  { status: 'verified'; subscription: VerifiedSubscription } | { status: 'unknown' } | { status: 'unavailable' };

/** A store without a verifier counts as unavailable, so that missing settings take nothing from a subscriber. */
export const fetchSubscription = async (
  { purchases: verifiers, logger }: ServerContext,
  { store, token }: PurchaseReceipt
): Promise<VerificationResult> => {
  const verifier = verifiers.get(store);
  if (!verifier) return { status: 'unavailable' };

  try {
    const subscription = await verifier.fetchSubscription(token);
    return subscription ? { status: 'verified', subscription } : { status: 'unknown' };
  } catch (error) {
    logger.error({ err: error, store }, 'The app store request failed.');
    return { status: 'unavailable' };
  }
};
