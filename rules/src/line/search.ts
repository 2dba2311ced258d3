import { foldName } from '../names';
import type { Entry } from '../types/entry';

/** Fewer digits than this would match most phones, so they are taken for a ticket only. */
const PHONE_DIGITS = 3;

/** Finds guests by any words of their name, part of their phone, or their ticket. */
export function searchFor(
  typed: string,
): (entry: Pick<Entry, 'name' | 'phone' | 'ticket'>) => boolean {
  const text = foldName(typed)
    .replace(/\p{Cf}/gu, '')
    .trim();
  const words = text.split(/\s+/);
  // A national number's leading 0 is not part of the stored one.
  const digits = /^[#+\d\s().-]+$/.test(text) ? text.replace(/\D/g, '') : '';
  const dialled = digits.length > 4 ? digits.replace(/^0+/, '') : digits;
  return ({ name, phone, ticket }) => {
    if (digits && digits === String(ticket)) return true;
    if (dialled.length >= PHONE_DIGITS && !text.startsWith('#') && phone?.includes(dialled))
      return true;
    const folded = foldName(name);
    return words.every((word) => folded.includes(word));
  };
}
