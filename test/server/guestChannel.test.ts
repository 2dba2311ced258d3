import { expect, test } from 'vitest';
import { newBusiness, startTestServer } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, openRoom, tokenOf, type Room } from './guestSupport';

const server = serverForFile();

const namesOf = (room: Room) => room.events.map((event) => event.name);

test.each([undefined, 'nobody', '\0', 7, { $ne: null }])(
  'the token %j is turned away',
  async (token) => {
    await expect(openRoom(server, token)).rejects.toThrow('unknownLink');
  },
);

test("joins at the back and other guests' own changes cause no traffic", async () => {
  const { addGuest, act } = await newBusiness(server);
  const [ahead, guest] = [await addGuest(), await addGuest()];
  const room = await openRoom(server, tokenOf(guest));
  await addGuest();
  await act(ahead.id, 'notify');
  await act(guest.id, 'notify');
  await act(ahead.id, 'serve');
  await expect.poll(() => room.state).toMatchObject({ position: 1, entry: { stage: 'notified' } });
  expect(namesOf(room)).toEqual(['snapshot', 'entry.updated', 'entry.reordered']);
});

test("nothing a guest page receives holds another guest's data, or staff notes", async () => {
  const { addGuest, act, location } = await newBusiness(server);
  const other = await addGuest({ name: 'Zebedee Quill', notes: 'owes money' });
  const guest = await addGuest({ notes: 'hard to please' });
  const pages = [await openPage(guest.guestUrl), await openPage(location.joinUrl)];
  const room = await openRoom(server, tokenOf(guest));
  for (const action of ['notify', 'cancel', 'restore', 'serve']) await act(other.id, action);
  await act(guest.id, 'notify');
  await expect.poll(() => room.state).toMatchObject({ position: 1, entry: { stage: 'notified' } });

  const received = JSON.stringify([room.events, pages]);
  for (const secret of [
    'Zebedee',
    'Quill',
    other.phone!.slice(2),
    other.id,
    tokenOf(other),
    other.notes,
    guest.notes,
  ])
    expect(received).not.toContain(secret);
});

test('bookings for one time keep their order without a fresh snapshot', async () => {
  const { addGuest, act, readLine } = await newBusiness(server);
  const appointmentAt = new Date(Date.now() + 600_000).toISOString();
  await Promise.all([1, 2, 3].map(() => addGuest({ appointmentAt })));
  const { entries } = await readLine();
  const rooms = await Promise.all(entries.map((entry) => openRoom(server, tokenOf(entry))));
  await act(entries[1]!.id, 'cancel');
  await expect.poll(() => rooms.map((room) => room.state.position)).toEqual([1, null, 2]);
  expect(rooms.flatMap(namesOf).filter((name) => name === 'snapshot')).toHaveLength(3);
});

test('many guests leaving at once never makes a large message', async () => {
  const { addGuest, locationId, readLine } = await newBusiness(server);
  await Promise.all(Array.from({ length: 112 }, () => addGuest({ noPhone: true })));
  const { entries } = await readLine();
  const rooms = await Promise.all(
    entries.slice(100).map((entry) => openRoom(server, tokenOf(entry))),
  );
  await Promise.all(
    entries.slice(0, 100).map(({ id }) =>
      server.context.line.write({
        locationId,
        actor: 'system',
        command: { type: 'act', entryId: id, input: { action: 'cancel' } },
      }),
    ),
  );
  await expect
    .poll(() => rooms.map((room) => room.state.position))
    .toEqual(rooms.map((_, index) => index + 1));
  expect(JSON.stringify(rooms[0]!.events).length).toBeLessThan(2_000);
});

test('a room on another server follows the line and its settings', async () => {
  const second = await startTestServer({ beside: server });
  try {
    const { addGuest, act, api, locationId } = await newBusiness(server);
    const [ahead, guest] = [await addGuest(), await addGuest()];
    const room = await openRoom(second, tokenOf(guest));
    await act(ahead.id, 'serve');
    await api.call('updateLocation', { id: locationId, input: { name: 'Harbor', longTerm: true } });
    await expect
      .poll(() => room.state)
      .toMatchObject({ position: 1, venue: { name: 'Harbor', longTerm: true } });
  } finally {
    await second.close();
  }
});
