import type { FlashListRef } from '@shopify/flash-list';
import type { ListItem } from './listItems';

interface Span {
  top: number;
  bottom: number;
}

/** What the list shows right now. Every `y` counts from the top of its visible part. */
export interface Viewport {
  attach(list: FlashListRef<ListItem> | null): void;
  scrolled(offset: number): void;
  scrollBy(distance: number): void;
  /** Takes a list that was mounted again back to where it was. */
  resume(): void;
  reveal(index: number): void;
  height(): number;
  /** The element that scrolls, in a browser. */
  scroller(): unknown;
  spanOf(index: number): Span;
  visibleIndices(): number[];
  indexAt(y: number): number | undefined;
}

export function createViewport(): Viewport {
  let list: FlashListRef<ListItem> | null = null;
  let offset = 0;

  const height = (): number => list?.getWindowSize().height ?? 0;

  function scrollBy(distance: number): void {
    list?.scrollToOffset({ offset: Math.max(0, offset + distance), animated: false });
  }

  function spanOf(index: number): Span {
    const layout = list?.getLayout(index);
    if (!list || !layout) return { top: Infinity, bottom: Infinity };
    const top = list.getFirstItemOffset() + layout.y - offset;
    return { top, bottom: top + layout.height };
  }

  function visibleIndices(): number[] {
    if (!list) return [];
    const { startIndex, endIndex } = list.computeVisibleIndices();
    return Array.from({ length: endIndex - startIndex + 1 }, (_, step) => startIndex + step);
  }

  function reveal(index: number): void {
    // Far from the screen, the list has only estimates of where its rows are.
    if (!visibleIndices().some((visible) => Math.abs(visible - index) <= 2)) {
      void list?.scrollToIndex({ index, animated: false, viewPosition: 0.5 });
      return;
    }
    const { top, bottom } = spanOf(index);
    if (top < 0) scrollBy(top);
    else if (bottom > height()) scrollBy(bottom - height());
  }

  return {
    height,
    scrollBy,
    spanOf,
    visibleIndices,
    reveal,
    attach: (mounted) => {
      list = mounted;
    },
    scrolled: (to) => {
      offset = to;
    },
    resume: () => scrollBy(0),
    scroller: () => list?.getScrollableNode(),
    indexAt: (y) =>
      visibleIndices().find((index) => {
        const { top, bottom } = spanOf(index);
        return top <= y && y < bottom;
      }),
  };
}
