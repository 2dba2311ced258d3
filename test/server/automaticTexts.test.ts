import { plusMinutes, toInstant } from '@turnlark/rules/time';
import { afterEach, describe, expect, test } from 'vitest';
import { newBusiness, uniquePhone, waitUntil, type Business, type TestServer } from '../support';
import { serverForFile } from '../support/serverForFile';
import { callBack, settledThread, startOwnServer } from './texting';

const server = serverForFile();

afterEach(() => server.clock.reset());

const inMinutes = (minutes: number) => plusMinutes(toInstant(server.clock.now()), minutes);
const tomorrowAt = (time: string, days = 1) =>
  `${inMinutes(days * 1_440).slice(0, 10)}T${time}:00.000Z`;

const change = ({ api, locationId }: Business, input: object) =>
  api.call('updateLocation', { id: locationId, input });
const edit = ({ api }: Business, { id }: { id: string }, input: object) =>
  api.call('editEntry', { id, input });

async function addGuests(business: Business, count: number) {
  const guests = [];
  while (guests.length < count) guests.push(await business.addGuest());
  return guests;
}

/** How many texts of a kind each guest has, once whatever is due has been done. */
async function counts(business: Business, kind: string, guests: { id: string }[]) {
  const { locationId } = business;
  await server.context.line.write({ locationId, command: { type: 'tick' }, actor: 'system' });
  const entries = await Promise.all(guests.map(({ id }) => business.readEntry(id)));
  return entries.map(({ messages }) => messages.filter((text) => text.kind === kind).length);
}

const sent = ({ gateway }: TestServer, kind: string, { phone }: { phone: string | null }) =>
  gateway.sent.filter((text) => text.kind === kind && text.to === phone);

describe('getting close', () => {
  test('goes once on reaching the position, and not on top of a join text', async () => {
    const business = await newBusiness(server, { gettingClosePosition: 3 });
    const guests = await addGuests(business, 6);
    expect(await counts(business, 'close', guests)).toEqual([0, 0, 0, 0, 0, 0]);
    await business.act(guests[0]!.id, 'serve');
    expect(await counts(business, 'close', guests)).toEqual([0, 0, 0, 1, 0, 0]);
    expect((await settledThread(business, guests[3]!)).at(-1)).toMatchObject({
      status: 'sent',
      body: expect.stringContaining('number 3 in line'),
    });

    server.clock.advanceMinutes(5);
    await business.act(guests[4]!.id, 'notify');
    await business.act(guests[1]!.id, 'serve');
    expect(await counts(business, 'close', guests)).toEqual([0, 0, 1, 1, 0, 0]);
    await business.api.call('moveEntry', { id: guests[5]!.id, input: { afterId: null } });
    expect(await counts(business, 'close', guests)).toEqual([0, 0, 1, 1, 0, 1]);
  });

  test('is off at 0, and the button counts as the once', async () => {
    const business = await newBusiness(server);
    const guests = await addGuests(business, 4);
    await business.act(guests[0]!.id, 'serve');
    await business.act(guests[2]!.id, 'gettingClose');
    expect(await counts(business, 'close', guests)).toEqual([0, 0, 1, 0]);
    await expect(business.act(guests[2]!.id, 'gettingClose')).rejects.toThrow('closeAlreadySent');
    await change(business, { gettingClosePosition: 2 });
    await business.act(guests[1]!.id, 'serve');
    expect(await counts(business, 'close', guests)).toEqual([0, 0, 1, 1]);
  });

  test.each(['in bulk', 'one by one from a device’s queue'])(
    'goes to none of 40 guests cancelled %s, and to those behind them',
    async (how) => {
      const business = await newBusiness(server, { gettingClosePosition: 2 });
      await Promise.all(Array.from({ length: 43 }, () => business.addGuest()));
      const { entries } = await business.readLine();
      const entryIds = entries.slice(0, 40).map(({ id }) => id);
      server.clock.advanceMinutes(10);
      if (how === 'in bulk')
        await business.api.call('actInBulk', {
          id: business.locationId,
          input: { action: 'cancel', entryIds },
        });
      else for (const id of entryIds) await business.act(id, 'cancel', { madeAt: inMinutes(-1) });

      server.clock.advanceMinutes(0.1);
      await waitUntil(() => sent(server, 'close', entries[41]!).length > 0);
      expect(await counts(business, 'close', entries)).toEqual([...entryIds.map(() => 0), 1, 1, 0]);
    },
  );

  test('leaves nothing to wake for after a queued edit that brought nobody close', async () => {
    const business = await newBusiness(server, { gettingClosePosition: 2 });
    const hold = async () =>
      (await server.context.db.Location.findByPk(business.locationId))!.tally!.closeCheckAt;
    const ana = await business.addGuest({ madeAt: inMinutes(0) });
    server.clock.advanceMinutes(1);
    expect(await counts(business, 'close', [ana])).toEqual([0]);
    expect(await hold()).toBeUndefined();
  });

  test.each([
    [false, 0],
    [true, 1],
  ])('after an import with sendTexts=%s, the next guest gets %i', async (sendTexts, expected) => {
    const business = await newBusiness(server, { gettingClosePosition: 1 });
    const bytes = Buffer.from(`Name,Phone\nAna,${uniquePhone()}\nBen,${uniquePhone()}\n`);
    await business.api.call('importGuests', {
      id: business.locationId,
      input: { sendTexts },
      file: { bytes, contentType: 'text/csv' },
    });
    const { entries } = await business.readLine();
    server.clock.advanceMinutes(1);
    await business.act(entries[0]!.id, 'serve');
    expect(await counts(business, 'close', entries)).toEqual([0, expected]);
  });
});

