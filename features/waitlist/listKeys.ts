import type { ListItem } from './listItems';
import type { Checking } from './useChecking';
import type { MoveTo } from './useMoveTo';
import type { Swipe } from './useSwipe';
import type { Viewport } from './viewport';

export type RowPart = 'row' | 'card' | 'handle' | 'checkbox';

/** Rows are recycled, so the keyboard finds a guest's controls by these ids. */
export function partId(part: RowPart, entryId: string): string {
  return `guest-${part}-${entryId}`;
}

/** The list as the keyboard works it. */
export interface KeyedList {
  items: readonly ListItem[];
  viewport: Viewport;
  checking: Checking;
  /** Absent until the gestures have arrived. */
  swipe: Swipe | undefined;
  /** Absent while the order cannot be changed. */
  moveTo: MoveTo | undefined;
}
