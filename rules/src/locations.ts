import { LIMITS } from './limits';
import { Refusal, type Problem } from './refusal';
import type { LocationSettings } from './types/location';

export const LOCATION_DEFAULTS: Omit<LocationSettings, 'name' | 'tz' | 'country'> = {
  lat: null,
  lng: null,
  geofenceM: 0,
  defaultServiceMin: 5,
  longTerm: false,
  whatsappEnabled: false,
  joinsPerAddress: LIMITS.joinsPerAddress,
  onePlacePerPhone: false,
  checkInState: 'open',
};

/** Refuses settings that are each valid but do not fit together. */
export function checkLocation(settings: LocationSettings): void {
  const fields: Record<string, Problem> = {};
  for (const axis of ['lat', 'lng'] as const) {
    if (settings.geofenceM > 0 && settings[axis] === null)
      fields[axis] = { code: 'coordinateNeeded' };
  }
  if (Object.keys(fields).length > 0) throw new Refusal('invalid', 'invalid', { fields });
}
