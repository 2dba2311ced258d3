import type { Problem } from '../refusal';
import type { Location } from '../types/location';

/** Why guests cannot add themselves now, or null if they can. Staff always can. */
export function whyClosed({ checkInState }: Pick<Location, 'checkInState'>): Problem | null {
  if (checkInState === 'open') return null;
  return { code: checkInState === 'paused' ? 'linePaused' : 'lineClosed' };
}
