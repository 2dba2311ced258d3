import { englishProblems } from '@turnlark/rules/locales/en';
import { spanishProblems } from '@turnlark/rules/locales/es';
import type { Problem } from '@turnlark/rules/refusal';
import { createInstance } from 'i18next';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishProblems }, es: { translation: spanishProblems } },
  initAsync: false,
  showSupportNotice: false,
  // JSON and the page renderer each do their own escaping.
  interpolation: { escapeValue: false },
});

/** The API always answers in English. Only guest pages name a language. */
export function wordProblem({ code, values }: Problem, language = 'en'): string {
  return i18n.t(code, { lng: language, replace: values });
}
