import type { Page } from '@playwright/test';
import { button, field, row, selectAll, showTab } from './host';
import { expect, expectAccessible, test } from './support';

const inTwoDays = () => new Date(Date.now() + 48 * 3_600_000).toISOString();
const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('bulk actions say who was skipped and why, and can be undone', async ({
  staffPage: page,
  business,
}) => {
  const ana = await business.addGuest({ name: 'Ana' });
  await business.act(ana.id, 'notify');
  await business.addGuest({ name: 'Ben' });
  await business.addGuest({ name: 'Cy' });
  await business.addGuest({ name: 'Dee', appointmentAt: inTwoDays() });
  await expect(row(page, 'Dee')).toBeVisible();

  await selectAll(page);
  await expect(page.getByText('3 selected')).toBeVisible();
  await expect(page.getByText('Upcoming left out')).toBeVisible();
  await expect(button(page, 'Restore')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Select Dee').click();
  await button(page, 'Notify').click();
  const report = page.getByRole('dialog', { name: '2 done, 2 skipped' });
  await expect(report).toContainText(/Ana.*already notified.*Dee.*not in line yet/);
  await button(page, 'OK').click();

  await selectAll(page);
  await button(page, 'Serve').click();
  await expect(page.getByText('3 done, 0 skipped')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('3 guests are back on the list')).toBeVisible();
  await expect(row(page, 'Ana')).toContainText('Notified');

  await selectAll(page);
  await button(page, 'Cancel').click();
  await showTab(page, 'Served/Cancelled');
  await selectAll(page);
  await button(page, 'Deselect Ben').click();
  await button(page, 'Restore').click();
  await expect(page.getByText('2 done, 0 skipped')).toBeVisible();
  expect(await business.readLine()).toMatchObject({
    entries: [{ name: 'Ana' }, { name: 'Cy' }],
    upcoming: [{ name: 'Dee' }],
  });
});

test('search and party size narrow both tabs, and history pages', async ({
  staffPage: page,
  business,
}) => {
  const oldest = await business.addGuest({ name: 'Olga', partySize: 8 });
  await business.act(oldest.id, 'serve');
  const later = await Promise.all(
    Array.from({ length: 50 }, () => business.addGuest({ name: 'Later' })),
  );
  await business.api.call('actInBulk', {
    id: business.locationId,
    input: { action: 'serve', entryIds: later.map(({ id }) => id) },
  });
  await business.addGuest({ name: 'Ana' });
  const jose = await business.addGuest({ name: 'José', partySize: 4 });
  await business.addGuest({ name: 'Cy', partySize: 3, phone: '(202) 555-0177' });
  await page.reload();

  await button(page, 'Search guests').click();
  const search = field(page, 'Search guests');
  const positions = page.getByRole('img', { name: /^Position/ });
  await expect(search).toBeFocused();
  await search.fill('jose');
  await expect(positions).toHaveText(['2']);
  await search.fill('(202) 555-0177');
  await expect(positions).toHaveText(['3']);
  await search.fill(`#${jose.ticket}`);
  await expect(positions).toHaveText(['2']);

  await search.clear();
  await choose(page, '3–4');
  await selectAll(page);
  await expect(page.getByText('2 selected')).toBeVisible();
  await search.fill('cy');
  await expect(page.getByText('1 hidden by the filter')).toBeVisible();
  await page.keyboard.press('Escape');

  await choose(page, 'Any');
  await search.fill('olga');
  await expect(page.getByText('No waiting guest matches')).toBeVisible();
  await showTab(page, 'Served/Cancelled');
  await expect(row(page, 'Olga')).toBeVisible();

  await button(page, 'Close search').click();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 6_000);
    await expect(row(page, 'Olga')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('pausing shows on every device, and End day spares bookings', async ({
  staffPage: page,
  secondDevice,
  business,
}) => {
  await business.addGuest({ name: 'Ana' });
  await business.addGuest({ name: 'Ben' });
  await business.addGuest({ name: 'Dee', appointmentAt: inTwoDays() });
  await expect(secondDevice.getByText('Open · 2 waiting')).toBeVisible();

  await button(page, 'Waitlist options').click();
  await choose(page, 'Paused');
  await expect(secondDevice.getByText('Paused · 2 waiting')).toBeVisible();

  const endDay = page.getByRole('button', { name: 'End day' });
  await endDay.click();
  await button(page, 'Cancel 2 guests').click();
  await expect(page.getByText('Day ended. 2 guests were cancelled.')).toBeVisible();
  expect(await business.readLine()).toMatchObject({ entries: [], upcoming: [{ name: 'Dee' }] });

  await button(page, 'Waitlist options').click();
  await expect(endDay).toBeDisabled();
  await business.api.call('updateLocation', { id: business.locationId, input: { longTerm: true } });
  await expect(endDay).toBeHidden();
});
