import type { ExportChoice } from '../schemas/exports';

const LONGEST_PLACE = 40;

/** Such as "main-street-guests-2027-03-01-to-2027-03-07.csv". Safe in a header and on any disk. */
export function exportFileName(place: string, { type, format, from, to }: ExportChoice): string {
  const words = place
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .slice(0, LONGEST_PLACE)
    .match(/[a-z\d]+/g);
  const days = from === to ? from : `${from}-to-${to}`;
  return `${[...(words ?? []), type, days].join('-')}.${format}`;
}
