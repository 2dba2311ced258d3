import { isUpcoming } from '@turnlark/rules/line/order';
import { formatInZone } from '@turnlark/rules/time';
import type { EntryStatus } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { guestName } from '@/features/guest/guestName';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import type { Booking } from './useBookings';

type Stage = EntryStatus | 'booked' | 'arrived';

/** A front desk reads the day as: expected, due, here, done or missed. */
const TONES: Record<Stage, Tone> = {
  booked: 'brand',
  waiting: 'warning',
  notified: 'warning',
  arrived: 'success',
  confirmed: 'success',
  serving: 'success',
  served: 'neutral',
  cancelled: 'danger',
  no_show: 'danger',
};

const GAP = 4;

function stageOf(booking: Booking): Stage {
  if (isUpcoming(booking)) return 'booked';
  return booking.status === 'waiting' && booking.arrivedAt ? 'arrived' : booking.status;
}

interface Props {
  booking: Booking;
  tz: string;
  top: number;
  left: number;
  width: number;
  height: number;
  isPending: boolean;
  isOpen: boolean;
  onOpen: (id: string) => void;
}

export function BookingBlock(props: Props): ReactElement {
  const { booking, tz, top, left, width, height, isPending, isOpen, onOpen } = props;
  const styles = useStyles();
  const { tones } = useTheme();
  const { t, i18n } = useTranslation('guest');
  const stage = stageOf(booking);
  const tone = TONES[stage];
  const name = guestName(booking);
  const time = formatInZone(booking.appointmentAt, tz, 'time', i18n.language);
  const status = t(`status.${stage}`);
  const party = t('party', { size: booking.partySize });
  return (
    <Touchable
      aria-label={[name, time, status, party, isPending && t('pending')].filter(Boolean).join(', ')}
      onPress={() => onOpen(booking.id)}
      style={[
        styles.block,
        { top: top + GAP / 2, left, width: width - GAP, height: height - GAP },
        { backgroundColor: tones[tone].tint, borderLeftColor: tones[tone].ink },
        isOpen && { boxShadow: `inset 0 0 0 2px ${tones[tone].ink}` },
      ]}
    >
      <View style={styles.row}>
        <AppText
          variant="label"
          numberOfLines={1}
          style={[styles.name, stage === 'cancelled' && styles.struck]}
        >
          {name}
        </AppText>
        {isPending && <Icon icon={RefreshLine} size={14} tone="warning" />}
        {booking.partySize > 1 && (
          <>
            <Icon icon={GroupLine} size={12} color="textSecondary" />
            <AppText variant="meta" color="textSecondary">
              {booking.partySize}
            </AppText>
          </>
        )}
      </View>
      <AppText variant="meta" tone={tone} numberOfLines={1}>
        {[status, time].join(' · ')}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  block: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderLeftWidth: 3,
    borderRadius: radius.chip,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
