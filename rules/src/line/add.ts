import { checkAnswers, tightenedSince } from '../fields';
import { Refusal } from '../refusal';
import type { NewEntry } from '../schemas/entry';
import { queueWelcome } from '../texts/outbox';
import type { Entry, EntrySource } from '../types/entry';
import { admitIfDue, bookingSlot } from './bookings';
import type { Draft } from './Draft';
import { SORT_STEP } from './order';
import { sign } from './signing';
import { issueTicket } from './tickets';

const UNTOUCHED = {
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
  followUpOff: false,
  optedOut: false,
  anonymized: false,
} satisfies Partial<Entry>;

function walkInPlace(draft: Draft): Pick<Entry, 'kind' | 'sortKey' | 'joinedAt' | 'ticket'> {
  const { tally, at, occasion } = draft;
  const joinedKey = Date.parse(at) / 1000;
  // Guests who join in the same millisecond, or through a server whose clock lags, keep their turn.
  const sortKey =
    at < occasion.now ? joinedKey : Math.max(joinedKey, tally.lastJoinKey + SORT_STEP);
  tally.lastJoinKey = Math.max(tally.lastJoinKey, sortKey);
  return { kind: 'walkin', sortKey, joinedAt: at, ticket: issueTicket(draft) };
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

  draft.put({
    ...UNTOUCHED,
    ...(input.appointmentAt ? bookingSlot(draft, input.appointmentAt) : walkInPlace(draft)),
    id,
    locationId: draft.location.id,
    source,
    name: input.name,
    phone: (!input.noPhone && input.phone) || null,
    partySize: input.partySize,
    channel: input.channel ?? 'sms',
    fields,
    waiverPending: draft.location.waiverText !== '',
    notes: input.notes ?? '',
    guestToken: draft.occasion.newSecret(),
  });
  sign(draft, id, input.signature);
  draft.audit(id, input.appointmentAt ? 'book' : 'add');
  admitIfDue(draft, id);
  queueWelcome(draft, id);
  return id;
}
