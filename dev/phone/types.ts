import type { Instant } from '@turnlark/rules/types/entry';
import type { Channel } from '@turnlark/rules/types/message';
import type { Mail } from '../../server/src/parts';

export const PHONE_PATH = '/dev/phone';

export interface PhoneText {
  id: string;
  /** The guest's number, in E.164. */
  phone: string;
  fromGuest: boolean;
  channel: Channel;
  body: string;
  at: Instant;
}

export interface PhoneMail extends Mail {
  id: string;
  at: Instant;
}

/** What is on the phone, oldest first. */
export interface Inbox {
  texts: PhoneText[];
  mails: PhoneMail[];
  /** Guests' names by number. */
  names: Record<string, string>;
}
