import type { ImportCounts, ImportRow, ImportSkip } from '../types/imports';
import { personKey, placeKey, placesHeld, type Visitor } from './places';
import type { ReadRow } from './readRow';

/** A good row, with what is needed to tell whether it is new. */
export interface Candidate {
  guest: Omit<ImportRow, 'skip'>;
  /** The id its entry gets, the same each time that this visit is imported. */
  id: string;
  place: string;
  dated: boolean;
}

/** What a location already has. */
export interface KnownGuests {
  live: Visitor[];
  /** Imported guests whose visit ended within the last day. */
  justEnded: Visitor[];
  takenIds: Set<string>;
}

/**
 * A visit is a person and its date. Without a date it is a person and a time of day on this very
 * list, so that a regular can come again on next week's.
 */
export function identify(guests: ReadRow[], toId: (identity: string) => string): Candidate[] {
  const people = guests.map(personKey);
  const list = toId([...people].sort().join('\n'));
  const rows = guests.map(({ writtenAt, writtenJoin, ...guest }, index) => ({
    guest,
    visit: `${writtenAt ?? `${list} ${writtenJoin}`} ${people[index]}`,
    writtenJoin,
    place: placeKey(guest),
    dated: writtenAt !== null,
  }));

  // Phoneless namesakes can share a past appointment. The first to join keeps the id that the
  // booking alone would have, and the others are told apart by when they joined.
  const firstPlaces = new Map<string, string>();
  for (const { visit, place } of rows)
    if (place <= (firstPlaces.get(visit) ?? place)) firstPlaces.set(visit, place);
  return rows.map(({ visit, writtenJoin, ...row }) => ({
    ...row,
    id: toId(row.place === firstPlaces.get(visit) ? visit : `${visit}\n${writtenJoin}`),
  }));
}

/** The ids of each person's rows, by `personKey`. */
export function idsByPerson(candidates: Candidate[]): Map<string, string[]> {
  const people = new Map<string, string[]>();
  for (const { id, guest } of candidates) {
    const person = personKey(guest);
    const ids = people.get(person) ?? [];
    ids.push(id);
    people.set(person, ids);
  }
  return people;
}

/** Says of each row why it will not be added, if it won't. */
export function markSkips(
  candidates: Candidate[],
  known: KnownGuests,
  skipEnded = false,
): ImportRow[] {
  const held = new Set(known.live.flatMap(placesHeld));
  const justLeft = new Set(known.justEnded.flatMap(placesHeld));
  // Of one person's rows the first counts, but one that is still waiting goes before an ended one.
  const chosen = new Map<string, Candidate['guest']>();
  for (const { place, guest } of candidates) {
    const earlier = chosen.get(place);
    if (!earlier || (earlier.ended && !guest.ended)) chosen.set(place, guest);
  }

  function whySkipped({ guest, id, place, dated }: Candidate): ImportSkip | null {
    if (held.has(place)) return 'onList';
    // An undated list that was corrected and imported again has new ids.
    if (known.takenIds.has(id) || (!dated && justLeft.has(place))) return 'importedBefore';
    if (chosen.get(place) !== guest) return 'repeated';
    return guest.ended && skipEnded ? 'ended' : null;
  }
  return candidates.map((candidate) => ({ ...candidate.guest, skip: whySkipped(candidate) }));
}

export function countRows(rows: ImportRow[], problems: { row: number }[]): ImportCounts {
  const withProblems = new Set(problems.map(({ row }) => row)).size;
  const counts = { ready: 0, onList: 0, importedBefore: 0, repeated: 0, ended: 0, withProblems };
  for (const { skip } of rows) counts[skip ?? 'ready']++;
  return counts;
}
