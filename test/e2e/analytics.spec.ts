import type { Locator, Page } from '@playwright/test';
import { localDay, plusDays, resolveTime, toInstant } from '@turnlark/rules/time';
import { LOCATION } from '../support/business';
import { addMember } from '../support/members';
import { button, row, showTab } from './host';
import { expect, expectAccessible, signIn, test } from './support';

const chip = (page: Page, name: string) => page.getByRole('radio', { name });
const chart = (page: Page, name: string) => page.getByRole('slider', { name });

/** Scrolls there first: a scroll during a press cancels it. */
async function tap(drawing: Locator, position: { x: number; y: number }) {
  await drawing.hover({ position });
  await drawing.click({ position });
}

async function chooseDays(page: Page, from: string, to: string) {
  await page.getByLabel('First day').fill(from);
  await page.getByLabel('Last day').fill(to);
  await button(page, 'Use these dates').click();
}

test('a manager reads the figures, and a chart by tap, keys and table', async ({
  page,
  business,
  server,
}) => {
  const today = plusDays(localDay(toInstant(Date.now()), LOCATION.tz), 2);
  for (const [time, waitMin] of [
    [`${plusDays(today, -1)}T12:00`, 20],
    [`${today}T18:00`, 10],
    [`${today}T18:15`, 20],
    [`${today}T18:40`, 60],
  ] as const) {
    server.clock.set(resolveTime(time, LOCATION.tz)!);
    const { id } = await business.addGuest();
    server.clock.advanceMinutes(waitMin);
    await business.act(id, 'serve');
  }
  const pier = await business.api.call('createLocation', { input: { ...LOCATION, name: 'Pier' } });
  await business.api.call('addEntry', {
    id: pier.id,
    input: { name: 'Ben', phone: '2025550123', partySize: 1 },
  });
  await signIn(page, business);
  await showTab(page, 'Analytics');

  await expect(row(page, 'Served')).toHaveText(/^4Served/);
  await expect(row(page, 'Median wait')).toContainText('20 min');
  await expect(row(page, 'Wait by day')).toContainText('30 min');
  await expect(row(page, 'How guests joined')).toContainText(/Added by staff.*4 guests.*100%/);

  const hours = chart(page, 'Guests per hour');
  await expect(row(page, 'Guests per hour')).toContainText(/Peak: 6\sPM – 7\sPM3 guests/);
  await expect(hours.getByText(/12\sPM/)).toBeVisible();
  const aboveFirstBar = { x: 40, y: 40 };
  await tap(hours, aboveFirstBar);
  await expect(row(page, 'Guests per hour')).toContainText(/12\sPM – 1\sPM1 guest/);
  await hours.press('ArrowRight');
  await expect(hours).toHaveAttribute('aria-valuetext', /^1\sPM – 2\sPM: 0 guests$/);
  await tap(chart(page, 'Peak hours'), { x: 50, y: 14 });
  await chart(page, 'Peak hours').press('ArrowDown');
  await expect(row(page, 'Peak hours')).toContainText(/Tue, 12\sPM – 1\sPM/);
  await expectAccessible(page);

  await button(page, 'Guests per day as a table').click();
  await expect(page.getByRole('cell')).toHaveText([
    ...Array(5).fill('0 guests'),
    '1 guest',
    '3 guests',
  ]);
  await button(page, 'Close').last().click();

  await chip(page, 'Today').click();
  await expect(row(page, 'Average wait')).toHaveText(/^30 min.*Up 50% from 20 min$/);
  await expect(row(page, 'Joined')).toHaveText(/^3Joined/);
  await chip(page, 'All locations').click();
  await expect(row(page, 'Joined')).toHaveText(/^4Joined/);

  const from = plusDays(today, -364);
  await chip(page, 'Custom').click();
  await chooseDays(page, from, today);
  await expect(chart(page, 'Guests per month')).toBeVisible();
  await button(page, 'Export').click();
  await expect(page).toHaveURL(`/export?from=${from}&to=${today}`);
});

test('analytics say why there is nothing to show', async ({
  staffPage: page,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/status of 500/, /ERR_INTERNET_DISCONNECTED/);
  await business.addGuest();
  await page.route('**/api/**/analytics?*', (route) => route.fulfill({ status: 500, json: {} }));
  await showTab(page, 'Analytics');
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(row(page, 'Wait by day')).toContainText('No one was served');
  expect(await page.content()).not.toMatch(/NaN|Infinity/);

  await chip(page, 'Custom').click();
  await chooseDays(page, '2020-03-31', '2020-03-01');
  await expect(page.getByRole('dialog')).toContainText('before the first day');
  await chooseDays(page, '2020-03-01', '2020-03-31');
  await expect(page.getByText('Mar 1, 2020 – Mar 31, 2020')).toBeVisible();
  await expect(page.getByText('No guests on these dates.')).toBeVisible();

  await page.context().setOffline(true);
  await chip(page, '30 days').click();
  await expect(page.getByText('Analytics need a connection.')).toBeVisible();
  await chip(page, '7 days').click();
  await expect(page.getByText('These figures can’t be updated')).toBeVisible();
  await expect(row(page, 'Joined')).toHaveText(/^1Joined/);
});

test('a host has no Analytics tab, and its address is closed', async ({
  page,
  business,
  server,
}) => {
  await signIn(page, await addMember(server, business, 'host'));
  await expect(page.getByRole('tab', { name: 'Manage' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Analytics' })).toBeHidden();
  await page.goto('/analytics');
  await expect(page.getByText('Your role doesn’t allow this.')).toBeVisible();
  await button(page, 'Go to the waitlist').click();
  await expect(page).toHaveURL('/');
});
