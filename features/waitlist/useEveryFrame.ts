import { useEffect, useRef } from 'react';

/** A stall counts as no more than this, so that nothing leaps after one. */
const LONGEST_FRAME_MS = 50;

/** Runs on the JavaScript thread, unlike Reanimated's frame callback. */
export function useEveryFrame(isActive: boolean, onFrame: (elapsedMs: number) => void): void {
  const latest = useRef(onFrame);
  useEffect(() => {
    latest.current = onFrame;
  });

  useEffect(() => {
    if (!isActive) return;
    let previous: number | undefined;
    let request = 0;
    const run = (time: number): void => {
      latest.current(Math.min(time - (previous ?? time), LONGEST_FRAME_MS));
      previous = time;
      request = requestAnimationFrame(run);
    };
    request = requestAnimationFrame(run);
    return () => cancelAnimationFrame(request);
  }, [isActive]);
}
