import type { Page } from '@playwright/test';
import { uniquePhone } from '../support/phones';
import { button, field, row } from './host';
import { expect, expectAccessible, test } from './support';

const pin = '0482';

async function startKiosk(page: Page) {
  await page.getByRole('button', { name: /^Start kiosk/ }).click();
  await expect(page.getByText('other tabs in this browser lock too')).toBeVisible();
  await button(page, 'Lock and start').click();
  await expectBlankForm(page);
}

async function expectBlankForm(page: Page) {
  await expect(button(page, 'Join the line')).toBeVisible();
  await expect(field(page, 'Mobile number')).toHaveValue('');
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(page.getByText('Zenobia')).toHaveCount(0);
}

test('a kiosk checks guests in, and only the PIN leaves it', async ({
  staffPage: page,
  business,
  context,
  browserErrors,
}) => {
  // Reads that were under way as the lock fell, and the wrong PIN.
  browserErrors.allow(/403/, /400.*kiosk\/leave/);
  const known = await business.addGuest({ name: 'Zenobia' });
  await business.api.call('updateLocation', {
    id: business.locationId,
    input: {
      waiverText: 'I take part at my own risk.',
      fields: [{ label: 'Pet', type: 'text', required: true }],
    },
  });
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(row(otherTab, 'Zenobia')).toBeVisible();

  await page.goto('/settings/kiosk');
  await page.getByLabel('New staff PIN').fill(pin);
  await button(page, 'Save PIN').click();
  await startKiosk(page);
  await expectBlankForm(otherTab);
  await otherTab.close();
  await expectAccessible(page);

  for (const [name, phone, place] of [
    ['Ana', known.phone!, '2'],
    ['Ben', uniquePhone(), '3'],
  ] as const) {
    await field(page, 'Mobile number').fill(phone);
    await page.getByRole('textbox', { name: /^Pet/ }).fill('Rex');
    await page.getByRole('radio', { name: 'Type' }).click();
    await field(page, 'Full name').fill(name);
    await expect(field(page, 'Name')).toHaveValue('');
    await field(page, 'Name').fill(name);
    await button(page, 'Join the line').click();
    await expect(row(page, 'Place in line')).toContainText(place);
    await button(page, 'Done').click();
    await expectBlankForm(page);
  }

  for (const wander of [
    () => page.goBack(),
    () => page.reload(),
    () => page.goto(`/guests/${known.id}`),
    () => page.goto('/nowhere'),
  ]) {
    await wander();
    await expectBlankForm(page);
  }

  await button(page, 'Staff: leave kiosk').click();
  await page.getByLabel('Staff PIN').fill('1111');
  await button(page, 'Unlock').click();
  await expect(page.getByText('That is not the staff PIN.')).toBeVisible();
  await page.getByLabel('Staff PIN').fill(pin);
  await button(page, 'Unlock').click();
  await expect(row(page, 'Ben')).toBeVisible();
});

test('a kiosk clears an abandoned form, follows the line, and fails shut', async ({
  staffPage: page,
  business,
  server,
  browserErrors,
}) => {
  browserErrors.allow(/40[13]/);
  const id = business.locationId;
  await business.addGuest({ name: 'Zenobia' });
  await business.api.call('setKioskPin', { id, input: { pin } });
  await page.clock.install();
  await page.goto('/settings/kiosk');
  await startKiosk(page);

  await field(page, 'Name').fill('Ana');
  await expect(button(page, 'Start over')).toBeEnabled();
  await page.clock.runFor(46_000);
  await button(page, 'I’m still here').click();
  await expect(field(page, 'Name')).toHaveValue('Ana');
  await page.clock.runFor(66_000);
  await expectBlankForm(page);

  await business.api.call('setCheckInState', { id, input: { checkInState: 'paused' } });
  await page.clock.runFor(5_000);
  await expect(page.getByRole('heading', { name: 'Check-in is paused' })).toBeVisible();

  await server.context.db.Session.destroy({ where: { kioskLocationId: id } });
  await page.clock.runFor(5_000);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Zenobia')).toHaveCount(0);
});
