import type { KioskPlace } from '@turnlark/rules/routes/kiosk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { wordDuration } from '@/features/guest/wordDuration';
import { themedStyles } from '@/theme/themedStyles';
import { Announcement } from './Announcement';
import { useCountdown } from './useCountdown';

const SHOWN_FOR_S = 15;
const FIGURES = ['ticket', 'position'] as const;

export function Thanks({ place, onDone }: { place: KioskPlace; onDone: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('kiosk', { keyPrefix: 'thanks' });
  const { secondsLeft } = useCountdown(SHOWN_FOR_S, onDone);
  const details = place.position !== null && (
    <>
      <View style={styles.figures}>
        {FIGURES.map((figure) => (
          <Card key={figure} role="group" aria-label={t(figure)} style={styles.figure}>
            <AppText variant="label" color="textMuted">
              {t(figure)}
            </AppText>
            <AppText variant="display" color="brand" style={styles.number}>
              {place[figure]}
            </AppText>
          </Card>
        ))}
      </View>
      {place.range && (
        <AppText variant="title" centered>
          {t('wait', {
            from: wordDuration(place.range.fromMin),
            to: wordDuration(place.range.toMin),
          })}
        </AppText>
      )}
    </>
  );
  return (
    <Announcement
      icon={CheckLine}
      tone="success"
      title={t('title')}
      message={t('lead')}
      details={details}
    >
      <Button label={t('done')} onPress={onDone} />
      <AppText variant="caption" color="textMuted" centered>
        {t('clears', { count: secondsLeft })}
      </AppText>
    </Announcement>
  );
}

const useStyles = themedStyles(({ space }) => ({
  figures: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, minWidth: '45%', alignItems: 'center', gap: 0 },
  number: { fontSize: 56, lineHeight: 68 },
}));
