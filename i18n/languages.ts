import type { Locale } from 'expo-localization';

/** Each by its own name, so that it can be found from any other. */
export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;
export type Language = (typeof LANGUAGES)[number]['value'];

type DeviceLocales = Pick<Locale, 'languageCode' | 'languageTag' | 'regionCode'>[];

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some(({ value }) => value === code);
}

/** The one that was chosen, or else the first of the device's that the app speaks. */
export function preferredLanguage(chosen: string | null, device: DeviceLocales): Language {
  return [chosen, ...device.map(({ languageCode }) => languageCode)].find(isLanguage) ?? 'en';
}

/** Keeps the device's region, which decides how dates and numbers are written. */
export function localeFor(language: Language, device: DeviceLocales): string {
  const own = device.find(({ languageCode }) => languageCode === language);
  if (own && own.languageTag !== language) return own.languageTag;
  return [language, device[0]?.regionCode].filter(Boolean).join('-');
}
