import { createContext, useContext } from 'react';
import { useAppLockStore } from '@/stores/appLockStore';

/** True for the screens that are shown while the app is locked. */
export const LockNavigatorContext = createContext(false);

/** True while the lock hides the calling component's screen. */
export const useIsHiddenByLock = (): boolean => {
  const isInLockNavigator = useContext(LockNavigatorContext);
  return useAppLockStore((lock) => lock.isLocked) && !isInLockNavigator;
};
