import { checkAnswers, tightenedSince } from '../fields';
import { Refusal } from '../refusal';
import type { NewEntry } from '../schemas/entry';
import { queueWelcome } from '../texts/outbox';
import type { Entry, EntrySource, Instant } from '../types/entry';
import { admitIfDue, bookingSlot } from './bookings';
import type { Draft } from './Draft';
import { SORT_STEP } from './order';
import { sign } from './signing';
import { issueTicket } from './tickets';

type Place = Pick<Entry, 'kind' | 'sortKey'> & Partial<Entry>;
type Guest = Pick<Entry, 'id' | 'name' | 'phone' | 'partySize' | 'channel' | 'fields' | 'notes'>;

export function walkInAt(draft: Draft, joinedAt: Instant, sortKey: number): Place {
  draft.tally.lastJoinKey = Math.max(draft.tally.lastJoinKey, sortKey);
  return { kind: 'walkin', sortKey, joinedAt, ticket: issueTicket(draft) };
}

function walkInPlace(draft: Draft): Place {
  const { tally, at, occasion } = draft;
  const joinedKey = Date.parse(at) / 1000;
  // Guests who join in the same millisecond, or through a server whose clock lags, keep their turn.
  const sortKey =
    at < occasion.now ? joinedKey : Math.max(joinedKey, tally.lastJoinKey + SORT_STEP);
  return walkInAt(draft, at, sortKey);
}

export function putNewEntry(draft: Draft, guest: Guest, place: Place, source: EntrySource): void {
  const { id, name, phone, partySize, channel, fields, notes } = guest;
  const { kind, sortKey, ...standing } = place;
  draft.put({
    id,
    locationId: draft.location.id,
    kind,
    sortKey,
    source,
    name,
    phone,
    optedOut: draft.hasOptedOut(phone),
    partySize,
    channel,
    fields,
    waiverPending: draft.location.waiverText !== '',
    notes,
    guestToken: draft.occasion.newSecret(),
    status: 'waiting',
    ticket: null,
    priority: false,
    appointmentAt: null,
    dueAt: null,
    joinedAt: null,
    arrivedAt: null,
    notifiedAt: null,
    startedAt: null,
    servedAt: null,
    cancelledAt: null,
    extraTimeMin: 0,
    quotedMin: null,
    picked: false,
    waiverSignedAt: null,
    lastMessageStatus: null,
    unreadReplies: 0,
    closeSentAt: null,
    silent: false,
    reminded: false,
    followUpOff: false,
    anonymized: false,
    // Soon filled in. Adding a key to a copy of an entry is many times slower than changing one.
    lastMessageId: undefined,
    toldPosition: undefined,
    consentAt: undefined,
    ...standing,
  });
  draft.audit(id, kind === 'appointment' ? 'book' : 'add');
}

/** Returns the entry's id. Adding an id that the line already has changes nothing. */
export function add(draft: Draft, input: NewEntry, source: EntrySource): string {
  const id = input.id ?? draft.occasion.newId();
  const existing = draft.find(id);
  if (existing?.locationId === draft.location.id) return id;
  if (existing) throw new Refusal('conflict', 'idTaken');
  draft.requireRoom();
  draft.backdate(input.madeAt);
  const olderForm = tightenedSince(draft.location, input.formAt ?? draft.at);
  const fields = checkAnswers(draft.location.fields, input.fields, { olderForm });

  const { name, partySize, channel = 'sms', notes = '', appointmentAt } = input;
  const phone = (!input.noPhone && input.phone) || null;
  const place = appointmentAt ? bookingSlot(draft, appointmentAt) : walkInPlace(draft);
  putNewEntry(draft, { id, name, phone, partySize, channel, fields, notes }, place, source);
  sign(draft, id, input.signature);
  admitIfDue(draft, id);
  queueWelcome(draft, id);
  return id;
}
