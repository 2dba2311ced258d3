import type { GeofenceRefusal } from '@turnlark/rules/geofence';
import type { Country, LocationSettings } from '@turnlark/rules/types/location';
import { fill, type Words } from '../page/words';

const MILE_M = 1609.344;
const FOOT_M = 0.3048;
const MILE_COUNTRIES: readonly Country[] = ['US', 'GB'];

export function wordDistance(language: string, country: Country, metres: number): string {
  const amount = (value: number, unit: string): string =>
    value.toLocaleString(language, {
      style: 'unit',
      unit,
      maximumFractionDigits: value < 10 ? 1 : 0,
    });
  const isShort = Math.round(metres) < 1000;
  const metric = isShort ? amount(metres, 'meter') : amount(metres / 1000, 'kilometer');
  if (!MILE_COUNTRIES.includes(country)) return metric;
  return `${metric} (${isShort ? amount(metres / FOOT_M, 'foot') : amount(metres / MILE_M, 'mile')})`;
}

export function wordGeofenceRefusal(
  words: Words,
  location: LocationSettings,
  refusal: GeofenceRefusal,
): string {
  if (refusal.reason !== 'tooFar') return words.geofence[refusal.reason];
  return fill(words.geofence.tooFar, {
    distance: wordDistance(
      words.language,
      location.country,
      Math.ceil(refusal.distanceM / 10) * 10,
    ),
    radius: wordDistance(words.language, location.country, location.geofenceM),
  });
}
