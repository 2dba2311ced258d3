import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import type { Commit } from '../../server/src/line/types';
import { newBusiness, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openRoom, tokenOf, type Room } from './guestSupport';

type Fate = 'onTime' | 'overtaken' | 'twice' | 'lost';

/** What becomes of each location's notices, in turn. */
const networks = new Map<string, { fates: Fate[]; sent: number; held: Commit[] }>();

const server = serverForFile();
beforeAll(() => {
  const { publish } = server.context.notices;
  vi.spyOn(server.context.notices, 'publish').mockImplementation((name, notice) => {
    const commit = notice as Commit;
    const network = name === 'commit' && networks.get(commit.locationId);
    if (!network) return publish(name, notice);
    const fate = network.fates[network.sent++ % network.fates.length];
    if (fate === 'lost') return;
    if (fate === 'overtaken') return void network.held.push(commit);
    for (const arriving of [commit, ...network.held.splice(0)]) publish('commit', arriving);
    if (fate === 'twice') publish('commit', commit);
  });
});

const move = fc.record({
  what: fc.constantFrom(
    'walkIn',
    'bookDue',
    'bookLater',
    'openPage',
    'dropPage',
    'notify',
    'arrive',
    'start',
    'serve',
    'serve',
    'cancel',
    'noShow',
    'restore',
    'restore',
  ),
  who: fc.nat(),
});

function storyWith(...fates: Fate[]) {
  return fc.record({
    fates: fc.array(fc.constantFrom(...fates), { minLength: 5 }),
    // The moves of one round happen at the same time.
    rounds: fc.array(fc.array(move, { minLength: 1, maxLength: 4 }), {
      minLength: 12,
      maxLength: 20,
    }),
  });
}
type Story = ReturnType<typeof storyWith> extends fc.Arbitrary<infer Value> ? Value : never;

async function expectRoomsToAgree({ readLine }: Business, rooms: Map<Room, string>) {
  const [line, done] = [await readLine(), await readLine('done')];
  const truth = new Map<string, object>();
  for (const { id, status, position } of [...line.entries, ...line.serving, ...done.entries])
    truth.set(id, { stage: status, position, pace: line.pace });
  for (const { id } of line.upcoming)
    truth.set(id, { stage: 'upcoming', position: null, pace: line.pace });
  await expect
    .poll(() =>
      [...rooms.keys()].map(({ state }) => ({
        stage: state.entry.stage,
        position: state.position,
        pace: state.pace,
      })),
    )
    .toEqual([...rooms.values()].map((id) => truth.get(id)));
}

async function play({ fates, rounds }: Story) {
  const business = await newBusiness(server);
  const start = Date.now();
  const guests: { id: string; guestUrl: string | null }[] = [];
  const rooms = new Map<Room, string>();
  const watch = async (guest: (typeof guests)[number]) =>
    rooms.set(await openRoom(server, tokenOf(guest)), guest.id);
  // Bookings share two times, so their sort keys tie.
  async function add(bookedInMin?: number) {
    const appointmentAt = bookedInMin && new Date(start + bookedInMin * 60_000).toISOString();
    const guest = await business.addGuest({ appointmentAt, noPhone: true });
    guests.push(guest);
    await watch(guest);
  }
  function make({ what, who }: Story['rounds'][number][number]) {
    const guest = guests[who % guests.length]!;
    if (what === 'walkIn') return add();
    if (what === 'bookDue') return add(10);
    if (what === 'bookLater') return add(120);
    if (what === 'openPage') return watch(guest);
    if (what !== 'dropPage')
      return business.api.send('actOnEntry', { id: guest.id, input: { action: what } });
    const room = [...rooms.keys()][who % rooms.size];
    room?.socket.disconnect();
    return room && rooms.delete(room);
  }

  for (const bookedInMin of [undefined, undefined, 10, undefined, 10, 120, undefined, 10])
    await add(bookedInMin);
  networks.set(business.locationId, { fates, sent: 0, held: [] });
  for (const round of rounds) await Promise.all(round.map(make));
  await expectRoomsToAgree(business, rooms);
  for (const room of rooms.keys()) room.socket.disconnect();
}

test.each([
  ['arrive in order', storyWith('onTime')],
  ['are overtaken or repeated', storyWith('onTime', 'onTime', 'overtaken', 'twice')],
  ['are sometimes lost', storyWith('onTime', 'onTime', 'overtaken', 'lost')],
  ['are all lost', storyWith('lost')],
])('every page ends with the right place when notices %s', async (_, story) => {
  // Several lines at once, so that they wait for the periodic check together.
  const stories = fc.array(story, { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(stories, async (all) => void (await Promise.all(all.map(play)))),
    { seed: 20270107, numRuns: 1, endOnFailure: true },
  );
});
