import { routes, type RouteName } from '@turnlark/rules/routes/table';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addMember,
  createApi,
  LOCATION,
  newBusiness,
  startTestServer,
  uniquePhone,
  waitUntil,
  type Business,
  type TestServer,
} from '../support';

type Needs = 'nothing' | 'host' | 'manager' | 'owner' | 'kiosk';

interface Expectation {
  needs: Needs;
  input?: object;
  /** Readies the business, and gives the input. */
  prepare?: (business: Business) => Promise<object>;
}

async function setPin({ api, locationId }: Business) {
  const input = { pin: '0482' };
  await api.call('setKioskPin', { id: locationId, input });
  return input;
}

/** Spelled out apart from the route table, so that a new route needs a decision here too. */
const EXPECTED: Record<RouteName, Expectation> = {
  signUp: { needs: 'nothing' },
  signIn: { needs: 'nothing' },
  signOut: { needs: 'host' },
  getProfile: { needs: 'host' },
  listLocations: { needs: 'host' },
  createLocation: { needs: 'owner', input: LOCATION },
  updateLocation: { needs: 'manager', input: { name: 'Renamed' } },
  listEntries: { needs: 'host' },
  addEntry: { needs: 'host', input: { name: 'Ben', phone: uniquePhone(), partySize: 1 } },
  getEntry: { needs: 'host' },
  editEntry: { needs: 'host', input: { name: 'Renamed' } },
  actOnEntry: { needs: 'host', input: { action: 'cancel' } },
  moveEntry: { needs: 'host', input: { afterId: null } },
  actInBulk: { needs: 'host', input: { action: 'serve', entryIds: [] } },
  endDay: { needs: 'host' },
  draw: { needs: 'host', input: { count: 1, seed: 'seed' } },
  listDraws: { needs: 'host' },
  getPrefill: { needs: 'host', input: { phone: uniquePhone() } },
  listAppointments: { needs: 'host', input: { day: '2027-03-01' } },
  setCheckInState: { needs: 'host', input: { checkInState: 'paused' } },
  retryMessage: { needs: 'host' },
  retryLastMessage: { needs: 'host' },
  getWaiver: { needs: 'host' },
  replaceDisplayLink: { needs: 'manager' },
  copySettings: {
    needs: 'manager',
    prepare: async ({ api }) => ({
      fromLocationId: (await api.call('createLocation', { input: LOCATION })).id,
    }),
  },
  setKioskPin: { needs: 'manager', input: { pin: '0482' } },
  startKiosk: { needs: 'host', prepare: setPin },
  leaveKiosk: { needs: 'host', prepare: setPin },
  getKiosk: { needs: 'kiosk' },
  checkInAtKiosk: { needs: 'kiosk', input: { phone: uniquePhone() } },
};

const RANKS = ['host', 'manager', 'owner'] as const;
const guarded = (Object.keys(routes) as RouteName[]).filter(
  (name) => EXPECTED[name]?.needs !== 'nothing',
);
const withId = guarded.filter((name) => routes[name].path.includes(':id'));

let server: TestServer;
let stranger: Business;
beforeAll(async () => {
  server = await startTestServer();
  stranger = await newBusiness(server);
});
afterAll(() => server.close());

/** A business with one texted guest, and a valid call of the route about it. */
async function setUp(name: RouteName) {
  const business = await newBusiness(server);
  const entry = await business.addGuest();
  const message = await waitUntil(async () =>
    (await business.readEntry(entry.id)).messages.find(({ status }) => status !== 'queued'),
  );
  const ids: Record<string, string> = {
    locations: business.locationId,
    entries: entry.id,
    messages: message.id,
  };
  const input = (await EXPECTED[name].prepare?.(business)) ?? EXPECTED[name].input;
  return {
    business,
    options: { id: ids[routes[name].path.split('/')[2]!], input },
    snapshot: () => Promise.all([business.readEntry(entry.id), business.api.call('listLocations')]),
  };
}

test('every route has an expectation', () => {
  expect(Object.keys(EXPECTED).sort()).toEqual(Object.keys(routes).sort());
});

test.each(guarded)('%s admits only the roles it should', async (name) => {
  const { business, options } = await setUp(name);
  expect((await server.api.send(name, options)).status).toBe(401);
  expect((await createApi(server.url, 'made-up').send(name, options)).status).toBe(401);

  const lowest = RANKS.findIndex((role) => role === EXPECTED[name].needs);
  const reach = (await business.api.call('listLocations')).locations.map(({ id }) => id);
  for (const [rank, role] of RANKS.entries()) {
    const { status } = await (
      await addMember(server, business, role, reach)
    ).api.send(name, options);
    expect(lowest < 0 || rank < lowest ? [403] : [routes[name].answer.status, 409], role).toContain(
      status,
    );
  }
});

test.each(withId)('%s shows and changes nothing for outsiders', async (name) => {
  const { business, options, snapshot } = await setUp(name);
  const elsewhere = await business.api.call('createLocation', { input: LOCATION });
  const colleague = await addMember(server, business, 'manager', [elsewhere.id]);
  const planted = await addMember(server, stranger, 'manager', [business.locationId]);
  const before = await snapshot();

  const foreign = await stranger.api.send(name, options);
  expect(foreign.status).toBe(404);
  for (const id of [randomUUID(), 'not-an-id', '%00']) {
    expect((await stranger.api.send(name, { ...options, id })).body).toEqual(foreign.body);
  }
  expect((await planted.api.send(name, options)).status).toBe(404);
  expect((await colleague.api.send(name, options)).status).toBe(403);
  expect(await snapshot()).toEqual(before);
});

describe('another account', () => {
  test('lists only its own locations', async () => {
    await newBusiness(server);
    expect(await stranger.api.call('listLocations')).toEqual({ locations: [stranger.location] });
  });

  test("neither sees nor replaces an entry by adding one with that entry's id", async () => {
    const business = await newBusiness(server);
    const { id } = await business.addGuest({ name: 'Zenobia' });
    const { status, body } = await stranger.api.send('addEntry', {
      id: stranger.locationId,
      input: { ...EXPECTED.addEntry.input, id },
    });
    expect([400, 409]).toContain(status);
    expect(JSON.stringify(body)).not.toContain('Zenobia');
    expect(await business.readEntry(id)).toMatchObject({ name: 'Zenobia', position: 1 });
  });
});
