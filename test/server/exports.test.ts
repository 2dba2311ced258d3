import { MAX_WORKBOOK_GUESTS } from '@turnlark/rules/schemas/exports';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createApi } from '@/services/api/createApi';
import { createHttpTransport } from '@/services/api/httpTransport';
import type { writeWorkbook } from '../../server/src/exports/tasks/writeWorkbook';
import { runInWorker } from '../../server/src/threads/runInWorker';
import { newBusiness, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { byHeading, readCsv, readWorkbook } from '../support/sheets';

const DAY = { from: '2026-03-08', to: '2026-03-08' };

const server = serverForFile();
beforeAll(() => {
  server.clock.set('2026-03-08T23:30:00Z');
});
afterEach(() => void vi.restoreAllMocks());

const download = ({ api, locationId }: Business, choice: object = {}) =>
  api.send('exportFile', { id: locationId, input: { ...DAY, ...choice } });

async function guestsIn(business: Business, format: 'csv' | 'xlsx') {
  const { bytes } = (await download(business, { format })).body;
  return byHeading(format === 'csv' ? readCsv(bytes) : (await readWorkbook(bytes)).Guests);
}

/** Guests named by number from 1, who each waited 12.5 minutes. */
function addVisits({ locationId }: Business, joinedAt: string[]) {
  return server.context.db.rows(
    `INSERT INTO entries (id, location_id, kind, source, status, name, party_size, sort_key, joined_at, served_at)
     SELECT gen_random_uuid(), $1, 'walkin', 'qr', 'served', n, 2, n, at, at + interval '750 seconds'
     FROM unnest($2::timestamptz[]) WITH ORDINALITY AS visit(at, n)`,
    [locationId, joinedAt],
  );
}

/** Replaces the database's answer to the queries that `text` is part of, after `skip` of them. */
function interfere(text: string, answer: () => Promise<object[]>, skip = 0) {
  const { db } = server.context;
  const { rows } = db;
  let seen = 0;
  vi.spyOn(db, 'rows').mockImplementation((sql, ...rest) =>
    sql.includes(text) && seen++ >= skip ? answer() : rows(sql, ...rest),
  );
}

test('names come back from both formats intact and inert', async () => {
  const business = await newBusiness(server);
  const names = ['Müller', '李', '=1+1', '@SUM(A1)', '007', 'O"Neil, <b>&', 'a;=1+1'];
  for (const name of names) await business.addGuest({ name, notes: 'Window\n=2+2' });

  const csv = (await download(business, { format: 'csv' })).body;
  expect(csv.contentType).toBe('text/csv; charset=utf-8');
  expect([...csv.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(byHeading(readCsv(csv.bytes)).map((row) => row.Name)).toEqual(
    names.map((name) => name.replace(/^[=@]/, "'$&")),
  );
  expect(strFromU8(csv.bytes)).toMatch(/"a;=1\+1",.*,"Window\n=2\+2"\r\n$/);

  const { bytes } = (await download(business, { format: 'xlsx' })).body;
  expect(byHeading((await readWorkbook(bytes)).Guests)).toMatchObject(
    names.map((Name) => ({ Name, Notes: 'Window\n=2+2' })),
  );
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']!)).not.toMatch(/<f[ >]/);
});

test('custom fields are typed columns, and a removed one stays while it has answers', async () => {
  const business = await newBusiness(server);
  const setFields = async (fields: object[]) =>
    (await business.api.call('updateLocation', { id: business.locationId, input: { fields } }))
      .fields;
  const fields = await setFields([
    { label: 'Name', type: 'text' },
    { label: 'Balance', type: 'number' },
    { label: 'Born', type: 'date' },
    { label: 'Stroller', type: 'checkbox' },
    { label: 'Unused', type: 'text' },
  ]);
  const answers = ['Rex', -2.5, '1990-05-17', true].map((answer, at) => [fields[at]!.id, answer]);
  await business.addGuest({ phone: '(202) 555-0123', fields: Object.fromEntries(answers) });
  await setFields(fields.slice(0, 3));

  const words = {
    Name: 'Ana',
    Status: 'Waiting',
    Source: 'Added by staff',
    'Name (2)': 'Rex',
    'Stroller (removed)': 'Yes',
  };
  const [row] = await guestsIn(business, 'xlsx');
  expect(row).toMatchObject({
    ...words,
    Phone: '+12025550123',
    'Party size': 2,
    Balance: -2.5,
    Born: new Date('1990-05-17'),
  });
  expect(Object.keys(row!).join()).not.toContain('Unused');
  expect(await guestsIn(business, 'csv')).toMatchObject([
    { ...words, Phone: "'+12025550123", Balance: '-2.5', Born: '1990-05-17' },
  ]);
});

test.each([
  ['America/New_York', '2026-03-08T05:00:00Z', '2026-03-09T04:00:00Z'],
  ['Asia/Kolkata', '2026-03-07T18:30:00Z', '2026-03-08T18:30:00Z'],
])('days and times are those of %s', async (tz, ...midnights) => {
  const business = await newBusiness(server, { tz });
  await addVisits(
    business,
    midnights.flatMap((at) => [new Date(Date.parse(at) - 1000).toISOString(), at]),
  );

  expect(await guestsIn(business, 'csv')).toMatchObject([
    { Name: '2', Joined: '2026-03-08 00:00:00', 'Waited (min)': '12.5' },
    { Name: '3', Joined: '2026-03-08 23:59:59', Finished: '2026-03-09 00:12:29' },
  ]);
  expect(await guestsIn(business, 'xlsx')).toMatchObject([
    { Joined: new Date('2026-03-08T00:00:00Z'), 'Waited (min)': 12.5 },
    { Joined: new Date('2026-03-08T23:59:59Z') },
  ]);
});

test('a booking is listed on its day, and an anonymized visit without its guest', async () => {
  const business = await newBusiness(server);
  await business.addGuest({
    name: 'Tonight',
    kind: 'appointment',
    appointmentAt: '2026-03-09T02:00:00Z',
  });
  await business.addGuest({
    name: 'Later',
    kind: 'appointment',
    appointmentAt: '2026-03-10T02:00:00Z',
  });
  const { id } = await business.addGuest({ notes: 'Private' });
  await business.act(id, 'serve');
  await business.act(id, 'anonymize');

  const rows = await guestsIn(business, 'csv');
  expect(rows).toMatchObject([
    { Status: 'Served', Phone: '', Notes: '' },
    { Name: 'Tonight', Status: 'Booked', Joined: '', Appointment: '2026-03-08 22:00:00' },
  ]);
  expect(rows[0]!.Name).not.toBe('Ana');
});

test('the report gives the figures in both formats', async () => {
  const business = await newBusiness(server);
  await addVisits(business, ['2026-03-07T17:00Z', '2026-03-08T16:00Z', '2026-03-08T16:30Z']);

  const book = await readWorkbook(
    (await download(business, { type: 'report', format: 'xlsx' })).body.bytes,
  );
  expect(book.Summary).toContainEqual(['Served', 2, 1]);
  expect(byHeading(book['By day'])).toMatchObject([
    { Day: new Date('2026-03-08'), 'Average wait (min)': 12.5 },
  ]);
  expect(byHeading(book['By hour'])[12]).toMatchObject({ Hour: '12:00', Sunday: 2, Monday: 0 });
  expect(book['How guests joined']).toContainEqual(['QR code', 2]);
  const csv = readCsv((await download(business, { type: 'report' })).body.bytes);
  expect(csv).toContainEqual(['Median wait (min)', '12.5', '12.5']);
  expect(csv).toContainEqual(['QR code', '2']);
});

test('an empty range gives only headings, under a safe name', async () => {
  const business = await newBusiness(server, { name: '../Zoë’s "Café" 李' });
  const { headers, body } = await download(business);
  expect(headers.get('Content-Disposition')).toMatch(
    /^attachment; filename="?zoes-cafe-guests-2026-03-08\.csv"?$/,
  );
  expect(readCsv(body.bytes)).toHaveLength(1);
  expect(await guestsIn(business, 'xlsx')).toEqual([]);
  expect(strFromU8((await download(business, { type: 'report' })).body.bytes)).not.toMatch(
    /NaN|null/,
  );
});

test('a bad choice is refused by name', async () => {
  const { status, body } = await download(await newBusiness(server), {
    to: '2026-03-07',
    type: 'all',
    format: 'pdf',
  });
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields!).sort()).toEqual(['format', 'to', 'type']);
});

test('the app is told when a workbook would be too long', async () => {
  const { token, locationId: id } = await newBusiness(server);
  const app = createApi(createHttpTransport(server.url), () => crypto.randomUUID());
  interfere('count(*)::int FROM entries', async () => [{ count: MAX_WORKBOOK_GUESTS + 1 }]);
  await expect(
    app.call('exportFile', { id, token, input: { ...DAY, type: 'guests', format: 'xlsx' } }),
  ).rejects.toMatchObject({ status: 422, problem: { code: 'workbookTooLong' } });
});

test('a long export keeps its order, and a failure never passes for a whole file', async () => {
  const business = await newBusiness(server);
  const names = Array.from({ length: 2_100 }, (_, index) => String(index + 1));
  await addVisits(
    business,
    names.map(() => '2026-03-08T16:00Z'),
  );
  for (const format of ['csv', 'xlsx'] as const)
    expect((await guestsIn(business, format)).map((row) => row.Name)).toEqual(names);

  const fail = () => Promise.reject(new Error('A failure that the test asked for'));
  interfere('AS batch(', fail, 4);
  await expect(download(business)).rejects.toThrow();
  vi.restoreAllMocks();
  interfere('AS batch(', fail);
  expect(await download(business)).toMatchObject({
    status: 500,
    body: { error: { code: 'unexpected' } },
  });
});

test.each([{ memoryMb: 16 }, { timeoutMs: 1 }])('a task past %o is refused', async (limit) => {
  const rows = Array(500).fill(new Blob([JSON.stringify(Array(1_000).fill(['Ana']))]));
  const running = runInWorker<typeof writeWorkbook>(
    server.context,
    {
      name: 'writeWorkbook',
      memoryMb: 400,
      timeoutMs: 50_000,
      tooHeavy: { code: 'workbookTooHeavy' },
      ...limit,
    },
    [{ name: 'Guests', columns: [{ heading: 'Name', kind: 'text' }], rows }],
  );
  await expect(running).rejects.toMatchObject({ problem: { code: 'workbookTooHeavy' } });
});
