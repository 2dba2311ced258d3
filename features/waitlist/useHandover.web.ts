import { useEffect, useEffectEvent, useState } from 'react';
import { flushSync } from 'react-dom';
import { partId } from './listKeys';
import type { Viewport } from './viewport';

const REST_MS = 150;
const LOOK_EVERY_MS = 30;
const ACTIVITY = ['pointerdown', 'pointerup', 'touchstart', 'touchend', 'touchcancel', 'scroll'];

/** Gives a test for whether the host has let go of the screen, and it has stopped scrolling. */
function watchForRest(signal: AbortSignal): () => boolean {
  let isHeld = false;
  let usedAt = -Infinity;
  function note(event: Event): void {
    usedAt = performance.now();
    if (event instanceof PointerEvent) isHeld = event.buttons === 1;
    else if ('touches' in event) isHeld = (event as TouchEvent).touches.length > 0;
  }
  for (const type of ACTIVITY) {
    document.addEventListener(type, note, { capture: true, passive: true, signal });
  }
  return () => !isHeld && performance.now() - usedAt > REST_MS;
}

/**
 * True once a list that is ready may replace the one on screen. That waits for a moment of rest,
 * and the scroll position and focus are carried over before the next frame, so it cannot be seen.
 */
export function useHandover(isReady: boolean, viewport: Viewport): boolean {
  const [stage, setStage] = useState<'waiting' | 'mounted' | 'done'>(isReady ? 'done' : 'waiting');

  const handOver = useEffectEvent(() => {
    if (!isReady) return;
    const old = viewport.scroller() as HTMLElement;
    const { scrollTop } = old;
    const focusedId = old.querySelector(':focus')?.closest('[id]')?.id;
    flushSync(() => setStage('mounted'));
    flushSync(() => {
      const scroller = viewport.scroller() as HTMLElement;
      scroller.scroll({ top: scrollTop });
      // The browser's own event comes too late for the rows to be drawn in this frame.
      scroller.dispatchEvent(new Event('scroll'));
      setStage('done');
    });
    const focusId = focusedId?.replace(partId('row', ''), partId('card', ''));
    if (focusId) document.getElementById(focusId)?.focus({ preventScroll: true });
  });

  useEffect(() => {
    if (stage !== 'waiting') return;
    const watching = new AbortController();
    const isAtRest = watchForRest(watching.signal);
    const timer = setInterval(() => isAtRest() && handOver(), LOOK_EVERY_MS);
    return () => {
      watching.abort();
      clearInterval(timer);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- React forbids listing an effect event.
  }, [stage]);

  return stage !== 'waiting';
}
