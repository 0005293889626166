import { addMilliseconds, DAY_MS, MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';

import type { VerifiedSubscription } from './verifier';

export const RETRY_DELAY_MS = 15 * MINUTE_MS;

// Both stores stop retrying a failed payment within 60 days.
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const getNextCheckAt = ({ expiresAt, isRenewing, acknowledge }: VerifiedSubscription, now: Date): Date | null => {
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (remainingMs > 0) return addMilliseconds(now, Math.min(remainingMs, acknowledge ? RETRY_DELAY_MS : DAY_MS));
  if (remainingMs < -BILLING_RETRY_PERIOD_MS) return null;
  return addMilliseconds(now, isRenewing ? RETRY_DELAY_MS : DAY_MS);
};

// The device chooses accountId, and PostgreSQL rejects a malformed uuid.
const findBuyer = async ({ stores }: ServerContext, { accountId }: VerifiedSubscription) =>
  accountId && UUID_PATTERN.test(accountId) ? stores.users.findById(accountId) : undefined;

/**
 * Stores the subscription for the account that bought it. If the store names none, or that account is deleted, it goes
 * to the first user who claims it. Returns true if `claimantId` owns it afterwards.
 */
export const saveSubscription = async (
  context: ServerContext,
  store: string,
  subscription: VerifiedSubscription,
  claimantId: string
): Promise<boolean> => {
  const { stores, clock, logger } = context;
  const { token, expiresAt, isRenewing, acknowledge } = subscription;
  const buyer = await findBuyer(context, subscription);
  const userId = buyer?.id ?? claimantId;
  const nextCheckAt = getNextCheckAt(subscription, clock.now());

  const isSaved = await stores.purchases.save(
    { store, token, userId, expiresAt, graceEndsAt: null, isRenewing, nextCheckAt },
    { canChangeOwner: buyer !== undefined }
  );
  if (!isSaved) return false;

  // After a failure, the check at nextCheckAt acknowledges again.
  await acknowledge?.().catch((error: unknown) =>
    logger.error({ err: error, store }, 'Purchase acknowledgement failed.')
  );
  return userId === claimantId;
};
