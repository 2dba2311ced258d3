import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CalendarEventLine from 'react-native-remix-icon/src/icons/CalendarEventLine';
import { Page } from '@/components/layout/Page';
import { IconButton } from '@/components/ui/IconButton';
import { GuestPane } from '@/features/guest/GuestPane';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { useToday } from '@/features/guest/useToday';
import { useZoneNote } from '@/features/guest/useZoneNote';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { space } from '@/theme/tokens';
import { useIsShort } from '@/theme/useIsShort';
import { useIsWide } from '@/theme/useIsWide';
import { BookButton } from './BookButton';
import { DateStrip } from './DateStrip';
import { DayGrid } from './DayGrid';
import { DayNote } from './DayNote';
import { JumpSheet } from './JumpSheet';
import { bookingsOn, countKept, useBookings } from './useBookings';

export function AppointmentsScreen(): ReactElement {
  return <Calendar key={useCurrentLocation().id} today={useToday()} />;
}

function Calendar({ today }: { today: string }): ReactElement {
  const { t } = useTranslation('appointments');
  const { name, tz } = useCurrentLocation();
  const isShort = useIsShort();
  // On a phone's side the dates take the second column, and a guest opens on their own page.
  const isWide = useIsWide() && !isShort;
  // Null follows today, so a desk's screen that is left on turns over at midnight.
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  const [timesChosen, setTimesChosen] = useState(0);
  const [openId, setOpenId] = useState<string>();
  const [isJumping, setIsJumping] = useState(false);
  const day = chosenDay ?? today;
  const zoneNote = useZoneNote(day);
  const { known, live, finished } = useBookings(day);
  const bookings = bookingsOn(known, day, tz);
  const isPast = day < today;
  // A new grid scrolls to its place: when Today is pressed again, or a past day's bookings arrive.
  const gridKey = [day, timesChosen, isPast && finished.isLoading].join();

  function showDay(chosen: string): void {
    setChosenDay(chosen === today ? null : chosen);
    setTimesChosen((times) => times + 1);
  }

  function open(id: string): void {
    if (isWide) setOpenId(id);
    else router.navigate({ pathname: '/guests/[id]', params: { id } });
  }

  const dates = <DateStrip day={day} today={today} bookings={known} onChange={showDay} />;
  return (
    <Page
      title={t('title')}
      subtitle={[name, zoneNote].filter(Boolean).join(' · ')}
      actions={
        <IconButton icon={CalendarEventLine} label={t('jump')} onPress={() => setIsJumping(true)} />
      }
    >
      <View style={styles.panes}>
        {isShort && <View style={styles.datesBeside}>{dates}</View>}
        <View style={[styles.calendar, isWide && styles.calendarBeside]}>
          {!isShort && dates}
          {live.isLoading || live.error ? (
            <NotLoaded state={live} />
          ) : (
            <>
              <DayNote count={countKept(bookings)} isPast={isPast} finished={finished} />
              <DayGrid
                key={gridKey}
                day={day}
                isToday={day === today}
                bookings={bookings}
                openId={isWide ? openId : undefined}
                onOpen={open}
              />
            </>
          )}
          <BookButton day={day} />
        </View>
        {isWide && <GuestPane entryId={openId} icon={CalendarEventLine} prompt={t('choose')} />}
      </View>
      {isJumping && <JumpSheet day={day} onJump={showDay} onClose={() => setIsJumping(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.md },
  datesBeside: { width: 340 },
  calendar: { flex: 1 },
  calendarBeside: { flex: 1.25 },
});
