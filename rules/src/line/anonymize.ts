import type { Entry } from '../types/entry';
import type { Message } from '../types/message';

/** What anonymizing overwrites on an entry. The rest stays, for analytics. */
export const ANONYMIZED_ENTRY = {
  anonymized: true,
  name: 'Guest',
  phone: null,
  fields: {},
  notes: '',
  guestToken: null,
  waiverPending: false,
  waiverSignedAt: null,
  consentAt: null,
  optedOut: false,
  lastMessageId: null,
  lastMessageStatus: null,
  unreadReplies: 0,
  remindAt: null,
  followUpAt: null,
} satisfies Partial<Entry>;

/** What it overwrites on each of the entry's messages. */
export const ANONYMIZED_MESSAGE = { body: '', providerId: null } satisfies Partial<Message>;
