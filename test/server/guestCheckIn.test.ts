import { waiverVersion } from '@turnlark/rules/waiver';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { newBusiness, uniquePhone } from '../support';
import { serverForFile } from '../support/serverForFile';
import { newVet } from '../support/everyOption';
import { openPage, postForm, textOf } from './guestSupport';

type Vet = Awaited<ReturnType<typeof newVet>>;

const server = serverForFile();
let vet: Vet;
beforeAll(async () => {
  vet = await newVet(server);
});
afterEach(() => server.clock.reset());

const DRAWN = '[[[10,20],[300,150]]]';

function filledIn({ ids }: Vet, changes: Record<string, string> = {}) {
  return {
    name: 'Ana Souza',
    phone: uniquePhone(),
    lat: '38.9',
    lng: '-77',
    [`fields.${ids.pet}`]: 'Miso',
    [`fields.${ids.species}`]: 'Cat',
    'signature.strokes': DRAWN,
    ...changes,
  };
}

function errorAt({ html }: { html: string }, name: string) {
  return new RegExp(`id="${name}-error">.*?</svg>(.*?)</p>`).exec(html)?.[1];
}

describe('a refusal stands at its field and keeps the rest', () => {
  test.each([
    ['pet', '  ', 'Pet'],
    ['pet', 'x'.repeat(5_000), 'Pet'],
    ['species', 'Dragon', 'Species'],
    ['weight', 'heavy', 'Weight in kg'],
    ['vaccinated', '2026-02-30', 'Last vaccination'],
    ['nervous', 'perhaps', 'Nervous around other animals'],
  ] as const)('a bad answer for %s (%#)', async (field, answer, label) => {
    const name = `fields.${vet.ids[field]}`;
    const page = await postForm(vet.location.joinUrl, filledIn(vet, { [name]: answer }));
    expect(page.status).toBe(400);
    expect(errorAt(page, name)).toMatch(/\w+ \w+/);
    expect(textOf(page)).toContain(`Please check: ${label} Name`);
    for (const kept of ['Ana Souza', DRAWN]) expect(page.html).toContain(`value="${kept}"`);
  });

  test.each([
    ['missing', ''],
    ['empty', '[]'],
    ['not JSON', '<b>'],
    ['outside its box', '[[[9000,1]]]'],
    ['oversized', JSON.stringify([Array(30_000).fill([100, 100])])],
  ])('a signature that is %s', async (_, strokes) => {
    const form = filledIn(vet, { 'signature.strokes': strokes });
    const page = await postForm(vet.location.joinUrl, form);
    expect(page.status).toBe(400);
    expect(errorAt(page, 'signature')).toMatch(/sign/i);
    expect(page.html).toContain('value="Miso"');
    expect(page.html).toMatch(/<option (selected value="Cat"|value="Cat" selected)/);
  });

  test('every problem is shown at once', async () => {
    expect(textOf(await postForm(vet.location.joinUrl))).toContain(
      'Please check: Mobile number, Pet, Species, and Signature',
    );
  });

  test('a waiver that changed since the form opened is shown again', async () => {
    const form = filledIn(vet, { 'signature.waiverVersion': waiverVersion('An older text.') });
    const page = await postForm(vet.location.joinUrl, form);
    expect(errorAt(page, 'signature')).toMatch(/been updated/);
    expect(page.html).toContain(`value="${waiverVersion(vet.location.waiverText)}"`);
  });
});

describe('a line that takes no one', () => {
  const hours = (day: number) => ({ hours: [{ day, opens: '17:00', closes: '22:00' }] });

  test.each([
    [{ checkInState: 'paused' }, 'The line is paused'],
    [{ checkInState: 'closed' }, 'The line is closed'],
    [{ cap: 1 }, 'The line is full'],
    [hours(1), 'We’re closed right now Opens today at 5:00 PM'],
    [hours(2), 'We’re closed right now Opens tomorrow at 5:00 PM'],
    [hours(5), 'We’re closed right now Opens Fri, Mar 8, 5:00 PM'],
  ])('%j says so, also to a form that was already open', async (settings, words) => {
    server.clock.set('2030-03-04T15:00:00Z');
    const own = await newVet(server);
    await postForm(own.location.joinUrl, filledIn(own));
    await own.change(settings);

    const notice = await openPage(own.location.joinUrl);
    expect(textOf(notice)).toContain(words);
    expect(notice.html).not.toContain('<form');
    const late = await postForm(own.location.joinUrl, filledIn(own));
    expect(late.status).toBe(409);
    expect(textOf(late)).toContain(`${words} Sorry`);
    for (const kept of ['Miso', DRAWN]) expect(late.html).toContain(`value="${kept}"`);
    expect((await own.readLine()).entries).toHaveLength(1);
  });
});

