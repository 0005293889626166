import { and, eq, isNotNull, lte, ne, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { createBatchedLookup } from '../database/createBatchedLookup';
import { users } from '../users/schema';

import { sessions } from './schema';
import type { SessionStore } from './store';

export const createSqlSessionStore = (database: Database): SessionStore => {
  // Prepared and batched, because it runs on every authenticated request.
  const selectSessionsQuery = database
    .select({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt, user: users })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('select_sessions');

  return {
    insert: async (session) => {
      await database.insert(sessions).values(session);
    },
    find: createBatchedLookup(
      (tokenHashes) => selectSessionsQuery.execute({ tokenHashes }),
      ({ tokenHash }) => tokenHash
    ),
    renew: async (tokenHash, expiresAt) => {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    },
    delete: async (tokenHash) => {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    deleteByUser: async (userId, exceptTokenHash) => {
      const isNotExcepted = exceptTokenHash ? ne(sessions.tokenHash, exceptTokenHash) : undefined;
      await database.delete(sessions).where(and(eq(sessions.userId, userId), isNotExcepted));
    },
    deleteExpired: async (now) => {
      await database.delete(sessions).where(and(isNotNull(sessions.userId), lte(sessions.expiresAt, now)));
    }
  };
};
