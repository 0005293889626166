import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS } from '../clock';
import type { ServerContext } from '../context';
import type { PendingAction } from '../pendingActions/store';

type Revocation = PendingAction<'apple_revocation'>;

const RETRY_PERIOD_MS = 30 * DAY_MS;

/** Stores the user's refresh tokens without an owner, so that an outage at Apple cannot block a deletion. */
export const queueAppleRevocations = async (
  { stores, clock }: ServerContext,
  userId: string
): Promise<Revocation[]> => {
  const accounts = await stores.appleAccounts.listByUser(userId);
  const revocations = accounts.map(({ refreshToken }): Revocation => ({
    id: randomUUID(),
    purpose: 'apple_revocation',
    email: null,
    payload: { refreshToken },
    expiresAt: addMilliseconds(clock.now(), RETRY_PERIOD_MS)
  }));
  for (const revocation of revocations) await stores.pendingActions.insert(revocation);
  return revocations;
};

/** A failed revocation stays queued for the next maintenance run. */
export const sendAppleRevocations = async (context: ServerContext, revocations: Revocation[]): Promise<void> => {
  const { apple, stores, logger } = context;
  if (!apple) return;

  for (const { id, payload } of revocations) {
    try {
      await apple.revokeRefreshToken(payload.refreshToken);
      await stores.pendingActions.delete(id);
    } catch (error) {
      logger.warn({ err: error }, 'Revoking an Apple refresh token failed and will be retried.');
    }
  }
};
