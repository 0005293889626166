export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];
export const DEFAULT_LOCALE: Locale = 'en';

/** Maps a BCP 47 tag such as "es-MX" to a supported locale, or to DEFAULT_LOCALE. */
export const resolveLocale = (languageTag: string | null | undefined): Locale => {
  const languageCode = languageTag?.trim().toLowerCase().split(/[-_]/)[0];
  return LOCALES.find((locale) => locale === languageCode) ?? DEFAULT_LOCALE;
};
