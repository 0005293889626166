import type { NewUser } from '../users/user';

/** The state that each multi-request flow keeps between its steps. */
export type PendingPayloads = {
  registration: { codeSignature: string; newUser: NewUser };
  password_reset: { codeSignature: string };
  apple_authorization: { nonce: string; redirectUri: string; appState: string; codeChallenge: string };
  apple_sign_in: { codeChallenge: string; subject: string; refreshToken: string; displayName: string | null };
  apple_revocation: { refreshToken: string };
};

export type Purpose = keyof PendingPayloads;

export type PendingAction<P extends Purpose = Purpose> = {
  id: string;
  purpose: P;
  email: string | null;
  payload: PendingPayloads[P];
  expiresAt: Date;
};

export type PendingActionStore = {
  insert: <P extends Purpose>(action: PendingAction<P>) => Promise<void>;
  /** Returns the action unless it has expired by `now`. */
  find: <P extends Purpose>(purpose: P, id: string, now: Date) => Promise<PendingAction<P> | undefined>;
  /** Atomically counts one attempt. Returns false if the action is missing or has had `maxAttempts` already. */
  recordAttempt: (id: string, maxAttempts: number) => Promise<boolean>;
  listByPurpose: <P extends Purpose>(purpose: P) => Promise<PendingAction<P>[]>;
  /** Returns true to exactly one of several concurrent callers, which makes an action single-use. */
  delete: (id: string) => Promise<boolean>;
  deleteByEmail: (email: string) => Promise<void>;
  deleteExpired: (now: Date) => Promise<void>;
};
