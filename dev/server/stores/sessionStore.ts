import type { NewSession, SessionStore } from '../../../server/src/sessions/store';

import { deleteWhere, type MemoryDatabase } from './memoryDatabase';

export const createMemorySessionStore = ({ users }: MemoryDatabase): SessionStore => {
  const sessions = new Map<string, NewSession>();

  return {
    insert: async (session) => {
      sessions.set(session.tokenHash, session);
    },
    find: async (tokenHash) => {
      const session = sessions.get(tokenHash);
      return session && { expiresAt: session.expiresAt, user: users.get(session.userId) ?? null };
    },
    renew: async (tokenHash, expiresAt) => {
      const session = sessions.get(tokenHash);
      if (session) sessions.set(tokenHash, { ...session, expiresAt });
    },
    delete: async (tokenHash) => {
      sessions.delete(tokenHash);
    },
    deleteByUser: async (userId, exceptTokenHash) =>
      deleteWhere(sessions, (session) => session.userId === userId && session.tokenHash !== exceptTokenHash),
    deleteExpired: async (now) =>
      deleteWhere(sessions, ({ userId, expiresAt }) => users.has(userId) && expiresAt <= now)
  };
};
