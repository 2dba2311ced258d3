import { LIMITS } from '@turnlark/rules/limits';
import { beforeEach, expect, test } from 'vitest';
import { newBusiness, nthPhone } from '../support';
import { serverForFile } from '../support/serverForFile';
import { csv, importFile, preview, refusalOf } from './importSupport';

const server = serverForFile();
beforeEach(() => server.clock.set('2027-03-01T15:00:00Z'));

const namesIn = async (business) => (await business.readLine()).entries.map(({ name }) => name);

test('guests keep their join dates and order, unquoted and untexted, with the waiver pending', async () => {
  const business = await newBusiness(server, { waiverText: 'I take part at my own risk.' });
  await business.addGuest({ name: 'Here' });
  const result = await importFile(
    business,
    csv(
      'Name,Phone,Joined,Appointment',
      'Undated,2025550110,,',
      'Zed,2025550111,2026-05-01,',
      'Amy,2025550112,2026-05-01,',
      'Oldest,2025550113,2026-01-01,',
      'Booked,2025550114,,2027-03-05 19:30',
      'ZED,(202) 555-0111,2026-05-01,',
      'Wrong,12,2026-05-01,',
    ),
  );
  await business.addGuest({ name: 'Next' });

  expect(result).toMatchObject({ added: 5, repeated: 1, withProblems: 1 });
  expect(result.problems).toMatchObject([
    {
      row: 8,
      name: 'Wrong',
      column: 'Phone',
      value: '12',
      message: expect.stringContaining('mobile'),
    },
  ]);
  expect(await namesIn(business)).toEqual(['Oldest', 'Zed', 'Amy', 'Here', 'Undated', 'Next']);
  const { entries, upcoming } = await business.readLine();
  expect(upcoming).toMatchObject([{ name: 'Booked', appointmentAt: '2027-03-06T00:30:00.000Z' }]);
  expect(await business.readEntry(entries[0].id)).toMatchObject({
    source: 'import',
    joinedAt: '2026-01-01T17:00:00.000Z',
    waiverPending: true,
    quotedMin: null,
    messages: [],
    history: [{ action: 'add', actor: business.email }],
  });
});

test('an unsettled date order must be answered, and texts go when asked for', async () => {
  const business = await newBusiness(server);
  const file = csv('Name,Phone,Joined', 'Ana,2025550111,02/04/2026');
  expect(await refusalOf(business, file)).toBe('400 importDateOrderNeeded');
  await importFile(business, file, { dateOrder: 'dayFirst', sendTexts: true });
  const [ana] = (await business.readLine()).entries;
  expect(await business.readEntry(ana.id)).toMatchObject({
    joinedAt: '2026-04-02T16:00:00.000Z',
    messages: [{ kind: 'join', body: expect.stringContaining(ana.guestUrl) }],
  });
});

test('the same file adds nobody twice: at once, or after guests were served or anonymized', async () => {
  const business = await newBusiness(server);
  const names = Array.from({ length: 600 }, (_, index) => `Guest ${index}`);
  const lines = ['Name,Phone', ...names.map((name, index) => `${name},${nthPhone(index)}`)];
  const both = await Promise.all([1, 2].map(() => importFile(business, csv(...lines))));
  expect(both[0].added + both[1].added).toBe(600);
  expect(await namesIn(business)).toEqual(names);

  const { entries } = await business.readLine();
  await business.act(entries[0].id, 'serve');
  const extended = await importFile(business, csv(...lines, 'Late,2025550111'));
  expect(extended).toMatchObject({ added: 1, importedBefore: 1, onList: 599 });

  await business.act(entries[1].id, 'anonymize');
  server.clock.advanceMinutes(2 * 24 * 60);
  expect(await importFile(business, csv(...lines))).toMatchObject({ added: 0, importedBefore: 2 });
  const nextList = csv(...lines.slice(0, 2));
  expect(await importFile(business, nextList)).toMatchObject({ added: 1 });
});

test('namesakes without a phone are told apart by a time alone', async () => {
  const business = await newBusiness(server);
  const file = csv('Name,Joined', 'John,9:30', 'John,9:45');
  expect(await importFile(business, file)).toMatchObject({ added: 2 });
  expect(await importFile(business, file)).toMatchObject({ added: 0, onList: 2 });
});

