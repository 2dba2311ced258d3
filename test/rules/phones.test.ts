import { examplePhone, formatPhone, normalizePhone } from '@turnlark/rules/phones';
import { expect, test } from 'vitest';
// Model-labelled, partly from libphonenumber's example numbers. Some may be real: never text them.
import cases from './cases/phones.json';

test.each(cases)('$why: $typed in $country', ({ typed, country, e164 }) => {
  expect(normalizePhone(typed, country)).toBe(e164);
});

test.each(['US', 'GB', 'MX', 'AR', 'IN'])('the example shown for %s is accepted', (country) => {
  expect(normalizePhone(examplePhone(country), country)).not.toBeNull();
});

test('a shown number reads back as the same number', () => {
  for (const { e164, country } of cases.filter((row) => row.e164)) {
    expect(normalizePhone(formatPhone(e164, country), country)).toBe(e164);
  }
});
