import { DOOR, newVet } from '../support/everyOption';
import {
  button,
  drawByFinger,
  drawSignature,
  expectLive,
  hasInk,
  heading,
  join,
  pad,
  submit,
} from './guest';
import { expect, expectAccessible, test } from './support';

const PHONE = { width: 390, height: 844 };

test('6. Geofence', async ({ page, context, business, browserErrors }) => {
  browserErrors.allow(/status of 403/);
  await business.api.call('updateLocation', {
    id: business.locationId,
    input: { lat: DOOR.latitude, lng: DOOR.longitude, geofenceM: 200 },
  });
  await context.grantPermissions([]);
  await page.goto(business.location.joinUrl);
  await join(page, 'Ana');
  await expect(page.getByRole('alert')).toContainText('Location is needed to join this line');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ ...DOOR, latitude: 38.909 });
  await submit(page, 'Join the line');
  await expect(page.getByRole('alert')).toContainText('You are about 1 km');
  expect((await business.readLine()).entries).toEqual([]);

  await context.setGeolocation({ ...DOOR, latitude: 38.9005 });
  await submit(page, 'Join the line');
  await expect(page.getByTestId('position')).toHaveText('1');
});

test('answers and a drawn signature survive a refusal, and only that browser remembers the visit', async ({
  page,
  newDevice,
  server,
  browserErrors,
}) => {
  browserErrors.allow(/status of 400/);
  const { location, ids, api, readLine } = await newVet(server, { geofenceM: 0 });
  await page.goto(`${location.joinUrl}?via=qr`);
  await page.getByLabel('Species').selectOption('Cat');
  await page.getByLabel('Weight in kg').fill('4,5');
  await page.getByLabel('Last vaccination').fill('2026-03-09');
  await page.getByLabel('Nervous').check();
  await drawSignature(page);
  await join(page, 'Ana');

  await expect(page.getByRole('alert')).toHaveText('Please check: Pet');
  await expect(page.getByLabel('Pet')).toBeFocused();
  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(() => hasInk(page)).toBe(true);
  await page.getByLabel('Pet').fill('Miso');
  await submit(page, 'Join the line');
  await expect(page.getByRole('link', { name: 'See our prices' })).toBeVisible();

  const ana = (await readLine()).entries[0]!;
  expect(ana.fields).toEqual({
    [ids.pet]: 'Miso',
    [ids.species]: 'Cat',
    [ids.weight]: 4.5,
    [ids.vaccinated]: '2026-03-09',
    [ids.nervous]: true,
  });
  const { signature } = (await api.call('getWaiver', { id: ana.id }))!;
  expect(signature).toMatchObject({
    strokes: [
      expect.arrayContaining([
        [60, 100],
        [600, 50],
      ]),
    ],
  });

  const stranger = await newDevice();
  await stranger.goto(location.joinUrl);
  await join(stranger, '');
  expect(await stranger.content()).not.toMatch(/"Ana"|Miso/);

  await page.goto(`${location.joinUrl}?via=qr`);
  await expect(page.getByLabel('Mobile number')).toHaveValue('(202) 555-0123');
  await expect(page.getByLabel('Pet')).toHaveValue('Miso');
  expect(await hasInk(page)).toBe(false);
  await submit(page, 'Not you?');
  await expect(page.getByLabel('Pet')).toHaveValue('');
  await expect(page).toHaveURL(/via=qr/);
});

