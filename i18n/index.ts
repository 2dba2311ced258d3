import './polyfills';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './locales/en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: english },
  lng: getLocales()[0].languageTag,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
