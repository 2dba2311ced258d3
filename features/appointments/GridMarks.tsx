import { formatInZone } from '@turnlark/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useServerNow } from '@/features/sync/useServerNow';
import { themedStyles } from '@/theme/themedStyles';
import type { Slot } from './dayLayout';
import { startBooking } from './startBooking';
import type { GridScale } from './useGridScale';

interface Props {
  slots: Slot[];
  scale: GridScale;
  tz: string;
}

function isOnTheHour({ wall }: Slot): boolean {
  return wall.endsWith(':00');
}

export function HourLabels({ slots, scale, tz }: Props): ReactElement {
  const styles = useStyles();
  const { language } = useTranslation().i18n;
  return (
    <View aria-hidden style={{ width: scale.hoursWidth }}>
      {slots.filter(isOnTheHour).map(({ at }) => (
        <AppText
          key={at}
          variant="meta"
          color="textMuted"
          style={[styles.hour, { top: scale.topOf(at) }]}
        >
          {formatInZone(at, tz, 'time', language)}
        </AppText>
      ))}
    </View>
  );
}

/** The grid's rows. Those still to come book on a tap; a keyboard has the Book button. */
export function SlotRows({ slots, scale, tz }: Props): ReactElement[] {
  const now = useServerNow();
  return slots.map((slot) => (
    <SlotRow
      key={slot.at}
      slot={slot}
      tz={tz}
      height={scale.slotHeight}
      isBookable={slot.at > now && !slot.isRepeat}
    />
  ));
}

interface SlotRowProps {
  slot: Slot;
  tz: string;
  height: number;
  isBookable: boolean;
}

function SlotRow({ slot, tz, height, isBookable }: SlotRowProps): ReactElement {
  const styles = useStyles();
  const { t, i18n } = useTranslation('appointments');
  const rule = <View style={[styles.rule, !isOnTheHour(slot) && styles.faint]} />;
  if (!isBookable) return <View style={{ height }}>{rule}</View>;
  return (
    <Pressable
      role="button"
      tabIndex={-1}
      aria-label={t('bookAt', { time: formatInZone(slot.at, tz, 'time', i18n.language) })}
      onPress={() => startBooking(slot.wall)}
      style={({ pressed }) => [{ height }, pressed ? styles.pressed : styles.free]}
    >
      {rule}
    </Pressable>
  );
}

export function NowLine({ scale, tz }: Omit<Props, 'slots'>): ReactElement {
  const styles = useStyles();
  const { t, i18n } = useTranslation('appointments');
  const now = useServerNow();
  return (
    <View
      accessible
      role="img"
      aria-label={t('now', { time: formatInZone(now, tz, 'time', i18n.language) })}
      style={[styles.now, { top: scale.topOf(now) }]}
    >
      <View style={styles.nowDot} />
      <View style={styles.nowRule} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space, tones }) => ({
  hour: { position: 'absolute', right: space.sm, transform: [{ translateY: '-50%' }] },
  rule: { height: 1, backgroundColor: colors.divider },
  faint: { opacity: 0.4 },
  free: { backgroundColor: colors.surface },
  pressed: { backgroundColor: tones.brand.tint },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -5,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: tones.danger.ink },
  nowRule: { flex: 1, height: 2, backgroundColor: tones.danger.ink },
}));
