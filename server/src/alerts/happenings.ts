import type { EntrySource } from '@turnlark/rules/types/entry';
import type { LineEvent } from '@turnlark/rules/types/line';

export type AlertKind = 'join' | 'reply';

/** Something a guest did that staff should hear of. */
export interface Happening {
  kind: AlertKind;
  entryId: string;
  messageId?: string;
}

const SELF_SERVICE: EntrySource[] = ['qr', 'link', 'kiosk'];

export function happeningsIn({ name, payload }: LineEvent): Happening[] {
  if (name === 'entry.created') {
    return payload.entries
      .filter(({ source }) => SELF_SERVICE.includes(source))
      .map(({ id }) => ({ kind: 'join', entryId: id }));
  }
  if (name === 'message.updated') {
    return payload.messages
      .filter(({ direction }) => direction === 'in')
      .map(({ id, entryId }) => ({ kind: 'reply', entryId, messageId: id }));
  }
  return [];
}
