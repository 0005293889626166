import { and, eq, isNotNull, lte, ne, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { users } from '../users/schema';

import { sessions } from './schema';
import type { SessionStore } from './store';

export const createSqlSessionStore = (database: Database): SessionStore => {
  // Prepared, because it runs on every authenticated request.
  const findSessionQuery = database
    .select({ expiresAt: sessions.expiresAt, user: users })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return {
    insert: async (session) => {
      await database.insert(sessions).values(session);
    },
    find: async (tokenHash) => {
      const [session] = await findSessionQuery.execute({ tokenHash });
      return session;
    },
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
