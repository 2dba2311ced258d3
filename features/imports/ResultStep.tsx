import type { ImportResult } from '@turnlark/rules/types/imports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { themedStyles } from '@/theme/themedStyles';
import { LocationNotes } from './LocationNotes';
import { ProblemRows } from './ProblemRows';
import { StepPage } from './StepPage';
import { Tally } from './Tally';
import type { StepProps } from './useImport';

export function ResultStep({
  flow,
  draft,
  result,
}: StepProps & { result: ImportResult }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('importing');
  const { added, problems } = result;
  return (
    <StepPage
      flow={flow}
      action={<Button label={t('result.open')} onPress={() => router.dismissTo('/')} />}
    >
      <View role="alert" style={styles.headline}>
        <IconTile icon={CheckboxCircleLine} tone={added > 0 ? 'success' : 'neutral'} size={64} />
        <AppText role="heading" aria-level={2} variant="title" centered>
          {t('result.title', { count: added })}
        </AppText>
      </View>
      <Tally isDone draft={draft} counts={{ ...result, ready: added }} />
      {added > 0 && <LocationNotes rows={draft.preview.rows} />}
      {problems.length > 0 && (
        <Card title={t('problems.title')}>
          <ProblemRows problems={problems} />
        </Card>
      )}
      <Button variant="tinted" label={t('file.another')} onPress={flow.chooseFile} />
    </StepPage>
  );
}

const useStyles = themedStyles(({ space }) => ({
  headline: { alignItems: 'center', gap: space.md, paddingTop: space.sm },
}));
