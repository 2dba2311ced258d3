import type { DisplayName } from '@turnlark/rules/display';
import { fill, type Words } from '../page/words';
import type english from './locales/en.json';

export type DisplayWords = typeof english & Pick<Words, 'language' | 'wait'>;

export function wordGuest(words: DisplayWords, guest: DisplayName): string {
  if ('name' in guest) return guest.name;
  return guest.ticket === null ? words.guest : fill(words.ticket, { ticket: guest.ticket });
}
