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

export const languages = ['en', 'hi'] as const;

export type Language = (typeof languages)[number];

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, hi: { translation: hi } },
  initAsync: false,
  // React Native renders text, not HTML, so interpolated values need no escaping.
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
