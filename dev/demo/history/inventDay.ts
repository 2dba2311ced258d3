import { plusMinutes, startOfDay } from '@turnlark/rules/time';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import type { MessageStatus } from '@turnlark/rules/types/message';
import { diceFor, type Dice } from './dice';
import type { Rush, Trade } from './trade';

const FIRST_NAMES =
  'Aaliyah Andrés Bea Caleb Dana Emeka Farah Gus Hana Imani Jonas Keiko Liam Maya Nikhil Olive Paulo Rosa Theo Uma Wen Zoë'.split(
    ' ',
  );
const LAST_NAMES =
  'Abbott Brennan Castillo Dubois Eze Fischer Gupta Huang Ivanov Jensen Kowalski López Müller Novak O’Neill Park Rossi Sato Turner'.split(
    ' ',
  );
/** None of today's demo guests has a number in these. */
const AREA_CODES = [212, 215, 267, 302, 412, 434, 540, 609, 610, 717, 757, 804];
const PEOPLE = [...Array(AREA_CODES.length * 100).keys()];
const SOURCES = [
  'staff',
  'staff',
  'staff',
  'qr',
  'qr',
  'qr',
  'qr',
  'qr',
  'link',
  'link',
  'kiosk',
] as const;
const SHORTEST_WAIT_MIN = 4;

export interface PastVisit extends Pick<
  Entry,
  'name' | 'partySize' | 'source' | 'fields' | 'ticket'
> {
  phone: string;
  status: 'served' | 'cancelled' | 'no_show';
  quotedMin: number;
  joinedAt: Instant;
  notifiedAt: Instant | null;
  confirmedAt: Instant | null;
  endedAt: Instant;
  /** What became of each text to this guest. */
  delivery: MessageStatus;
}

function person(serial: number): Pick<PastVisit, 'name' | 'phone'> {
  const dice = diceFor(`person ${serial}`);
  return {
    name: `${dice.pick(FIRST_NAMES)} ${dice.pick(LAST_NAMES)}`,
    phone: `+1${AREA_CODES[Math.floor(serial / 100)]}5550${100 + (serial % 100)}`,
  };
}

/** The longer the wait, the more give up. */
function ending(dice: Dice, waitMin: number): PastVisit['status'] {
  if (dice.chance(0.02 + waitMin / 350)) return 'cancelled';
  return dice.chance(0.04) ? 'no_show' : 'served';
}

function deliveryOf(dice: Dice): MessageStatus {
  if (dice.chance(0.025)) return 'failed';
  return dice.chance(0.015) ? 'sent' : 'delivered';
}

function inventVisit(
  dice: Dice,
  midnight: Instant,
  rush: Rush,
  busyness: number,
): Omit<PastVisit, 'fields' | 'ticket'> {
  const fromPeak = dice.between(0, 1) - dice.between(0, 1);
  const joinedAt = plusMinutes(midnight, (rush.peakHour + fromPeak * rush.spreadHours) * 60);
  const quotedMin = Math.round(
    SHORTEST_WAIT_MIN + rush.peakWaitMin * busyness * (1 - Math.abs(fromPeak)),
  );
  const waitMin = quotedMin * dice.between(0.6, 1.2);
  const status = ending(dice, waitMin);
  const delivery = deliveryOf(dice);
  const notifiedAt = status === 'cancelled' ? null : plusMinutes(joinedAt, waitMin - 2);
  const confirms = status === 'served' && delivery === 'delivered' && dice.chance(0.55);
  const stayMin = { served: waitMin, cancelled: waitMin * 0.7, no_show: waitMin + 15 }[status];
  return {
    ...person(dice.pick(PEOPLE)),
    partySize: dice.pick([1, 2, 2, 2, 2, 2, 3, 3, 4, 4, 5, 6]),
    source: dice.pick(SOURCES),
    status,
    quotedMin,
    joinedAt,
    notifiedAt,
    confirmedAt: confirms ? plusMinutes(joinedAt, waitMin - 1) : null,
    endedAt: plusMinutes(joinedAt, stayMin),
    delivery,
  };
}

/** A whole day's visits, the same each time. */
export function inventDay(trade: Trade, day: string, tz: string): PastVisit[] {
  const dice = diceFor(`${trade.locationId} ${day}`);
  const midnight = startOfDay(day, tz);
  return trade.rushes
    .flatMap((rush) => {
      const busyness = (rush.week[new Date(day).getUTCDay()] ?? 1) * dice.between(0.85, 1.15);
      return Array.from({ length: Math.round(rush.parties * busyness) }, () =>
        inventVisit(dice, midnight, rush, busyness),
      );
    })
    .sort((a, b) => a.joinedAt.localeCompare(b.joinedAt))
    .map((visit, index) => ({ ...visit, ticket: index + 1, fields: trade.answers(dice) }));
}
