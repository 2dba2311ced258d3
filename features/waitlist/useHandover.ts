import type { Viewport } from './viewport';

/** A phone has the list with gestures from the start. */
export function useHandover(isReady: boolean, _viewport: Viewport): boolean {
  return isReady;
}
