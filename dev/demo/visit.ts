import type { EntryAction, EntrySource, FieldAnswers } from '@turnlark/rules/types/entry';
import type { Signature } from '@turnlark/rules/waiver';
import type { DemoLocation } from './locations';

/** Something staff did, or a text from the guest. */
export type VisitStep = { minutesAgo: number } & ({ action: EntryAction } | { reply: string });

/** One party's story, timed from now so that it can be played at any hour. */
export interface Visit {
  location: DemoLocation;
  /** Unique among the demo's visits. */
  name: string;
  phone?: string;
  partySize: number;
  notes?: string;
  fields?: FieldAnswers;
  signature?: Signature;
  source: EntrySource;
  /** For a booking, when it was made. */
  joinedMinutesAgo: number;
  /** Rounded up to a quarter of an hour. */
  bookedInMinutes?: number;
  steps?: VisitStep[];
}

export function visitsAt(location: DemoLocation, visits: Omit<Visit, 'location'>[]): Visit[] {
  return visits.map((visit) => ({ ...visit, location }));
}
