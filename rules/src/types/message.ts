export const CHANNELS = ['sms', 'whatsapp'] as const;
export type Channel = (typeof CHANNELS)[number];

export const TEMPLATE_KINDS = [
  'join',
  'ready',
  'close',
  'followup',
  'booking',
  'reminder',
] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

/** A "notice" answers a guest's reply, and a "custom" text is written by staff. */
export type MessageKind = TemplateKind | 'link' | 'notice' | 'custom' | 'reply';

/** "skipped" is a text that became pointless before it was sent. */
export type MessageStatus = 'queued' | 'sent' | 'delivered' | 'failed' | 'skipped' | 'received';

export type MessageFailure =
  | 'noGateway'
  | 'unreachable'
  | 'refused'
  | 'undelivered'
  | 'outcomeUnknown'
  | 'optedOut'
  | 'dailyLimit'
  | 'foreignLimit';

export interface Message {
  id: string;
  locationId: string;
  entryId: string;
  direction: 'out' | 'in';
  kind: MessageKind;
  channel: Channel;
  body: string;
  providerId: string | null;
  status: MessageStatus;
  failure: MessageFailure | null;
  /** The guest chose WhatsApp and this went by SMS. */
  fellBack: boolean;
  createdAt: string;
}
