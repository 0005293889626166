import { ApiError } from '@/api/ApiError';
import { fetchSubscriptionStatus, submitPurchase } from '@/api/subscription';
import type { Entitlement } from '@/services/billing';
import { getServices } from '@/services/registry';
import type { SubscriptionStatus } from '@leeward/domain';

import { queryClient } from './queryCache';
import { setServerTime } from './serverClockStore';
import { updateSessionUser } from './sessionStore';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

/** True if the same request can succeed later. */
export const isTransientError = (error: unknown): boolean =>
  error instanceof ApiError &&
  (['network_unreachable', 'rate_limited'].includes(error.code) || Number(error.status) >= 500);

export const invalidateSubscription = (): void =>
  void queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });

/** Returns the store's active subscription, unless another account bought it. That one needs an explicit restore. */
export const findOwnEntitlement = async (userId: string | null): Promise<Entitlement | null> => {
  const entitlement = await getServices().billing?.getEntitlement();
  return entitlement && (entitlement.accountId ?? userId) === userId ? entitlement : null;
};

const refreshSubscription = async (signal: AbortSignal) => {
  const status = await fetchSubscriptionStatus(signal);
  await Promise.all([setServerTime(Date.parse(status.serverTime)), updateSessionUser(status.user)]);
  return status;
};

/** Refreshes the signed-in user, and delivers a purchase that the store has and the server lacks. */
export const checkEntitlement = async (signal: AbortSignal): Promise<SubscriptionStatus> => {
  const status = await refreshSubscription(signal);
  const undeliveredEntitlement = status.user.isPremium ? null : await findOwnEntitlement(status.user.id);
  if (!undeliveredEntitlement || signal.aborted) return status;

  await submitPurchase(undeliveredEntitlement);
  return refreshSubscription(signal);
};

/** Resolves to true if the user is premium afterwards. */
export const deliverPurchase = async (entitlement: Entitlement): Promise<boolean> => {
  try {
    const user = await submitPurchase(entitlement);
    // A check that started before the purchase would overwrite the user with an older copy.
    await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
    await updateSessionUser(user);
    return user.isPremium;
  } finally {
    // After a transient error, the subscription query repeats checkEntitlement until the purchase is delivered.
    invalidateSubscription();
  }
};
