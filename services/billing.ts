import type { PlanPeriod, PurchaseReceipt } from '@leeward/domain';

export type Plan = {
  /** One of PREMIUM_PRODUCT_IDS. */
  id: string;
  period: PlanPeriod;
  /** The price of one period, in major units of the store's currency. */
  price: number;
  /** The price as the store formats it, such as "€7.99". */
  displayPrice: string;
};

/** The store's record of an active subscription. It unlocks nothing until the server has verified it. */
export type Entitlement = PurchaseReceipt & {
  /** The `accountId` that was passed to `purchase`; null for a purchase made outside the app. */
  accountId: string | null;
  /** Null if the store does not report it to the device, as on Google Play. */
  expiresAt: string | null;
};

/** `pending` is a payment that awaits approval or cash. `getEntitlement` reports it once it is paid. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'refused' | 'pending' };

/** Every method rejects if the store is unreachable. */
export type Billing = {
  getPlans: () => Promise<Plan[]>;
  /** `accountId` goes to the store as `appAccountToken` (App Store) or `obfuscatedAccountId` (Google Play). */
  purchase: (planId: string, accountId: string) => Promise<PurchaseResult>;
  /** Synchronizes with the store account, which may prompt the user to sign in to it. */
  restore: () => Promise<Entitlement | null>;
  /** Never prompts. The result persists across launches, so an undelivered purchase can be sent later. */
  getEntitlement: () => Promise<Entitlement | null>;
};
