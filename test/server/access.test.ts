import { routes, type RouteName } from '@turnlark/rules/routes/table';
import { DAY_MS } from '@turnlark/rules/time';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import {
  connectStaff,
  createApi,
  LOCATION,
  PASSWORD as password,
  uniqueEmail,
  uniquePhone,
  type CallOptions,
} from '../support';
import { serverForFile } from '../support/serverForFile';
import { CALLERS, GUEST_NAME, newWorld, PIN, type Caller, type World } from './accessWorld';

interface Expectation {
  /** Everyone else must be refused. */
  admits: readonly Caller[];
  input?: object;
  /** Makes what the call is about. Its `id` is otherwise the location's. */
  about?: (world: World, caller: Caller) => CallOptions | Promise<CallOptions>;
  /** What those who are let in get, if not the route's own status. */
  status?: number;
  /** It would spoil the shared business for other calls. */
  alone?: true;
}

// At the location that the call is about.
const OWNER = ['owner'] as const;
const MANAGERS = [...OWNER, 'manager'] as const;
const STAFF = [...MANAGERS, 'host'] as const;
const STAFF_OR_KEY = [...STAFF, 'apiKey'] as const;
// For calls that are about the caller's own account.
const ANY_OWNER = [...OWNER, 'otherAccount'] as const;
const ANY_MANAGER = [...MANAGERS, 'managerElsewhere', 'otherAccount'] as const;
const ANY_MEMBER = [...STAFF, 'managerElsewhere', 'otherAccount'] as const;
/** Anyone gets as far as being told that an empty body will not do. */
const PUBLIC = { admits: CALLERS, input: {}, status: 400 };

const dayFromNow = (days: number) =>
  new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);
const AROUND_TODAY = { from: dayFromNow(-2), to: dayFromNow(2) };

function spreadsheet() {
  const bytes = Buffer.from(`Name,Phone\nBen,${uniquePhone()}`);
  return { file: { bytes, contentType: 'text/csv' } };
}

async function entry(world: World) {
  return { id: (await world.addGuest()).id };
}

async function message(world: World) {
  const { messages } = await (await world.asOwner()).call('getEntry', await entry(world));
  return { id: messages[0]!.id };
}

async function person(world: World) {
  return { input: { phone: (await world.addGuest()).phone, country: 'US' } };
}

async function member(world: World) {
  return { id: await world.addHost() };
}

async function apiKey(world: World) {
  return { id: (await world.addApiKey()).id };
}

function invitee() {
  return { input: { email: uniqueEmail(), role: 'owner' } };
}

async function invite(world: World) {
  return { id: (await (await world.asOwner()).call('inviteMember', invitee())).id };
}

async function retention({ asOwner, locationId: id }: World) {
  await (await asOwner()).call('updateLocation', { id, input: { retentionDays: 90 } });
  return { id };
}

async function webhook({ asOwner, locationId: id, webhookUrl: url }: World) {
  await (await asOwner()).call('setWebhook', { id, input: { url } });
  return { id };
}

async function recipients(world: World) {
  return { input: { body: 'Hello', entryIds: [(await entry(world)).id] } };
}

function bulk(action: string) {
  return async (world: World) => ({ input: { action, entryIds: [(await entry(world)).id] } });
}

