import { isWelcome } from '../texts/outbox';
import { fillTemplate, placeholderValues } from '../texts/templates';
import type { Entry, EntryView } from '../types/entry';
import type { LineEvent } from '../types/line';
import type { Location } from '../types/location';
import type { Message } from '../types/message';
import type { Command, Outcome } from './commands';
import { decide } from './decide';
import { learnPace, type ServedSample } from './pace';
import { quoteMinutes } from './quotes';
import { noChanges, type Changes, type Occasion } from './state';
import type { Tally } from './tally';

export interface Change<Row> {
  before: Row | undefined;
  after: Row;
}

/**
 * Commands that are stored together. The keeper of a line loads what they need, applies each,
 * settles the batch once it knows the positions, then stores `changes` and emits `events`.
 */
export class Batch {
  readonly location: Location;
  readonly storedTally: Tally;
  readonly changes: Changes;
  /** As they stand after the commands applied so far. */
  readonly entries = new Map<string, Entry>();
  readonly positions = new Map<string, number>();
  readonly optedOut = new Set<string>();
  private readonly messages = new Map<string, Message>();
  private readonly storedEntries = new Map<string, Entry>();
  private readonly storedMessages = new Map<string, Message>();
  private whole = false;

  constructor(location: Location, tally: Tally) {
    this.location = location;
    this.storedTally = tally;
    this.changes = noChanges(tally);
  }

  load({
    entries = [],
    messages = [],
    whole = false,
  }: {
    entries?: Iterable<Entry>;
    messages?: Iterable<Message>;
    whole?: boolean;
  }): void {
    for (const entry of entries) {
      this.storedEntries.set(entry.id, entry);
      if (!this.entries.has(entry.id)) this.entries.set(entry.id, entry);
    }
    for (const message of messages) {
      this.storedMessages.set(message.id, message);
      this.messages.set(message.id, message);
    }
    this.whole ||= whole;
  }

  /** A command that throws leaves the batch as it was. */
  apply(command: Command, occasion: Occasion): Outcome {
    const { location, entries, messages, positions, optedOut, whole } = this;
    const { changes, outcome } = decide(
      { location, tally: this.changes.tally, entries, messages, positions, optedOut, whole },
      command,
      occasion,
    );
    for (const entry of changes.entries.values()) this.putEntry(entry);
    for (const message of changes.messages.values()) this.putMessage(message);
    this.changes.tally = changes.tally;
    this.changes.audits = this.changes.audits.concat(changes.audits);
    this.changes.signatures.push(...changes.signatures);
    this.changes.unworded = this.changes.unworded.concat(changes.unworded);
    this.changes.purge = changes.purge;
    return outcome;
  }

  entryChanges(): Change<Entry>[] {
    return [...this.changes.entries.values()].map((after) => ({
      before: this.storedEntries.get(after.id),
      after,
    }));
  }

  messageChanges(): Change<Message>[] {
    return [...this.changes.messages.values()].map((after) => ({
      before: this.storedMessages.get(after.id),
      after,
    }));
  }

  /** The entries that were served or restored. If there are any, call `relearnPace`. */
  paceChanges(): Entry[] {
    return this.entryChanges().flatMap(({ before, after }) =>
      (before?.serviceMin ?? null) === (after.serviceMin ?? null) ? [] : [after],
    );
  }

  /** `otherSamples`: the latest served guests, apart from `paceChanges`. */
  relearnPace(otherSamples: ServedSample[]): void {
    this.changes.tally = {
      ...this.changes.tally,
      pace: learnPace([...otherSamples, ...this.paceChanges()]),
    };
  }

  /** The entries that `settle` will ask to view. */
  unsettledIds(): string[] {
    const texted = this.changes.unworded.flatMap((id) => this.messages.get(id)?.entryId ?? []);
    return [...this.newWalkIns().map((entry) => entry.id), ...texted];
  }

  /** Finishes what depends on positions and links: quotes, and the wording of texts. */
  settle(view: (entry: Entry) => EntryView): void {
    const { pace } = this.changes.tally;
    for (const entry of this.newWalkIns()) {
      const { position } = view(entry);
      if (position !== null)
        this.putEntry({ ...entry, quotedMin: quoteMinutes(position, pace, this.location) });
    }
    for (const id of this.changes.unworded) {
      const message = this.messages.get(id);
      const entry = message && this.entries.get(message.entryId);
      if (entry) this.word(message, entry, view(entry));
    }
  }

  /** The batch as events, numbered on from the stored revision. */
  events(storedRevision: number): LineEvent[] {
    const { purge, tally } = this.changes;
    if (purge) {
      const payload = {
        revision: storedRevision + 1,
        entries: [],
        pace: tally.pace,
        purgedThrough: purge.through,
      };
      return purge.tell ? [{ name: 'entry.updated', payload }] : [];
    }

    const byEvent = {
      'entry.created': [] as Entry[],
      'entry.updated': [] as Entry[],
      'entry.reordered': [] as Entry[],
    };
    for (const { before, after } of this.entryChanges()) {
      if (!before) byEvent['entry.created'].push(after);
      else if (before.sortKey !== after.sortKey && before.appointmentAt === after.appointmentAt)
        byEvent['entry.reordered'].push(after);
      else byEvent['entry.updated'].push(after);
    }

    const events: LineEvent[] = [];
    const nextRevision = (): number => storedRevision + events.length + 1;
    for (const name of ['entry.created', 'entry.updated', 'entry.reordered'] as const) {
      const entries = byEvent[name];
      if (entries.length > 0)
        events.push({
          name,
          payload: { revision: nextRevision(), entries, pace: tally.pace },
        });
    }
    // No device has yet read the thread of an entry that is only now created.
    const messages = [...this.changes.messages.values()].filter((message) =>
      this.storedEntries.has(message.entryId),
    );
    if (messages.length > 0)
      events.push({ name: 'message.updated', payload: { revision: nextRevision(), messages } });
    return events;
  }

  /** Imported guests were quoted nothing, and their waits would distort the learned range. */
  private newWalkIns(): Entry[] {
    return [...this.changes.entries.values()].filter(
      (entry) =>
        entry.kind === 'walkin' && entry.source !== 'import' && !this.storedEntries.has(entry.id),
    );
  }

  private word(message: Message, entry: Entry, view: EntryView): void {
    const values = placeholderValues(view, this.location, this.changes.tally.pace);
    const body = fillTemplate(message.body, values).trim();
    const status = body ? message.status : 'skipped';
    this.putMessage({ ...message, body, status });
    this.putEntry({
      ...entry,
      ...(isWelcome(message) && { toldPosition: view.position }),
      ...(entry.lastMessageId === message.id && { lastMessageStatus: status }),
    });
  }

  private putEntry(entry: Entry): void {
    this.entries.set(entry.id, entry);
    this.changes.entries.set(entry.id, entry);
  }

  private putMessage(message: Message): void {
    this.messages.set(message.id, message);
    this.changes.messages.set(message.id, message);
  }
}
