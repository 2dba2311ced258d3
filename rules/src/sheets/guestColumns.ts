import type { EntrySource, EntryStatus } from '../types/entry';
import type { Column } from './types';

/** The guest export's columns, in order. One for each custom field follows them. */
export const GUEST_COLUMNS = {
  name: { heading: 'Name', kind: 'text', width: 24 },
  phone: { heading: 'Phone', kind: 'text', width: 16 },
  partySize: { heading: 'Party size', kind: 'number' },
  status: { heading: 'Status', kind: 'text', width: 13 },
  joinedAt: { heading: 'Joined', kind: 'time' },
  appointmentAt: { heading: 'Appointment', kind: 'time' },
  notifiedAt: { heading: 'Notified', kind: 'time' },
  endedAt: { heading: 'Finished', kind: 'time' },
  waitedMin: { heading: 'Waited (min)', kind: 'number' },
  quotedMin: { heading: 'Quoted (min)', kind: 'number' },
  ticket: { heading: 'Ticket', kind: 'number' },
  source: { heading: 'Source', kind: 'text', width: 14 },
  notes: { heading: 'Notes', kind: 'text', width: 32 },
} as const satisfies Record<string, Column>;

export const STATUS_WORDS: Record<EntryStatus | 'booked', string> = {
  booked: 'Booked',
  waiting: 'Waiting',
  notified: 'Notified',
  confirmed: 'Confirmed',
  serving: 'Being served',
  served: 'Served',
  cancelled: 'Cancelled',
  no_show: 'No-show',
};

export const SOURCE_WORDS: Record<EntrySource, string> = {
  staff: 'Added by staff',
  qr: 'QR code',
  link: 'Check-in link',
  kiosk: 'Kiosk',
  import: 'Imported',
  api: 'Integration',
};
