import { LIMITS } from '@turnlark/rules/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FolderOpenLine from 'react-native-remix-icon/src/icons/FolderOpenLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { ExampleSheet } from './ExampleSheet';
import { SavingHelp } from './SavingHelp';
import { StepHeading } from './StepHeading';
import { StepPage } from './StepPage';
import type { ImportFlow } from './useImport';

export function FileStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation('importing', { keyPrefix: 'file' });
  return (
    <StepPage
      flow={flow}
      action={
        <OnlineButton
          icon={FolderOpenLine}
          label={t(flow.isBusy ? 'reading' : 'choose')}
          busy={flow.isBusy}
          onPress={flow.chooseFile}
        />
      }
    >
      <StepHeading step="file" />
      <Card title={t('shape')}>
        <ExampleSheet />
        <AppText variant="small" color="textSecondary">
          {t('shapeHelp')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('limits', { rows: LIMITS.importRows, megabytes: LIMITS.importBytes / 1_000_000 })}
        </AppText>
      </Card>
      <SavingHelp />
    </StepPage>
  );
}
