import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '@/components/layout/FormPage';
import { Notice } from '@/components/ui/Notice';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { wordProblem } from '@/i18n/wordProblem';
import type { ImportFlow } from './useImport';

interface Props {
  flow: ImportFlow;
  action: ReactNode;
  children: ReactNode;
}

/** A failure shows beside the main button, where it is in view however long the page is. */
export function StepPage({ flow: { problem }, action, children }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const location = useCurrentLocation();
  return (
    <FormPage
      back
      title={t('title')}
      subtitle={location.name}
      footer={
        <>
          {problem && <Notice message={wordProblem(problem)} />}
          {action}
        </>
      }
    >
      {children}
    </FormPage>
  );
}
