import { useTranslation } from 'react-i18next';
import { type Locale, resolveLocale } from '@leeward/domain';

export const useLocale = (): Locale => resolveLocale(useTranslation().i18n.language);
