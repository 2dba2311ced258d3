import { LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { COUNTRIES } from '@turnlark/rules/phones';
import type { LocationSettings } from '@turnlark/rules/types/location';
import { getCalendars, getLocales } from 'expo-localization';
import { findZone } from './findZone';
import type { LocationInput } from './locationFormSchema';

/** A location as its form holds it: numbers are still text. */
export type LocationDraft = Pick<LocationSettings, 'name' | 'tz' | 'country' | 'longTerm'> &
  Record<'defaultServiceMin' | 'lat' | 'lng' | 'geofenceM', string>;

export function draftFromDevice(name: string): LocationDraft {
  const tz = getCalendars()[0].timeZone ?? 'UTC';
  // The clock is the better clue: browsers the world over are set to US English.
  const region = findZone(tz)?.countryCode ?? getLocales()[0].regionCode;
  const country = COUNTRIES.find((code) => code === region) ?? 'US';
  return draftOf({ ...LOCATION_DEFAULTS, name, tz, country });
}

export function draftOf(location: LocationSettings): LocationDraft {
  const { name, tz, country, longTerm } = location;
  return {
    name,
    tz,
    country,
    longTerm,
    defaultServiceMin: String(location.defaultServiceMin),
    lat: String(location.lat ?? ''),
    lng: String(location.lng ?? ''),
    geofenceM: String(location.geofenceM),
  };
}

/** Only what was changed in this form, so that a colleague's edit to another setting survives. */
export function changedSettings(
  opened: LocationSettings,
  saved: LocationInput,
): Partial<LocationInput> {
  return Object.fromEntries(
    Object.entries(saved).filter(
      ([setting, value]) => value !== opened[setting as keyof LocationSettings],
    ),
  );
}
