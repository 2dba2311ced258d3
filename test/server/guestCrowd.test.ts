import { compareRank } from '@turnlark/rules/line/order';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movesOf } from '../../server/guest/live/steps';
import { readRooms } from '../../server/guest/room/queries';
import { inSlices } from '../../server/src/inSlices';
import { newBusiness } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, openRoom, tokenOf } from './guestSupport';

const server = serverForFile();

async function lineOf(count: number) {
  const business = await newBusiness(server);
  const appointmentAt = new Date(Date.now() + 600_000).toISOString();
  await Promise.all(
    Array.from({ length: count - 1 }, () =>
      server.context.line.write({
        locationId: business.locationId,
        actor: 'system',
        command: {
          type: 'add',
          source: 'staff',
          input: { name: 'Ana', partySize: 1, noPhone: true },
        },
      }),
    ),
  );
  await business.addGuest({ appointmentAt });
  return { ...business, entries: (await business.readLine()).entries };
}

test('places are right all along a long line, read together or alone', async () => {
  const { entries, locationId } = await lineOf(520);
  const together = await readRooms(server.context.db, locationId, entries.map(tokenOf));
  expect(entries.map((entry) => together?.rooms.get(tokenOf(entry))?.position)).toEqual(
    entries.map((_, index) => index + 1),
  );

  const places = [1, 2, 20, 21, 300, 520];
  const guests = places.map((place) => entries[place - 1]!);
  for (const guest of guests)
    expect((await openRoom(server, tokenOf(guest))).state.position).toBe(guest.position);
  const pages = await Promise.all(guests.map((guest) => openPage(guest.guestUrl)));
  expect(pages.map(({ html }) => Number(/<title>\D*(\d+)/.exec(html)?.[1]))).toEqual(places);
});

test('a page links each of its files under an address that can be cached for good', async () => {
  const { html } = await openPage((await newBusiness(server)).location.joinUrl);
  const paths = html.match(/\/guest-assets\/[^"]+/g)!;
  const files = await Promise.all(paths.map((path) => fetch(server.url + path)));
  expect(files.map(({ headers }) => headers.get('Content-Type')?.split(';')[0])).toEqual([
    'image/png',
    'text/css',
    'text/javascript',
  ]);
  for (const { headers } of files) expect(headers.get('Cache-Control')).toContain('immutable');

  const otherVersion = await fetch(`${server.url}/guest-assets/guest.css?v=other`);
  expect(otherVersion.headers.get('Cache-Control')).toBe('no-store');
  expect(await otherVersion.text()).toBe(await files[1]!.text());
  expect((await fetch(`${server.url}/guest-assets/absent.js`)).status).toBe(404);
});

test('a bulk action costs each page behind it one small message, and those ahead none', async () => {
  const { entries, locationId, api, act } = await lineOf(200);
  const guests = [entries[0]!, entries[100]!, entries[198]!];
  const rooms = await Promise.all(guests.map((guest) => openRoom(server, tokenOf(guest))));
  const entryIds = entries.filter((_, index) => index % 2).map(({ id }) => id);
  await api.call('actInBulk', { id: locationId, input: { action: 'cancel', entryIds } });
  await expect.poll(() => rooms.map((room) => room.state.position)).toEqual([1, 51, 100]);
  await act(guests[0]!.id, 'notify');
  await expect.poll(() => rooms[0]!.state.entry.stage).toBe('notified');

  expect(rooms.map((room) => room.events.slice(1).map((event) => event.name))).toEqual([
    ['entry.updated'],
    ['entry.reordered'],
    ['entry.reordered'],
  ]);
  expect(JSON.stringify(rooms[2]!.events[1]).length).toBeLessThan(200);
});

test('a page moves by the steps ahead of it that it has not seen', () => {
  const placed = {
    priority: fc.boolean(),
    sortKey: fc.nat(4),
    id: fc.constantFrom('a', 'b', 'c'),
    revision: fc.nat(6),
  };
  const someSteps = fc.array(
    fc.record({ ...placed, by: fc.constantFrom(1 as const, -1 as const) }),
  );
  fc.assert(
    fc.property(fc.array(fc.record(placed)), someSteps, (pages, steps) => {
      const moves = movesOf(
        pages,
        steps.toSorted((a, b) => a.revision - b.revision),
      );
      for (const page of pages) {
        const news = steps.filter(
          (step) => step.revision > page.revision && compareRank(step, page) < 0,
        );
        expect(moves.get(page) ?? 0).toBe(news.reduce((sum, step) => sum + step.by, 0));
      }
    }),
    { seed: 20270107 },
  );
});

test('other work runs while a crowd is told, and nobody is left out', async () => {
  const crowd = Array.from({ length: 1_001 }, (_, index) => index);
  const told: number[] = [];
  const toldMeanwhile = new Promise<number>((resolve) => setImmediate(() => resolve(told.length)));
  for await (const slice of inSlices(crowd, 100)) told.push(...slice);
  expect(told).toEqual(crowd);
  expect(await toldMeanwhile).toBeLessThan(crowd.length);
});
