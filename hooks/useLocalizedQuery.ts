import { DEFAULT_LOCALE, type Locale, LOCALES } from '@leeward/domain';

import { useLocale } from './useLocale';
import { type PersistedQueryKey, usePersistedQuery } from './usePersistedQuery';

/** A persisted query in the app's language. After a language switch offline, it answers with the other language's copy. */
export const useLocalizedQuery = <Data>(queryKey: PersistedQueryKey, fetchData: (locale: Locale) => Promise<Data>) => {
  const appLocale = useLocale();
  const fallbackLocale = LOCALES.find((locale) => locale !== appLocale) ?? DEFAULT_LOCALE;
  const createOptions = (locale: Locale) => ({
    queryKey: [...queryKey, locale] as const,
    queryFn: () => fetchData(locale)
  });

  const query = usePersistedQuery(createOptions(appLocale));
  const isUnavailable = query.data === undefined && (query.isPaused || query.isError);
  const fallbackQuery = usePersistedQuery({ ...createOptions(fallbackLocale), enabled: isUnavailable });
  return isUnavailable && fallbackQuery.data !== undefined ? fallbackQuery : query;
};
