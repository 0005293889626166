import { initReactI18next } from 'react-i18next';
import { createInstance } from 'i18next';
import { DEFAULT_LOCALE } from '@leeward/domain';

// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false }
});
