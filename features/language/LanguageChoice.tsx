import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/ChipRow';
import { showToast } from '@/components/ui/showToast';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { wordProblem } from '@/i18n/wordProblem';
import { chooseLanguage } from './savedLanguage';

/** A chip for each language. This device remembers the choice. */
export function LanguageChoice(): ReactElement {
  const { t, i18n } = useTranslation();

  function choose(language: Language): void {
    chooseLanguage(language).catch(() =>
      showToast({ tone: 'danger', message: wordProblem({ code: 'unreachable' }) }),
    );
  }

  return (
    <ChipRow
      kind="radio"
      label={t('language')}
      options={LANGUAGES}
      value={i18n.resolvedLanguage as Language}
      onChange={choose}
    />
  );
}
