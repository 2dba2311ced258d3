import fc from 'fast-check';
import { io } from 'socket.io-client';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { DISPLAY_NAMESPACE, type Board } from '../../server/guest/display/protocol';
import { readFront } from '../../server/guest/display/queries';
import { addMember, newBusiness, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, textOf } from './guestSupport';

const server = serverForFile();
afterEach(() => {
  vi.restoreAllMocks();
  server.clock.reset();
});

async function openScreen({ displayUrl }: { displayUrl: string }) {
  const socket = io(server.url + DISPLAY_NAMESPACE, {
    auth: { token: displayUrl.split('/').at(-1) },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const screen = { socket, board: {} as Board, events: [] as string[], traffic: '' };
  socket.io.engine.on('data', (data) => (screen.traffic += data));
  socket.onAny((name, { board }) => {
    if (!board) return;
    screen.board = board;
    screen.events.push(name);
  });
  await new Promise((resolve, reject) =>
    socket.once('snapshot', resolve).once('connect_error', reject),
  );
  return screen;
}

function loseNotices() {
  vi.spyOn(server.context.notices, 'publish').mockImplementation(() => undefined);
}

test('a name that can be told to start with its surname is shown as a ticket', async () => {
  const { location, addGuest } = await newBusiness(server);
  for (const name of ['Smith', 'Nguyễn Văn An', 'O’Quill Sean', 'Quill,', 'Quill Jr.', 'Ana'])
    await addGuest({ name });
  const { html } = await openPage(location.displayUrl);
  expect(html).not.toMatch(/Smith|Nguy|Quill/);
  expect(textOf({ html })).toContain(' Ana ');
});

test('page and socket hold no surname, phone, note, id or guest link', async () => {
  const { location, addGuest, act, api } = await newBusiness(server);
  const screen = await openScreen(location);
  const secrets = [
    'García',
    'Cruz',
    'Smith',
    '李',
    '555-0123',
    'souza',
    'example.com',
    'allergy',
    location.id,
    location.accountId,
  ];
  for (const name of [
    'Cher',
    'García, Lucía',
    'Ana de la Cruz',
    'Dr. Smith',
    '李 明',
    '202-555-0123',
    'ana.souza@example.com',
    '',
  ]) {
    const guest = await addGuest({ name, notes: 'Nut allergy' });
    secrets.push(guest.id, guest.phone!.slice(2), guest.guestUrl!.split('/').at(-1)!);
    await waitUntil(() => screen.board.next[0]?.position === guest.position);
    await act(guest.id, 'notify');
  }
  await waitUntil(() => screen.board.calledCount === 8);
  expect(screen.board.called.toReversed()).toEqual([
    ...['Cher', 'Lucía G.', 'Ana C.'].map((name) => ({ name })),
    ...[4, 5, 6, 7, 8].map((ticket) => ({ ticket })),
  ]);
  const page = await openPage(location.displayUrl);
  expect(textOf(page)).toContain('Ticket 4 Ana C. Lucía G. Cher');
  for (const secret of secrets) expect(page.html + screen.traffic).not.toContain(secret);

  screen.traffic = '';
  await api.call('updateLocation', { id: location.id, input: { displayTicketsOnly: true } });
  await waitUntil(() => screen.traffic.includes('{"ticket":1}'));
  expect((await openPage(location.displayUrl)).html + screen.traffic).not.toMatch(
    /\b(Cher|Lucía|Ana)\b/,
  );
});

test('changes arrive under the staff event names', async () => {
  const { location, addGuest, act, api } = await newBusiness(server);
  const ana = await addGuest();
  const screen = await openScreen(location);
  const hear = (name: string) => waitUntil(() => screen.events.at(-1) === name);
  // Just after a check, so that the next one cannot find a change ahead of its notice.
  await new Promise((resolve) => screen.socket.once('heartbeat', resolve));

  const tom = await addGuest({ name: 'Tom' });
  await hear('entry.created');
  await api.call('moveEntry', { id: ana.id, input: { afterId: tom.id } });
  await hear('entry.reordered');
  expect(screen.board.next).toEqual([
    { name: 'Tom', position: 1 },
    { name: 'Ana', position: 2 },
  ]);
  await act(tom.id, 'serve');
  await hear('entry.updated');
  await api.call('updateLocation', { id: location.id, input: { cap: 1 } });
  await hear('location.updated');
  expect(screen.board).toMatchObject({ waitingCount: 1, closed: { reason: 'lineFull' } });
});

test('its places are the staff list’s, whoever is called or due', async () => {
  const guests = fc.array(fc.record({ isDue: fc.boolean(), isCalled: fc.boolean() }), {
    minLength: 12,
    maxLength: 20,
  });
  await fc.assert(
    fc.asyncProperty(guests, async (line) => {
      const { locationId, addGuest, act, readLine } = await newBusiness(server);
      const appointmentAt = new Date(server.clock.now() + 600_000).toISOString();
      for (const { isDue, isCalled } of line) {
        const { id } = await addGuest(isDue ? { appointmentAt } : {});
        if (isCalled) await act(id, 'notify');
      }
      const waiting = (await readLine()).entries.filter(({ status }) => status === 'waiting');
      expect(await readFront(server.context.db, { id: locationId })).toMatchObject({
        ranked: line.length,
        calledCount: line.length - waiting.length,
        next: waiting.slice(0, 6).map(({ ticket, position }) => ({ ticket, position })),
      });
    }),
    { seed: 4, numRuns: 3 },
  );
});

test('one read and one small message serve every screen of a long line', async () => {
  const { location, addGuest, act } = await newBusiness(server);
  const guests = await Promise.all(Array.from({ length: 60 }, () => addGuest()));
  const screens = await Promise.all(Array.from({ length: 20 }, () => openScreen(location)));
  const rows = vi.spyOn(server.context.db, 'rows');
  await act(guests[0]!.id, 'serve');
  await waitUntil(() => screens.every(({ board }) => board.waitingCount === 59));
  const asked = rows.mock.calls
    .filter(([sql]) => sql.includes('"calledCount"'))
    .flatMap(([, bind]) => JSON.parse(bind![0] as string));
  // A periodic check may read too, after the texts have gone out.
  expect(asked.length).toBeOneOf([1, 2, 3]);
  expect(JSON.stringify(screens[0]!.board).length).toBeLessThan(500);
});

test('a screen catches up after lost notices and a database fault', async () => {
  const { location, addGuest } = await newBusiness(server);
  const screen = await openScreen(location);
  const { db, log } = server.context;
  const { rows } = db;
  loseNotices();
  const logged = vi.spyOn(log, 'error').mockImplementation(() => undefined);
  const fault = vi
    .spyOn(db, 'rows')
    .mockImplementation((sql, ...rest) =>
      sql.includes('"calledCount"') ? Promise.reject(new Error('Down')) : rows(sql, ...rest),
    );
  await addGuest();
  await waitUntil(() => logged.mock.calls.length);
  expect(textOf(await openPage(location.displayUrl))).toContain('Connecting to the line');
  fault.mockRestore();
  await waitUntil(() => screen.board.waitingCount === 1);
});

test('closing time takes the code away without anyone’s doing', async () => {
  server.clock.set('2027-03-01T21:00:00Z');
  const { location } = await newBusiness(server, {
    hours: [{ day: 1, opens: '09:00', closes: '17:00' }],
  });
  const screen = await openScreen(location);
  expect(textOf(await openPage(location.displayUrl))).toMatch(/4:00 PM.*Scan to join/);
  server.clock.advanceMinutes(60);
  await waitUntil(() => screen.board.closed);
  const text = textOf(await openPage(location.displayUrl));
  expect(text).toContain('Check-in is closed Opens Mon, Mar 8, 9:00 AM');
  expect(text).not.toContain('Scan to join');
});

test.each(['arrives', 'is lost'])(
  'a new link cuts off the old when its notice %s',
  async (fate) => {
    const business = await newBusiness(server);
    const { location, locationId: id, api, addGuest } = business;
    const old = await openScreen(location);
    const host = await addMember(server, business, 'host');
    expect((await host.api.send('replaceDisplayLink', { id })).status).toBe(403);

    if (fate === 'is lost') loseNotices();
    const replaced = await api.call('replaceDisplayLink', { id, idempotencyKey: 'once' });
    await addGuest({ name: 'Latecomer' });
    await waitUntil(() => old.socket.disconnected);
    expect(old.traffic).not.toContain('Latecomer');
    await expect(openScreen(location)).rejects.toThrow('unknownLink');
    expect((await openPage(location.displayUrl)).status).toBe(404);

    expect(await api.call('replaceDisplayLink', { id, idempotencyKey: 'once' })).toEqual(replaced);
    expect(replaced.joinUrl).toBe(location.joinUrl);
    expect((await openScreen(replaced)).board.next).toEqual([{ name: 'Latecomer', position: 1 }]);
  },
);

test('a wrong address gets a page that says so, and markup stays text', async () => {
  for (const path of [
    '/d',
    '/d/nothing',
    '/d/%00',
    '/d/%E0',
    '/j/nothing/poster',
    '/j/%00/poster',
  ]) {
    const page = await openPage(server.url + path);
    expect([page.status, textOf(page)], path).toEqual([
      404,
      expect.stringContaining('doesn’t work'),
    ]);
  }
  const { location } = await newBusiness(server, { name: '"><img src=x>' });
  await expect(openScreen({ displayUrl: location.joinUrl })).rejects.toThrow('unknownLink');
  for (const url of [location.displayUrl, `${location.joinUrl}/poster`]) {
    const { html, headers } = await openPage(url);
    expect(html).toContain('&lt;img');
    expect(html).not.toContain('<img');
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  }
});
