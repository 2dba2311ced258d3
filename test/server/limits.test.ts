import { randomUUID } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { addMember, newBusiness, uniquePhone, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { postForm, textOf } from './guestSupport';
import { csv } from './importSupport';
import { settledThread } from './texting';

const server = serverForFile();
beforeAll(() => {
  // Far from the location's midnight, when the day's texts start again.
  server.clock.set('2027-03-01T17:00Z');
});

const join = ({ location }: Business, phone = uniquePhone()) =>
  postForm(location.joinUrl, { name: 'Ana', phone, partySize: '1' });

/** A business whose line has counted this far, without the work of getting there. */
async function businessAt(counter: string, count: number) {
  const business = await newBusiness(server, { gettingClosePosition: 0 });
  await settledThread(business, await business.addGuest());
  await server.context.db.rows(
    'UPDATE locations SET tally = jsonb_set(tally, $2, $3), revision = revision + 1 WHERE id = $1',
    [business.locationId, counter.split('.'), String(count)],
  );
  return business;
}

async function firstText(business: Business, phone: string | null) {
  const { entries } = await business.readLine();
  const [{ status, failure }] = await settledThread(
    business,
    entries.find((entry) => entry.phone === phone)!,
  );
  return failure ?? status;
}

test('a line takes its 20,000th guest, and no more by any way in until one leaves', async () => {
  const business = await businessAt('live', 19_999);
  const { api, locationId: id } = business;
  const left = await business.act((await business.addGuest()).id, 'cancel');
  const last = await business.addGuest();

  const message = 'A line holds at most 20,000 guests.';
  const guest = { name: 'Ben', phone: uniquePhone() };
  for (const refused of [
    await api.send('addEntry', { id, input: guest }),
    await api.send('addEntry', { id, input: { ...guest, appointmentAt: '2027-03-05T12:00' } }),
    await api.send('actOnEntry', { id: left.id, input: { action: 'restore' } }),
  ])
    expect(refused).toMatchObject({ status: 422, body: { error: { message } } });
  expect(textOf(await join(business))).toContain(message);

  await business.act(last.id, 'serve');
  expect((await join(business)).status).toBe(303);
});

test('the day’s 60,001st text fails visibly, its guest keeps the place, and the next day is new', async () => {
  const business = await businessAt('texts.all', 59_999);
  const add = async () => firstText(business, (await business.addGuest()).phone);
  expect([await add(), await add()]).toEqual(['sent', 'dailyLimit']);
  server.clock.advanceMinutes(24 * 60);
  expect(await add()).toBe('sent');
});

test('the day’s 101st text to a self-joined foreign number fails, and no other does', async () => {
  const business = await businessAt('texts.foreign', 99);
  const selfJoin = async (phone: string) => {
    await join(business, phone);
    return firstText(business, phone);
  };
  expect(await selfJoin('+61491570156')).toBe('sent');
  expect(await selfJoin('+61491570157')).toBe('foreignLimit');
  expect(await selfJoin(uniquePhone())).toBe('sent');
  const { phone } = await business.addGuest({ phone: '+61491570158' });
  expect(await firstText(business, phone)).toBe('sent');
});

test('a member’s 60,001st call in a minute is refused, and a colleague’s is not', async () => {
  const business = await newBusiness(server);
  const host = await addMember(server, business, 'host');
  const counting = vi.spyOn(RateLimiterMemory.prototype, 'consume');
  onTestFinished(() => counting.mockRestore());
  await host.api.call('getProfile');
  await (counting.mock.contexts[0] as RateLimiterMemory).set(host.id, 59_999, 60);

  await host.api.call('getProfile');
  const { status, headers, body } = await host.api.send('getProfile');
  expect([status, body.error.code]).toEqual([429, 'tooManyCalls']);
  expect(body.error.message).toContain('60,000 calls a minute');
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await business.api.send('getProfile')).status).toBe(200);
});

test.each([
  ['editEntry', 'name', 100, '100'],
  ['editEntry', 'notes', 2_000, '2,000'],
  ['sendMessage', 'body', 1_000, '1,000'],
] as const)('%s takes %s of %i characters, and no more', async (route, field, max, worded) => {
  const { api, addGuest } = await newBusiness(server);
  const { id } = await addGuest();
  await api.call(route, { id, input: { [field]: 'a'.repeat(max) } });
  const { body } = await api.send(route, { id, input: { [field]: 'a'.repeat(max + 1) } });
  expect(body.error.fields).toEqual({ [field]: `Use at most ${worded} characters.` });
});

const entryIds = Array.from({ length: 5_001 }, () => randomUUID());
const signature = { strokes: [Array(21_000).fill([100, 100])] };

test.each([
  ['actInBulk', 'at most 5,000', { input: { action: 'serve', entryIds } }],
  ['messageGuests', 'at most 5,000', { input: { body: 'Hello', entryIds } }],
  ['addEntry', '1,000,000 bytes', { input: { notes: 'a'.repeat(1_000_000) } }],
  ['addEntry', '200 KB', { input: { noPhone: true, signature } }],
  ['importGuests', '5 MB', { file: csv('a'.repeat(5_000_001)) }],
  ['importGuests', '20,000 guests', { file: csv('Name', 'Ana\n'.repeat(20_001)) }],
] as const)('%s refuses too much with "%s"', async (route, limit, call) => {
  const { api, locationId: id } = await newBusiness(server);
  const { error } = (await api.send(route, { id, ...call })).body;
  expect([error.message, ...Object.values(error.fields ?? {})].join(' ')).toContain(limit);
});

async function joinTogether(business: Business, guests: number) {
  const pages: Awaited<ReturnType<typeof join>>[] = [];
  let started = 0;
  const oneAfterAnother = async () => {
    while (started++ < guests) pages.push(await join(business));
  };
  await Promise.all(Array.from({ length: 50 }, oneAfterAnother));
  return pages;
}

test('one address gets 300 check-ins at an ordinary location', async () => {
  const pages = await joinTogether(await newBusiness(server), 310);
  const refused = pages.filter(({ status }) => status !== 303);
  expect(refused.map(({ status }) => status)).toEqual(Array(10).fill(429));
  expect(textOf(refused[0])).toContain('limit of 300 check-ins in 10 minutes');
});

test('at an event, 2,000 guests behind one address all get in', async () => {
  const business = await newBusiness(server, { preset: 'event' });
  const pages = await joinTogether(business, 2_000);
  expect(pages.filter(({ status }) => status !== 303)).toEqual([]);
  const { entries } = await business.readLine();
  expect(entries.map(({ guestUrl }) => guestUrl).sort()).toEqual(
    pages.map(({ location }) => location).sort(),
  );
  expect(new Set(entries.map(({ ticket }) => ticket)).size).toBe(2_000);
});
