import { create } from 'zustand';
import { getServices } from '@/services/registry';
import type { User } from '@leeward/domain';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session:user';
const UNFINISHED_CLEANUP_KEY = 'session:unfinishedCleanup';

export type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';
type SessionEndEvent = { userId: string; reason: SessionEndReason };
type SessionEndListener = (event: SessionEndEvent) => unknown;
type SessionState = { token: string | null; user: User | null };

const SIGNED_OUT: SessionState = { token: null, user: null };

export const useSessionStore = create<SessionState>(() => SIGNED_OUT);

const sessionEndListeners = new Set<SessionEndListener>();
let pendingCleanup: Promise<unknown> = Promise.resolve();

/** Registers clean-up that runs when a session ends. Returns the function that unregisters it. */
export const onSessionEnd = (listener: SessionEndListener): (() => void) => {
  sessionEndListeners.add(listener);
  return () => void sessionEndListeners.delete(listener);
};

export const restoreSession = async (): Promise<void> => {
  const { secrets, storage } = getServices();
  const [token, serializedUser] = await Promise.all([secrets.getSecret(TOKEN_KEY), storage.getItem(USER_KEY)]);
  if (token && serializedUser) {
    useSessionStore.setState({ token, user: JSON.parse(serializedUser) as User });
  } else if (token) {
    // The iOS keychain survives a reinstall and AsyncStorage does not, so the stored user is the install marker.
    await secrets.removeSecret(TOKEN_KEY);
  }
};

export const startSession = async ({ token, user }: { token: string; user: User }): Promise<void> => {
  const { secrets, storage } = getServices();
  await Promise.allSettled([pendingCleanup]);
  // Otherwise the next launch would repeat the clean-up and end this session.
  await storage.removeItems([UNFINISHED_CLEANUP_KEY]);
  await storage.setItem(USER_KEY, JSON.stringify(user));
  await secrets.setSecret(TOKEN_KEY, token);
  useSessionStore.setState({ token, user });
};

/** Stores a newer copy of the signed-in user. A response that arrives after that user's session ended is ignored. */
export const updateSessionUser = async (user: User): Promise<void> => {
  if (useSessionStore.getState().user?.id !== user.id) return;
  useSessionStore.setState({ user });
  await getServices().storage.setItem(USER_KEY, JSON.stringify(user));
};

const cleanUpSession = async (event: SessionEndEvent) => {
  const { secrets, storage } = getServices();
  useSessionStore.setState(SIGNED_OUT);
  // One failed step must not prevent the others.
  const results = await Promise.allSettled([
    storage.setItem(UNFINISHED_CLEANUP_KEY, JSON.stringify(event)),
    secrets.removeSecret(TOKEN_KEY),
    storage.removeItems([USER_KEY]),
    ...[...sessionEndListeners].map(async (listener) => listener(event))
  ]);
  if (results.every(({ status }) => status === 'fulfilled')) await storage.removeItems([UNFINISHED_CLEANUP_KEY]);
};

export const endSession = async (reason: SessionEndReason): Promise<void> => {
  const { user } = useSessionStore.getState();
  if (!user) return;
  pendingCleanup = cleanUpSession({ userId: user.id, reason });
  await pendingCleanup;
};

/** Repeats a clean-up that failed or that a kill interrupted. Call it once, after the listeners are registered. */
export const resumeSessionCleanup = async (): Promise<void> => {
  const serializedEvent = await getServices().storage.getItem(UNFINISHED_CLEANUP_KEY);
  if (!serializedEvent) return;
  pendingCleanup = cleanUpSession(JSON.parse(serializedEvent) as SessionEndEvent);
  await pendingCleanup;
};
