/** Older mobile forms that networks still report, each with today's spelling. */
const OLDER_FORMS: [RegExp, string][] = [
  [/^521(\d{10})$/, '52$1'], // Mexico's extra 1
  [/^(?<area>55\d{2})(?<line>[6-9]\d{7})$/, '$<area>9$<line>'], // Brazil's missing 9
  [/^54(\d{10})$/, '549$1'], // Argentina's missing 9
];

/** A number between an optional prefix ("whatsapp:") and an optional suffix ("@c.us"). */
const ADDRESS = /^(?:[a-z]+:)?[\s+]*(\d[\d\s().-]*)(?:[@:;/].*)?$/i;

/** The E.164 numbers a reply's sender may be stored under, the exact one first. */
export function senderSpellings(from: string): string[] {
  const digits = ADDRESS.exec(from.trim())?.[1]?.replace(/\D/g, '').replace(/^00/, '');
  if (!digits) return [];
  const variants = OLDER_FORMS.map(([older, current]) => digits.replace(older, current));
  return [...new Set([digits, ...variants])].map((number) => `+${number}`);
}
