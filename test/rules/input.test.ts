import { newEntrySchema } from '@turnlark/rules/schemas/entry';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { resolveTime } from '@turnlark/rules/time';
import { expect, test } from 'vitest';
import { refusalOf } from './memoryLine';

const parse = (input) =>
  parseInput(newEntrySchema, { phone: '202 555 0123', ...input }, { country: 'US' });

test('a guest as typed gives the same as a clean one', () => {
  expect(
    parse({ name: '  Zoe\u0308 \n Mu\u0308ller\u0000\ud800 ', partySize: ' ２ ', role: 'owner' }),
  ).toEqual({
    name: 'Zoë Müller',
    partySize: 2,
    phone: '+12025550123',
  });
});

test.each([
  [{ partySize: 0 }, 'wholeNumberRange'],
  [{ partySize: 51 }, 'wholeNumberRange'],
  [{ partySize: 2.5 }, 'wholeNumberRange'],
  [{ partySize: '1 2' }, 'wholeNumberRange'],
  [{ partySize: [2] }, 'wholeNumberRange'],
  [{ phone: '555-123-4567' }, 'phoneInvalid'],
  [{ phone: undefined }, 'phoneInvalid'],
  [{ name: { first: 'Ana' } }, 'notText'],
  [{ name: 'a'.repeat(101) }, 'tooLong'],
  [{ appointmentAt: '2027-02-30T10:00' }, 'notTime'],
  [{ id: '' }, 'notId'],
])('%j is refused as %s', (input, code) => {
  expect(refusalOf(() => parse(input))).toBe(code);
});

test('local times are right across clock changes', () => {
  expect(resolveTime('2027-03-14T01:30', 'America/Denver')).toBe('2027-03-14T08:30:00.000Z');
  expect(resolveTime('2027-03-14T02:30', 'America/Denver')).toBeNull();
  expect(resolveTime('2027-03-14T03:30', 'America/Denver')).toBe('2027-03-14T09:30:00.000Z');
  expect(resolveTime('2027-11-07T01:30', 'America/Denver')).toBe('2027-11-07T07:30:00.000Z');
  expect(resolveTime('2027-06-01T09:00', 'Asia/Kolkata')).toBe('2027-06-01T03:30:00.000Z');
});

test('null for an optional detail of a new guest is the same as leaving it out', () => {
  const nulls = {
    id: null,
    channel: null,
    notes: null,
    appointmentAt: null,
    noPhone: null,
    madeAt: null,
  };
  expect(parse(nulls)).toEqual(parse({}));
});
