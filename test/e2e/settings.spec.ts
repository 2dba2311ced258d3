import type { Page } from '@playwright/test';
import { LOCATION, type Business } from '../support/business';
import { expect, expectAccessible, test } from './support';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const card = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });
const box = (page: Page, name: string) => page.getByRole('textbox', { name });

async function openTopic(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await card(page, 'Settings').click();
  await card(page, name).click();
}

async function stored({ api, locationId }: Business) {
  return (await api.call('listLocations')).locations.find(({ id }) => id === locationId);
}

test('an owner builds, reorders and deletes custom fields', async ({
  staffPage: page,
  business,
}) => {
  await openTopic(page, 'Custom fields');
  await press(page, 'Add field');
  await box(page, 'Question').fill('Allergies');
  await press(page, 'Add field');
  await box(page, 'Question').fill('<b>Seating</b>');
  await page.getByRole('radio', { name: 'Choice' }).press('Space');
  await page.getByRole('switch', { name: 'Required' }).click();
  await card(page, 'Allergies').click();
  await press(page, 'Save');
  await expect(box(page, 'Options')).toHaveAccessibleDescription('Add at least one option.');
  await expect(box(page, 'Options')).toBeFocused();
  await page.keyboard.type('Patio \n\nBar');
  await expect(page.getByRole('region', { name: 'What guests see' }).getByRole('radio')).toHaveText(
    ['Patio', 'Bar'],
  );
  await press(page, 'Move <b>Seating</b> up');
  await expectAccessible(page);
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(card(page, 'Custom fields')).toContainText('2 fields · <b>Seating</b>, Allergies');

  await card(page, 'Custom fields').click();
  await card(page, 'Allergies').click();
  await press(page, 'Delete field');
  await expect(page.getByText('Saving deletes: Allergies')).toBeVisible();
  await press(page, 'Save');
  await expect(card(page, 'Custom fields')).toContainText('1 field');
  expect((await stored(business))?.fields).toMatchObject([
    { type: 'select', options: ['Patio', 'Bar'], required: true, archived: false },
    { label: 'Allergies', archived: true },
  ]);
});

test('an owner sets late hours, a cap and a geofence', async ({
  staffPage: page,
  context,
  business,
}) => {
  await openTopic(page, 'Hours and limits');
  await page.getByRole('switch', { name: 'Only during opening hours' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).press('Space');
  await expect(page.getByText('Not opening on: Friday')).toBeVisible();
  await press(page, 'Add other hours');
  const closes = page.getByRole('group', { name: 'Hours 2' }).getByLabel('Closes');
  await closes.clear();
  await box(page, 'Most parties in line').fill('40');
  await press(page, 'Save');
  await expect(closes).toBeFocused();
  await expect(closes).toHaveAttribute('aria-invalid', 'true');
  await closes.fill('02:00');
  await expect(page.getByText('Ends the next day')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(card(page, 'Hours and limits')).toContainText('Every day · Up to 40 parties');

  await card(page, 'Geofence').click();
  await page.getByRole('radio', { name: '200 m' }).click();
  await box(page, 'Coordinates').fill('12 Main Street');
  await press(page, 'Save');
  await expect(box(page, 'Coordinates')).toHaveAccessibleDescription(/latitude, then longitude/);
  await context.grantPermissions([]);
  await press(page, 'Use my current position');
  await expect(page.getByText('isn’t allowed to use your location')).toBeVisible();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 38.8977, longitude: -77.0365, accuracy: 900 });
  await press(page, 'Use my current position');
  await expect(page.getByText('only to within 900 m')).toBeVisible();
  await press(page, 'Save');
  await expect(card(page, 'Geofence')).toContainText('within 200 m');
  expect(await stored(business)).toMatchObject({
    hours: expect.arrayContaining([{ day: 5, opens: '09:00', closes: '02:00' }]),
    cap: 40,
    lat: 38.8977,
    lng: -77.0365,
  });

  await card(page, 'Hours and limits').click();
  await page.getByRole('switch', { name: 'Only during opening hours' }).click();
  await box(page, 'Most parties in line').clear();
  await press(page, 'Save');
  await expect(card(page, 'Hours and limits')).toContainText('any hour');
  expect(await stored(business)).toMatchObject({ hours: null, cap: null });
});

test('waiting-room content is formatted, previewed and kept through an outage', async ({
  staffPage: page,
  context,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await openTopic(page, 'Waiting room');
  await press(page, 'Heading');
  await page.keyboard.type('Tonight\n<i>Fresh</i> oysters');
  await page.keyboard.press('Control+Shift+ArrowLeft');
  await press(page, 'Bold');
  await page.keyboard.press('End');
  await page.keyboard.press('Enter');
  await press(page, 'List');
  await press(page, 'Link');
  await page.keyboard.type('example.org/menu');
  const content = '## Tonight\n<i>Fresh</i> **oysters**\n- [Item](example.org/menu)';
  await expect(box(page, 'Content')).toHaveValue(content);
  const preview = page.getByRole('region', { name: 'What guests see' });
  await expect(preview).toContainText('<i>Fresh</i> oysters');
  await expect(preview.getByRole('listitem').getByRole('link')).toHaveText('Item');
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await context.setOffline(false);
  await press(page, 'Save');
  await expect(card(page, 'Waiting room')).toContainText('Tonight');
  expect(await stored(business)).toMatchObject({ waitingRoomMd: content });
});

test('copying from another location says what it replaces, and asks first', async ({
  staffPage: page,
  business,
}) => {
  await business.api.call('createLocation', {
    input: { ...LOCATION, name: 'Riverside', preset: 'veterinary', waiverText: 'I agree to care.' },
  });
  await page.reload();
  await openTopic(page, 'Waiver');
  await box(page, 'Waiver text').fill('At my own risk.');
  await press(page, 'Save');
  await card(page, 'Copy from another location').click();
  await expect(page.getByText('Replaces: On · At my own risk.')).toBeVisible();
  await press(page, 'Copy settings');
  expect(await stored(business)).toMatchObject({ waiverText: 'At my own risk.' });
  await press(page, 'Replace');
  await expect(card(page, 'Waiver')).toContainText('I agree to care.');
  await expect(card(page, 'Custom fields')).toContainText('3 fields');
  await expectAccessible(page);
});
