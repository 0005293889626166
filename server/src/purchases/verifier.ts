export const STORE_TIMEOUT_MS = 8000;

/** The present state of a premium subscription, as its app store reports it. */
export type VerifiedSubscription = {
  /** Identifies the subscription across renewals, and is valid input to `fetchSubscription`. */
  token: string;
  /** The user id that the app attached to the purchase; null for a purchase made outside the app. */
  accountId: string | null;
  /** In the past for a subscription that has lapsed or was refunded. */
  expiresAt: Date;
  /** True only while the subscription is active and set to renew. */
  isRenewing: boolean;
  /** Present while the store awaits confirmation that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
};

export type StoreVerifier = {
  /**
   * Resolves to null if `token` is not a paid purchase of a premium product in this app. Rejects if the store gives no
   * definite answer.
   */
  fetchSubscription: (token: string) => Promise<VerifiedSubscription | null>;
};

/** The app stores that the server accepts, keyed by the `store` of a PurchaseReceipt. */
export type PurchaseVerifier = ReadonlyMap<string, StoreVerifier>;
