import { useEffect, useMemo } from 'react';
import { NAVIGATION_THEME } from '@/constants/themes';
import { useEntitlementLifecycle } from '@/hooks/useEntitlement';
import { useReminderLifecycle } from '@/hooks/useReminder';
import { useIsSignedIn } from '@/hooks/useSession';
import { useSyncLifecycle } from '@/hooks/useSyncLifecycle';
import { resumeSessionCleanup } from '@/stores/sessionStore';
import { NavigationContainer } from '@react-navigation/native';

import { AppLockGuard } from './lock/AppLockGuard';
import { createDeferredComponent, loadDeferredChunk } from './createDeferredComponent';
import { createLinkingOptions } from './linking';
import { RootNavigator } from './RootNavigator';

// Long enough for the first screen to read its stored data and paint.
const CHUNK_PRELOAD_DELAY_MS = 250;

const PlaybackHost = createDeferredComponent('PlaybackHost');
const ToastHost = createDeferredComponent('ToastHost');

/** The navigator, and everything that outlives a screen. */
export const AppShell = () => {
  const isSignedIn = useIsSignedIn();
  const linking = useMemo(() => createLinkingOptions(isSignedIn), [isSignedIn]);
  useSyncLifecycle();
  useEntitlementLifecycle();
  useReminderLifecycle();

  useEffect(() => {
    void resumeSessionCleanup();
    const timer = setTimeout(loadDeferredChunk, CHUNK_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <AppLockGuard>
        <NavigationContainer theme={NAVIGATION_THEME} linking={linking} documentTitle={{ enabled: false }}>
          <RootNavigator />
          <PlaybackHost />
        </NavigationContainer>
      </AppLockGuard>
      <ToastHost />
    </>
  );
};
