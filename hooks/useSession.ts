import { useContext } from 'react';
import { useSessionStore } from '@/stores/sessionStore';

import { LockNavigatorContext } from './useAppLock';

/** Null without a session, and also on the screens that stay reachable while the app is locked. */
export const useUserId = () => {
  const isInLockNavigator = useContext(LockNavigatorContext);
  return useSessionStore((session) => (isInLockNavigator ? null : (session.user?.id ?? null)));
};

export const useIsSignedIn = () => useUserId() !== null;

export const useUser = () => {
  const isSignedIn = useIsSignedIn();
  return useSessionStore((session) => (isSignedIn ? session.user : null));
};
