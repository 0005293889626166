import { Platform } from 'react-native';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { i18n } from '@/locales/i18n';
import { type Locale, resolveLocale } from '@leeward/domain';

import { createPersistStorage } from './persistStorage';

/** Device-wide preferences. Null means that the device's own setting applies. */
type Preferences = { locale: Locale | null; helpRegionCode: string | null };

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ locale: null, helpRegionCode: null }), {
    name: 'preferences',
    version: 1,
    storage: createPersistStorage(),
    skipHydration: true
  })
);

/** Switches the app to the chosen language, or to the device's language if none was chosen. */
const applyLocale = (): void => {
  const locale = usePreferencesStore.getState().locale ?? resolveLocale(getLocales()[0].languageTag);
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
  if (Platform.OS === 'web') document.documentElement.lang = locale;
};

export const restorePreferences = async (): Promise<void> => {
  await usePreferencesStore.persist.rehydrate();
  applyLocale();
  usePreferencesStore.subscribe(applyLocale);
};
