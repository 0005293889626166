import type { PurchaseReceipt } from '@leeward/domain';

import type { Purchase, PurchaseStore } from '../../../server/src/purchases/store';

import { deleteWhere, type MemoryDatabase } from './memoryDatabase';

const getPurchaseKey = ({ store, token }: PurchaseReceipt) => `${store}/${token}`;

export const createMemoryPurchaseStore = ({ users, onUserDeleted }: MemoryDatabase): PurchaseStore => {
  const purchases = new Map<string, Purchase>();
  onUserDeleted((userId) => deleteWhere(purchases, (purchase) => purchase.userId === userId));

  const listByUser = (userId: string) => [...purchases.values()].filter((purchase) => purchase.userId === userId);

  const updatePremiumExpiry = (userId: string) => {
    const user = users.get(userId);
    const endTimesMs = listByUser(userId).flatMap(({ expiresAt, graceEndsAt }) => [
      expiresAt.getTime(),
      graceEndsAt?.getTime() ?? 0
    ]);
    const premiumExpiresAt = endTimesMs.length > 0 ? new Date(Math.max(...endTimesMs)) : null;
    if (user) users.set(userId, { ...user, premiumExpiresAt });
  };

  return {
    save: async (purchase, { canChangeOwner }) => {
      const ownerId = purchases.get(getPurchaseKey(purchase))?.userId ?? purchase.userId;
      if (ownerId !== purchase.userId && !canChangeOwner) return false;
      purchases.set(getPurchaseKey(purchase), purchase);
      [ownerId, purchase.userId].forEach(updatePremiumExpiry);
      return true;
    },
    setGraceEnd: async (receipt, graceEndsAt) => {
      const purchase = purchases.get(getPurchaseKey(receipt));
      if (!purchase) return;
      purchases.set(getPurchaseKey(receipt), { ...purchase, graceEndsAt });
      updatePremiumExpiry(purchase.userId);
    },
    claimDue: async ({ now, retryAt, limit, userId }) => {
      const candidates = userId ? listByUser(userId) : [...purchases.values()];
      const duePurchases = candidates.filter(({ nextCheckAt }) => nextCheckAt && nextCheckAt <= now).slice(0, limit);
      for (const purchase of duePurchases) {
        purchases.set(getPurchaseKey(purchase), { ...purchase, nextCheckAt: retryAt });
      }
      return duePurchases;
    },
    findLatestByUser: async (userId) =>
      listByUser(userId).sort((first, second) => second.expiresAt.getTime() - first.expiresAt.getTime())[0],
    exportUserData: async (userId) => ({
      purchases: listByUser(userId).map(({ store, expiresAt, isRenewing }) => ({ store, expiresAt, isRenewing }))
    })
  };
};
