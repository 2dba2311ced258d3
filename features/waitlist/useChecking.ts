import { useState } from 'react';
import { useMultiSelect } from '@/features/lineTools/useMultiSelect';
import { indexOfGuest, isGuest } from './guestItems';
import type { ListItem } from './listItems';

export interface Checking {
  isSelecting: boolean;
  checkedIds: ReadonlySet<string>;
  toggle(id: string): void;
  /** Checks everyone from `fromId`, by default the guest last toggled, to this one. */
  extendTo(id: string, fromId?: string): void;
  stop(): void;
}

/** Multi-select, with ranges in the order of this list. */
export function useChecking(items: readonly ListItem[]): Checking {
  const { isSelecting, checkedIds, toggle, check, stop } = useMultiSelect();
  const [anchorId, setAnchorId] = useState<string>();
  return {
    isSelecting,
    checkedIds,
    stop,
    toggle: (id) => {
      setAnchorId(id);
      toggle(id);
    },
    extendTo: (id, fromId) => {
      const end = indexOfGuest(items, id);
      const anchor = indexOfGuest(items, fromId ?? (isSelecting ? anchorId : id));
      const start = anchor === -1 ? end : anchor;
      const range = items.slice(Math.min(start, end), Math.max(start, end) + 1);
      setAnchorId(id);
      check(range.filter(isGuest).map(({ key }) => key));
    },
  };
}
