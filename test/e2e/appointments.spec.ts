import type { Page } from '@playwright/test';
import { newBusiness } from '../support/business';
import { button, field, history, row, showTab } from './host';
import { test as base, expect, expectAccessible } from './support';

// 10:00 in Denver, the day before its clocks go forward. The devices are in New York.
const test = base.extend({
  business: async ({ server }, use) => {
    server.clock.set('2030-03-09T17:00:00Z');
    await use(await newBusiness(server, { tz: 'America/Denver' }));
  },
});

const booking = (page: Page, words: string) => page.getByRole('button', { name: words });

test('a 13:30 booking in Denver is shown and texted as 1:30 PM, after bad times are explained', async ({
  staffPage: page,
  business,
  server,
}) => {
  async function saveFor(day: string, time: string) {
    await field(page, 'Date').fill(day);
    await field(page, 'Time').fill(time);
    await button(page, 'Save').click();
  }
  await button(page, 'Add guest').click();
  await field(page, 'Mobile number').fill('2025550151');
  await field(page, 'Name').fill('Priya');
  await page.getByRole('radio', { name: 'Appointment' }).click();
  await expect(page.getByText('Times are in Mountain Time')).toBeVisible();

  await saveFor('', '13:30');
  await expect(field(page, 'Date')).toHaveAccessibleDescription('Choose a date.');
  await saveFor('2030-03-09', '09:00');
  await expect(field(page, 'Time')).toHaveAccessibleDescription(/That time has passed/);
  await saveFor('2030-03-10', '02:30');
  await expect(field(page, 'Time')).toHaveAccessibleDescription(/The clocks skip that time/);
  await saveFor('2030-03-09', '13:30');

  await expect(row(page, 'Priya')).toContainText('1:30 PM');
  await expect
    .poll(() => server.gateway.sent.find(({ to }) => to === '+12025550151')?.body)
    .toContain('1:30 PM');
  expect((await business.readLine()).upcoming).toMatchObject([
    { name: 'Priya', appointmentAt: '2030-03-09T20:30:00.000Z' },
  ]);
});

test('a booking enters the line on two devices with nobody touching anything', async ({
  staffPage: page,
  secondDevice: desk,
  business,
  server,
}) => {
  await showTab(desk, 'Appointments');
  await expect(desk.getByText('No bookings yet')).toBeVisible();
  await expect(desk.getByRole('img', { name: /^Now, 10:0\d AM/ })).toBeInViewport();
  await business.addGuest({ name: 'Ana' });
  const { id } = await business.addGuest({ name: 'Priya', appointmentAt: '2030-03-09T10:30' });
  await expect(booking(desk, 'Priya, 10:30 AM, Booked')).toBeVisible();
  await expect(row(page, 'Ana').getByLabel('Position 1')).toBeVisible();

  server.clock.advanceMinutes(15);
  await expect(row(page, 'Priya').getByLabel('Position 1')).toBeVisible();
  await expect(booking(desk, 'Priya, 10:30 AM, Waiting')).toBeVisible();

  await business.act(id, 'serve');
  await expect(booking(desk, 'Priya, 10:30 AM, Served')).toBeVisible();
  await expectAccessible(desk);
});

test('a desk books a free slot, opens it beside the day, and reschedules it offline', async ({
  staffPage: page,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await page.setViewportSize({ width: 1440, height: 900 });
  await showTab(page, 'Appointments');
  await button(page, 'Go to a date').click();
  await field(page, 'Date').fill('2030-03-20');
  await page.keyboard.press('Enter');
  await button(page, 'Book 11:00 AM').click();
  await expect(field(page, 'Date')).toHaveValue('2030-03-20');
  await field(page, 'Mobile number').fill('2025550152');
  await field(page, 'Name').fill('Tom');
  await button(page, 'Save').click();
  await booking(page, 'Tom, 11:00 AM, Booked').click();
  await showTab(page, 'History');
  await expect(history(page)).toContainText(['Booked']);

  await page.context().setOffline(true);
  await button(page, 'More').click();
  await button(page, 'Reschedule').click();
  await field(page, 'Date').fill('2030-03-21');
  await button(page, 'Save').click();
  await showTab(page, 'Thursday, March 21, 1 booking');
  await expect(booking(page, 'Tom, 11:00 AM')).toHaveAccessibleName(/Pending/);

  await page.context().setOffline(false);
  await expect(history(page).last()).toContainText(
    'Rescheduled from Wed, Mar 20, 11:00 AM to Thu, Mar 21, 11:00 AM',
  );
});
