import type { KioskView } from '@turnlark/rules/routes/kiosk';
import { answerDraft } from '@/features/fields/answerDraft';
import { NEW_GUEST, type GuestDraft } from '@/features/guest/guestDraft';

export type KioskDraft = Pick<
  GuestDraft,
  'phone' | 'name' | 'partySize' | 'channel' | 'fields' | 'signature'
>;

export function blankDraft(location: KioskView['location']): KioskDraft {
  const { phone, name, partySize, channel, signature } = NEW_GUEST;
  return { phone, name, partySize, channel, signature, fields: answerDraft(location) };
}
