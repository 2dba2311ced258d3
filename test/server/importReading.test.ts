import { readGuests } from '@turnlark/rules/imports/readGuests';
import { wallTime } from '@turnlark/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignColumn } from '../../features/imports/columnChoices';
import { readCsv } from '../../server/src/imports/readCsv';

const HERE = { tz: 'America/New_York', country: 'US', now: '2027-03-01T15:00:00.000Z' } as const;

function read(lines: string[], { fields = [], ...options } = {}) {
  return readGuests(readCsv(Buffer.from(lines.join('\n'))), { ...HERE, fields }, options);
}
const readDates = (dates, options?) =>
  read(['Name;Joined', ...dates.map((date) => `Ana;${date}`)], options);
const joinTimes = ({ guests }) => guests.map(({ joinedAt }) => wallTime(joinedAt, HERE.tz));
const codes = ({ problems }) => problems.map(({ row, code }) => `${row} ${code}`);

test.each([
  [['sep=;', 'Name;Phone;Party', 'Lee, Ana;2025550111;2']],
  [['List, as of today', 'PARTY_SIZE\tPhone (mobile)\tguestName', '2.0\t2025550111.0\tLee, Ana']],
  [['First name|Surname|Phone|Mobile|Pax', 'Lee,|Ana|none|="2025550111"|2 people']],
  [['"Lee, Ana",202-555-0111,2']],
  [['Name;Phone;Party', 'Lee, Ana;2025550111;2,00E+00']],
  [['Nom;Portable;Guests', "Lee, Ana;'+12025550111;2"]],
])('reads the same guest from %j', (lines) => {
  expect(read(lines)).toMatchObject({
    guests: [{ name: 'Lee, Ana', phone: '+12025550111', partySize: 2 }],
    problems: [],
  });
});

test('a date alone is noon, however it is spelled', () => {
  const dates = [
    '2026/3/14',
    '20260314',
    '3/14/26',
    '14.03.26',
    '14-Mar-26',
    '46095',
    '2026年3月14日',
    'Saturday, March 14, 2026',
    '14th of March 2026',
    '2026-03-14 00:00:00',
  ];
  expect(joinTimes(readDates(dates))).toEqual(dates.map(() => '2026-03-14T12:00'));
  expect(readDates(['2027-03-01']).guests[0].joinedAt).toBe(HERE.now);
});

test("a time is the location's unless it names a zone", () => {
  const times = [
    '2026-03-14T19:30',
    '3/14/2026 7:30:00 PM',
    'Mar 14, 2026 at 7.30 p.m.',
    '46095.8125',
    '2026-03-14T23:30:00.000Z',
    '2026-03-15 05:00 +0530',
  ];
  expect(joinTimes(readDates(times))).toEqual(times.map(() => '2026-03-14T19:30'));
});

test.each([[[]], [['14/3/2026', '3/14/2026']], [['14.03.2026']], [['31/2/2026']]])(
  'asks about 2/4/2026 beside %j',
  (others) => {
    const dates = ['2/4/2026', ...others];
    const reading = readDates(dates);
    expect(reading.dateQuestion).toEqual({
      row: 2,
      value: '2/4/2026',
      dayFirst: '2026-04-02',
      monthFirst: '2026-02-04',
    });
    expect(codes(reading)).toContain('2 importDateAmbiguous');
    expect(joinTimes(readDates(dates, { dateOrder: 'monthFirst' }))[0]).toBe('2026-02-04T12:00');
  },
);

test("names each problem by the spreadsheet's row number", () => {
  const rows = {
    wholeNumberRange: 'Ana,2025550111,51,,',
    importPhoneRounded: 'Ana,2.02555E+09,2,,',
    importNotDate: 'Ana,2025550111,2,2026-02-30,',
    timeDoesNotExist: 'Ana,2025550111,2,2026-03-08 02:30,',
    importJoinedLater: 'Ana,2025550111,2,2027-04-01 19:00,',
    importNeedsDayAndTime: 'Ana,2025550111,2,,2027-04-01',
    bookingInPast: 'Ana,2025550111,2,,2026-04-01 19:00',
    importExtraCells: 'Lee, Ana,2025550111,2,,2027-04-01 19:00',
    importNobody: ',,2,,',
    importNotAGuest: 'Total,,18,,',
  };
  const reading = read(['Name,Phone,Party,Joined,Appointment', '', ...Object.values(rows)]);
  expect(codes(reading)).toEqual(Object.keys(rows).map((code, index) => `${index + 3} ${code}`));
});

