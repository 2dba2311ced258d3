import type { AuditEvent, Entry, Instant } from '../types/entry';
import type { Location } from '../types/location';
import type { Message } from '../types/message';
import type { Signature } from '../waiver';
import type { Tally } from './tally';

/** A line, or as much of it as `needsOf` a command asks for. */
export interface LineState {
  location: Location;
  tally: Tally;
  entries: ReadonlyMap<string, Entry>;
  messages: ReadonlyMap<string, Message>;
  /** The stored positions that were asked for. Not needed with the whole line. */
  positions: ReadonlyMap<string, number>;
  /** Those of the numbers asked about that have replied STOP. */
  optedOut: ReadonlySet<string>;
  /** Whether `entries` holds every live entry. */
  whole: boolean;
}

/** What a rule would otherwise have to fetch from the outside world. */
export interface Occasion {
  now: Instant;
  actor: string;
  newId: () => string;
  newSecret: () => string;
}

export interface SignatureRecord {
  entryId: string;
  waiverText: string;
  signature: Signature;
}

export interface Changes {
  tally: Tally;
  /** New and changed ones, whole. */
  entries: Map<string, Entry>;
  messages: Map<string, Message>;
  audits: AuditEvent[];
  /** Stored with the rest, and in no event. */
  signatures: SignatureRecord[];
  /** Texts whose body is still a template, until `settle` knows the positions. */
  unworded: string[];
  /** Set by a purge, whose entries are too many to go out in events. */
  purge?: { through: Instant; tell: boolean };
}

/** Thrown when a rule finds it needs every live entry. Load them and decide again. */
export class WholeLineNeeded extends Error {}

export function noChanges(tally: Tally): Changes {
  return {
    tally,
    entries: new Map(),
    messages: new Map(),
    audits: [],
    signatures: [],
    unworded: [],
  };
}
