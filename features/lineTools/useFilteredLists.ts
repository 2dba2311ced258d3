import { searchFor } from '@turnlark/rules/line/search';
import type { Entry } from '@turnlark/rules/types/entry';
import { useDoneEntries, type DoneEntries } from '@/features/sync/useDoneEntries';
import { useLine } from '@/features/sync/useLine';
import { isOfSize } from './partySizes';
import { useLineFilter } from './useLineFilter';
import { useMultiSelect } from './useMultiSelect';

export type ListName = 'waiting' | 'done';

export function useIsShown(): (entry: Entry) => boolean {
  const { isFiltering, search, partySize } = useLineFilter();
  const matches = searchFor(search);
  return (entry) => !isFiltering || (isOfSize(entry, partySize) && matches(entry));
}

export function useFilteredHistory(): DoneEntries {
  const { search, partySize } = useLineFilter();
  const { entries, ...paging } = useDoneEntries(search);
  return { ...paging, entries: entries.filter((entry) => isOfSize(entry, partySize)) };
}

/** A checked guest stays so through another search, but not once they have left the list. */
export function useSelectable(list: ListName): { shown: Entry[]; checked: Entry[] } {
  const { checkedIds } = useMultiSelect();
  const { ranked, serving, upcoming } = useLine();
  const isShown = useIsShown();
  const history = useDoneEntries().entries;
  const found = useFilteredHistory().entries;
  const all =
    list === 'waiting'
      ? [...ranked, ...serving, ...upcoming]
      : [...new Map([...history, ...found].map((entry) => [entry.id, entry])).values()];
  return {
    shown: list === 'waiting' ? all.filter(isShown) : found,
    checked: all.filter(({ id }) => checkedIds.has(id)),
  };
}
