import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  checkEntitlement,
  invalidateSubscription,
  isTransientError,
  SUBSCRIPTION_QUERY_KEY
} from '@/stores/entitlement';
import { advanceServerClock, useServerClockStore } from '@/stores/serverClockStore';
import { useSessionStore } from '@/stores/sessionStore';
import { isPremiumAt } from '@leeward/domain';
import { useQuery } from '@tanstack/react-query';

import { useUser, useUserId } from './useSession';

const CLOCK_TICK_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 60_000;

export const useIsPremium = (): boolean => {
  // Not useUser, which is null on the lock screen, where a paused premium item can be resumed.
  const user = useSessionStore((session) => session.user);
  return useServerClockStore(({ reading }) => user !== null && isPremiumAt(user, reading?.serverTimeMs ?? Date.now()));
};

export const useSubscriptionStatus = () => {
  const userId = useUserId();
  return useQuery({
    queryKey: [...SUBSCRIPTION_QUERY_KEY, userId],
    queryFn: ({ signal }) => checkEntitlement(signal),
    enabled: userId !== null,
    // The user may be returning from the store's subscription page.
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state: { data, error } }) => {
      const isRenewalOverdue = data?.isRenewing && !data.user.isPremium;
      return isRenewalOverdue || isTransientError(error) ? RETRY_INTERVAL_MS : false;
    }
  });
};

/** Checks the entitlement at launch, on returning to the foreground, on reconnecting and at expiry. Mount it once. */
export const useEntitlementLifecycle = (): void => {
  const wasPremiumAtLastCheck = useUser()?.isPremium ?? false;
  const isPremium = useIsPremium();
  useSubscriptionStatus();

  useEffect(() => {
    if (!wasPremiumAtLastCheck) return;
    void advanceServerClock();
    const timer = setInterval(advanceServerClock, CLOCK_TICK_INTERVAL_MS);
    const listener = AppState.addEventListener('change', advanceServerClock);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [wasPremiumAtLastCheck]);

  useEffect(() => {
    if (wasPremiumAtLastCheck && !isPremium) invalidateSubscription();
  }, [wasPremiumAtLastCheck, isPremium]);
};
