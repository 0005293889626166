import { eq } from 'drizzle-orm';

import type { Sealer } from '../crypto/sealer';
import type { Database } from '../database/connection';

import { appleAccounts } from './schema';
import type { AppleAccountStore } from './store';

export const createSqlAppleAccountStore = (database: Database, sealer: Sealer): AppleAccountStore => ({
  findUserId: async (subject) => {
    const [row] = await database.select().from(appleAccounts).where(eq(appleAccounts.subject, subject));
    return row?.userId;
  },

  listByUser: async (userId) => {
    const rows = await database.select().from(appleAccounts).where(eq(appleAccounts.userId, userId));
    return rows.map(({ subject, sealedRefreshToken }) => ({
      subject,
      userId,
      refreshToken: sealer.unseal<string>(sealedRefreshToken, userId)
    }));
  },

  upsert: async ({ subject, userId, refreshToken }) => {
    const values = { userId, sealedRefreshToken: sealer.seal(refreshToken, userId) };
    await database
      .insert(appleAccounts)
      .values({ subject, ...values })
      .onConflictDoUpdate({ target: appleAccounts.subject, set: values });
  }
});
