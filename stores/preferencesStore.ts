import { Platform } from 'react-native';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { i18n } from '@/locales/i18n';
import { getServices } from '@/services/registry';
import { type Locale, resolveLocale } from '@leeward/domain';

/** Device-wide preferences. Null means that the device's own setting applies. */
type Preferences = { locale: Locale | null; helpRegionCode: string | null };

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ locale: null, helpRegionCode: null }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => ({
      getItem: (key) => getServices().storage.getItem(key),
      setItem: (key, value) => getServices().storage.setItem(key, value),
      removeItem: (key) => getServices().storage.removeItems([key])
    })),
    // Services are registered after this module loads.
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
