import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { newBusiness, uniquePhone, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, postForm, textOf } from './guestSupport';
import { createScriptedGateway, settledThread } from './texting';

const gateway = createScriptedGateway();
const server = serverForFile({ parts: { gateway } });
let business: Business;

beforeAll(async () => {
  business = await newBusiness(server);
});

const change = ({ api, locationId }: Business, input: object) =>
  api.send('updateLocation', { id: locationId, input });

test('a template is edited and reset without touching the others', async () => {
  const own = await newBusiness(server, { preset: 'restaurant' });
  const joinText = async () => (await settledThread(own, await own.addGuest()))[0]!.body;
  await change(own, { templates: { join: ' Hola {name}, eres el {position}. ' } });
  expect(await joinText()).toBe('Hola Ana, eres el 1.');
  const { body } = await change(own, { templates: { join: null } });
  expect(body.templates).toEqual({ ready: expect.stringContaining('table') });
  expect(await joinText()).toContain('STOP to opt out');
});

test.each(['{nmae}', '{Name}', '{{name}}', '{first name}', '{name', '{constructor}'])(
  '%s is refused by name, in a template and in a message',
  async (typed) => {
    const text = `Hi ${typed}, welcome`;
    const { id } = await business.addGuest();
    const template = await change(business, { templates: { ready: text } });
    const message = await business.api.send('sendMessage', { id, input: { body: text } });
    const refusal = expect.stringContaining(`${typed} is not a placeholder`);
    expect(template.body.error.fields).toEqual({ 'templates.ready': refusal });
    expect(message.body.error.fields).toEqual({ body: refusal });
  },
);

test.each([
  [{ templates: { join: ' ' } }, 'templates.join'],
  [{ templates: 'Hello' }, 'templates'],
  [{ templates: null }, 'templates'],
  [{ gettingClosePosition: -1 }, 'gettingClosePosition'],
  [{ followupDelayMin: 'soon' }, 'followupDelayMin'],
  [{ quietHours: { from: '21:00' } }, 'quietHours.to'],
  [{ quietHours: { from: '9 pm', to: '21:00' } }, 'quietHours.to'],
])('%j is refused at %s', async (input, field) => {
  const { status, body } = await change(business, input);
  expect([status, Object.keys(body.error.fields!)]).toEqual([400, [field]]);
});

test('a staff message is filled in once, and sent once when repeated', async () => {
  const guest = await business.addGuest({ name: '{link}' });
  const request = {
    id: guest.id,
    input: { body: 'Hi {name}, from {business}' },
    idempotencyKey: randomUUID(),
  };
  await Promise.all([1, 2].map(() => business.api.call('sendMessage', request)));
  await business.api.call('sendMessage', { id: guest.id, input: { body: '{time}' } });
  expect((await settledThread(business, guest)).slice(1)).toMatchObject([
    { kind: 'custom', status: 'sent', body: 'Hi {link}, from Main Street' },
    { status: 'skipped', body: '' },
  ]);
});

test('"sold out" reaches every guest with a phone, although they are cancelled before it goes', async () => {
  const release = gateway.hold();
  const guests = await Promise.all(['Ana', 'Ben'].map((name) => business.addGuest({ name })));
  const entryIds = [...guests, await business.addGuest({ noPhone: true })].map(({ id }) => id);
  const id = business.locationId;
  expect(
    await business.api.call('messageGuests', {
      id,
      input: { entryIds, body: 'Sorry {name}, sold out.' },
    }),
  ).toMatchObject({ done: 2, skipped: 1, skips: [{ code: 'noPhone' }] });
  await business.api.call('actInBulk', { id, input: { action: 'cancel', entryIds } });
  release();
  for (const guest of guests) {
    await settledThread(business, guest);
    expect(gateway.sentTo(guest).at(-1)!.body).toBe(`Sorry ${guest.name}, sold out.`);
  }
});

test('the join page offers WhatsApp only where it is on, and records consent', async () => {
  const own = await newBusiness(server);
  const { joinUrl } = own.location;
  const page = textOf(await openPage(joinUrl));
  expect(page).toMatch(/agree to texts from Main Street.*STOP/);
  expect(page).not.toContain('WhatsApp');
  await change(own, { whatsappEnabled: true });
  expect(textOf(await openPage(joinUrl))).toContain('WhatsApp');

  const form = { name: 'Ana', channel: 'whatsapp' };
  expect((await postForm(joinUrl, { ...form, phone: '12' })).html).toContain(
    'value="whatsapp" checked',
  );
  await postForm(joinUrl, { ...form, phone: uniquePhone() });
  const [ana] = (await own.readLine()).entries;
  expect(await settledThread(own, ana!)).toMatchObject([{ channel: 'whatsapp', status: 'sent' }]);
  expect((await own.readEntry(ana!.id)).consentAt).toBe(ana!.joinedAt);
  expect((await own.readEntry((await own.addGuest()).id)).consentAt).toBeNull();
});