test('a pending waiver is signed from the link: by finger, or by name without scripts', async ({
  newDevice,
  server,
  browserErrors,
}) => {
  browserErrors.allow(/status of 400/);
  const { addGuest, api } = await newVet(server, { fields: [] });
  const signatureOf = async (id: string) => (await api.call('getWaiver', { id }))?.signature;
  const [ana, ben] = [await addGuest(), await addGuest({ name: 'Ben' })];

  const phone = await newDevice({ hasTouch: true, viewport: PHONE });
  await phone.goto(ana.guestUrl!);
  await phone.getByRole('link', { name: 'Read and sign' }).tap();
  await pad(phone).tap();
  await button(phone, 'Clear').tap();
  await submit(phone, 'Sign the waiver');
  await expect(phone.getByRole('group', { name: 'Signature' })).toHaveAccessibleDescription(
    /sign/i,
  );
  await drawByFinger(phone);
  await button(phone, 'Type instead').tap();
  await phone.getByLabel('Type your full name').fill('A');
  await button(phone, 'Draw instead').tap();
  await submit(phone, 'Sign the waiver');
  await expectLive(phone);
  await expect(heading(phone, 'Please sign')).toBeHidden();
  expect(await signatureOf(ana.id)).toMatchObject({ strokes: [expect.any(Array)] });

  const plain = await newDevice({ javaScriptEnabled: false });
  await plain.goto(`${ben.guestUrl}/waiver`);
  await plain.getByLabel('Type your full name').fill('Ben Okafor');
  await submit(plain, 'Sign the waiver');
  expect(await signatureOf(ben.id)).toMatchObject({ typedName: 'Ben Okafor' });
});

test('a called guest is buzzed, asks for more time and says they are coming', async ({
  page,
  business,
}) => {
  const { id, guestUrl } = await business.addGuest();
  const buzzes: unknown[] = [];
  await page.exposeFunction('buzz', (pattern: unknown) => buzzes.push(pattern));
  await page.addInitScript('navigator.vibrate = (pattern) => window.buzz(pattern)');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(guestUrl!);
  await expectLive(page);
  await button(page, 'Play a sound').click();
  await expect(button(page, 'Play a sound')).toHaveAttribute('aria-pressed', 'true');

  await business.act(id, 'notify');
  await expect(heading(page, 'It’s your turn')).toBeInViewport();
  await expect.poll(() => buzzes).toHaveLength(1);
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);

  await submit(page, 'I need more time');
  await submit(page, 'I need more time');
  await expect(page.getByText('You have 10 extra minutes')).toBeVisible();
  await submit(page, 'I’m on my way');
  await expect(heading(page, 'See you in a moment')).toBeVisible();
  expect(await business.readEntry(id)).toMatchObject({ status: 'confirmed', extraTimeMin: 10 });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every guest page passes axe and fits 320 points, in ${colorScheme}`, async ({
    newDevice,
    server,
    browserErrors,
  }) => {
    test.slow();
    browserErrors.allow(/status of 40[04]/);
    const { location, change, addGuest, act } = await newVet(server);
    const page = await newDevice({
      colorScheme,
      viewport: { width: 320, height: 640 },
      permissions: ['geolocation'],
      geolocation: DOOR,
    });
    async function check(url?: string | null) {
      if (url) await page.goto(url);
      await expectAccessible(page);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    }

    await page.goto(location.joinUrl);
    await change({ checkInState: 'paused' });
    await join(page, 'Ana', '5');
    await expect(page.getByRole('alert')).toHaveCount(2);
    await check();
    await change({ checkInState: 'open' });
    await change({ fields: [] });
    await drawSignature(page);
    await join(page, 'Ana');
    await page.goto(location.joinUrl);
    await expect(button(page, 'Not you?')).toBeVisible();
    await button(page, 'Type instead').click();
    await check();
    await check(`${location.joinUrl}/preview`);
    await check('/w/nobody');
    await change({ cap: 1 });
    await check(location.joinUrl);
    const day = (new Date().getDay() + 3) % 7;
    await change({ cap: null, hours: [{ day, opens: '09:00', closes: '17:00' }] });
    await check(location.joinUrl);

    const appointmentAt = new Date(Date.now() + 86_400_000).toISOString();
    const guest = await addGuest({ name: 'W'.repeat(100), appointmentAt });
    await check(`${guest.guestUrl}?ask=cancel`);
    await check(`${guest.guestUrl}/waiver`);
    await drawSignature(page);
    await submit(page, 'Sign the waiver');
    const stages = ['arrive', 'notify moreTime', 'confirm', 'noShow', 'restore start', 'serve'];
    for (const actions of stages) {
      for (const action of actions.split(' ')) await act(guest.id, action);
      await check(guest.guestUrl);
    }
  });
}
