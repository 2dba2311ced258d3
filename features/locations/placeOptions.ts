import { callingCode, COUNTRIES } from '@turnlark/rules/phones';
import { rawTimeZones } from '@vvo/tzdb';
import type { TFunction } from 'i18next';
import type { SelectProps } from '@/components/ui/Select';
import { findZone } from './findZone';
import { zoneNamer } from './zoneNamer';

type Options = SelectProps['options'];

export function cityOf(tz: string): string {
  return tz.slice(tz.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Zones by their everyday names, found by any large city in them. `current` is always there. */
export function timeZoneOptions(
  current: string,
  language: string,
  t: TFunction<'locations'>,
): Options {
  const own = findZone(current);
  const nameOf = zoneNamer(language);
  const options = rawTimeZones.map((zone) => {
    const value = zone === own ? current : zone.name;
    const label = t('form.zoneOption', { zone: nameOf(zone), city: cityOf(value) });
    const places = [zone.countryName, ...zone.mainCities, ...zone.group.map(cityOf)];
    return { value, label, keywords: [label, ...places].join(',') };
  });
  return own ? options : [{ value: current, label: cityOf(current) }, ...options];
}

export function countryOptions(language: string, t: TFunction<'locations'>): Options {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const { compare } = new Intl.Collator(language);
  return COUNTRIES.map((value) => ({
    value,
    label: t('form.countryOption', { country: names.of(value), code: callingCode(value) }),
  })).sort((a, b) => compare(a.label, b.label));
}
