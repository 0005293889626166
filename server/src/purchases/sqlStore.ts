import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import type { PurchaseReceipt } from '@leeward/domain';

import { type Database, runTransaction, type Transaction } from '../database/connection';
import { lockUsers } from '../users/lockUsers';
import { users } from '../users/schema';

import { purchases } from './schema';
import type { PurchaseStore } from './store';

const matchesReceipt = ({ store, token }: PurchaseReceipt) =>
  and(eq(purchases.store, store), eq(purchases.token, token));

const updatePremiumExpiry = async (transaction: Transaction, userIds: string[]) => {
  const latestEnd = transaction
    .select({ value: sql`max(greatest(${purchases.expiresAt}, ${purchases.graceEndsAt}))` })
    .from(purchases)
    .where(eq(purchases.userId, users.id));

  // Locking first gives the update a snapshot that includes a concurrent purchase by the same user.
  await lockUsers(transaction, userIds);
  await transaction
    .update(users)
    .set({ premiumExpiresAt: sql`(${latestEnd})` })
    .where(inArray(users.id, userIds));
};

export const createSqlPurchaseStore = (database: Database): PurchaseStore => ({
  save: (purchase, { canChangeOwner }) =>
    runTransaction(database, async (transaction) => {
      await transaction.insert(purchases).values(purchase).onConflictDoNothing();
      const [storedPurchase] = await transaction.select().from(purchases).where(matchesReceipt(purchase)).for('update');
      if (!storedPurchase || (storedPurchase.userId !== purchase.userId && !canChangeOwner)) return false;

      await transaction.update(purchases).set(purchase).where(matchesReceipt(purchase));
      await updatePremiumExpiry(transaction, [storedPurchase.userId, purchase.userId]);
      return true;
    }),

  setGraceEnd: (receipt, graceEndsAt) =>
    runTransaction(database, async (transaction) => {
      const [purchase] = await transaction
        .update(purchases)
        .set({ graceEndsAt })
        .where(matchesReceipt(receipt))
        .returning();
      if (purchase) await updatePremiumExpiry(transaction, [purchase.userId]);
    }),

  claimDue: ({ now, retryAt, limit, userId }) => {
    const dueKeys = database
      .select({ store: purchases.store, token: purchases.token })
      .from(purchases)
      .where(and(lte(purchases.nextCheckAt, now), userId ? eq(purchases.userId, userId) : undefined))
      .limit(limit)
      .for('update', { skipLocked: true });
    return database
      .update(purchases)
      .set({ nextCheckAt: retryAt })
      .where(sql`(${purchases.store}, ${purchases.token}) in ${dueKeys}`)
      .returning();
  },

  findLatestByUser: async (userId) => {
    const [purchase] = await database
      .select()
      .from(purchases)
      .where(eq(purchases.userId, userId))
      .orderBy(desc(purchases.expiresAt))
      .limit(1);
    return purchase;
  },

  exportUserData: async (userId) => ({
    purchases: await database
      .select({ store: purchases.store, expiresAt: purchases.expiresAt, isRenewing: purchases.isRenewing })
      .from(purchases)
      .where(eq(purchases.userId, userId))
  })
});
