import { getLocales } from 'expo-localization';
import { i18n } from '.';
import { localeFor, type Language } from './languages';
import { setPageLanguage } from './setPageLanguage';
import { withMillions } from './withMillions';

let wanted: Language;

/** Switches the whole app. A browser fetches Spanish on first use, so this can fail offline. */
export async function speak(language: Language): Promise<void> {
  wanted = language;
  if (language === 'es') {
    const { spanish } = await import('./locales/es');
    for (const [namespace, wording] of Object.entries(spanish)) {
      i18n.addResourceBundle(language, namespace, withMillions(wording));
    }
  }
  if (wanted !== language) return;
  setPageLanguage(language);
  const locale = localeFor(language, getLocales());
  if (locale !== i18n.language) await i18n.changeLanguage(locale);
}
