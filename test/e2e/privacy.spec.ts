import type { Page } from '@playwright/test';
import { addMember } from '../support/members';
import { answer, button, field, messages, row, savedCache, selectAll, showTab } from './host';
import { expect, expectAccessible, signIn, test } from './support';

const PHONE = '2025550123';
const DAY_MIN = 24 * 60;

async function stored(page: Page) {
  return (await savedCache(page)) + (await page.evaluate(() => JSON.stringify(localStorage)));
}

for (const [title, shared] of [
  ['7. Bulk restore', {}],
  ['7. Bulk restore, when the three share a phone', { phone: PHONE }],
] as const) {
  test(title, async ({ staffPage: page, business }) => {
    const guests = [];
    for (const name of ['Ana', 'Ben', 'Cy']) {
      const { id, phone } = await business.addGuest({ name, ...shared });
      await business.act(id, 'cancel');
      guests.push({ name, phone });
    }
    await showTab(page, 'Served/Cancelled');
    await expect(row(page, 'Cy')).toContainText('Cancelled');
    await selectAll(page);
    await button(page, 'Deselect Ana').click();
    await button(page, 'Deselect Cy').click();
    await button(page, 'Anonymize').click();
    await answer(page, 'Anonymize Ben?', 'Anonymize');
    await expect(page.getByText('1 done, 0 skipped')).toBeVisible();

    await selectAll(page);
    await button(page, 'Restore').click();

    await expect(page.getByRole('dialog', { name: '2 done, 1 skipped' })).toContainText(
      /Guest.*details were removed/,
    );
    expect((await business.readLine()).entries).toMatchObject([guests[0], guests[2]]);
  });
}

test('11. Anonymize', async ({ staffPage: page, secondDevice, business }) => {
  const traces = /Zelda|555.?0123|window seat/;
  const zelda = await business.addGuest({ name: 'Zelda', phone: PHONE, notes: 'window seat' });
  const { joinedAt, servedAt } = await business.act(zelda.id, 'serve');
  const servedCount = row(page, 'Served').getByText('1', { exact: true });
  await showTab(page, 'Analytics');
  await expect(servedCount).toBeVisible();
  await showTab(page, 'Waitlist');
  await expect(page).toHaveURL('/');
  for (const device of [page, secondDevice]) {
    await device.reload();
    await showTab(device, 'Served/Cancelled');
    await button(device, 'Open Zelda').click();
    await expect(messages(device)).toContainText('Zelda');
    await expect.poll(() => stored(device)).toMatch(traces);
  }

  await button(page, 'Anonymize').click();
  await expect(page.getByRole('dialog')).toContainText('This can’t be undone.');
  await answer(page, 'Anonymize Zelda?', 'Anonymize');

  for (const device of [page, secondDevice]) {
    await expect(device.getByRole('heading', { name: 'Guest', level: 2 })).toBeVisible();
    await expect(device.getByText('No phone')).toBeVisible();
    await expect.poll(() => device.content()).not.toMatch(traces);
    await expect.poll(() => stored(device)).not.toMatch(traces);
    expect(await stored(device)).toContain(zelda.id);
  }
  expect((await business.readLine('done')).entries).toMatchObject([
    { name: 'Guest', phone: null, status: 'served', joinedAt, servedAt },
  ]);
  await page.goto('/analytics');
  await expect(servedCount).toBeVisible();
});

test('an owner sets retention, purges now and erases a person', async ({
  page,
  business,
  server,
}) => {
  for (const [name, daysLater] of [
    ['Olga', 5],
    ['Pia', 1],
  ] as const) {
    await business.act((await business.addGuest({ name })).id, 'serve');
    server.clock.advanceMinutes(daysLater * DAY_MIN);
  }
  await business.addGuest({ name: 'Zelda', phone: PHONE });
  const served = async () => (await business.readLine('done')).entries.map(({ name }) => name);
  await signIn(page, business);
  await expect.poll(() => stored(page)).toContain('Olga');
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(button(page, 'Purge now')).toBeDisabled();
  await expectAccessible(page);

  const days = field(page, 'Days to keep guest details');
  await days.fill('0');
  await button(page, 'Save').click();
  await expect(page.getByText(/whole number/)).toBeVisible();
  await days.fill('7');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved. No visit is that old yet.')).toBeVisible();

  server.clock.advanceMinutes(2 * DAY_MIN);
  await page.reload();
  await button(page, 'Purge now').click();
  await answer(page, 'Purge 1 visit?', 'Purge');
  await expect(page.getByText('Nothing to purge.')).toBeVisible();
  expect(await served()).toEqual(['Pia', 'Guest']);
  await expect.poll(() => stored(page)).not.toContain('Olga');

  await days.fill('2');
  await days.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('1 visit is already older');
  await answer(page, 'Keep details for 2 days?', 'Save and anonymize');
  await expect(page.getByText('Saved. 1 visit will be anonymized.')).toBeVisible();
  await expect(page.getByText(/than 2 days/)).toBeVisible();
  await days.fill('');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved. Guest details are kept.')).toBeVisible();

  await field(page, 'Mobile number').fill('202 555 0199');
  await field(page, 'Mobile number').press('Enter');
  await expect(page.getByText('No visit has this number')).toBeVisible();
  await field(page, 'Mobile number').fill('202.555.0123');
  await button(page, 'Find their visits').click();
  await expect(page.getByRole('dialog')).toContainText('will be cancelled');
  await answer(page, 'Erase (202) 555-0123 everywhere?', 'Erase');
  await expect(page.getByText('Erased from 1 visit')).toBeVisible();
  await expect(field(page, 'Mobile number')).toHaveValue('');
  await expect.poll(() => stored(page)).not.toContain('Zelda');
});

test('a guest’s page offers each role what it may remove', async ({
  staffPage: owner,
  newDevice,
  business,
  server,
}) => {
  const { id } = await business.addGuest({ name: 'Zelda', phone: PHONE });
  await business.act((await business.addGuest({ phone: PHONE })).id, 'serve');
  for (const role of ['host', 'manager'] as const) {
    const page = await newDevice();
    await signIn(page, await addMember(server, business, role));
    await button(page, 'Open Zelda').click();
    await expect(button(page, 'More')).toBeVisible();
    await expect(button(page, 'Anonymize')).toBeVisible({ visible: role === 'manager' });
    await expect(button(page, 'Erase everywhere')).toBeHidden();
  }

  await button(owner, 'Open Zelda').click();
  await button(owner, 'Erase everywhere').click();
  await expect(owner.getByRole('dialog')).toContainText('1 of them is still on the list');
  await answer(owner, 'Erase (202) 555-0123 everywhere?', 'Erase');
  await expect(owner.getByText('Erased from 2 visits')).toBeVisible();
  expect(await business.readEntry(id)).toMatchObject({ name: 'Guest', status: 'cancelled' });
});
