import { workbookProblem, type ExportChoice } from '@turnlark/rules/schemas/exports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import Download2Line from 'react-native-remix-icon/src/icons/Download2Line';
import ShareLine from 'react-native-remix-icon/src/icons/ShareLine';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { wordProblem } from '@/i18n/wordProblem';
import { useExport } from './useExport';

interface Props {
  choice: ExportChoice;
  /** Undefined until they have been counted. */
  guests?: number;
}

export function ExportActions({ choice, guests }: Props): ReactElement {
  const { t } = useTranslation('exporting');
  const { start, isRunning, receivedBytes, problem: failure, downloaded } = useExport(choice);
  const tooLong =
    choice.type === 'guests' && choice.format === 'xlsx' ? workbookProblem(guests ?? 0) : undefined;
  const problem = tooLong ?? failure;
  const progress =
    receivedBytes > 0 ? t('receiving', { megabytes: receivedBytes / 1_000_000 }) : t('building');

  return (
    <>
      {guests === 0 && <Notice tone="info" message={t('empty')} />}
      {problem && <Notice message={wordProblem(problem)} />}
      {downloaded && (
        <Notice
          tone="success"
          icon={CheckboxCircleLine}
          message={t('downloaded', { name: downloaded.name })}
        />
      )}
      {downloaded?.share && (
        <Button variant="tinted" icon={ShareLine} label={t('share')} onPress={downloaded.share} />
      )}
      <OnlineButton
        icon={Download2Line}
        label={isRunning ? progress : t('export')}
        busy={isRunning}
        disabled={tooLong !== undefined}
        onPress={start}
      />
    </>
  );
}
