import { isRanked, isUpcoming } from '@turnlark/rules/line/order';
import type { Entry, EntryStatus } from '@turnlark/rules/types/entry';
import type { Pace } from '@turnlark/rules/types/line';
import type { LocationSettings } from '@turnlark/rules/types/location';

/** What the public may know of a location. */
export type Venue = Pick<LocationSettings, 'name' | 'tz' | 'defaultServiceMin' | 'longTerm'>;

/** A spot in the order of a line, without who stands there. */
export type Spot = Pick<Entry, 'priority' | 'sortKey'>;

/** What a guest may see of their own entry. */
export interface OwnEntry extends Pick<
  Entry,
  'name' | 'partySize' | 'ticket' | 'appointmentAt' | 'extraTimeMin' | 'waiverPending'
> {
  stage: EntryStatus | 'upcoming';
  getsTexts: boolean;
  /** Null outside the ranked line. */
  spot: Spot | null;
}

export interface RoomState {
  /** The position takes every change up to this one into account. */
  revision: number;
  venue: Venue;
  pace: Pace;
  entry: OwnEntry;
  position: number | null;
}

export const OWN_ENTRY_SOURCES = [
  'name',
  'partySize',
  'ticket',
  'appointmentAt',
  'extraTimeMin',
  'waiverPending',
  'status',
  'joinedAt',
  'phone',
  'optedOut',
  'priority',
  'sortKey',
] as const;
export type OwnEntrySource = Pick<Entry, (typeof OWN_ENTRY_SOURCES)[number]>;

export function ownEntry(entry: OwnEntrySource): OwnEntry {
  return {
    name: entry.name,
    partySize: entry.partySize,
    ticket: entry.ticket,
    appointmentAt: entry.appointmentAt,
    extraTimeMin: entry.extraTimeMin,
    waiverPending: entry.waiverPending,
    stage: isUpcoming(entry) ? 'upcoming' : entry.status,
    getsTexts: entry.phone !== null && !entry.optedOut,
    spot: isRanked(entry) ? { priority: entry.priority, sortKey: entry.sortKey } : null,
  };
}
