import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { localDay, resolveTime } from '../time';
import type { AuditAction, AuditEvent, Entry, Instant } from '../types/entry';
import type { Location } from '../types/location';
import type { Message } from '../types/message';
import { isLive, isRanked } from './order';
import { noChanges, WholeLineNeeded, type Changes, type LineState, type Occasion } from './state';
import type { Tally } from './tally';

/** One command's view of a line: the state it was given, under the changes it has made so far. */
export class Draft {
  readonly state: LineState;
  readonly occasion: Occasion;
  readonly changes: Changes;
  /** When the command happened, which for a queued edit is before `occasion.now`. */
  at: Instant;
  /** When the command says it was made. Only one that came through a queue says so. */
  madeAt: Instant | null = null;

  constructor(state: LineState, occasion: Occasion) {
    this.state = state;
    this.occasion = occasion;
    this.changes = noChanges({ ...state.tally });
    this.at = occasion.now;
  }

  get location(): Location {
    return this.state.location;
  }

  /** A shallow copy: replace its parts, never edit inside them. */
  get tally(): Tally {
    return this.changes.tally;
  }

  get today(): string {
    return localDay(this.occasion.now, this.location.tz);
  }

  /** Dates the command when it was made: never in the future, nor before what it follows. */
  backdate(madeAt: string | undefined, ...follows: (Instant | null)[]): void {
    let at = madeAt && resolveTime(madeAt, this.location.tz);
    if (!at) return;
    this.madeAt = at;
    for (const earlier of follows) if (earlier && earlier > at) at = earlier;
    if (at < this.at) this.at = at;
  }

  find(id: string): Entry | undefined {
    return this.changes.entries.get(id) ?? this.state.entries.get(id);
  }

  entry(id: string): Entry {
    const entry = this.find(id);
    if (entry?.locationId !== this.location.id) throw new Refusal('missing', 'entryNotFound');
    return entry;
  }

  message(id: string): Message | undefined {
    return this.changes.messages.get(id) ?? this.state.messages.get(id);
  }

  hasOptedOut(phone: string | null): boolean {
    return phone !== null && this.state.optedOut.has(phone);
  }

  /** The live entries that happen to be loaded. */
  loadedLive(): Entry[] {
    const { state, changes } = this;
    const entries =
      changes.entries.size === 0 ? state.entries : new Map([...state.entries, ...changes.entries]);
    return [...entries.values()].filter(
      (entry) => isLive(entry) && entry.locationId === this.location.id,
    );
  }

  allLive(): Entry[] {
    if (!this.state.whole && this.state.tally.live > 0) throw new WholeLineNeeded();
    return this.loadedLive();
  }

  /** Call before making an entry live. */
  requireRoom(): void {
    if (this.location.archivedAt) throw new Refusal('conflict', 'locationArchived');
    const max = LIMITS.liveEntries;
    if (this.tally.live >= max) throw new Refusal('overLimit', 'lineAtLimit', { values: { max } });
  }

  put(entry: Entry): Entry {
    const before = this.find(entry.id);
    const gained = (counts: (counted: Entry) => boolean): number =>
      Number(counts(entry)) - Number(before !== undefined && counts(before));
    this.tally.ranked += gained(isRanked);
    this.tally.live += gained(isLive);
    if (this.tally.ranked === 0) this.tally.backKey = 0;
    if (isRanked(entry) && !entry.priority)
      this.tally.backKey = Math.max(this.tally.backKey, entry.sortKey);
    this.changes.entries.set(entry.id, entry);
    return entry;
  }

  update(id: string, patch: Partial<Entry>): Entry {
    return this.put({ ...this.entry(id), ...patch });
  }

  audit(
    entryId: string | null,
    action: AuditAction,
    detail: AuditEvent['detail'] = null,
    actor = this.occasion.actor,
  ): void {
    this.changes.audits.push({
      id: this.occasion.newId(),
      locationId: this.location.id,
      entryId,
      actor,
      action,
      detail,
      at: this.at,
    });
  }
}
