import { findGuest, guestAt, indexOfGuest, isGuest, type GuestItem } from './guestItems';
import { partId, type KeyedList, type RowPart } from './listKeys';

const ROW_PREFIX = partId('row', '');

export interface RovingFocus {
  /** The guest who has the focus, or had it last. */
  guest(): GuestItem | undefined;
  moveTo(guest: GuestItem | undefined): void;
}

function element(part: RowPart, entryId: string): HTMLElement | null {
  return document.getElementById(partId(part, entryId));
}

/**
 * Makes a list in a browser one tab stop. The focus follows a guest rather than an element, which
 * may be handed to another guest at any time.
 */
export function roveFocus(
  scroller: HTMLElement,
  list: () => KeyedList,
  signal: AbortSignal,
): RovingFocus {
  let cursor: { id: string; index: number } | undefined;
  let isInside = false;

  const guest = (): GuestItem | undefined => findGuest(list().items, cursor?.id);

  function pointAt(id: string): number {
    cursor = { id, index: indexOfGuest(list().items, id) };
    return cursor.index;
  }

  function guestFrom(index: number): GuestItem | undefined {
    const { items } = list();
    return items.slice(index).find(isGuest) ?? items.findLast(isGuest);
  }

  function follow(): void {
    if (!isInside || !cursor) return;
    const id = (guest() ?? guestFrom(cursor.index))?.key;
    if (id === undefined) return;
    pointAt(id);
    if (element('row', id)?.contains(document.activeElement)) return;
    // While the guest has no row, the list holds the focus for them.
    (element('card', id) ?? scroller).focus({ preventScroll: true });
  }

  function moveTo(target: GuestItem | undefined): void {
    if (!target) return;
    list().viewport.reveal(pointAt(target.key));
    follow();
  }

  function setInside(inside: boolean): void {
    isInside = inside;
    scroller.tabIndex = inside ? -1 : 0;
  }

  function onFocus(event: FocusEvent): void {
    const target = event.target as HTMLElement;
    const row = target.closest(`[id^="${ROW_PREFIX}"]`);
    if (row) {
      setInside(true);
      pointAt(row.id.slice(ROW_PREFIX.length));
    } else if (target !== scroller) {
      // A control above or below the rows.
      setInside(true);
      cursor = undefined;
    } else if (!isInside && scroller.matches(':focus-visible')) {
      setInside(true);
      const visible = list().viewport.visibleIndices();
      const last = visible.find((index) => guestAt(list().items, index)?.key === cursor?.id);
      moveTo(guestFrom((cursor && last) ?? visible[0] ?? 0));
    }
  }

  function onBlur({ target, relatedTarget }: FocusEvent): void {
    if (scroller.contains(relatedTarget as Node | null)) return;
    // A control also loses the focus by being removed, and then `follow` finds it a new home.
    queueMicrotask(() => {
      const isGone = !(target as Node).isConnected;
      if (!isGone && !scroller.contains(document.activeElement)) setInside(false);
    });
    if (relatedTarget) setInside(false);
  }

  const rows = new MutationObserver(follow);
  rows.observe(scroller, { subtree: true, childList: true, attributeFilter: ['id'] });
  signal.addEventListener('abort', () => rows.disconnect());
  scroller.addEventListener('focusin', onFocus, { signal });
  scroller.addEventListener('focusout', onBlur, { signal });
  setInside(false);
  return { guest, moveTo };
}
