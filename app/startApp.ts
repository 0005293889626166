import { AppState } from 'react-native';
import { loadAsync } from 'expo-font';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { configureApiClient } from '@/api/client';
import { FONTS } from '@/constants/tokens';
import { registerServices } from '@/services/registry';
import type { Services } from '@/services/types';
import { startAppLock } from '@/stores/appLockStore';
import { startDownloadTracking } from '@/stores/downloadStore';
import { startNetworkMonitoring, useNetworkStore } from '@/stores/networkStore';
import { restorePreferences } from '@/stores/preferencesStore';
import { clearQueryCache } from '@/stores/queryCache';
import { endSession, onSessionEnd, restoreSession, useSessionStore } from '@/stores/sessionStore';
import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular';
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold';
import { Lato_900Black } from '@expo-google-fonts/lato/900Black';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { focusManager, onlineManager } from '@tanstack/react-query';

const loadFonts = () =>
  loadAsync({
    [FONTS.regular]: Lato_400Regular,
    [FONTS.bold]: Lato_700Bold,
    [FONTS.black]: Lato_900Black,
    [FONTS.quote]: Lora_400Regular_Italic
  });

/** Prepares everything that the first screen needs. It makes no API request. */
export const startApp = async (services: Services): Promise<void> => {
  // In the pop-up of Sign in with Apple, this passes the result to the tab that opened it.
  maybeCompleteAuthSession();
  registerServices(services);
  configureApiClient({
    baseUrl: services.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: (errorCode) => void endSession(errorCode === 'account_deleted' ? 'account_deleted' : 'expired')
  });
  onSessionEnd(({ userId }) => clearQueryCache(userId));
  onSessionEnd(services.fileSharing.deleteSharedFiles);
  startDownloadTracking();
  useNetworkStore.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
  AppState.addEventListener('change', (appState) => focusManager.setFocused(appState === 'active'));

  // A failed read leaves the stored value untouched, and the app still opens, with first aid in reach.
  await Promise.allSettled([
    restoreSession().then(startAppLock),
    restorePreferences(),
    startNetworkMonitoring(),
    loadFonts()
  ]);
};
