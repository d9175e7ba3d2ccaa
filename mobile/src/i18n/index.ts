// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first supported language of the phone's preference list, or English. */
export function selectLanguage(languageCodes: (string | null)[]): 'en' | 'hi' {
  return languageCodes.find((code) => code === 'en' || code === 'hi') ?? 'en';
}

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, hi: { translation: hi } },
  initAsync: false,
  // React Native renders text, not HTML, so interpolated values need no escaping.
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
