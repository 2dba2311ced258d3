import type { Entry, EntryView, Instant } from './entry';
import type { Skip } from './line';

export interface BulkAnswer {
  revision: number;
  done: number;
  skipped: number;
  skips: Skip[];
}

export interface DrawAnswer {
  /** In the order drawn. Fewer than asked for if the pool was smaller. */
  entries: EntryView[];
  poolSize: number;
}

export interface PastDraw {
  id: string;
  at: Instant;
  actor: string;
  seed: string;
  count: number;
  maxPartySize: number | null;
  poolSize: number;
  winners: Pick<Entry, 'id' | 'name' | 'ticket' | 'partySize' | 'status'>[];
}

/** The details last given with a phone. */
export interface Prefill extends Pick<Entry, 'name' | 'fields' | 'partySize' | 'channel'> {
  /** A visit counts once the guest was served. */
  visitCount: number;
  lastVisitAt: Instant | null;
}
