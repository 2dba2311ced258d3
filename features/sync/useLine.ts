import type { Entry } from '@turnlark/rules/types/entry';
import type { Pace } from '@turnlark/rules/types/line';
import { loadStateOf, type LoadState } from './loadState';
import { useShownLine } from './useShownLine';

export interface Line extends LoadState {
  /** In order: an entry's position is its index plus one. */
  ranked: Entry[];
  serving: Entry[];
  upcoming: Entry[];
  pace: Pace | undefined;
  pendingIds: ReadonlySet<string>;
}

export function useLine(): Line {
  const { line, query } = useShownLine();
  const { ranked, serving, upcoming, pendingIds } = line;
  return { ranked, serving, upcoming, pendingIds, pace: query.data?.pace, ...loadStateOf(query) };
}
