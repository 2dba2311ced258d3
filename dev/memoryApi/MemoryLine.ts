import { ANONYMIZED_MESSAGE } from '@turnlark/rules/line/anonymize';
import { Batch, type Change } from '@turnlark/rules/line/Batch';
import type { Command, Outcome } from '@turnlark/rules/line/commands';
import { compareRank, isRanked } from '@turnlark/rules/line/order';
import type { Occasion, SignatureRecord } from '@turnlark/rules/line/state';
import { emptyTally, type Tally } from '@turnlark/rules/line/tally';
import { Refusal } from '@turnlark/rules/refusal';
import { frontCheckFor } from '@turnlark/rules/texts/gettingClose';
import type {
  AuditEvent,
  Entry,
  EntryAnswer,
  EntryView,
  Instant,
} from '@turnlark/rules/types/entry';
import type { LineEvent } from '@turnlark/rules/types/line';
import type { Location } from '@turnlark/rules/types/location';
import type { Message } from '@turnlark/rules/types/message';
import { presentEntry } from '../../server/src/line/present';

/** What all lines have in common. */
interface Surroundings {
  publicUrl: string;
  optedOut: ReadonlySet<string>;
}

interface Written {
  outcome: Outcome;
  events: LineEvent[];
  entryChanges: Change<Entry>[];
}

/** One location's line, kept in maps. */
export class MemoryLine {
  location: Location;
  tally: Tally;
  revision = 0;
  readonly entries = new Map<string, Entry>();
  readonly messages = new Map<string, Message>();
  readonly signatures = new Map<string, SignatureRecord>();
  readonly audits: AuditEvent[] = [];
  private readonly surroundings: Surroundings;

  constructor(location: Location, now: Instant, surroundings: Surroundings) {
    this.location = location;
    this.tally = emptyTally(now, location.tz);
    this.surroundings = surroundings;
  }

  /** A refused command throws, and changes nothing. */
  apply(command: Command, occasion: Occasion): Written {
    const batch = new Batch(this.location, this.tally);
    batch.load({ entries: this.entries.values(), messages: this.messages.values(), whole: true });
    for (const phone of this.surroundings.optedOut) batch.optedOut.add(phone);

    const outcome = batch.apply(command, occasion);
    const frontCheck = frontCheckFor(batch, occasion.now);
    if (frontCheck) batch.apply(frontCheck, { ...occasion, actor: 'system' });
    const changed = new Set(batch.paceChanges());
    if (changed.size > 0)
      batch.relearnPace([...batch.entries.values()].filter((entry) => !changed.has(entry)));
    batch.settle(this.presenter(batch.entries));

    const events = batch.events(this.revision);
    this.revision += events.length;
    this.save(batch);
    return { outcome, events, entryChanges: batch.entryChanges() };
  }

  /** Gives the function that adds an entry's position and link. */
  presenter(entries = this.entries): (entry: Entry) => EntryView {
    const ranked = [...entries.values()].filter(isRanked).sort(compareRank);
    const positions = new Map(ranked.map(({ id }, index) => [id, index + 1]));
    return (entry) => presentEntry(this.surroundings, entry, positions.get(entry.id) ?? null);
  }

  entry(id: string): Entry {
    const entry = this.entries.get(id);
    if (!entry) throw new Refusal('missing', 'entryNotFound');
    return entry;
  }

  answer(id: string): EntryAnswer {
    return { revision: this.revision, ...this.presenter()(this.entry(id)) };
  }

  where(matches: (entry: Entry) => boolean): Entry[] {
    return [...this.entries.values()].filter(matches);
  }

  thread(id: string): Message[] {
    return [...this.messages.values()].filter(({ entryId }) => entryId === id);
  }

  private save({ changes }: Batch): void {
    this.tally = changes.tally;
    for (const [id, entry] of changes.entries) this.entries.set(id, entry);
    for (const [id, message] of changes.messages) this.messages.set(id, message);
    for (const record of changes.signatures) this.signatures.set(record.entryId, record);
    for (const audit of changes.audits) this.audits.push(audit);

    const isErased = (entryId: string): boolean =>
      changes.entries.get(entryId)?.anonymized ?? false;
    for (const entryId of this.signatures.keys())
      if (isErased(entryId)) this.signatures.delete(entryId);
    for (const [id, message] of this.messages) {
      if (!isErased(message.entryId)) continue;
      const status = message.status === 'queued' ? 'skipped' : message.status;
      this.messages.set(id, { ...message, ...ANONYMIZED_MESSAGE, status });
    }
  }
}
