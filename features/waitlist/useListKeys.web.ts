import { useEffect, useLayoutEffect, useRef } from 'react';
import { indexOfGuest, isGuest, type GuestItem } from './guestItems';
import { partId, type KeyedList, type RowPart } from './listKeys';
import { roveFocus, type RovingFocus } from './rovingFocus';

const PAGE = 5;
/** How many rows each key travels. */
const STEPS: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -PAGE,
  PageDown: PAGE,
  Home: -Infinity,
  End: Infinity,
};

function travel(guests: GuestItem[], from: GuestItem, step: number): GuestItem {
  return guests[Math.max(0, Math.min(guests.indexOf(from) + step, guests.length - 1))] ?? from;
}

/** Does what the key asks, and says whether it was one of the list's. */
function obey(event: KeyboardEvent, list: KeyedList, focus: RovingFocus): boolean {
  const { items, viewport, checking, swipe, moveTo } = list;
  const guest = focus.guest();
  if (!guest || event.ctrlKey || event.metaKey) return false;
  const isOn = (part: RowPart): boolean => (event.target as Element).id === partId(part, guest.key);
  const step = STEPS[event.key];

  if (step && (event.altKey || isOn('handle'))) {
    const line = items.filter(isGuest).filter(({ position }) => position !== null);
    const { key, position } = travel(line, guest, step);
    if (moveTo && guest.position && position) {
      moveTo(guest.entry, position);
      viewport.reveal(indexOfGuest(items, key));
    }
  } else if (step) {
    const next = travel(items.filter(isGuest), guest, step);
    if (event.shiftKey) checking.extendTo(next.key, guest.key);
    swipe?.close();
    focus.moveTo(next);
  } else if (event.key === ' ' && (isOn('card') || isOn('checkbox'))) {
    if (event.shiftKey) checking.extendTo(guest.key);
    else if (!event.repeat) checking.toggle(guest.key);
  } else if (event.key === 'ArrowLeft' && !event.altKey) {
    swipe?.open(guest.entry);
  } else if (event.key === 'ArrowRight' && !event.altKey) {
    swipe?.close();
  } else {
    return false;
  }
  return true;
}

/** Works the list by keyboard, in the order that the eye sees. */
export function useListKeys(list: KeyedList): void {
  const latest = useRef(list);
  useLayoutEffect(() => {
    latest.current = list;
  });

  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    const scroller = latest.current.viewport.scroller() as HTMLElement;
    const focus = roveFocus(scroller, () => latest.current, signal);

    function onKey(event: KeyboardEvent): void {
      if (!obey(event, latest.current, focus)) return;
      event.preventDefault();
      event.stopPropagation();
    }

    function onEscape({ key }: KeyboardEvent): void {
      if (key !== 'Escape' || document.querySelector('[aria-modal]')) return;
      const { swipe, checking } = latest.current;
      swipe?.close();
      if (checking.isSelecting) checking.stop();
    }

    scroller.addEventListener('keydown', onKey, { signal });
    document.addEventListener('keydown', onEscape, { signal });
    return () => listening.abort();
  }, []);
}
