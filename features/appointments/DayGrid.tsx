import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useEngine } from '@/features/sync/EngineContext';
import { useLine } from '@/features/sync/useLine';
import { themedStyles } from '@/theme/themedStyles';
import { BookingBlock } from './BookingBlock';
import { placeBookings, slotsOf } from './dayLayout';
import { HourLabels, NowLine, SlotRows } from './GridMarks';
import type { Booking } from './useBookings';
import { useGridScale } from './useGridScale';

/** Kept clear of bookings: for the now-line's dot, and to tap a slot that is taken. */
const MARGIN = { left: 12, right: 28 };
const EMPTY_DAY_OPENS_AT = '09:00';
const SLOTS_ABOVE_FOCUS = 2;

interface Props {
  day: string;
  isToday: boolean;
  bookings: Booking[];
  openId: string | undefined;
  onOpen: (id: string) => void;
}

/** One local day, hour by hour. It opens at the present, or else at the first booking. */
export function DayGrid({ day, isToday, bookings, openId, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('appointments');
  const { tz } = useCurrentLocation();
  const { clock } = useEngine();
  const { pendingIds } = useLine();
  const scale = useGridScale(day);
  const scroller = useRef<ScrollView>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const slots = slotsOf(day, tz);
  const placed = placeBookings(bookings);
  const margins = MARGIN.left + MARGIN.right;
  const room = viewWidth - margins;
  // Two always fit, even on the narrowest phone.
  const minWidth = Math.min(scale.minColumnWidth, room / 2);
  const mostColumns = placed.reduce((most, { columns }) => Math.max(most, columns), 0);
  const gridWidth = Math.max(viewWidth, mostColumns * minWidth + margins);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser gives a hidden tab no size.
    if (layout.width === 0) return;
    setViewWidth(layout.width);
    if (viewWidth > 0) return;
    const morning = slots.find(({ wall }) => wall.endsWith(EMPTY_DAY_OPENS_AT));
    const focus = isToday ? clock.now() : (placed[0]?.booking.appointmentAt ?? morning?.at);
    const y = focus ? scale.topOf(focus) - SLOTS_ABOVE_FOCUS * scale.slotHeight : 0;
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label={t('day.full', { date: new Date(day) })}
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <HourLabels slots={slots} scale={scale} tz={tz} />
      <ScrollView horizontal bounces={false} onLayout={measure} style={styles.columns}>
        {/* One slot longer than the day, for a booking just before midnight. */}
        <View style={{ width: gridWidth, paddingBottom: scale.slotHeight }}>
          <SlotRows slots={slots} scale={scale} tz={tz} />
          {isToday && <NowLine scale={scale} tz={tz} />}
          {viewWidth > 0 &&
            placed.map(({ booking, column, columns }) => {
              const width = Math.max(minWidth, room / columns);
              return (
                <BookingBlock
                  key={booking.id}
                  booking={booking}
                  tz={tz}
                  top={scale.topOf(booking.appointmentAt)}
                  left={MARGIN.left + column * width}
                  width={width}
                  height={scale.slotHeight}
                  isPending={pendingIds.has(booking.id)}
                  isOpen={booking.id === openId}
                  onOpen={onOpen}
                />
              );
            })}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  scroller: { flex: 1, borderTopWidth: 1, borderTopColor: colors.divider },
  content: { flexDirection: 'row', paddingTop: space.lg, paddingBottom: 2 * space.xxl },
  columns: { flex: 1 },
}));