test('a name alone is a guest, but a rule or a remark under the list is not', () => {
  const reading = read(['Name,Phone', 'Ana', '------', 'Printed 1 March 2027']);
  expect(reading.guests).toMatchObject([{ name: 'Ana', phone: null }]);
  expect(codes(reading)).toEqual(['3 importNotAGuest', '4 importNotAGuest']);
});

test('columns can be corrected, and custom fields are checked but not required', () => {
  const fields = [{ id: 'a', label: 'Room', type: 'select', options: ['Patio'], required: true }];
  const lines = [
    'Parent,Child,Phone,room',
    'Ana,Bo,2025550111,patio',
    'Cy,Di,2025550112,',
    'Ed,Flo,2025550113,Roof',
  ];
  const reading = read(lines, { fields, columns: 'notes,name,phone,field:a' });
  expect(reading.columns.map(({ guess }) => guess)).toEqual(['name', 'ignore', 'phone', 'field:a']);
  expect(reading.guests).toMatchObject([
    { name: 'Bo', notes: 'Ana', fields: { a: 'Patio' } },
    { name: 'Di' },
  ]);
  expect(codes(reading)).toEqual(['4 notChoice']);
  expect(() => read(lines, { columns: 'name,phone' })).toThrow('importColumnsInvalid');
  expect(() => read(lines, { columns: 'name,name,phone,ignore' })).toThrow('importColumnRepeated');
});

test('a header with no known word is reported, since it may be a guest', () => {
  expect(read(['Ann,,window seat', 'Ben,2025550112,'])).toMatchObject({
    guests: [{ name: 'Ben' }],
    problems: [{ row: 1, code: 'importHeaderUnknown', value: 'Ann, window seat' }],
  });
});

test('a status is ended, live or a problem', () => {
  const statuses = ['Maybe', '✓', 'Left', 'Finished', 'Being served', 'Checked in', 'n/a', ''];
  const reading = read(['Name,Status', ...statuses.map((status) => `Ana,${status}`)]);
  expect(reading.guests.map(({ ended }) => ended)).toEqual([
    true,
    true,
    false,
    false,
    false,
    false,
  ]);
  expect(codes(reading)).toEqual(['2 importStatusUnknown', '3 importStatusUnknown']);
});

test('a year that could be at either end needs four digits, and settles no other date', () => {
  expect(codes(readDates(['26-03-04', '26/03/27', '02-04-2026']))).toEqual([
    '2 importYearUnclear',
    '3 importYearUnclear',
    '4 importDateAmbiguous',
  ]);
  expect(joinTimes(readDates(['25.04.26', '14.03.26']))).toEqual([
    '2026-04-25T12:00',
    '2026-03-14T12:00',
  ]);
});

test('midnight is taken off dates only', () => {
  const reading = read(['Name,Joined,Notes', 'Ana,3/14/2026 12:00 AM,leaves at 12:00 AM']);
  expect(joinTimes(reading)).toEqual(['2026-03-14T12:00']);
  expect(reading.guests[0].notes).toBe('leaves at 12:00 AM');
});

test('the app and the server both let notes repeat, but not a name', () => {
  const columns = assignColumn(['name', 'notes', 'ignore'], 2, 'notes').join();
  expect(read(['Name,A,B', 'Ana,one,two'], { columns }).guests[0].notes).toBe('one\ntwo');
  expect(assignColumn(['name', 'notes'], 1, 'name')).toEqual(['ignore', 'name']);
});

test('every row that holds anything is a title, the header, a guest or a problem', () => {
  const cell = fc.constantFrom(
    '',
    'Ana',
    'Name',
    'Phone',
    '2025550111',
    '2',
    '3/4/2026',
    'Total',
    '-',
  );
  fc.assert(
    fc.property(fc.array(fc.array(cell, { maxLength: 5 })), (top) => {
      const rows = [...top, ['Zoe', '2025550112']];
      const { titleRows, headerRow, guests, problems } = read(rows.map((cells) => cells.join(',')));
      const numbers = (items) => [...new Set<number>(items.map(({ row }) => row))];
      const told = [
        ...[titleRows, guests, problems].flatMap(numbers),
        ...(headerRow ? [headerRow] : []),
      ];
      expect(told.sort((a, b) => a - b)).toEqual(
        rows.flatMap((cells, index) => (cells.some(Boolean) ? index + 1 : [])),
      );
    }),
    { seed: 6, numRuns: 200 },
  );
});
