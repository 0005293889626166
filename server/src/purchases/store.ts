import type { PurchaseReceipt } from '@leeward/domain';

import type { UserDataSource } from '../users/store';

/** A verified subscription. `store` and `token` identify it. */
export type Purchase = PurchaseReceipt & {
  userId: string;
  expiresAt: Date;
  /** Extends access past `expiresAt` while the app store cannot confirm a renewal. */
  graceEndsAt: Date | null;
  isRenewing: boolean;
  /** Null once the subscription can no longer resume by itself. */
  nextCheckAt: Date | null;
};

export type DuePurchaseQuery = { now: Date; retryAt: Date; limit: number; userId?: string };

/** `save` and `setGraceEnd` atomically set `premiumExpiresAt` of each affected user to the latest end of their purchases. */
export type PurchaseStore = UserDataSource & {
  /** Inserts or replaces. Returns false, and changes nothing, if another user owns it and `canChangeOwner` is false. */
  save: (purchase: Purchase, options: { canChangeOwner: boolean }) => Promise<boolean>;
  setGraceEnd: (receipt: PurchaseReceipt, graceEndsAt: Date) => Promise<void>;
  /** Returns purchases whose check is due and moves that check to `retryAt`, so that no other instance takes them. */
  claimDue: (query: DuePurchaseQuery) => Promise<Purchase[]>;
  /** Returns the user's purchase with the latest `expiresAt`. */
  findLatestByUser: (userId: string) => Promise<Purchase | undefined>;
};
