import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import { Button } from '@/components/ui/Button';
import { suggestTime } from '@/features/guest/suggestTime';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServerNow } from '@/features/sync/useServerNow';
import { themedStyles } from '@/theme/themedStyles';
import { startBooking } from './startBooking';

/** Books on the day that is shown, unless that is over. */
export function BookButton({ day }: { day: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('appointments');
  const soonest = suggestTime(useServerNow(), useCurrentLocation().tz);
  const onDay = day + soonest.slice(day.length);
  return (
    <Button
      icon={AddLine}
      label={t('book')}
      onPress={() => startBooking(onDay > soonest ? onDay : soonest)}
      style={styles.floating}
    />
  );
}

const useStyles = themedStyles(({ radius, shadow, space }) => ({
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
}));
