import type { Page } from '@playwright/test';
import { addMember, LOCATION } from '../support';
import { button, EMPTY_LINE, field, row, showTab } from './host';
import { expect, expectAccessible, signIn, test } from './support';

const BLOCKED = 'Your role doesn’t allow this';

const menuItem = (page: Page, label: string) =>
  page.getByRole('button', { name: new RegExp(`^(${label})`) });

test('10. Host limits', async ({ page, server, business }) => {
  await signIn(page, await addMember(server, business, 'host'));
  await showTab(page, 'Manage');
  await expect(menuItem(page, 'Check-in link')).toBeVisible();
  await expect(menuItem(page, 'Settings|Edit location|Team|Locations')).toHaveCount(0);
  await menuItem(page, 'Profile').click();
  await expect(page.getByText('Host', { exact: true })).toBeVisible();
  await expect(menuItem(page, 'Business name|Delete account')).toHaveCount(0);

  for (const path of [
    '/settings',
    '/settings/fields',
    '/settings/privacy',
    '/team',
    '/locations',
    '/locations/new',
  ]) {
    await page.goto(path);
    await expect(page.getByText(BLOCKED)).toBeVisible();
  }
});

test('an open app follows changes of role and locations', async ({
  page,
  server,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/403/);
  const { api } = business;
  const host = await addMember(server, business, 'host');
  const change = (input: object) => api.call('updateMember', { id: host.id, input });
  const { id } = await api.call('createLocation', { input: { ...LOCATION, name: 'Riverside' } });
  await signIn(page, host);
  await showTab(page, 'Manage');

  await change({ role: 'manager' });
  await menuItem(page, 'Settings').click();
  await change({ role: 'host' });
  await expect(page.getByText(BLOCKED)).toBeVisible();
  await button(page, 'Go to the waitlist').click();

  await change({ locationIds: [id] });
  await expect(button(page, 'Riverside, switch location')).toBeVisible();
  await api.call('archiveLocation', { id });
  await expect(page.getByText('owner to add you to a location')).toBeVisible();
  await expectAccessible(page);
  await change({ locationIds: [business.locationId] });
  await expect(button(page, 'Main Street, switch location')).toBeVisible();
});

test('an owner sees who waits where, and archives locations once they are empty', async ({
  staffPage: page,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/403/);
  const dialog = page.getByRole('dialog');
  const press = (location: string, name: string) =>
    row(page, location).getByRole('button', { name, exact: true }).click();
  await button(page, 'Main Street, switch location').click();
  await business.api.call('createLocation', { input: { ...LOCATION, name: 'Riverside' } });
  const ana = await business.addGuest();
  await expect(dialog.getByRole('button', { name: /Main Street.* 1 waiting/ })).toBeVisible();
  await expect(dialog.getByRole('button', { name: /Riverside 0 waiting/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await showTab(page, 'Manage');
  await menuItem(page, 'Locations').click();
  await press('Riverside', 'Archive');
  await dialog.getByRole('button', { name: 'Archive' }).click();
  await expect(row(page, 'Riverside')).toContainText('Its history is kept');
  await expectAccessible(page);

  await press('Main Street', 'Archive');
  await expect(dialog).toContainText('1 party is waiting');
  await business.act(ana.id, 'serve');
  await dialog.getByRole('button', { name: 'Archive' }).click();
  await expect(page.getByRole('heading', { name: 'Create location' })).toBeVisible();
  await press('Riverside', 'Unarchive');
  await expect(button(page, 'Riverside, switch location')).toBeVisible();
  await expect(page.getByText(EMPTY_LINE)).toBeVisible();
});

test('an owner renames the business, then deletes it', async ({
  staffPage: page,
  newDevice,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/40[014]/);
  const guest = await newDevice();
  await guest.goto((await business.addGuest()).guestUrl!);
  await showTab(page, 'Manage');
  await menuItem(page, 'Profile').click();
  await menuItem(page, 'Business name').click();
  await field(page, 'Business name').fill('Juniper & Co');
  await page.keyboard.press('Enter');
  await expect(menuItem(page, 'Business name')).toContainText('Juniper & Co');
  await expectAccessible(page);

  await menuItem(page, 'Delete account').click();
  const confirmation = field(page, 'Type “Juniper & Co” to confirm');
  await confirmation.fill('Juniper');
  await page.getByLabel('Your password').fill(business.password);
  await button(page, 'Delete everything').click();
  await expect(confirmation).toHaveAccessibleDescription(/not the business’s name/);
  await expectAccessible(page);
  await confirmation.fill('juniper & co');
  await button(page, 'Delete everything').click();
  await expect(page).toHaveURL(/sign-in/);
  await expect(page.getByText('and all its data were deleted')).toBeVisible();
  await expect(guest.locator('body')).not.toContainText('Main Street');
});
