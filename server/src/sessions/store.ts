import type { UserRecord } from '../users/store';

export type NewSession = { tokenHash: string; userId: string; expiresAt: Date };

/** `user` is null once the account has been deleted. */
type StoredSession = { expiresAt: Date; user: UserRecord | null };

export type SessionStore = {
  insert: (session: NewSession) => Promise<void>;
  find: (tokenHash: string) => Promise<StoredSession | undefined>;
  renew: (tokenHash: string, expiresAt: Date) => Promise<void>;
  delete: (tokenHash: string) => Promise<void>;
  deleteByUser: (userId: string, exceptTokenHash?: string) => Promise<void>;
  /** Keeps sessions without an owner, so that a device wipes its data however late it returns. */
  deleteExpired: (now: Date) => Promise<void>;
};
