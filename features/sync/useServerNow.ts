import type { Instant } from '@turnlark/rules/types/entry';
import { useSyncExternalStore } from 'react';
import { useEngine } from './EngineContext';

/** The time by the server's clock. It ticks every few seconds, offline too. */
export function useServerNow(): Instant {
  const { clock } = useEngine();
  return useSyncExternalStore(clock.onTick, clock.lastTick);
}