/** Spelled out apart from the route table, so that a new route needs a decision here too. */
const EXPECTED: Record<RouteName, Expectation> = {
  signUp: PUBLIC,
  signIn: PUBLIC,
  requestSignInLink: PUBLIC,
  requestPasswordReset: PUBLIC,
  checkMailedLink: PUBLIC,
  signInWithLink: PUBLIC,
  signInWithCode: PUBLIC,
  resetPassword: PUBLIC,
  previewInvite: PUBLIC,
  acceptInvite: PUBLIC,
  getOpenApi: { admits: CALLERS },

  signOut: { admits: [...ANY_MEMBER, 'kiosk'] },
  signOutEverywhere: { admits: ANY_MEMBER },
  changePassword: { admits: ANY_MEMBER, input: { currentPassword: password, password } },
  getProfile: { admits: ANY_MEMBER },
  listMemberships: { admits: ANY_MEMBER },
  switchBusiness: {
    admits: ANY_MEMBER,
    about: ({ memberIds }, caller) => ({ input: { memberId: memberIds[caller], password } }),
  },
  updateAccount: { admits: ANY_OWNER, input: { name: 'Renamed' } },
  deleteAccount: { admits: ANY_OWNER, input: { confirmation: 'Juniper', password }, alone: true },

  listTeam: { admits: ANY_OWNER },
  inviteMember: { admits: ANY_OWNER, about: invitee },
  resendInvite: { admits: OWNER, about: invite },
  createInviteLink: { admits: OWNER, about: invite },
  updateMember: { admits: OWNER, about: member, input: { role: 'manager' } },
  removeMember: { admits: OWNER, about: member },

  listLocations: { admits: ANY_MEMBER },
  summarizeLocations: { admits: ANY_MEMBER },
  createLocation: { admits: ANY_OWNER, input: LOCATION },
  updateLocation: { admits: MANAGERS, input: { name: 'Renamed' } },
  archiveLocation: { admits: OWNER, alone: true },
  unarchiveLocation: { admits: OWNER },
  copySettings: {
    admits: MANAGERS,
    about: ({ locationId }) => ({ input: { fromLocationId: locationId } }),
  },
  replaceDisplayLink: { admits: MANAGERS },
  setCheckInState: { admits: STAFF, input: { checkInState: 'paused' }, alone: true },

  listEntries: { admits: STAFF_OR_KEY },
  listAppointments: { admits: STAFF_OR_KEY, input: { day: '2027-03-01' } },
  addEntry: { admits: STAFF_OR_KEY, input: { name: 'Ben', noPhone: true, partySize: 1 } },
  getPrefill: { admits: STAFF, about: person },
  getEntry: { admits: STAFF_OR_KEY, about: entry },
  getWaiver: { admits: STAFF, about: entry },
  editEntry: { admits: STAFF_OR_KEY, about: entry, input: { name: 'Renamed' } },
  actOnEntry: { admits: STAFF_OR_KEY, about: entry, input: { action: 'cancel' } },
  moveEntry: { admits: STAFF, about: entry, input: { afterId: null } },
  actInBulk: { admits: STAFF_OR_KEY, about: bulk('serve') },
  draw: { admits: STAFF, input: { count: 1, seed: 'seed' } },
  listDraws: { admits: STAFF },
  endDay: { admits: STAFF },
  sendMessage: { admits: STAFF, about: entry, input: { body: 'Hello' } },
  messageGuests: { admits: STAFF, about: recipients },
  getTexting: { admits: MANAGERS },
  sendTestText: { admits: MANAGERS, input: { phone: uniquePhone() } },
  // The text has not failed.
  retryMessage: { admits: STAFF, about: message, status: 409 },
  retryLastMessage: { admits: STAFF, about: entry, status: 409 },

  setKioskPin: { admits: MANAGERS, input: PIN },
  startKiosk: { admits: [...STAFF, 'kiosk'], input: {} },
  leaveKiosk: { admits: [...STAFF, 'kiosk'], input: PIN },
  getKiosk: { admits: ['kiosk'] },
  checkInAtKiosk: { admits: ['kiosk'], input: { phone: uniquePhone() } },

  countPurgeable: { admits: OWNER, input: { days: 30 } },
  purge: { admits: OWNER, about: retention },
  findPerson: { admits: ANY_OWNER, about: person },
  erasePerson: { admits: ANY_OWNER, about: person },

  getAnalytics: { admits: MANAGERS, input: AROUND_TODAY },
  getAllAnalytics: { admits: ANY_MANAGER, input: AROUND_TODAY },
  exportFile: { admits: MANAGERS, input: AROUND_TODAY },
  countExportable: { admits: MANAGERS, input: AROUND_TODAY },
  previewImport: { admits: MANAGERS, about: spreadsheet },
  importGuests: { admits: MANAGERS, about: spreadsheet },

  listApiKeys: { admits: OWNER },
  createApiKey: { admits: OWNER, input: { name: 'Till' } },
  revokeApiKey: { admits: OWNER, about: apiKey },
  getWebhook: { admits: OWNER },
  listWebhookDeliveries: { admits: OWNER },
  setWebhook: { admits: OWNER, about: ({ webhookUrl: url }) => ({ input: { url } }), alone: true },
  removeWebhook: { admits: OWNER, about: webhook, alone: true },
  revealWebhookSecret: { admits: OWNER, about: webhook, alone: true },
  replaceWebhookSecret: { admits: OWNER, about: webhook, alone: true },
  testWebhook: { admits: OWNER, about: webhook, alone: true },
};

/** Inputs that need more than their route does. */
const STRICTER: [label: string, RouteName, Expectation][] = [
  ['anonymizing', 'actOnEntry', { admits: MANAGERS, about: entry, input: { action: 'anonymize' } }],
  ['anonymizing in bulk', 'actInBulk', { admits: MANAGERS, about: bulk('anonymize') }],
  [
    'marking replies read',
    'actOnEntry',
    { admits: STAFF, about: entry, input: { action: 'markRead' } },
  ],
  [
    'setting the webhook URL',
    'updateLocation',
    { admits: OWNER, about: ({ webhookUrl }) => ({ input: { webhookUrl } }), alone: true },
  ],
  [
    'setting the webhook secret',
    'updateLocation',
    {
      admits: OWNER,
      about: webhook,
      input: { webhookSecret: `whsec_${'A'.repeat(32)}` },
      alone: true,
    },
  ],
  [
    'clearing the webhook',
    'updateLocation',
    { admits: OWNER, about: webhook, input: { webhookUrl: null }, alone: true },
  ],
  ['setting retention', 'updateLocation', { admits: OWNER, input: { retentionDays: 30 } }],
  [
    'clearing retention',
    'updateLocation',
    { admits: OWNER, about: retention, input: { retentionDays: null } },
  ],
  [
    'copying from another location',
    'copySettings',
    { admits: OWNER, about: ({ elsewhereId }) => ({ input: { fromLocationId: elsewhereId } }) },
  ],
];

