import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/themedStyles';
import type { Step } from './steps';

const STAGES = [1, 2, 3];
/** The date question shares a stage, so that the total never changes on the way. */
const STAGE_OF: Record<Step, number> = { file: 1, columns: 2, dates: 2, review: 3 };

export function StepHeading({ step }: { step: Step }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('importing');
  const current = STAGE_OF[step];
  return (
    <View style={styles.heading}>
      <View style={styles.bars}>
        {STAGES.map((stage) => (
          <View key={stage} style={[styles.bar, stage <= current && styles.reached]} />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t('stage', { current, total: STAGES.length })}
      </AppText>
      <AppText role="heading" aria-level={2} variant="title">
        {t(`${step}.title`)}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t(`${step}.help`)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  heading: { gap: space.xs },
  bars: { flexDirection: 'row', gap: space.xs, marginBottom: space.xs },
  bar: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.brand },
}));
