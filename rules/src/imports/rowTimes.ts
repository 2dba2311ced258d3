import { hasPassed } from '../line/bookings';
import { localDay, resolveTime } from '../time';
import type { Instant } from '../types/entry';
import type { ColumnTarget, ImportRow } from '../types/imports';
import type { DateReader, DayAndClock } from './DateReader';
import type { RowCells } from './RowCells';
import type { ImportSetting } from './setting';

export const JOINED: ColumnTarget[] = ['joinedAt', 'joinedTime'];
export const APPOINTMENT: ColumnTarget[] = ['appointmentAt', 'appointmentTime'];

export interface RowTimes extends Pick<ImportRow, 'joinedAt' | 'appointmentAt'> {
  /** The time that the file gives for this visit, the same whenever it is read. */
  writtenAt: Instant | null;
  /** As much as the file says of when they joined, which tells namesakes apart. */
  writtenJoin: string | null;
}

function readMoment(
  cells: RowCells,
  targets: ColumnTarget[],
  dates: DateReader,
  { tz, now }: ImportSetting,
): (DayAndClock & { at: Instant }) | null {
  const text = cells.value(...targets);
  if (!text) return null;
  const read = dates.read(text, cells.row);
  if ('code' in read) return cells.refuse(read, ...targets);
  const at = resolveTime(`${read.day ?? localDay(now, tz)}T${read.clock ?? '12:00'}`, tz);
  return at ? { ...read, at } : cells.refuse({ code: 'timeDoesNotExist' }, ...targets);
}

export function readTimes(
  cells: RowCells,
  dates: DateReader,
  setting: ImportSetting,
  ended: boolean,
): RowTimes {
  const { now } = setting;
  const joined = readMoment(cells, JOINED, dates, setting);
  const booked = readMoment(cells, APPOINTMENT, dates, setting);
  if (joined?.clock && joined.at > now) cells.refuse({ code: 'importJoinedLater' }, ...JOINED);
  if (joined && Date.parse(joined.at) < 0) cells.refuse({ code: 'importJoinedLongAgo' }, ...JOINED);
  const writtenAt = booked?.at ?? (joined?.day ? joined.at : null);
  const joinedAt = joined && (joined.at > now ? now : joined.at);
  const writtenJoin = joined && [joined.day, joined.clock].filter(Boolean).join(' ');
  const walkIn = { joinedAt, appointmentAt: null, writtenAt, writtenJoin };
  if (!booked) return walkIn;

  if (!booked.day || !booked.clock) cells.refuse({ code: 'importNeedsDayAndTime' }, ...APPOINTMENT);
  else if (hasPassed(booked.at, now)) {
    // A time that has gone cannot be booked, but a guest whose status shows they came can wait.
    if (ended || (joined && cells.value('status'))) return walkIn;
    cells.refuse({ code: 'bookingInPast' }, ...APPOINTMENT);
  }
  return { joinedAt: null, appointmentAt: booked.at, writtenAt, writtenJoin };
}
