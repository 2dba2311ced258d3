import { COUNTRIES } from '@turnlark/rules/phones';
import type { LocationSettings } from '@turnlark/rules/types/location';
import { rawTimeZones } from '@vvo/tzdb';
import { getCalendars, getLocales } from 'expo-localization';

/** A location as its form holds it: numbers are still text. */
export type LocationDraft = Pick<LocationSettings, 'name' | 'tz' | 'country' | 'longTerm'> &
  Record<'defaultServiceMin' | 'lat' | 'lng' | 'geofenceM', string>;

export function draftFromDevice(name: string): LocationDraft {
  const tz = getCalendars()[0].timeZone ?? 'UTC';
  // The clock is the better clue: browsers the world over are set to US English.
  const region =
    rawTimeZones.find((zone) => zone.name === tz)?.countryCode ?? getLocales()[0].regionCode;
  const country = COUNTRIES.find((code) => code === region) ?? 'US';
  return {
    name,
    tz,
    country,
    longTerm: false,
    defaultServiceMin: '5',
    lat: '',
    lng: '',
    geofenceM: '0',
  };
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
