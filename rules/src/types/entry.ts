import type { Channel, Message, MessageStatus } from './message';

/** An ISO 8601 time in UTC with milliseconds, so that two of them compare as text. */
export type Instant = string;

export const LIVE_STATUSES = ['waiting', 'notified', 'confirmed', 'serving'] as const;
export type LiveStatus = (typeof LIVE_STATUSES)[number];

export const ENTRY_STATUSES = [...LIVE_STATUSES, 'served', 'cancelled', 'no_show'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const ENTRY_ACTIONS = [
  'notify',
  'notifyAgain',
  'gettingClose',
  'confirm',
  'moreTime',
  'arrive',
  'start',
  'serve',
  'cancel',
  'noShow',
  'restore',
  'markRead',
  'anonymize',
] as const;
export type EntryAction = (typeof ENTRY_ACTIONS)[number];

export type EntrySource = 'staff' | 'qr' | 'link' | 'kiosk' | 'import' | 'api';

/** A date is YYYY-MM-DD, and a choice is its option's text. */
export type FieldAnswer = string | number | boolean;

/** Answers to custom fields, by field id. */
export type FieldAnswers = Record<string, FieldAnswer>;

/** What only the keeper of a line needs. Lists sent to devices leave it out. */
export interface EntryBookkeeping {
  serviceMin?: number | null;
  lastMessageId?: string | null;
  linkTextedAt?: Instant | null;
  /** Where the guest stood when their join or booking text was worded. */
  toldPosition?: number | null;
  /** Imported without texts. Nothing is sent by itself until the guest has had some other text. */
  silent?: boolean;
  remindAt?: Instant | null;
  reminded?: boolean;
  followUpAt?: Instant | null;
  /** When the guest sent the check-in form, under its consent line. */
  consentAt?: Instant | null;
  /** The secret in the guest's link. */
  guestToken?: string | null;
}

export interface Entry extends EntryBookkeeping {
  id: string;
  locationId: string;
  kind: 'walkin' | 'appointment';
  source: EntrySource;
  status: EntryStatus;
  /** May be blank: the ticket then stands for the guest. */
  name: string;
  /** E.164, or null for "No phone". */
  phone: string | null;
  partySize: number;
  channel: Channel;
  fields: FieldAnswers;
  notes: string;
  /** Given on entering the line. */
  ticket: number | null;
  /** Ranks ahead of all others: a due appointment, or an entry dragged among them. */
  priority: boolean;
  sortKey: number;
  appointmentAt: Instant | null;
  /** When a booking goes to the top. Null once it has, or after a drag. */
  dueAt: Instant | null;
  /** Null while a booking is outside the line. */
  joinedAt: Instant | null;
  arrivedAt: Instant | null;
  notifiedAt: Instant | null;
  /** When the wait ended in service, by Start or by Serve. */
  startedAt: Instant | null;
  servedAt: Instant | null;
  /** Also set for a no-show. */
  cancelledAt: Instant | null;
  extraTimeMin: number;
  quotedMin: number | null;
  /** Has won a random pick. */
  picked: boolean;
  waiverPending: boolean;
  waiverSignedAt: Instant | null;
  lastMessageStatus: MessageStatus | null;
  unreadReplies: number;
  closeSentAt: Instant | null;
  followUpOff: boolean;
  /** Replied STOP, and not START since. */
  optedOut: boolean;
  anonymized: boolean;
}

/** An entry as the API answers it. */
export interface EntryView extends Entry {
  position: number | null;
  guestUrl: string | null;
}

export type AuditAction =
  | Exclude<EntryAction, 'markRead'>
  | 'add'
  | 'book'
  | 'edit'
  | 'reschedule'
  | 'admit'
  | 'move'
  | 'draw'
  | 'picked';

export interface AuditEvent {
  id: string;
  locationId: string;
  /** Null for what concerns the whole line. */
  entryId: string | null;
  /** A member's email, or "guest" or "system". */
  actor: string;
  action: AuditAction;
  /** Never personal data. */
  detail: Record<string, string | number | boolean | string[] | null> | null;
  at: Instant;
}

/** One entry, with the revision of the line it was read at. */
export interface EntryAnswer extends EntryView {
  revision: number;
}

export interface EntryDetail extends EntryAnswer {
  messages: Message[];
  history: AuditEvent[];
}
