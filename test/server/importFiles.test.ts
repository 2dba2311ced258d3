import { readFileSync } from 'node:fs';
import { LIMITS } from '@turnlark/rules/limits';
import { wallTime } from '@turnlark/rules/time';
import { zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { LOCATION, newBusiness, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { csv, importFile, preview, refusalOf, workbook, XLSX_TYPE } from './importSupport';

const server = serverForFile();
let business: Business;
beforeAll(async () => {
  server.clock.set('2027-03-01T15:00:00Z');
  business = await newBusiness(server);
});

const sample = (name) => readFileSync(new URL(`importFiles/${name}`, import.meta.url));

test.each(['clean.csv', 'excel-semicolons.csv', 'title-and-gaps.csv'])('reads %s', async (name) => {
  const { rows, problems } = await preview(business, {
    bytes: sample(name),
    contentType: 'text/csv',
  });
  expect(problems).toEqual([]);
  expect(
    rows.map((row) => ({ ...row, joinedAt: wallTime(row.joinedAt, LOCATION.tz) })),
  ).toMatchObject(
    JSON.parse(sample('expected.json').toString()).map(({ joinedOn, ...guest }) => ({
      ...guest,
      joinedAt: `${joinedOn}T12:00`,
    })),
  );
  expect((await business.readLine()).entries).toEqual([]);
});

test("reads a workbook's real dates and numbers, and names the sheets it did not read", async () => {
  const own = await newBusiness(server);
  const file = workbook({
    About: [['Kept by the front desk']],
    Blank: [],
    Toddlers: [
      ['Waiting list'],
      [],
      ['Name', 'Phone', 'Guests', 'Joined'],
      ['李', 2025550114, 3, { t: 'n', v: 46114, z: 'd/m/yy' }],
    ],
    Infants: [
      ['Name', 'Joined'],
      ['Müller', { t: 'n', v: 46114.8125, z: 'm/d/yy h:mm' }],
    ],
  });
  expect(await preview(own, { ...file, contentType: 'application/octet-stream' })).toMatchObject({
    sheets: [{ name: 'About' }, { name: 'Toddlers' }, { name: 'Infants' }],
    sheet: 1,
    titleRows: [{ row: 1, text: 'Waiting list' }],
    dateQuestion: null,
    rows: [
      {
        row: 4,
        name: '李',
        phone: '+12025550114',
        partySize: 3,
        joinedAt: '2026-04-02T16:00:00.000Z',
      },
    ],
  });
  expect(await importFile(own, file, { sheet: 2 })).toMatchObject({
    added: 1,
    otherSheets: ['About', 'Toddlers'],
  });
  expect((await own.readLine()).entries).toMatchObject([
    { name: 'Müller', phone: null, joinedAt: '2026-04-02T23:30:00.000Z' },
  ]);
});

test("a workbook's 1904 calendar is followed, and an error cell is not taken for a blank", async () => {
  const rows = [
    ['Name', 'Party', 'Joined'],
    ['Ana', 2, { t: 'n', v: 44652, z: 'yyyy-mm-dd' }],
    ['Ben', { t: 'e', v: 0x17 }],
  ];
  expect(await preview(business, workbook({ rows }, { date1904: true }))).toMatchObject({
    rows: [{ joinedAt: '2026-04-02T16:00:00.000Z' }],
    problems: [{ row: 3, value: '#REF!' }],
  });
});

test.each([
  [1900, 46114],
  [1904, 44652],
])("a date without its format is counted from the workbook's own year %i", async (year, serial) => {
  const rows = [
    ['Name', 'Joined', 'Notes'],
    ['Ana', serial, serial],
    ['Ben', serial + 0.75],
  ];
  const file = workbook({ rows }, { date1904: year === 1904 });
  expect((await preview(business, file)).rows).toMatchObject([
    { joinedAt: '2026-04-02T16:00:00.000Z', notes: String(serial) },
    { joinedAt: '2026-04-02T22:00:00.000Z' },
  ]);
});

test("a workbook's date in a note gains no time", async () => {
  const rows = [
    ['Name', 'Notes'],
    ['Ana', { t: 'n', v: 46095, z: 'yyyy-mm-dd' }],
  ];
  expect((await preview(business, workbook({ rows }))).rows).toMatchObject([
    { notes: '2026-03-14' },
  ]);
});

const asWorkbook = (bytes) => ({ bytes, contentType: XLSX_TYPE });

test.each([
  ['400 importNotUtf8', () => ({ ...csv(), bytes: Buffer.from('Name\nMüller', 'latin1') })],
  ['400 importNotUtf8', () => ({ ...csv(), bytes: Buffer.from('Name\nAna', 'utf16le') })],
  ['400 importEmpty', () => csv()],
  ['400 importBrokenQuotes', () => csv('Name,Phone', '"Ana,2025550111', 'Ben,2025550112')],
  [
    '400 importBrokenWorkbook',
    () => asWorkbook(workbook({ A: [['Name']] }).bytes.subarray(0, 900)),
  ],
  [
    '413 importUnpacksTooLarge',
    () =>
      asWorkbook(
        zipSync({ 'xl/a.xml': new Uint8Array(LIMITS.importUnpackedBytes + 1) }, { level: 1 }),
      ),
  ],
  ['413 importTooManyRows', () => csv('Name', 'Ana\n'.repeat(LIMITS.importRows + 1))],
  ['413 importTooManyColumns', () => csv('a,'.repeat(LIMITS.importColumns + 1))],
  ['413 uploadTooLarge', () => csv('a'.repeat(LIMITS.importBytes + 1))],
])('refuses a bad file with %s', async (refusal, makeFile) => {
  expect(await refusalOf(business, makeFile())).toBe(refusal);
});
