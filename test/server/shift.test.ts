import { createHash, randomUUID } from 'node:crypto';
import { localDay, plusMinutes, toInstant } from '@turnlark/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMember, LOCATION, newBusiness, uniquePhone, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, postForm, textOf } from './guestSupport';

const server = serverForFile();

const inMinutes = (minutes) => plusMinutes(toInstant(server.clock.now()), minutes);

async function lineOf(count, settings) {
  const business = await newBusiness(server, settings);
  await Promise.all(
    Array.from({ length: count }, (_, index) =>
      business.addGuest({ noPhone: true, partySize: index + 1 }),
    ),
  );
  const order = async () => (await business.readLine()).entries.map((entry) => entry.id);
  const call = (name, input) => business.api.call(name, { id: business.locationId, input });
  return { ...business, order, call, ids: await order() };
}

test('drags land where they were dropped, also after the gap between two keys runs out', async () => {
  const line = await lineOf(6);
  for (const minutes of [5, 5, 10]) await line.addGuest({ appointmentAt: inMinutes(minutes) });
  const expected = await line.order();
  const random = fc.sample(fc.tuple(fc.nat(8), fc.nat(8)), { seed: 3, numRuns: 40 });
  for (const [from, to] of [...Array(45).fill([8, 4]), ...random]) {
    const [id] = expected.splice(from, 1);
    expected.splice(to, 0, id);
    const moved = await line.api.call('moveEntry', {
      id,
      input: { afterId: expected[to - 1] ?? null },
    });
    expect([moved.position, await line.order()]).toEqual([to + 1, expected]);
    if (from === to) continue;
    expect((await line.readEntry(id)).history.at(-1)).toMatchObject({
      actor: line.email,
      detail: { from: from + 1, to: to + 1 },
    });
  }
});

test("a bulk action skips what it cannot do, says why, and never touches another account's guest", async () => {
  const [line, other] = await Promise.all([lineOf(3), lineOf(1)]);
  await line.act(line.ids[1], 'cancel');
  const answer = await line.call('actInBulk', {
    action: 'serve',
    entryIds: [...line.ids, line.ids[0], ...other.ids],
  });
  expect(answer).toMatchObject({
    done: 2,
    skipped: 2,
    skips: [{ code: 'alreadyCancelled' }, { code: 'entryNotFound' }],
  });
  expect([await line.order(), await other.order()]).toEqual([[], other.ids]);

  const entryIds = Array.from({ length: 5_001 }, () => randomUUID());
  await expect(line.call('actInBulk', { action: 'serve', entryIds })).rejects.toThrow(
    'at most 5,000',
  );
});

test('End day cancels the line, spares bookings, and is refused on long-term lists', async () => {
  const line = await lineOf(3);
  const booking = await line.addGuest({ appointmentAt: inMinutes(600) });
  expect(await line.call('endDay')).toMatchObject({ done: 3 });
  expect(await line.readLine()).toMatchObject({ entries: [], upcoming: [{ id: booking.id }] });
  await expect((await lineOf(1, { longTerm: true })).call('endDay')).rejects.toThrow('noEndOfDay');
});

test('a stored draw replays to the same result', async () => {
  const line = await lineOf(10);
  const { entries } = await line.call('draw', { count: 3, seed: 'from the device' });
  const { detail } = await server.context.db.AuditEvent.findOne({
    where: { locationId: line.locationId, action: 'draw' },
  });
  const lot = (id) => createHash('sha256').update(`${detail.seed}:${id}`).digest();
  const replayed = detail.pool.toSorted((a, b) => lot(a).compare(lot(b))).slice(0, 3);
  expect(detail).toMatchObject({ pool: line.ids, winners: replayed });
  expect(entries.map((entry) => entry.id)).toEqual(replayed);
  expect((await line.call('listDraws')).draws).toMatchObject([
    { poolSize: 10, winners: replayed.map((id) => ({ id })) },
  ]);
});

test('a draw keeps to its filters, gives the pool when asked for more, and refuses 0', async () => {
  const line = await lineOf(6);
  const small = { seed: 'seed', maxPartySize: 4 };
  const first = await line.call('draw', { ...small, count: 3 });
  const rest = await line.call('draw', { ...small, count: 9, excludeWinners: true });
  expect([...first.entries, ...rest.entries].map((entry) => entry.partySize).sort()).toEqual([
    1, 2, 3, 4,
  ]);
  expect(rest.poolSize).toBe(1);
  await expect(line.call('draw', { ...small, count: 0 })).rejects.toThrow('from 1 to');
});

test('prefill comes only from locations the member can reach', async () => {
  const line = await lineOf(0);
  await line.addGuest({ name: 'Ana', phone: '2025550123' });
  await line.addGuest({ name: 'Ana Souza', phone: '2025550123' });
  const { id } = await line.api.call('createLocation', { input: LOCATION });
  const ask = { id, input: { phone: '(202) 555-0123' } };
  expect(await line.api.call('getPrefill', ask)).toMatchObject({
    name: 'Ana Souza',
    visitCount: 0,
    lastVisitAt: null,
  });
  expect(
    await (await addMember(server, line, 'manager', [id])).api.call('getPrefill', ask),
  ).toBeNull();
});

test('only a guest who was served has made a visit', async () => {
  const line = await lineOf(0);
  const phone = uniquePhone();
  const end = async (action) => line.act((await line.addGuest({ phone })).id, action);
  const { servedAt } = await end('serve');
  for (const action of ['cancel', 'noShow', 'start']) await end(action);
  await line.act((await end('serve')).id, 'restore');
  expect(await line.call('getPrefill', { phone })).toMatchObject({
    visitCount: 1,
    lastVisitAt: servedAt,
  });
});

test('a paused line turns guests away, and staff can still add', async () => {
  const line = await lineOf(0);
  const { joinUrl } = await line.call('setCheckInState', { checkInState: 'paused' });
  expect(textOf(await openPage(joinUrl))).toContain('The line is paused');
  const refused = await postForm(joinUrl, { name: 'Zoë', phone: uniquePhone() });
  expect([refused.status, refused.html]).toEqual([409, expect.stringContaining('value="Zoë"')]);
  expect((await line.addGuest()).position).toBe(1);
});

test('a booking that came due while no server looked enters as of its due time', async () => {
  const line = await lineOf(1);
  const appointmentAt = inMinutes(60);
  const { id } = await line.addGuest({ appointmentAt });
  server.clock.advanceMinutes(120);
  await waitUntil(async () => (await line.order())[0] === id);
  const { entries } = await line.call('listAppointments', {
    day: localDay(appointmentAt, LOCATION.tz),
  });
  expect(entries).toMatchObject([{ id, joinedAt: plusMinutes(appointmentAt, -15) }]);
});
