import { type Locale, resolveLocale } from '@leeward/domain';

type LocalizedRequest = { query: { locale?: string }; session?: { user: { locale: Locale } } };

/** The `locale` query parameter, or without one the user's language. A public route has no `session`. */
export const getRequestLocale = ({ query, session }: LocalizedRequest): Locale =>
  resolveLocale(query.locale || session?.user.locale);
