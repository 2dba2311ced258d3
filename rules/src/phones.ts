import {
  getCountries,
  getCountryCallingCode,
  getExampleNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';
import type { Country } from './types/location';

export const COUNTRIES: Country[] = getCountries();

export function callingCode(country: Country): string {
  return `+${getCountryCallingCode(country)}`;
}

export function examplePhone(country: Country): string {
  return getExampleNumber(country, examples)?.formatNational() ?? callingCode(country);
}

function parseMobile(text: string, country: Country): string | null {
  const number = parsePhoneNumberFromString(text, country);
  // A text cannot reach an extension.
  if (!number || number.ext) return null;
  if (number.isValid()) return number.number;
  // Mexico dropped the 1 of its mobiles in 2019, but address books keep it.
  const oldMexican = /^\+521(\d{10})$/.exec(number.number);
  return oldMexican && parseMobile(`+52${oldMexican[1]}`, country);
}

/** A mobile number as people type or paste it, in E.164; null if it is not one. */
export function normalizePhone(typed: string, country: Country): string | null {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  // Visitors dial 00 for "+" even where the exit code is another.
  return (
    parseMobile(text, country) ??
    (text.startsWith('00') ? parseMobile(`+${text.slice(2)}`, country) : null)
  );
}

/** Numbers that share the location's calling code are shown without it. */
export function formatPhone(e164: string, country: Country): string {
  const style = e164.startsWith(callingCode(country)) ? 'NATIONAL' : 'INTERNATIONAL';
  return parsePhoneNumberFromString(e164)?.format(style) ?? e164;
}

export function isForeignPhone(e164: string, country: Country): boolean {
  return parsePhoneNumberFromString(e164)?.country !== country;
}
