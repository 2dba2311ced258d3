import type { Location } from '../types/location';

export type ClosedReason = 'linePaused' | 'lineClosed';

/** Why guests cannot add themselves now, or null if they can. Staff always can. */
export function whyClosed({ checkInState }: Pick<Location, 'checkInState'>): ClosedReason | null {
  if (checkInState === 'open') return null;
  return checkInState === 'paused' ? 'linePaused' : 'lineClosed';
}
