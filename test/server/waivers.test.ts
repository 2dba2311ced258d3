import { waiverVersion } from '@turnlark/rules/waiver';
import { expect, test } from 'vitest';
import { addMember, connectStaff, newBusiness, uniquePhone } from '../support';
import { serverForFile } from '../support/serverForFile';
import { problemsOf, selfJoin } from './checkInSupport';
import { postForm, textOf } from './guestSupport';
import { callBack } from './texting';

const server = serverForFile();

const waiverText = 'I paddle at my own risk.';
const typed = { typedName: 'Ana Quillfeather', waiverVersion: waiverVersion(waiverText) };
const scribble = (length) => [Array.from({ length }, (_, n) => [100 + (n % 500), 150])];

async function newBoathouse() {
  const business = await newBusiness(server, { waiverText });
  const { api, locationId } = business;
  return {
    ...business,
    waiverOf: ({ id }) => api.call('getWaiver', { id }),
    edit: ({ id }, input) => api.send('editEntry', { id, input }),
    reword: (text) => api.call('updateLocation', { id: locationId, input: { waiverText: text } }),
  };
}

test('the text is kept as it was signed, and the first signature stands', async () => {
  const { addGuest, waiverOf, reword, edit } = await newBoathouse();
  const signature = { strokes: scribble(3) };
  const entry = await addGuest({ signature });
  await reword('New terms.');
  await edit(entry, { signature: { typedName: 'Someone else' } });
  expect(entry.waiverPending).toBe(false);
  expect(await waiverOf(entry)).toEqual({ waiverText, signature, signedAt: entry.waiverSignedAt });
});

test('a signature is in no event, list, receipt or log', async () => {
  const business = await newBoathouse();
  const device = await connectStaff(server, business);
  const attempt = {
    id: business.locationId,
    input: { phone: uniquePhone(), signature: typed },
    idempotencyKey: 'once',
  };
  const entry = await business.api.call('addEntry', attempt);
  expect((await business.api.call('addEntry', attempt)).id).toBe(entry.id);
  await expect.poll(() => device.payloads('entry.created')).toHaveLength(1);
  device.close();

  const elsewhere = [
    device.events,
    await business.readLine(),
    await business.readEntry(entry.id),
    await server.context.db.rows('SELECT * FROM receipts'),
    server.logs,
  ];
  expect(JSON.stringify(elsewhere)).not.toMatch(/Quillfeather|own risk/);
  expect((await business.waiverOf(entry)).signature).toEqual({ typedName: typed.typedName });
});

test('a guest whom staff add unsigned cannot be served until they sign', async () => {
  const { addGuest, act, edit, waiverOf } = await newBoathouse();
  const entry = await addGuest({ signature: { strokes: [], typedName: ' ' } });
  expect([entry.waiverPending, await waiverOf(entry)]).toEqual([true, null]);
  await expect(act(entry.id, 'serve')).rejects.toThrow('waiverPending');
  await edit(entry, { signature: typed });
  expect((await act(entry.id, 'serve')).status).toBe('served');
});

test('self check-in needs a signature', async () => {
  await expect(selfJoin(server, await newBoathouse())).rejects.toMatchObject({
    fields: { signature: { code: 'signatureNeeded' } },
  });
});

test.each(['', '?via=qr'])(
  'a name and phone on the join page%s sign nothing: the guest is texted their link to sign',
  async (via) => {
    const { addGuest, location, readEntry, waiverOf } = await newBoathouse();
    const ana = await addGuest();
    const form = { name: ana.name, phone: ana.phone!, 'signature.typedName': 'A stranger' };
    expect(textOf(await postForm(location.joinUrl + via, form))).toContain('wasn’t saved');
    expect(await waiverOf(ana)).toBeNull();
    const { waiverPending, messages } = await readEntry(ana.id);
    expect(waiverPending).toBe(true);
    expect(messages.at(-1)!.body).toContain(`sign the waiver here: ${ana.guestUrl}`);

    await postForm(`${ana.guestUrl}/waiver`, { 'signature.typedName': typed.typedName });
    expect((await waiverOf(ana)).signature).toEqual({ typedName: typed.typedName });
  },
);

test('unsigned guests whose C is ambiguous are told how to leave, not to sign', async () => {
  const { addGuest, readEntry } = await newBoathouse();
  const ana = await addGuest();
  await addGuest({ name: 'Ben', phone: ana.phone });
  await callBack(server, '/inbound', { from: ana.phone, body: 'C' });
  expect((await readEntry(ana.id)).messages.at(-1)!.body).toContain('give up your place');
});

test('the kiosk is a staff device, so its signature signs a place already held', async () => {
  const business = await newBoathouse();
  const { locationId, addGuest, readEntry, waiverOf } = business;
  const { id, name, phone } = await addGuest();
  const { api: kiosk } = await addMember(server, business, 'host');
  await business.api.call('setKioskPin', { id: locationId, input: { pin: '2468' } });
  await kiosk.call('startKiosk', { id: locationId, input: {} });
  await kiosk.call('checkInAtKiosk', { id: locationId, input: { name, phone, signature: typed } });
  expect((await waiverOf({ id })).signature).toEqual({ typedName: typed.typedName });
  expect((await readEntry(id)).messages.at(-1)!.body).not.toContain('waiver');
});

test("a signature for an outdated text is refused, but a device's queued work is kept", async () => {
  const business = await newBoathouse();
  const queued = { signature: typed, madeAt: new Date(server.clock.now()).toISOString() };
  await business.reword('New terms.');
  await expect(selfJoin(server, business, { signature: typed })).rejects.toMatchObject({
    fields: { signature: { code: 'waiverChanged' } },
  });

  const entry = await business.addGuest(queued);
  expect(problemsOf(await business.edit(entry, queued))).toEqual({ signature: 'waiverChanged' });
  const { body } = await business.edit(entry, { ...queued, partySize: 5 });
  expect(body).toMatchObject({ partySize: 5, waiverPending: true });
  expect(await business.waiverOf(entry)).toBeNull();
});

test('removing the waiver frees those who had yet to sign it', async () => {
  const { addGuest, act, reword } = await newBoathouse();
  const [waiting, cancelled] = [await addGuest(), await addGuest()];
  await act(cancelled.id, 'cancel');
  await reword('');
  await act(cancelled.id, 'restore');
  for (const { id } of [waiting, cancelled]) expect((await act(id, 'serve')).status).toBe('served');
});

test('an unreadable or oversized signature is refused by name', async () => {
  const { api, locationId: id } = await newBoathouse();
  const refusal = async (signature) =>
    problemsOf(await api.send('addEntry', { id, input: { noPhone: true, signature } })).signature;
  for (const signature of [
    'Ana',
    { typedName: {} },
    { strokes: 'M0 0' },
    { strokes: scribble(1) },
    { strokes: [...scribble(2), [[601, 0]]] },
    { strokes: [...scribble(2), [['"/><script>', 0]]] },
    { ...typed, waiverVersion: '\u0000' },
  ])
    expect(await refusal(signature)).toBe('signatureInvalid');
  expect(await refusal({ strokes: scribble(20_100) })).toBe('signatureTooLarge');
  expect(await refusal({ strokes: scribble(19_900) })).toBeUndefined();
});
