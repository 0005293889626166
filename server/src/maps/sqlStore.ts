import { desc, eq } from 'drizzle-orm';
import type { AutopilotMap } from '@leeward/domain';

import type { Sealer } from '../crypto/sealer';
import { type Database, runTransaction } from '../database/connection';
import { lockUsers } from '../users/lockUsers';

import { maps } from './schema';
import type { MapStore } from './store';

type MapResult = Omit<AutopilotMap, 'id' | 'userId' | 'createdAt'>;

export const createSqlMapStore = (database: Database, sealer: Sealer): MapStore => ({
  listByUser: async (userId) => {
    const rows = await database.select().from(maps).where(eq(maps.userId, userId)).orderBy(desc(maps.createdAt));
    return rows.map(({ id, createdAt, sealedResult }) => ({
      id,
      userId,
      createdAt: createdAt.toISOString(),
      ...sealer.unseal<MapResult>(sealedResult, userId)
    }));
  },

  insert: ({ id, userId, createdAt, ...result }, expectedMapCount) =>
    runTransaction(database, async (transaction) => {
      await lockUsers(transaction, [userId]);
      if ((await transaction.$count(maps, eq(maps.userId, userId))) !== expectedMapCount) return false;

      const sealedResult = sealer.seal(result, userId);
      await transaction.insert(maps).values({ id, userId, createdAt: new Date(createdAt), sealedResult });
      return true;
    })
});
