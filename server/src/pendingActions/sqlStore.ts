import { and, eq, gt, lt, lte, type SQL, sql } from 'drizzle-orm';

import type { Sealer } from '../crypto/sealer';
import type { Database } from '../database/connection';

import { pendingActions } from './schema';
import type { PendingAction, PendingActionStore, PendingPayloads, Purpose } from './store';

export const createSqlPendingActionStore = (database: Database, sealer: Sealer): PendingActionStore => {
  const selectActions = async <P extends Purpose>(purpose: P, ...conditions: SQL[]): Promise<PendingAction<P>[]> => {
    const rows = await database
      .select()
      .from(pendingActions)
      .where(and(eq(pendingActions.purpose, purpose), ...conditions));
    return rows.map(({ sealedPayload, ...row }) => ({
      ...row,
      purpose,
      payload: sealer.unseal<PendingPayloads[P]>(sealedPayload, row.id)
    }));
  };

  return {
    insert: async ({ payload, ...action }) => {
      await database.insert(pendingActions).values({ ...action, sealedPayload: sealer.seal(payload, action.id) });
    },
    find: async (purpose, id, now) => {
      const [action] = await selectActions(purpose, eq(pendingActions.id, id), gt(pendingActions.expiresAt, now));
      return action;
    },
    recordAttempt: async (id, maxAttempts) => {
      const { rowCount } = await database
        .update(pendingActions)
        .set({ attemptCount: sql`${pendingActions.attemptCount} + 1` })
        .where(and(eq(pendingActions.id, id), lt(pendingActions.attemptCount, maxAttempts)));
      return rowCount === 1;
    },
    listByPurpose: (purpose) => selectActions(purpose),
    delete: async (id) => {
      const { rowCount } = await database.delete(pendingActions).where(eq(pendingActions.id, id));
      return rowCount === 1;
    },
    deleteByEmail: async (email) => {
      await database.delete(pendingActions).where(eq(pendingActions.email, email));
    },
    deleteExpired: async (now) => {
      await database.delete(pendingActions).where(lte(pendingActions.expiresAt, now));
    }
  };
};