test('a visit is recalled by its own cookie at its own location, and never by phone', async () => {
  const { joinUrl } = vet.location;
  const form = filledIn(vet);
  const setCookie = (await postForm(joinUrl, form)).headers.get('set-cookie')!;
  expect(setCookie).toContain('HttpOnly');
  const headers = { cookie: setCookie.split(';')[0]! };
  expect((await openPage(joinUrl, { headers })).html).toContain('value="Miso"');

  const elsewhere = await newBusiness(server);
  const strangers = [
    await openPage(elsewhere.location.joinUrl, { headers }),
    await openPage(joinUrl, { headers: { cookie: 'lastVisit=j:{"a":1}' } }),
    await openPage(`${joinUrl}?${new URLSearchParams({ phone: form.phone })}`),
    await postForm(joinUrl, { phone: form.phone }),
    await postForm(joinUrl, { ...form, [`fields.${vet.ids.pet}`]: 'Rex' }),
  ];
  for (const page of strangers) {
    expect(page.status).toBeLessThan(500);
    expect(page.html).not.toMatch(/Souza|Miso/);
    expect(page.headers.get('set-cookie')).toBeNull();
  }
});

test('markup in a name, label, option, answer, waiver or content stays text', async () => {
  const markup = '"></select><img src=x><script>1</script>';
  const own = await newVet(server, {
    name: markup,
    waiverText: markup,
    waitingRoomMd: `${markup} ![a](https://example.com/a.png) [b](javascript:1) **bold**`,
    fields: [
      { label: markup, type: 'text' },
      { label: `${markup}2`, type: 'select', options: [markup, 'Cat'] },
    ],
  });
  const { joinUrl } = own.location;
  const { guestUrl } = await own.addGuest({ name: markup });
  const typed = { phone: '', 'signature.strokes': markup, [`fields.${own.ids.pet}`]: markup };
  const room = await openPage(guestUrl);
  expect(room.html).toContain('<strong>bold</strong>');
  for (const page of [
    room,
    await postForm(joinUrl, filledIn(own, typed)),
    await openPage(`${guestUrl}/waiver`),
    await openPage(`${joinUrl}/preview`),
  ]) {
    expect(page.html).toContain('&lt;img src=x');
    expect(page.html).not.toMatch(/<img|<script>|href="javascript/);
    expect(page.headers.get('content-security-policy')).not.toContain('unsafe');
  }
});

test('only the preview may be framed, and it shows no real guest', async () => {
  const { joinUrl } = vet.location;
  const guestUrl = (await postForm(joinUrl, filledIn(vet))).location;
  const preview = await openPage(`${joinUrl}/preview`);
  expect(textOf(preview)).toContain('While you wait This month');
  expect(preview.html).not.toContain('Souza');
  expect(preview.headers.get('x-frame-options')).toBeNull();
  expect(preview.headers.get('content-security-policy')).toContain('frame-ancestors *');
  for (const url of [joinUrl, guestUrl]) {
    const { headers } = await openPage(url);
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  }
});

test('a link signs its pending waiver once, and edits nothing else', async () => {
  const { addGuest, api, readEntry } = await newVet(server, { fields: [] });
  const { id, guestUrl } = await addGuest();
  const sign = (typedName: string) =>
    postForm(`${guestUrl}/waiver`, { 'signature.typedName': typedName, partySize: '9' });
  expect(errorAt(await sign(' '), 'signature')).toMatch(/sign/i);
  expect((await sign('Ana Souza')).status).toBe(303);
  expect((await sign('Someone Else')).status).toBe(303);
  expect(await readEntry(id)).toMatchObject({ waiverPending: false, partySize: 2 });
  expect(await api.call('getWaiver', { id })).toMatchObject({
    signature: { typedName: 'Ana Souza' },
  });
});

test('"I’m on my way" and "I need more time" need a POST, and a double tap counts once', async () => {
  const { addGuest, act, readEntry } = await newBusiness(server);
  const { id, guestUrl } = await addGuest();
  const buttons = [`${guestUrl}/confirm`, `${guestUrl}/more-time`];
  await postForm(`${guestUrl}/confirm`);
  await act(id, 'notify');
  await Promise.all(buttons.map((url) => openPage(url)));
  expect(await readEntry(id)).toMatchObject({ status: 'notified', extraTimeMin: 0 });

  const taps = await Promise.all([...buttons, ...buttons].map((url) => postForm(url)));
  expect(taps.map((tap) => tap.status)).toEqual([303, 303, 303, 303]);
  const entry = await readEntry(id);
  expect(entry).toMatchObject({ status: 'confirmed', extraTimeMin: 10 });
  expect(entry.history.filter((event) => event.actor === 'guest')).toHaveLength(2);
});
