import { LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { COUNTRIES } from '@turnlark/rules/phones';
import type { PresetKind } from '@turnlark/rules/presets';
import type { LocationSettings } from '@turnlark/rules/types/location';
import { getCalendars, getLocales } from 'expo-localization';
import { geofenceDraftOf, type GeofenceDraft } from '@/features/settings/geofence/geofenceDraft';
import { findZone } from './findZone';

/** A location as its form holds it: numbers are still text. */
export type LocationDraft = Pick<LocationSettings, 'name' | 'tz' | 'country' | 'longTerm'> &
  GeofenceDraft & { defaultServiceMin: string; preset?: PresetKind };

export function draftFromDevice(name: string): LocationDraft {
  const tz = getCalendars()[0].timeZone ?? 'UTC';
  // The clock is the better clue: browsers the world over are set to US English.
  const region = findZone(tz)?.countryCode ?? getLocales()[0].regionCode;
  const country = COUNTRIES.find((code) => code === region) ?? 'US';
  return { ...draftOf({ ...LOCATION_DEFAULTS, name, tz, country }), preset: 'other' };
}

export function draftOf(location: LocationSettings): LocationDraft {
  const { name, tz, country, longTerm } = location;
  return {
    name,
    tz,
    country,
    longTerm,
    defaultServiceMin: String(location.defaultServiceMin),
    ...geofenceDraftOf(location),
  };
}