test('phoneless namesakes who came for one past appointment are both added, once', async () => {
  const business = await newBusiness(server);
  const header = 'Name,Appointment,Joined,Status';
  const johns = ['8:50', '8:55'].map((time) => `John,2027-03-01 9:00,2027-03-01 ${time},Waiting`);
  expect(await importFile(business, csv(header, ...johns))).toMatchObject({ added: 2, onList: 0 });
  expect(await importFile(business, csv(header, ...johns))).toMatchObject({ added: 0, onList: 2 });

  for (const { id } of (await business.readLine()).entries) await business.act(id, 'anonymize');
  server.clock.advanceMinutes(2 * 24 * 60);
  for (const rows of [johns, johns.toReversed(), johns.slice(1)])
    expect(await importFile(business, csv(header, ...rows))).toMatchObject({
      added: 0,
      importedBefore: rows.length,
    });
});

test('a guest added in an earlier step does not keep out a namesake from the same file', async () => {
  const business = await newBusiness(server);
  const between = Array.from({ length: 250 }, (_, index) => `Guest ${index},9:40`);
  const file = csv('Name,Joined', 'John,9:30', ...between, 'John,');
  expect(await importFile(business, file)).toMatchObject({ added: 252, onList: 0 });
});

test('two different files sent at once add a guest whom they share only once', async () => {
  const business = await newBusiness(server);
  await Promise.all(
    ['Ben,2025550112', 'Cy,2025550113'].map((other) =>
      importFile(business, csv('Name,Phone', 'Ana,2025550111', other)),
    ),
  );
  expect((await namesIn(business)).sort()).toEqual(['Ana', 'Ben', 'Cy']);
});

test('a file that does not fit in the line adds nobody', async () => {
  const business = await newBusiness(server);
  await server.context.db.rows(
    `INSERT INTO entries (id, location_id, kind, source, status, name, party_size, sort_key)
     SELECT gen_random_uuid(), $1, 'appointment', 'staff', 'waiting', '', 1, n FROM generate_series(2, $2) n`,
    [business.locationId, LIMITS.liveEntries],
  );
  const file = csv('Name,Phone', 'Ana,2025550111', 'Ben,2025550112');
  expect(await refusalOf(business, file)).toBe('422 importNoRoom');
  expect(await preview(business, file)).toMatchObject({ room: 1, counts: { ready: 2 } });
});

test.each(['csv', 'xlsx'])('our own %s export can be imported', async (format) => {
  const fields = [
    { label: 'Source', type: 'text', options: [], required: false },
    { label: 'Born', type: 'date', options: [], required: false },
  ];
  const [from, to] = await Promise.all([1, 2].map(() => newBusiness(server, { fields })));
  const answersAt = ({ location }) => ({
    [location.fields[0].id]: '@friend',
    [location.fields[1].id]: '2020-04-02',
  });
  const first = await from.addGuest({
    name: '=1+1',
    notes: '- one\n- two',
    fields: answersAt(from),
  });
  await from.addGuest({ name: '李', noPhone: true });
  await from.addGuest({ name: 'Booked', appointmentAt: '2027-03-01T19:30' });
  await from.act((await from.addGuest({ name: 'Müller' })).id, 'serve');
  const file = await from.api.call('exportFile', {
    id: from.locationId,
    input: { from: '2027-03-01', to: '2027-03-01', type: 'guests', format },
  });

  expect((await preview(from, file)).rows.filter(({ skip }) => !skip)).toMatchObject([
    { name: 'Müller', ended: true },
  ]);
  expect(await importFile(from, file, { skipEnded: true })).toMatchObject({
    added: 0,
    onList: 3,
    ended: 1,
  });
  expect(await importFile(to, file)).toMatchObject({ added: 4, problems: [] });
  const { entries, upcoming } = await to.readLine();
  expect(entries).toMatchObject([
    { name: '=1+1', phone: first.phone, notes: first.notes, fields: answersAt(to) },
    { name: '李', phone: null },
    { name: 'Müller', status: 'waiting' },
  ]);
  expect(upcoming).toMatchObject([{ appointmentAt: '2027-03-02T00:30:00.000Z' }]);
});
