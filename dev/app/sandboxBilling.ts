import type { Billing, Entitlement, Plan, PurchaseResult } from '@/services/billing';
import { storage as deviceStorage } from '@/services/storage/storage';
import type { KeyValueStorage } from '@/services/storage/types';
import { PREMIUM_PRODUCT_IDS } from '@leeward/domain';

import { createSandboxToken, parseSandboxToken, SANDBOX_STORE } from '../sandboxToken';

const TOKEN_KEY = 'sandboxBilling:token';

const PLANS: Plan[] = [
  { id: PREMIUM_PRODUCT_IDS.monthly, period: 'monthly', price: 7.99, displayPrice: '£7.99' },
  { id: PREMIUM_PRODUCT_IDS.yearly, period: 'yearly', price: 49.99, displayPrice: '£49.99' }
];

/** Every purchase ends with `purchaseStatus`. `storage` takes the role of the user's store account. */
export const createSandboxBilling = (storage: KeyValueStorage, purchaseStatus: PurchaseResult['status']): Billing => {
  const toEntitlement = (token: string): Entitlement | null => {
    const purchase = parseSandboxToken(token);
    if (!purchase || purchase.expiresAt <= new Date()) return null;
    return { store: SANDBOX_STORE, token, accountId: purchase.accountId, expiresAt: purchase.expiresAt.toISOString() };
  };

  const getEntitlement = async () => {
    const token = await storage.getItem(TOKEN_KEY);
    return token ? toEntitlement(token) : null;
  };

  return {
    getPlans: async () => PLANS,
    purchase: async (planId, accountId) => {
      const entitlement = toEntitlement(createSandboxToken(planId, accountId, new Date()));
      if (!entitlement) throw new Error(`planId "${planId}" is not a sandbox plan.`);
      if (purchaseStatus !== 'purchased') return { status: purchaseStatus };
      await storage.setItem(TOKEN_KEY, entitlement.token);
      return { status: 'purchased', entitlement };
    },
    restore: getEntitlement,
    getEntitlement
  };
};

export const sandboxBilling = createSandboxBilling(deviceStorage, 'purchased');