function refusalOf(caller: Caller) {
  return caller === 'nobody' ? 401 : caller === 'otherAccount' ? 404 : 403;
}

const server = serverForFile({ settings: { webhookAllowAddresses: ['127.0.0.1'] } });
let shared: World;
beforeAll(async () => {
  shared = await newWorld(server);
});

test.each([
  ...(Object.keys(routes) as RouteName[]).map((name) => [name, name, EXPECTED[name]] as const),
  ...STRICTER,
])('%s admits only who it should', async (_label, name, expected) => {
  expect(expected, 'an expectation for this route').toBeDefined();
  const { admits, input, about, alone, status = routes[name].answer.status } = expected;
  const world = alone ? await newWorld(server) : shared;
  const apiOf = async (caller: Caller) => createApi(server.url, await world.signIn(caller));
  const prepare = async (caller: Caller) => ({
    id: world.locationId,
    input,
    ...(await about?.(world, caller)),
  });

  const call = await prepare('otherAccount');
  const before = await world.readState();
  for (const caller of CALLERS.filter((candidate) => !admits.includes(candidate)))
    expect((await (await apiOf(caller)).send(name, call)).status, caller).toBe(refusalOf(caller));
  if (!admits.includes('nobody'))
    expect((await createApi(server.url, 'made-up').send(name, call)).status).toBe(401);

  const outsider = await apiOf('otherAccount');
  const seen = await outsider.send(name, call);
  for (const secret of [GUEST_NAME, world.accountId, world.elsewhereId, world.memberIds.owner])
    expect(JSON.stringify([seen.body])).not.toContain(secret);
  if (admits.includes('otherAccount')) expect(seen.status, 'otherAccount').toBe(status);
  else
    for (const id of [randomUUID(), 'not-an-id', '%00'])
      expect((await outsider.send(name, { ...call, id })).body, id).toEqual(seen.body);
  expect(await world.readState()).toEqual(before);

  for (const caller of admits.filter((candidate) => candidate !== 'otherAccount')) {
    const answer = await (await apiOf(caller)).send(name, await prepare(caller));
    expect(answer.status, `${caller} ${JSON.stringify(answer.body)}`).toBe(status);
  }
});

test.each(CALLERS)('the staff socket admits %s only if it should', async (caller) => {
  const admits: readonly Caller[] = STAFF;
  const auth = { token: await shared.signIn(caller), locationId: shared.locationId };
  const refusal = await connectStaff(server, auth).then(
    (device) => device.close(),
    (error) => error.data.status,
  );
  // Sockets know only sign-ins.
  const expected = caller.startsWith('apiKey') ? 401 : refusalOf(caller);
  expect(refusal).toBe(admits.includes(caller) ? undefined : expected);
});

test.each(['listLocations', 'summarizeLocations'] as const)(
  '%s keeps to the locations of the caller',
  async (name) => {
    const api = createApi(server.url, await shared.signIn('managerElsewhere'));
    expect((await api.call(name)).locations).toMatchObject([{ id: shared.elsewhereId }]);
  },
);

test('figures for all locations keep to those of the caller', async () => {
  await shared.addGuest();
  const joinedFor = async (caller: Caller) => {
    const api = createApi(server.url, await shared.signIn(caller));
    return (await api.call('getAllAnalytics', { input: AROUND_TODAY })).joined;
  };
  expect(await joinedFor('manager')).toBeGreaterThan(0);
  expect(await joinedFor('managerElsewhere')).toBe(0);
  expect(await joinedFor('otherAccount')).toBe(0);
});

test('another account neither sees nor replaces an entry by adding one with its id', async () => {
  const { id } = await shared.addGuest();
  const outsider = createApi(server.url, await shared.signIn('otherAccount'));
  const own = await outsider.call('createLocation', { input: LOCATION });
  const input = { ...EXPECTED.addEntry.input, id };
  const { status, body } = await outsider.send('addEntry', { id: own.id, input });
  expect(status).toBe(409);
  expect(JSON.stringify(body)).not.toContain(GUEST_NAME);
  expect(await (await shared.asOwner()).call('getEntry', { id })).toMatchObject({
    name: GUEST_NAME,
  });
});
