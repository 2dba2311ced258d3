import type { Batch } from '@turnlark/rules/line/Batch';
import type { Command, Outcome } from '@turnlark/rules/line/commands';
import type { Needs } from '@turnlark/rules/line/needs';
import type { RankKey } from '@turnlark/rules/line/order';
import type { EntryView } from '@turnlark/rules/types/entry';
import type { LineEvent, Pace } from '@turnlark/rules/types/line';
import type { Transaction } from 'sequelize';

export interface WriteRequest {
  locationId: string;
  command: Command;
  /** A member's email, or "guest" or "system". */
  actor: string;
  idempotencyKey?: string;
  /**
   * Stores something more in the command's transaction, after its changes. Such a command commits
   * alone, so a throw here undoes no one else's.
   */
  alongside?: (transaction: Transaction, outcome: Outcome) => Promise<void>;
}

export interface WriteResult extends Outcome {
  revision: number;
  entries: EntryView[];
}

/** The requests that one location has in one transaction. */
export interface Turn<Request extends WriteRequest = WriteRequest> {
  locationId: string;
  requests: Request[];
}

export interface LockedTurn extends Turn {
  batch: Batch;
  needs: Needs[];
  storedRevision: number;
}

export interface StoredRanks {
  /** How many of a locked line's stored entries rank ahead of each key, by its id. */
  countAhead(
    transaction: Transaction,
    turn: LockedTurn,
    keys: RankKey[],
  ): Promise<Map<string, number>>;
}

/** The one way to change a line. Resolves after commit, or rejects with a `Refusal`. */
export interface LineWriter {
  write(request: WriteRequest): Promise<WriteResult>;
}

/** An entry entering, leaving or moving within the ranked line. */
export interface RankShift {
  before: RankKey | null;
  after: RankKey | null;
}

/** What one transaction did. It took the line from `revision - events.length` to `revision`. */
export interface Commit {
  locationId: string;
  revision: number;
  events: LineEvent[];
  /** Empty when guests only joined at the back, which moves nobody. */
  shifts: RankShift[];
  pace: Pace;
  textsQueued: boolean;
}
