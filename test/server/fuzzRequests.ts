import type { RouteName } from '@turnlark/rules/routes/table';
import { DAY_MS } from '@turnlark/rules/time';
import { randomUUID } from 'node:crypto';
import {
  addMember,
  invite,
  LOCATION,
  newBusiness,
  newOwner,
  PASSWORD as password,
  uniqueEmail,
  uniquePhone,
  type TestServer,
} from '../support';
import { newVet } from '../support/everyOption';
import { lastMailTo } from '../support/smtp';
import { callBack, settledThread } from './texting';

const PIN = { pin: '0482' };
const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();
export const AROUND_TODAY = { from: inDays(-2).slice(0, 10), to: inDays(2).slice(0, 10) };

/** A business with every option on. */
export async function newScene(server: TestServer, webhookUrl: string) {
  const vet = await newVet(server, { cap: null, joinsPerAddress: 100_000 });
  const { pet, species, weight, vaccinated, nervous } = vet.ids;
  const fields = {
    [pet]: 'Rex',
    [species]: 'Dog',
    [weight]: 12,
    [vaccinated]: '2026-03-01',
    [nervous]: true,
  };
  const details = (signature: object = { typedName: 'Ana Ruiz' }) => ({
    name: 'Ana',
    phone: uniquePhone(),
    partySize: 2,
    channel: 'sms',
    fields,
    signature,
  });
  const addGuest = (more = {}) => vet.addGuest({ ...details(), ...more });
  return { ...vet, server, webhookUrl, fields, details, addGuest };
}

export type Scene = Awaited<ReturnType<typeof newScene>>;

/** Left out, the token is the owner's and the id is the location's. */
interface ValidCall {
  token?: string;
  id?: string;
  input?: object;
}
type Prepare = (scene: Scene) => ValidCall | Promise<ValidCall>;

const plain: Prepare = () => ({});
const sending =
  (input: object): Prepare =>
  () => ({ input });
const guestId = async (scene: Scene) => (await scene.addGuest()).id;
const onGuest =
  (input?: object): Prepare =>
  async (scene) => ({ id: await guestId(scene), input });
const onGuests =
  (input: object): Prepare =>
  async (scene) => ({ input: { ...input, entryIds: [await guestId(scene)] } });
const asNewOwner =
  (input?: object): Prepare =>
  async ({ server }) => ({ token: (await newOwner(server)).token, input });
const onInvite: Prepare = async (scene) => ({ id: (await invite(scene)).id });
const onPerson: Prepare = async (scene) => ({
  input: { phone: (await scene.addGuest()).phone, country: 'US' },
});
const inviteToken = async (scene: Scene) => (await invite(scene)).inviteUrl.split('/').at(-1);

const onWebhook: Prepare = async ({ api, locationId: id, webhookUrl: url }) => {
  await api.call('setWebhook', { id, input: { url } });
  return {};
};

async function mailed({ server }: Scene, route: 'requestSignInLink' | 'requestPasswordReset') {
  const { email } = await newOwner(server);
  await server.context.db.rows('DELETE FROM rate_limits');
  await server.api.call(route, { input: { email } });
  return lastMailTo(server.mailer.sent, email);
}

async function failedText(scene: Scene) {
  const [message] = await settledThread(scene, await scene.addGuest());
  await callBack(scene.server, '/status', { providerId: message.providerId, status: 'failed' });
  return message;
}

/** Once the sign-in is locked, both calls are refused and it stays so. */
async function atKiosk({ api, locationId: id }: Scene, input?: object) {
  await api.send('setKioskPin', { id, input: PIN });
  await api.send('startKiosk', { id, input: {} });
  return { input };
}

const staffDetails = {
  noPhone: false,
  notes: 'Window',
  appointmentAt: inDays(1),
  madeAt: inDays(0),
  formAt: inDays(0),
};

const settings = ({ webhookUrl, ids }: Scene) => ({
  ...LOCATION,
  lat: 38.9,
  lng: -77,
  geofenceM: 200,
  defaultServiceMin: 5,
  longTerm: false,
  whatsappEnabled: true,
  templates: { join: 'Hi {name}, {wait} {link}', ready: 'Come in' },
  gettingClosePosition: 3,
  followupDelayMin: 60,
  reminderBeforeMin: 60,
  quietHours: { from: '22:00', to: '08:00' },
  joinsPerAddress: 500,
  onePlacePerPhone: false,
  fields: [
    { id: ids.species, label: 'Species', type: 'select', options: ['Dog'], required: false },
  ],
  waiverText: 'I agree.',
  waitingRoomMd: '## Welcome',
  hours: [{ day: 1, opens: '09:00', closes: '17:00' }],
  cap: 500,
  displayTicketsOnly: false,
  retentionDays: 30,
  webhookUrl,
  webhookSecret: `whsec_${'A'.repeat(32)}`,
});

const importing = sending({
  columns: 'name',
  dateOrder: 'dayFirst',
  sheet: 0,
  skipEnded: true,
  sendTexts: true,
});