describe('the follow-up', () => {
  test('goes after its delay, only to guests who are still served and want it', async () => {
    const business = await newBusiness(server, { followupDelayMin: 30 });
    const guests = await addGuests(business, 6);
    const [, cancelled, switchedOff, switchedBack, stopped, anonymized] = guests;
    for (const { id } of guests) await business.act(id, 'serve');
    await business.act(cancelled!.id, 'restore');
    await business.act(cancelled!.id, 'cancel');
    await edit(business, switchedOff!, { followUpOff: true });
    await edit(business, switchedBack!, { followUpOff: true });
    await edit(business, switchedBack!, { followUpOff: false });
    await callBack(server, '/inbound', { from: stopped!.phone, body: 'STOP' });
    await business.act(anonymized!.id, 'anonymize');

    server.clock.advanceMinutes(28);
    expect(await counts(business, 'followup', guests)).toEqual([0, 0, 0, 0, 0, 0]);
    server.clock.advanceMinutes(2);
    expect(await counts(business, 'followup', guests)).toEqual([1, 0, 0, 1, 0, 0]);
  });

  test('is dropped when it is turned off meanwhile', async () => {
    const business = await newBusiness(server, { followupDelayMin: 30 });
    const ana = await business.act((await business.addGuest()).id, 'serve');
    await change(business, { followupDelayMin: null });
    server.clock.advanceMinutes(31);
    expect(await counts(business, 'followup', [ana])).toEqual([0]);
    expect((await business.readEntry(ana.id)).followUpAt).toBeNull();
  });

  test('waits out quiet hours, in the location’s time zone', async () => {
    const quietHours = { from: '9 pm', to: '8' };
    const business = await newBusiness(server, {
      tz: 'Asia/Tokyo',
      followupDelayMin: 60,
      quietHours,
    });
    const [evening, night, morning] = ['11:30', '22:55', '23:00'].map((time) => tomorrowAt(time));
    server.clock.set(evening!);
    const ana = await business.act((await business.addGuest()).id, 'serve');
    server.clock.set(night!);
    expect(await counts(business, 'followup', [ana])).toEqual([0]);
    server.clock.set(morning!);
    expect(await counts(business, 'followup', [ana])).toEqual([1]);
  });
});

describe('the reminder', () => {
  test('follows a rescheduled booking, and spares late, arrived and cancelled ones', async () => {
    const business = await newBusiness(server, { reminderBeforeMin: 60 });
    const guests = await Promise.all(
      [120, 120, 120, 120, 50].map((minutes) =>
        business.addGuest({ appointmentAt: inMinutes(minutes) }),
      ),
    );
    const [kept, moved, arrived, cancelled] = guests;
    await edit(business, moved!, { appointmentAt: inMinutes(240) });
    await business.act(arrived!.id, 'arrive');
    await business.act(cancelled!.id, 'cancel');
    expect(await counts(business, 'reminder', guests)).toEqual([0, 0, 0, 0, 0]);
    server.clock.advanceMinutes(61);
    expect(await counts(business, 'reminder', guests)).toEqual([1, 0, 0, 0, 0]);
    await edit(business, kept!, { appointmentAt: inMinutes(170) });
    server.clock.advanceMinutes(120);
    expect(await counts(business, 'reminder', guests)).toEqual([2, 1, 0, 0, 0]);
  });

  test('reaches earlier bookings when it is turned on, and no one twice when it is changed', async () => {
    const business = await newBusiness(server);
    const ana = await business.addGuest({ appointmentAt: inMinutes(180) });
    await change(business, { reminderBeforeMin: 120 });
    expect(await counts(business, 'reminder', [ana])).toEqual([0]);
    server.clock.advanceMinutes(61);
    expect(await counts(business, 'reminder', [ana])).toEqual([1]);
    await change(business, { reminderBeforeMin: 60 });
    server.clock.advanceMinutes(61);
    expect(await counts(business, 'reminder', [ana])).toEqual([1]);
  });

  test('goes after quiet hours, or the evening before an early booking', async () => {
    const quietHours = { from: '21:00', to: '08:00' };
    const business = await newBusiness(server, { tz: 'UTC', reminderBeforeMin: 180, quietHours });
    const late = await business.addGuest({ appointmentAt: tomorrowAt('10:00', 2) });
    const early = await business.addGuest({ appointmentAt: tomorrowAt('08:15', 2) });
    expect([late.remindAt, early.remindAt]).toEqual([tomorrowAt('08:00', 2), tomorrowAt('20:55')]);

    server.clock.set(tomorrowAt('23:00'));
    await change(business, { reminderBeforeMin: 1_440 });
    expect(await counts(business, 'reminder', [late])).toEqual([0]);
    server.clock.advanceMinutes(9 * 60);
    expect(await counts(business, 'reminder', [late])).toEqual([1]);
  });
});

test('texts planned by a server that has stopped go once, with two others running', async () => {
  const first = await startOwnServer({});
  const business = await newBusiness(first, { followupDelayMin: 30, reminderBeforeMin: 60 });
  const served = await business.act((await business.addGuest()).id, 'serve');
  const booked = await business.addGuest({ appointmentAt: inMinutes(90) });
  const others = await Promise.all([1, 2].map(() => startOwnServer({ beside: first })));
  await first.close();

  first.clock.advanceMinutes(31);
  const tally = () => [
    sent(first, 'followup', served).length,
    sent(first, 'reminder', booked).length,
  ];
  await waitUntil(() => !tally().includes(0));
  const tick = {
    locationId: business.locationId,
    command: { type: 'tick' },
    actor: 'system',
  } as const;
  await Promise.all(others.map(({ context }) => context.line.write(tick)));
  expect(
    await others[0]!.context.db.Message.count({ where: { kind: ['followup', 'reminder'] } }),
  ).toBe(2);
  expect(tally()).toEqual([1, 1]);
});
