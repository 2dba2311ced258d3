import type { Page } from '@playwright/test';
import { createApi } from '../support/api';
import { PASSWORD, uniqueEmail } from '../support/business';
import { button, callBack, EMPTY_LINE, field, history, row, showTab, textsTo } from './host';
import { expect, signIn, test } from './support';
import { scan } from './support/scan';

/** Notes each screen that the owner acts on, and each field that they type in. */
async function watchEffort(page: Page) {
  const effort = await page.evaluateHandle(() => {
    const seen = { screens: new Set<string>(), fields: new Set<EventTarget | null>() };
    document.addEventListener('click', () => seen.screens.add(location.pathname), true);
    document.addEventListener('input', ({ target }) => seen.fields.add(target), true);
    return seen;
  });
  return () =>
    effort.evaluate(({ screens, fields }) => ({ screens: [...screens], fields: fields.size }));
}

test('a new business runs its first guest from the QR code to served', async ({
  page: host,
  newDevice,
  server,
}) => {
  const login = { email: uniqueEmail(), password: PASSWORD };
  const phone = '+12025550177';
  const desk = await newDevice({ viewport: { width: 1280, height: 800 } });
  const guest = await newDevice();

  async function expectStaffToSee(status: string) {
    for (const device of [host, desk])
      await expect(row(device, 'Lucía Vega')).toContainText(status);
  }

  await test.step('the owner gets a QR code in 3 screens and at most 6 typed fields', async () => {
    await host.goto('/sign-up');
    const effort = await watchEffort(host);
    await field(host, 'Business name').fill('Juniper');
    await field(host, 'Email').fill(login.email);
    await host.getByLabel('Password', { exact: true }).fill(login.password);
    await button(host, 'Create account').click();
    await field(host, 'Location name').fill('Juniper Downtown');
    await button(host, 'Create location').click();
    await expect(host.getByText(EMPTY_LINE)).toBeVisible();
    await button(host, 'Show the check-in QR code').click();
    await expect(host.getByRole('dialog').getByRole('img', { name: 'QR code' })).toBeVisible();

    const { screens, fields } = await effort();
    expect(screens).toEqual(['/sign-up', '/setup', '/']);
    expect(fields).toBeGreaterThan(0);
    expect(fields).toBeLessThanOrEqual(6);
    await signIn(desk, login);
  });

  await test.step('a guest scans the code and joins', async () => {
    const sheet = host.getByRole('dialog');
    const link = await scan(sheet.getByRole('img', { name: 'QR code' }));
    const api = createApi(server.url, (await server.api.call('signIn', { input: login })).token);
    const { id, joinUrl } = (await api.call('listLocations')).locations[0]!;
    expect(link).toBe(`${joinUrl}?via=qr`);
    await expect(sheet.getByText(joinUrl, { exact: true })).toBeVisible();
    await button(host, 'Close').click();

    await guest.goto(link);
    await guest.getByLabel('Name').fill('Lucía Vega');
    await guest.getByLabel('Mobile number').fill('202 555 0177');
    await button(guest, 'Join the line').click();
    await expect(guest.getByText('Your place in line')).toBeVisible();
    await expect(guest).toHaveTitle(/Number 1 in line/);
    await expectStaffToSee('Waiting');
    expect((await api.call('listEntries', { id })).entries).toMatchObject([{ source: 'qr' }]);
  });

  await test.step('the host notifies, and the guest gets a text', async () => {
    await button(host, 'Notify Lucía Vega').click();
    await expect
      .poll(() => textsTo(server, phone, 'ready'))
      .toMatchObject([{ body: expect.stringContaining('your turn') }]);
    await expect(guest.getByRole('heading', { name: 'It’s your turn' })).toBeVisible();
    await expectStaffToSee('Notified');
  });

  await test.step('the guest replies Y', async () => {
    await callBack(server, '/inbound', { from: phone, body: 'Y' });
    await expect(guest.getByRole('heading', { name: 'See you in a moment' })).toBeVisible();
    await expectStaffToSee('Confirmed');
  });

  await test.step('the desk serves them', async () => {
    await button(desk, 'Open Lucía Vega').click();
    await button(desk, 'Serve Lucía Vega').click();
    await expect(guest.getByRole('heading', { name: 'Thanks for coming' })).toBeVisible();
    for (const device of [host, desk]) await showTab(device, 'Served/Cancelled');
    await expectStaffToSee('Served');
    await showTab(desk, 'History');
    await expect(history(desk)).toHaveText([
      /^Joined the line.*by the guest$/,
      new RegExp(`^Notified.*by ${login.email}$`),
      /^Confirmed.*by the guest$/,
      new RegExp(`^Served.*by ${login.email}$`),
    ]);
  });
});
