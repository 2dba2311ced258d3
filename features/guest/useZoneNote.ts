import { startOfDay, wallTime } from '@turnlark/rules/time';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { findZone } from '@/features/locations/findZone';
import { cityOf } from '@/features/locations/placeOptions';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';

/** Names the location's zone, if this device's clock shows another time on that day. */
export function useZoneNote(day: string): string | undefined {
  const { t, i18n } = useTranslation('pickers');
  const { tz } = useCurrentLocation();
  const start = startOfDay(day, tz);
  if (wallTime(start, tz) === wallTime(start, getCalendars()[0].timeZone ?? tz)) return undefined;
  if (i18n.resolvedLanguage !== 'en') return t('zone', { zone: cityOf(tz) });
  const zone = findZone(tz);
  return t('zone', { zone: zone?.alternativeName ?? tz });
}
