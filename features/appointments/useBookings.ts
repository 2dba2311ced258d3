import { useQuery } from '@tanstack/react-query';
import { plusDays, startOfDay } from '@turnlark/rules/time';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import { useEffect } from 'react';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { loadStateOf, type LoadState } from '@/features/sync/loadState';
import { useDoneEntries } from '@/features/sync/useDoneEntries';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useShownLine } from '@/features/sync/useShownLine';
import { useServices } from '@/services/ServicesContext';

export type Booking = Entry & { appointmentAt: Instant };

interface Bookings {
  /** Every live booking, the day's finished ones, and any others that the device has. */
  known: Booking[];
  /** The live bookings come with the line, so they are there offline too. */
  live: LoadState;
  finished: LoadState;
}

function isBooking(entry: Entry): entry is Booking {
  return entry.appointmentAt !== null;
}

export function bookingsOn(bookings: Booking[], day: string, tz: string): Booking[] {
  const [start, end] = [startOfDay(day, tz), startOfDay(plusDays(day, 1), tz)];
  return bookings.filter(({ appointmentAt }) => appointmentAt >= start && appointmentAt < end);
}

/** Cancelled bookings stay on the grid, but do not make a day look busy. */
export function countKept(bookings: Booking[]): number {
  return bookings.filter(({ status }) => status !== 'cancelled').length;
}

/** The fetched day, overruled by the line's events and this device's pending edits. */
export function useBookings(day: string): Bookings {
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const { line, query: lineQuery } = useShownLine();
  const done = useDoneEntries().entries;
  const dayQuery = useQuery({
    queryKey: ['appointments', id, day],
    queryFn: () => api.call('listAppointments', { id, input: { day } }),
    enabled: useIsOnline(),
  });
  const { data, refetch } = dayQuery;
  const fetchedAt = data?.revision;
  const skippedTo = lineQuery.data?.skippedTo ?? 0;

  useEffect(() => {
    if (fetchedAt !== undefined && fetchedAt < skippedTo) void refetch();
  }, [day, fetchedAt, refetch, skippedTo]);

  const oldestFirst = [...(data?.entries ?? []), ...done, ...line.byId.values()];
  const byId = new Map(oldestFirst.filter(isBooking).map((entry) => [entry.id, entry]));
  return {
    known: [...byId.values()],
    live: loadStateOf(lineQuery),
    finished: loadStateOf(dayQuery),
  };
}
