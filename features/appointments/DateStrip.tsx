import { DAY_MS, plusDays } from '@turnlark/rules/time';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowLeftSLine from 'react-native-remix-icon/src/icons/ArrowLeftSLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { themedStyles } from '@/theme/themedStyles';
import { bookingsOn, countKept, type Booking } from './useBookings';

interface Props {
  day: string;
  today: string;
  bookings: Booking[];
  onChange: (day: string) => void;
}

/** Weeks are counted from today, so that the strip opens on the days that can be booked. */
function weekAround(day: string, today: string): string[] {
  const weeks = Math.floor((Date.parse(day) - Date.parse(today)) / DAY_MS / daysInWeek);
  return Array.from({ length: daysInWeek }, (_, index) =>
    plusDays(today, weeks * daysInWeek + index),
  );
}

export function DateStrip({ day, today, bookings, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('appointments');
  const { tz } = useCurrentLocation();
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="heading" color="brand" style={styles.month}>
          {t('day.month', { date: new Date(day) })}
        </AppText>
        <Button
          variant="plain"
          label={t('today')}
          onPress={() => onChange(today)}
          style={styles.toToday}
        />
        <IconButton
          variant="plain"
          icon={ArrowLeftSLine}
          label={t('previousWeek')}
          onPress={() => onChange(plusDays(day, -daysInWeek))}
        />
        <IconButton
          variant="plain"
          icon={ArrowRightSLine}
          label={t('nextWeek')}
          onPress={() => onChange(plusDays(day, daysInWeek))}
        />
      </View>
      <View role="tablist" aria-label={t('days')} style={styles.week}>
        {weekAround(day, today).map((each) => {
          const date = new Date(each);
          const count = countKept(bookingsOn(bookings, each, tz));
          const isShown = each === day;
          const name = t('day.full', { date });
          return (
            <Touchable
              key={each}
              role="tab"
              aria-selected={isShown}
              aria-label={count > 0 ? [name, t('count', { count })].join(', ') : name}
              onPress={() => onChange(each)}
              style={[styles.day, each === today && styles.today, isShown && styles.brand]}
            >
              <AppText
                variant="meta"
                color={isShown ? 'onBrand' : 'textMuted'}
                maxFontSizeMultiplier={1.4}
              >
                {t('day.weekday', { date })}
              </AppText>
              <AppText
                variant="heading"
                color={isShown ? 'onBrand' : 'text'}
                maxFontSizeMultiplier={1.4}
              >
                {t('day.number', { date })}
              </AppText>
              <View style={[styles.dot, count > 0 && (isShown ? styles.onBrand : styles.brand)]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space, tones }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  month: { flex: 1 },
  toToday: { paddingHorizontal: space.sm },
  // On the narrowest phones the days spill evenly into the gutters, to stay large enough to tap.
  week: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  day: {
    flex: 1,
    minWidth: size.target,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.row,
  },
  today: { backgroundColor: tones.brand.tint },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: radius.pill },
  brand: { backgroundColor: colors.brand },
  onBrand: { backgroundColor: colors.onBrand },
}));
