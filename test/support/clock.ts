import { MINUTE_MS } from '@turnlark/rules/time';

/** Runs like the real clock, from wherever it was moved to. */
export function createClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advanceMinutes(minutes: number) {
      offsetMs += minutes * MINUTE_MS;
    },
    set(instant: string) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}

export type TestClock = ReturnType<typeof createClock>;
