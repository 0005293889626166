import type { Locale } from '@leeward/domain';

export type UserRecord = {
  id: string;
  email: string;
  displayName: string;
  locale: Locale;
  /** Null for an account that has only signed in with Apple. */
  passwordHash: string | null;
  dailyReminderTime: string | null;
  premiumExpiresAt: Date | null;
  createdAt: Date;
};

type UserChanges = Partial<Omit<UserRecord, 'id' | 'email' | 'createdAt'>>;

export type UserStore = {
  /** Returns false, and changes nothing, if the e-mail address already has an account. */
  insert: (user: UserRecord) => Promise<boolean>;
  findById: (id: string) => Promise<UserRecord | undefined>;
  findByEmail: (email: string) => Promise<UserRecord | undefined>;
  update: (id: string, changes: UserChanges) => Promise<void>;
  /** Atomically deletes the user and every row that the user owns in any store. */
  delete: (id: string) => Promise<void>;
};

/** A store whose rows belong in the user's data export. The returned keys become top-level keys of the export. */
export type UserDataSource = { exportUserData: (userId: string) => Promise<Record<string, unknown>> };
