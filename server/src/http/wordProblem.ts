import { englishProblems } from '@turnlark/rules/locales/en';
import type { Problem } from '@turnlark/rules/refusal';
import { createInstance } from 'i18next';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishProblems } },
  initAsync: false,
  showSupportNotice: false,
  // JSON and the page renderer each do their own escaping.
  interpolation: { escapeValue: false },
});

export function wordProblem({ code, values }: Problem): string {
  return i18n.t(code, { replace: values });
}
