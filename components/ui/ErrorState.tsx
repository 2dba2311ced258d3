import type { Problem } from '@turnlark/rules/refusal';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { wordProblem } from '@/i18n/wordProblem';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  problem: Problem;
  onRetry: () => void;
  children?: ReactNode;
}

export function ErrorState({ problem, onRetry, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={ErrorWarningLine} tone="danger" message={wordProblem(problem)}>
      <Button label={t('retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
