import type { Page } from '@playwright/test';
import { addMember, newOwner, type TestApi } from '../support';
import { expect, expectAccessible, signIn, test } from './support';

async function openFromManage(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name }).click();
}

async function savedLocation(api: TestApi) {
  return (await api.call('listLocations')).locations[0];
}

test("a first location takes the device's time zone and country, and a preset", async ({
  newDevice,
  server,
}) => {
  const owner = await newOwner(server);
  const page = await newDevice({ timezoneId: 'Asia/Calcutta', locale: 'en-US' });
  await signIn(page, owner);
  await expect(page.getByText('India (+91)')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Veterinary' }).click();
  await expect(page.getByLabel('Minutes between guests')).toHaveValue('15');
  await page.getByLabel('Location name').fill('Park Street');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No one waiting')).toBeVisible();
  expect(await savedLocation(owner.api)).toMatchObject({
    name: 'Park Street',
    tz: expect.stringMatching(/Calcutta|Kolkata/),
    country: 'IN',
    defaultServiceMin: 15,
    fields: expect.arrayContaining([expect.objectContaining({ label: 'Kind of animal' })]),
  });
});

test('a time zone is found by a city in it, with the keyboard alone', async ({
  staffPage: page,
  business,
}) => {
  await openFromManage(page, 'Edit location');
  await page.getByLabel('Time zone').press('Enter');
  await expect(page.getByLabel('Search', { exact: true })).toBeFocused();
  await page.keyboard.type('houston');
  await expect(page.getByText('Central Time (Chicago)')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Search', { exact: true })).toBeHidden();
  await page.getByLabel('Minutes between guests').fill('2,5');
  await page.getByRole('switch', { name: 'Long-term waitlist' }).press('Space');
  await page.getByRole('button', { name: 'Save' }).press('Enter');

  await expect(page.getByText('No one waiting')).toBeVisible();
  expect(await savedLocation(business.api)).toMatchObject({
    tz: 'America/Chicago',
    defaultServiceMin: 2.5,
    longTerm: true,
  });
});

test('a geofence needs coordinates, and emptying its fields clears it', async ({
  staffPage: page,
  business,
}) => {
  const save = page.getByRole('button', { name: 'Save' });
  await openFromManage(page, 'Edit location');
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByLabel('Geofence radius').fill('200');
  await save.click();
  const coordinates = page.getByRole('textbox', { name: 'Coordinates' });
  await expect(coordinates).toHaveAccessibleDescription(/needs coordinates/);
  await coordinates.fill('38.8977, -77.0365');
  await save.click();
  await expect(page.getByText('No one waiting')).toBeVisible();
  expect(await savedLocation(business.api)).toMatchObject({
    lat: 38.8977,
    lng: -77.0365,
    geofenceM: 200,
  });

  await openFromManage(page, 'Edit location');
  for (const label of ['Coordinates', 'Geofence radius']) await page.getByLabel(label).clear();
  await save.click();
  await expect(page.getByText('No one waiting')).toBeVisible();
  expect(await savedLocation(business.api)).toMatchObject({ lat: null, lng: null, geofenceM: 0 });
});

test('leaving a changed form asks first', async ({ staffPage: page, business }) => {
  await openFromManage(page, 'Edit location');
  await page.getByLabel('Location name').fill('Side Street');
  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Location name')).toHaveValue('Side Street');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Manage' })).toBeVisible();
  expect(await savedLocation(business.api)).toMatchObject({ name: 'Main Street' });
});

test("the browser's back button asks too", async ({ staffPage: page }) => {
  await openFromManage(page, 'Edit location');
  await page.getByLabel('Location name').fill('Side Street');
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Location name')).toHaveValue('Side Street');
});

test('each location has its own line, and the choice is remembered', async ({
  staffPage: page,
  business,
}) => {
  await business.addGuest({ name: 'Ana' });
  await page.getByRole('button', { name: 'Main Street, switch location' }).click();
  await page.getByRole('button', { name: 'Add location' }).click();
  await page.getByLabel('Location name').fill('Riverside');
  await page.getByRole('button', { name: 'Create location' }).click();
  await expect(page.getByText('No one waiting')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Riverside, switch location' }).click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Main Street' }).click();
  await expect(page.getByText('Ana', { exact: true })).toBeVisible();
});

test('a host can copy and open the check-in link', async ({ page, context, server, business }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, await addMember(server, business, 'host'));
  await openFromManage(page, 'Check-in link');
  const sheet = page.getByRole('dialog', { name: 'Check-in link' });
  await sheet.getByRole('button', { name: 'Copy link' }).click();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toBe(business.location.joinUrl);
  await expectAccessible(page);
  const opened = context.waitForEvent('page');
  await sheet.getByRole('button', { name: 'Open' }).click();
  await expect(await opened).toHaveURL(business.location.joinUrl);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
});
