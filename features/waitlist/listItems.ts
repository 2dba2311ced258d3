import type { Entry } from '@turnlark/rules/types/entry';
import type { Line } from '@/features/sync/useLine';

type Section = 'serving' | 'upcoming';

export type ListItem =
  | { type: 'guest'; key: string; entry: Entry; position: number | null }
  | { type: 'heading'; key: Section };

export function guestItem(entry: Entry, position: number | null): ListItem {
  return { type: 'guest', key: entry.id, entry, position };
}

function section(key: Section, entries: Entry[]): ListItem[] {
  if (entries.length === 0) return [];
  return [{ type: 'heading', key }, ...entries.map((entry) => guestItem(entry, null))];
}

/** The ranked line, then everyone else who is still expected or being served. */
export function waitingItems(
  { ranked, serving, upcoming }: Pick<Line, 'ranked' | Section>,
  isShown: (entry: Entry) => boolean,
): ListItem[] {
  return [
    ...ranked.flatMap((entry, index) => (isShown(entry) ? guestItem(entry, index + 1) : [])),
    ...section('serving', serving.filter(isShown)),
    ...section('upcoming', upcoming.filter(isShown)),
  ];
}
