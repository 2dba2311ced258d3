import { localDay } from '../time';
import type { Instant } from '../types/entry';
import type { Pace } from '../types/line';
import { STARTING_PACE } from './quotes';

/** A line's running totals, kept so that no everyday change has to read the whole line. */
export interface Tally {
  ranked: number;
  live: number;
  /** The sort key of the latest walk-in. */
  lastJoinKey: number;
  /** No ranked entry without priority has a greater sort key. */
  backKey: number;
  tickets: {
    day: string;
    last: number;
    restartedAt: Instant | null;
    /** Runs of numbers, first to last, that were live when the count restarted. */
    held: [number, number][];
  };
  /** Time with someone waiting since a guest last left for service: `minutes`, plus from `since`. */
  busy: { minutes: number; since: Instant | null };
  texts: { day: string; all: number; foreign: number };
  pace: Pace;
  /** Getting-close texts wait until then, for the rest of a device's queued edits. */
  closeCheckAt?: Instant;
  /** How far a running purge has come, and since when devices have not been told. */
  untoldPurge?: { through: Instant; since: Instant };
}

export function emptyTally(now: Instant, tz: string): Tally {
  const day = localDay(now, tz);
  return {
    ranked: 0,
    live: 0,
    lastJoinKey: 0,
    backKey: 0,
    tickets: { day, last: 0, restartedAt: null, held: [] },
    busy: { minutes: 0, since: null },
    texts: { day, all: 0, foreign: 0 },
    pace: STARTING_PACE,
  };
}
