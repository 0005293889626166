import type { Locale } from '../text';

export type User = {
  id: string;
  email: string;
  displayName: string;
  locale: Locale;
  createdAt: string;
  /** Local time as "HH:mm", or null while the reminder is off. */
  dailyReminderTime: string | null;
  /** Always null: the reminder is a local notification. */
  pushToken: string | null;
  isPremium: boolean;
  premiumExpiresAt: string | null;
  /** False for an account that has only signed in with Apple. */
  hasPassword: boolean;
};

/** Body of PATCH /me. */
export type ProfileChanges = Partial<Pick<User, 'displayName' | 'locale' | 'dailyReminderTime'>>;

export type SignInResult = { token: string; user: User };
