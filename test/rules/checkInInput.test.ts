import { parseCoordinates } from '@turnlark/rules/coordinates';
import { nextOpening, whyClosed } from '@turnlark/rules/line/opening';
import { readAnswer } from '@turnlark/rules/typedAnswers';
import { expect, test } from 'vitest';

function read(type, sent) {
  const answer = readAnswer({ type, options: ['Café', 'Bar'] }, sent);
  return answer?.code ?? answer;
}

test.each([
  ['text', ['  Rex\u0000  II ', 'Rex\nII'], 'Rex II'],
  ['text', [{}, ['a'], true], 'answerInvalid'],
  ['text', ['x'.repeat(501)], 'tooLong'],
  ['number', [1234.5, ' 1234,5', '1,234.5', '1.234,5', '1 234,5', '１２３４.５'], 1234.5],
  ['number', [0, '0'], 0],
  ['number', ['0,125', '.125'], 0.125],
  ['number', ['1,000'], 'numberAmbiguous'],
  ['number', ['two', '1e999', '1.2.3'], 'notNumber'],
  [
    'date',
    ['2020-03-25', '2020/3/25', '25.3.2020', '3/25/2020', '25 March 2020', 'Mar 25th, 2020'],
    '2020-03-25',
  ],
  ['date', ['4 Mar 2020', 'March 4 2020'], '2020-03-04'],
  ['date', ['3/4/2020'], 'dateAmbiguous'],
  ['date', ['2021-02-29', '3/25/20', 'soon', 20200325], 'notDay'],
  ['select', ['Café', ' cafe '], 'Café'],
  ['select', ['Roof'], 'notChoice'],
  ['checkbox', [true, 'on', 'Yes', 1], true],
  ['checkbox', [false, 'no', '', null], undefined],
  ['checkbox', ['maybe'], 'notYesOrNo'],
])('a %s field reads each of %j as %j', (type, typed, expected) => {
  expect(typed.map((sent) => read(type, sent))).toEqual(typed.map(() => expected));
});

test.each([
  '38.8975, -77.0365',
  '(38.8975,\u221277.0365)',
  '38,8975 -77,0365',
  '38,8975, -77,0365',
  '38.8975° N, 77.0365° W',
  'W 77.0365 N 38.8975',
  `38°53'51.0"N 77°02'11.4"W`,
  'geo:38.8975,-77.0365',
  'https://maps.example/place/@38.9,-77.1,17z/data=!3d38.8975!4d-77.0365',
  'https://maps.example/?q=38.8975%2C-77.0365',
])('%s is a position', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 38.8975, lng: -77.0365 });
});

test.each(['', '38.8975', '48,85', '91, 10', '10 N, 20 S', '1,2,3', '12 Main Street'])(
  '"%s" is not a position',
  (text) => expect(parseCoordinates(text)).toBeNull(),
);

const openOn = (...hours) => ({ tz: 'America/New_York', checkInState: 'open', cap: null, hours });

test("Saturday's hours run past midnight into Sunday", () => {
  const bar = openOn({ day: 6, opens: '18:00', closes: '02:00' });
  const isOpen = (time) => !whyClosed(bar, 0, new Date(`2027-01-${time}-05:00`).toISOString());
  expect(
    ['09T01:00', '09T17:59', '09T18:00', '10T01:59', '10T02:00', '10T18:00'].map(isOpen),
  ).toEqual([false, false, true, true, false, false]);
  expect(nextOpening(bar, '2027-01-10T07:00:00.000Z')).toBe('2027-01-16T23:00:00.000Z');
  expect(nextOpening(openOn(), '2027-01-10T07:00:00.000Z')).toBeNull();
});

test('an opening time that the clocks skip takes effect as they jump', () => {
  const bakery = openOn({ day: 0, opens: '02:30', closes: '09:00' });
  const opening = nextOpening(bakery, '2027-03-13T20:00:00.000Z');
  expect(opening).toBe('2027-03-14T07:00:00.000Z');
  expect(whyClosed(bakery, 0, opening)).toBeNull();
});
