import { initReactI18next } from 'react-i18next';
import { createInstance } from 'i18next';
import { DEFAULT_LOCALE } from '@leeward/domain';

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

// Hermes has no Intl.PluralRules, so i18next uses "one" and "other". A language with more forms needs a polyfill.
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
