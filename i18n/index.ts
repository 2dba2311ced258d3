import './polyfills';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { localeFor } from './languages';
import { english } from './locales/en';

/** Starts in English, which is always at hand. `speak` brings in another language. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: english },
  lng: localeFor('en', getLocales()),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
