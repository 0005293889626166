import type { User } from '../account';

/** The ids of the two subscription products, the same in every app store. */
export const PREMIUM_PRODUCT_IDS = { monthly: 'leeward_premium_monthly', yearly: 'leeward_premium_yearly' } as const;

export type PlanPeriod = keyof typeof PREMIUM_PRODUCT_IDS;

/** Body of POST /me/purchases. `token` is an App Store transaction id or a Google Play purchase token. */
export type PurchaseReceipt = { store: string; token: string };

/** Reply of GET /me/subscription. */
export type SubscriptionStatus = {
  user: User;
  /** The app store of the purchase that lasts longest; null without a purchase. */
  store: string | null;
  isRenewing: boolean;
  serverTime: string;
};

export const isPremiumProductId = (productId: string): boolean =>
  Object.values<string>(PREMIUM_PRODUCT_IDS).includes(productId);

export const isPremiumAt = ({ isPremium, premiumExpiresAt }: User, timeMs: number): boolean =>
  isPremium && premiumExpiresAt !== null && timeMs < Date.parse(premiumExpiresAt);
