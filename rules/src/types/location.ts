import type { CountryCode } from 'libphonenumber-js';
import type { Instant } from './entry';
import type { TemplateKind } from './message';

export type Country = CountryCode;

export const CHECK_IN_STATES = ['open', 'paused', 'closed'] as const;
export type CheckInState = (typeof CHECK_IN_STATES)[number];

export const FIELD_TYPES = ['text', 'number', 'date', 'select', 'checkbox'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** A custom field as it is sent to be saved. */
export interface FieldDraft {
  id?: string;
  label: string;
  type: FieldType;
  /** Empty unless the type is `select`. */
  options: string[];
  required: boolean;
}

export interface FieldDef extends FieldDraft {
  id: string;
  /** No longer asked, but kept so that its answers have a label. */
  archived: boolean;
}

export interface OpeningPeriod {
  /** The day it opens on. 0 is Sunday. */
  day: number;
  /** HH:mm, in the location's time zone. */
  opens: string;
  /** On the next day, unless it is later than `opens`. */
  closes: string;
}

/** HH:mm, in the location's time zone. `to` is on the next day, unless it is later than `from`. */
export interface QuietHours {
  from: string;
  to: string;
}

export interface LocationSettings {
  name: string;
  tz: string;
  /** Where numbers typed without a prefix belong. */
  country: Country;
  lat: number | null;
  lng: number | null;
  /** 0 is off. */
  geofenceM: number;
  /** Minutes between guests, until the line has learned its own pace. */
  defaultServiceMin: number;
  longTerm: boolean;
  whatsappEnabled: boolean;
  /** A waiting guest is told once on reaching this position. 0 is off. */
  gettingClosePosition: number;
  /** Minutes from Serve to the follow-up text. Null is off. */
  followupDelayMin: number | null;
  /** Minutes from the reminder to its appointment. Null is off. */
  reminderBeforeMin: number | null;
  /** Follow-ups and reminders keep out of these. */
  quietHours: QuietHours | null;
  joinsPerAddress: number;
  onePlacePerPhone: boolean;
  /** The host's switch for self check-in. */
  checkInState: CheckInState;
  /** The live ones in order, then the archived. */
  fields: FieldDef[];
  /** Blank for no waiver. */
  waiverText: string;
  waitingRoomMd: string;
  /** When guests may check themselves in. Null for any time. */
  hours: OpeningPeriod[] | null;
  /** Self check-in stops while this many parties are in line. */
  cap: number | null;
  displayTicketsOnly: boolean;
  /** Visits are anonymized this many days after they end. Null keeps them. */
  retentionDays: number | null;
}

export interface Location extends LocationSettings {
  id: string;
  accountId: string;
  /** The texts that are worded differently from the defaults. */
  templates: Partial<Record<TemplateKind, string>>;
  hasKioskPin: boolean;
  /** When a field last became required or lost an option. */
  fieldsTightenedAt: Instant | null;
  /** An archived location takes no guests, and keeps its history. */
  archivedAt: Instant | null;
}

/** Changes only the kinds it names. Null goes back to the default. */
export type TemplateEdit = Partial<Record<TemplateKind, string | null>>;

/** `fields` replaces the whole set. */
export type LocationEdit = Partial<
  Omit<LocationSettings, 'fields'> & { fields: FieldDraft[]; templates: TemplateEdit }
>;

/** A location as the API answers it. */
export interface LocationView extends Location {
  joinUrl: string;
  displayUrl: string;
}

/** How a location is doing right now. */
export interface LocationSummary extends Pick<
  Location,
  'id' | 'name' | 'checkInState' | 'retentionDays'
> {
  archived: boolean;
  /** Parties in line. */
  waiting: number;
  /** Those, with the ones being served or booked for later. */
  live: number;
}