/** A call of each route that works, so a new route needs one too. */
export const VALID_CALLS: Record<RouteName, Prepare> = {
  signUp: () => ({ input: { email: uniqueEmail(), password, businessName: 'Juniper' } }),
  signIn: ({ email }) => ({ input: { email, password } }),
  requestSignInLink: () => ({ input: { email: uniqueEmail() } }),
  requestPasswordReset: ({ email }) => ({ input: { email } }),
  checkMailedLink: async (scene) => ({
    input: { token: (await mailed(scene, 'requestSignInLink')).token, purpose: 'signIn' },
  }),
  signInWithLink: async (scene) => ({
    input: { token: (await mailed(scene, 'requestSignInLink')).token },
  }),
  signInWithCode: async (scene) => {
    const { to: email, code } = await mailed(scene, 'requestSignInLink');
    return { input: { email, code } };
  },
  resetPassword: async (scene) => ({
    input: { token: (await mailed(scene, 'requestPasswordReset')).token, password },
  }),
  previewInvite: async (scene) => ({ input: { token: await inviteToken(scene) } }),
  acceptInvite: async (scene) => ({ input: { token: await inviteToken(scene), password } }),
  getOpenApi: plain,

  signOut: asNewOwner(),
  signOutEverywhere: asNewOwner(),
  changePassword: asNewOwner({ currentPassword: password, password }),
  getProfile: plain,
  listMemberships: plain,
  switchBusiness: async (scene) => {
    const { token, id: memberId } = await addMember(scene.server, scene, 'host');
    return { token, input: { memberId, password } };
  },
  updateAccount: sending({ name: 'Renamed' }),
  deleteAccount: asNewOwner({ confirmation: 'Juniper Kitchen', password }),

  listTeam: plain,
  inviteMember: ({ locationId }) => ({
    input: { email: uniqueEmail(), role: 'host', locationIds: [locationId] },
  }),
  resendInvite: onInvite,
  createInviteLink: onInvite,
  updateMember: async (scene) => ({
    ...(await onInvite(scene)),
    input: { role: 'manager', locationIds: [scene.locationId] },
  }),
  removeMember: onInvite,

  listLocations: plain,
  summarizeLocations: plain,
  createLocation: () => ({
    input: {
      ...LOCATION,
      id: randomUUID(),
      preset: 'event',
      lat: 38.9,
      lng: -77,
      fields: [{ id: randomUUID(), label: 'Row', type: 'text' }],
    },
  }),
  updateLocation: (scene) => ({ input: settings(scene) }),
  archiveLocation: plain,
  unarchiveLocation: plain,
  copySettings: ({ locationId }) => ({ input: { fromLocationId: locationId } }),
  replaceDisplayLink: plain,
  setCheckInState: sending({ checkInState: 'paused' }),

  listEntries: async (scene) => {
    await scene.act(await guestId(scene), 'serve');
    return { input: { view: 'done', cursor: `${inDays(1)}_${randomUUID()}`, search: 'Ana' } };
  },
  listAppointments: sending({ day: '2027-03-01' }),
  addEntry: ({ details }) => ({
    input: {
      ...details({
        strokes: [
          [
            [1, 1],
            [9, 9],
          ],
        ],
      }),
      ...staffDetails,
      id: randomUUID(),
    },
  }),
  getPrefill: onPerson,
  getEntry: onGuest(),
  getWaiver: onGuest(),
  editEntry: async (scene) => ({
    id: await guestId(scene),
    input: { ...scene.details(), ...staffDetails, followUpOff: true },
  }),
  actOnEntry: async (scene) => {
    const { id, notifiedAt } = await scene.act(await guestId(scene), 'notify');
    const expected = { expectedStatus: 'notified', expectedNotifiedAt: notifiedAt };
    return { id, input: { action: 'serve', restoreTo: 'waiting', ...expected, madeAt: inDays(0) } };
  },
  moveEntry: async (scene) => ({
    id: await guestId(scene),
    input: { afterId: await guestId(scene), madeAt: inDays(0) },
  }),
  actInBulk: onGuests({ action: 'serve', restoreTo: 'waiting' }),
  draw: async (scene) => {
    await scene.addGuest();
    return { input: { count: 1, seed: 'seed', maxPartySize: 4, excludeWinners: true } };
  },
  listDraws: plain,
  endDay: plain,
  sendMessage: onGuest({ body: 'Hello {name}' }),
  messageGuests: onGuests({ body: 'Hello {name}' }),
  getTexting: plain,
  sendTestText: () => ({ input: { phone: uniquePhone(), channel: 'sms' } }),
  retryMessage: async (scene) => ({ id: (await failedText(scene)).id }),
  retryLastMessage: async (scene) => ({ id: (await failedText(scene)).entryId }),

  setKioskPin: sending(PIN),
  startKiosk: (scene) => atKiosk(scene, PIN),
  leaveKiosk: (scene) => atKiosk(scene, PIN),
  getKiosk: (scene) => atKiosk(scene),
  checkInAtKiosk: (scene) => atKiosk(scene, scene.details()),

  countPurgeable: sending({ days: 30 }),
  purge: async ({ change }) => ({ id: (await change({ retentionDays: 30 })).id }),
  findPerson: onPerson,
  erasePerson: onPerson,

  getAnalytics: sending(AROUND_TODAY),
  getAllAnalytics: sending(AROUND_TODAY),
  exportFile: sending({ ...AROUND_TODAY, type: 'report', format: 'csv' }),
  countExportable: sending(AROUND_TODAY),
  previewImport: importing,
  importGuests: importing,

  listApiKeys: plain,
  createApiKey: async ({ server }) => {
    const { token, locationId: id } = await newBusiness(server);
    return { token, id, input: { name: 'Till' } };
  },
  revokeApiKey: async ({ api, locationId: id }) => ({
    id: (await api.call('createApiKey', { id, input: { name: randomUUID() } })).id,
  }),
  getWebhook: onWebhook,
  listWebhookDeliveries: onWebhook,
  setWebhook: ({ webhookUrl: url }) => ({ input: { url } }),
  removeWebhook: onWebhook,
  revealWebhookSecret: onWebhook,
  replaceWebhookSecret: onWebhook,
  testWebhook: onWebhook,
};
