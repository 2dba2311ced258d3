import type { Problem } from '../refusal';
import type { Entry, EntryView, Instant } from './entry';
import type { Message } from './message';

/** What the line has learned from the guests it served. */
export interface Pace {
  /** Null until enough guests were served; the location's default then applies. */
  minutesPerGuest: number | null;
  /** A quote times these gives its range. */
  low: number;
  high: number;
}

export interface LineView {
  revision: number;
  /** The server's clock, so that minutes waited do not depend on the device's. */
  now: Instant;
  pace: Pace;
  /** For `view=line` the ranked line in order; for `view=done` a page of history, newest first. */
  entries: EntryView[];
  serving: EntryView[];
  upcoming: EntryView[];
  /** Pass as `cursor` for the next page of history. */
  nextCursor: string | null;
}

export interface Skip extends Problem {
  entryId: string;
}

interface EntriesPayload {
  revision: number;
  entries: Entry[];
  pace: Pace;
  /**
   * A purge lists no entries. Its `entry.updated` says instead that all which had ended by this
   * time are anonymized, so drop or refetch them. It comes every few seconds, and at the end.
   */
  purgedThrough?: Instant;
}

/** Each event raises its location's revision by exactly one. */
export interface LineEventPayloads {
  'entry.created': EntriesPayload;
  'entry.updated': EntriesPayload;
  'entry.reordered': EntriesPayload;
  'message.updated': { revision: number; messages: Message[] };
}

export type LineEvent = {
  [Name in keyof LineEventPayloads]: { name: Name; payload: LineEventPayloads[Name] };
}[keyof LineEventPayloads];

export interface StaffAlert {
  title: string;
  body: string;
}

/** Everything a staff socket receives. */
export interface StaffEventPayloads extends LineEventPayloads {
  /** Sent on connecting and every few seconds, so that a lost last event is noticed. */
  heartbeat: { revision: number; now: Instant };
  'location.updated': { locationId: string };
  /** Guests are being turned away by `joinsPerAddress`. */
  'join.limited': { locationId: string };
  /** For this member, about any location they can reach. */
  'alert.raised': StaffAlert;
}
