import type { Billing, Entitlement } from '@/services/billing';
import { deliverPurchase, findOwnEntitlement, isTransientError } from '@/stores/entitlement';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useSubscriptionStatus } from './useEntitlement';
import { useUserId } from './useSession';

type PurchaseAction = { type: 'buy'; planId: string } | { type: 'restore' } | { type: 'redeliver' };

const deliverEntitlement = async (entitlement: Entitlement | null) =>
  entitlement && (await deliverPurchase(entitlement)) ? 'active' : 'inactive';

const deliverPaidEntitlement = (entitlement: Entitlement | null) =>
  deliverEntitlement(entitlement).catch((error: unknown) => {
    if (isTransientError(error)) return 'undelivered' as const;
    throw error;
  });

const runPurchaseAction = async (billing: Billing, userId: string, action: PurchaseAction) => {
  if (action.type === 'restore') return deliverEntitlement(await billing.restore());
  if (action.type === 'redeliver') return deliverPaidEntitlement(await billing.getEntitlement());
  const result = await billing.purchase(action.planId, userId);
  return result.status === 'purchased' ? deliverPaidEntitlement(result.entitlement) : result.status;
};

// The store has its own connection and cache, so its queries run whatever the network state.
const BILLING_QUERY_OPTIONS = { networkMode: 'always', staleTime: 0 } as const;

export const usePlans = (billing: Billing) =>
  useQuery({ ...BILLING_QUERY_OPTIONS, queryKey: ['billing', 'plans'], queryFn: () => billing.getPlans() });

export const usePurchase = (billing: Billing) => {
  const userId = useUserId();
  const subscription = useSubscriptionStatus();
  const { data: ownEntitlement } = useQuery({
    ...BILLING_QUERY_OPTIONS,
    queryKey: ['billing', 'entitlement', userId],
    queryFn: () => findOwnEntitlement(userId)
  });
  const {
    mutate,
    data: outcome,
    error,
    isPending,
    variables
  } = useMutation({
    mutationFn: (action: PurchaseAction) => {
      if (!userId) throw new Error('A purchase requires a signed-in user.');
      return runPurchaseAction(billing, userId, action);
    }
  });

  const runningAction = isPending ? variables.type : null;
  const isServerUnreachable = subscription.isPaused || isTransientError(subscription.error);
  const isAwaitingDelivery =
    outcome === 'undelivered' || runningAction === 'redeliver' || (Boolean(ownEntitlement) && isServerUnreachable);

  return { runAction: mutate, runningAction, outcome, error, isAwaitingDelivery };
};
