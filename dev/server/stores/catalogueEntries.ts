import type { Locale } from '@leeward/domain';

export const findTranslation = <Translation extends { locale: Locale }>(translations: Translation[], locale: Locale) =>
  translations.find((translation) => translation.locale === locale) ?? null;

/** Keeps `existingEntries`, and appends the entries with a new id. */
export const mergeById = <Entry extends { id: string }>(existingEntries: Entry[], entries: Entry[]): Entry[] => [
  ...existingEntries,
  ...entries.filter(({ id }) => !existingEntries.some((existingEntry) => existingEntry.id === id))
];
