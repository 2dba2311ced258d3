import { toInstant } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import type { AppStore } from '@/store/createStore';
import { clockCorrected } from '@/store/deviceSlice';

const TICK_MS = 5_000;
/** A reading is as old as its journey, so one that seems only this far behind proves nothing. */
const JOURNEY_MS = 3_000;

export interface ServerClock {
  now(): Instant;
  /** The time of the latest tick, which stays the same between renders. */
  lastTick(): Instant;
  onTick(listener: () => void): () => void;
  correct(serverNow: Instant): void;
  tick(): void;
  start(): () => void;
}

export function createServerClock(store: AppStore): ServerClock {
  const listeners = new Set<() => void>();
  const offsetMs = (): number => store.getState().device.clockOffsetMs;
  const now = (): Instant => toInstant(Date.now() + offsetMs());
  let lastTick = now();

  function tick(): void {
    lastTick = now();
    listeners.forEach((listener) => listener());
  }

  return {
    now,
    tick,
    lastTick: () => lastTick,
    onTick: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    correct: (serverNow) => {
      const measuredMs = Date.parse(serverNow) - Date.now();
      if (measuredMs <= offsetMs() && measuredMs > offsetMs() - JOURNEY_MS) return;
      store.dispatch(clockCorrected(measuredMs));
      tick();
    },
    start: () => {
      const timer = setInterval(tick, TICK_MS);
      return () => clearInterval(timer);
    },
  };
}
