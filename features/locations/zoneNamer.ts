import type { RawTimeZone } from '@vvo/tzdb';

/** The zones' everyday names come only in English. Other languages name a zone's country. */
export function zoneNamer(locale: string): (zone: RawTimeZone) => string | undefined {
  if (locale.startsWith('en')) return (zone) => zone.alternativeName;
  const countries = new Intl.DisplayNames(locale, { type: 'region' });
  return (zone) => countries.of(zone.countryCode);
}
