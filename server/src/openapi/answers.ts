import type { KeyPermission } from '@turnlark/rules/permissions';
import type { RouteAnswer, RouteName, Routes } from '@turnlark/rules/routes/table';
import {
  ENTRY_STATUSES,
  type AuditEvent,
  type Entry,
  type EntryAnswer,
  type EntryDetail,
  type EntryView,
} from '@turnlark/rules/types/entry';
import type { ErrorBody } from '@turnlark/rules/types/error';
import type { LineView, Pace, Skip } from '@turnlark/rules/types/line';
import { CHANNELS, type Message } from '@turnlark/rules/types/message';
import type { BulkAnswer } from '@turnlark/rules/types/shift';
import { orNull } from './jsonSchema';
import {
  choice,
  decimal,
  extending,
  flag,
  id,
  listOf,
  mapOf,
  objectOf,
  ref,
  text,
  time,
  whole,
} from './shapes';

const revision = whole("Rises with every change to the location's line.");

export const ANSWER_SCHEMAS = {
  Entry: objectOf<Entry>({
    id: id(),
    locationId: id(),
    kind: choice(['walkin', 'appointment']),
    source: choice(['staff', 'qr', 'link', 'kiosk', 'import', 'api']),
    status: choice(ENTRY_STATUSES),
    name: text('May be blank: the ticket then stands for the guest.'),
    phone: orNull(text('E.164.')),
    partySize: whole(),
    channel: choice(CHANNELS),
    fields: mapOf(['string', 'number', 'boolean'], 'Answers to custom fields, by field id.'),
    notes: text(),
    ticket: orNull(whole('Given on entering the line.')),
    priority: flag('Ranks ahead of all others, as a due appointment does.'),
    sortKey: decimal(),
    appointmentAt: orNull(time()),
    dueAt: orNull(time('When a booking goes to the top of the line.')),
    joinedAt: orNull(time('Null while a booking is outside the line.')),
    arrivedAt: orNull(time()),
    notifiedAt: orNull(time()),
    startedAt: orNull(time('When the wait ended in service.')),
    servedAt: orNull(time()),
    cancelledAt: orNull(time('Also set for a no-show.')),
    extraTimeMin: whole('The extra time that the guest asked for.'),
    quotedMin: orNull(decimal('The wait quoted on joining.')),
    picked: flag('Has won a random pick.'),
    waiverPending: flag('The guest cannot be served until they sign.'),
    waiverSignedAt: orNull(time()),
    lastMessageStatus: orNull(text('The status of the latest text to the guest.')),
    unreadReplies: whole(),
    closeSentAt: orNull(time('When the getting-close text was queued.')),
    followUpOff: flag('Gets no follow-up text.'),
    optedOut: flag('The guest replied STOP.'),
    anonymized: flag(),
  }),
  EntryView: extending<EntryView, Entry>('Entry', {
    position: orNull(whole('From 1. Null outside the ranked line.')),
    guestUrl: orNull(text("The guest's own page. Whoever has it can cancel their place.")),
  }),
  EntryAnswer: extending<EntryAnswer, EntryView>('EntryView', { revision }),
  EntryDetail: extending<EntryDetail, EntryAnswer>('EntryAnswer', {
    messages: listOf(ref('Message'), 'Oldest first.'),
    history: listOf(ref('HistoryEvent'), 'Oldest first.'),
  }),
  Message: objectOf<Message>({
    id: id(),
    locationId: id(),
    entryId: id(),
    direction: choice(['out', 'in']),
    kind: text('Such as join, ready, custom or reply.'),
    channel: choice(CHANNELS),
    body: text(),
    providerId: orNull(text("The gateway's id for the text.")),
    status: choice(['queued', 'sent', 'delivered', 'failed', 'skipped', 'received']),
    failure: orNull(text('Why it failed, such as noGateway, refused or optedOut.')),
    fellBack: flag('The guest chose WhatsApp and this went by SMS.'),
    createdAt: time(),
  }),
  HistoryEvent: objectOf<AuditEvent>({
    id: id(),
    locationId: id(),
    entryId: orNull(id()),
    actor: text('A member\'s email, a key\'s name followed by " (API)", "guest" or "system".'),
    action: text('Such as add, edit, notify or serve.'),
    detail: orNull({ type: 'object' }),
    at: time(),
  }),
  Line: objectOf<LineView>({
    revision,
    now: time("The server's clock."),
    pace: objectOf<Pace>({
      minutesPerGuest: orNull(decimal('Null until enough guests were served.')),
      low: decimal('A quote times this gives the low end of its range.'),
      high: decimal('A quote times this gives the high end of its range.'),
    }),
    entries: listOf(ref('EntryView'), 'The line in order, or a page of history, newest first.'),
    serving: listOf(ref('EntryView')),
    upcoming: listOf(ref('EntryView'), 'Bookings that are not in the line yet.'),
    nextCursor: orNull(text('Pass as `cursor` for the next page of history.')),
  }),
  Appointments: objectOf<RouteAnswer<'listAppointments'>>({
    revision,
    entries: listOf(ref('Entry'), 'In order of time.'),
  }),
  BulkAnswer: objectOf<BulkAnswer>({
    revision,
    done: whole(),
    skipped: whole(),
    skips: listOf(objectOf<Skip>({ entryId: id(), code: text('Why it was skipped.') })),
  }),
  Error: objectOf<ErrorBody>(
    {
      error: objectOf<ErrorBody['error']>(
        { code: text('For programs.'), message: text('For people.') },
        { fields: mapOf('string', 'What is wrong with each bad field.') },
      ),
    },
    { entry: { ...ref('EntryAnswer'), description: 'With a 409: the entry as it stands.' } },
  ),
};

type KeyRoute = {
  [Name in RouteName]: Routes[Name]['access'] extends KeyPermission ? Name : never;
}[RouteName];
type SchemaName = keyof typeof ANSWER_SCHEMAS;

/** A route cannot be opened to API keys without a schema for its answer. */
export const ANSWER_OF: Record<KeyRoute, SchemaName> & Partial<Record<RouteName, SchemaName>> = {
  listEntries: 'Line',
  addEntry: 'EntryAnswer',
  getEntry: 'EntryDetail',
  editEntry: 'EntryAnswer',
  actOnEntry: 'EntryAnswer',
  actInBulk: 'BulkAnswer',
  listAppointments: 'Appointments',
};
