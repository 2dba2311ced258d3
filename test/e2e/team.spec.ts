import type { Page } from '@playwright/test';
import { invite, newBusiness, PASSWORD, uniqueEmail } from '../support';
import { lastMailTo, startSmtpServer } from '../support/smtp';
import { expect, expectAccessible, test } from './support';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('a host is invited by email, joins, is promoted and is removed', async ({
  server,
  staffPage: owner,
  newDevice,
  browserErrors,
}) => {
  const smtp = await startSmtpServer();
  server.context.parts.mailer = smtp.mailer;
  const email = uniqueEmail('maya');
  try {
    await owner.goto('/team');
    await expect(owner.getByText("It's just you so far")).toBeVisible();
    await press(owner, 'Invite someone');
    await owner.getByLabel('Email').fill(email);
    await expect(owner.getByRole('checkbox', { name: 'Main Street' })).toBeChecked();
    await expectAccessible(owner);
    await press(owner, 'Send invite');
    await expect(owner.getByText(`We emailed the invite to ${email}.`)).toBeVisible();
    await press(owner, 'Done');

    await smtp.close();
    await press(owner, new RegExp(email));
    await press(owner, 'Resend email');
    await expect(owner.getByText('The email could not be sent.')).toBeVisible();
    await expect(owner.getByRole('button', { name: 'Copy invite link' })).toBeVisible();
  } finally {
    server.context.parts.mailer = server.mailer;
  }

  const host = await newDevice();
  const { link } = lastMailTo(smtp.received, email);
  await host.goto(link);
  await expect(host.getByRole('heading', { name: 'Join Juniper Kitchen' })).toBeVisible();
  await host.reload();
  await host.getByLabel('Your password').fill(PASSWORD);
  await expectAccessible(host);
  await press(host, 'Accept invite');
  await expect(host.getByText('No one waiting')).toBeVisible();

  await host.goto('/manage');
  const settings = host.getByRole('button', { name: /^Settings/ });
  await expect(host.getByRole('heading', { name: 'Manage' })).toBeVisible();
  await expect(settings).toBeHidden();
  await owner.getByRole('radio', { name: /^Manager/ }).click();
  await press(owner, 'Save');
  await expect(settings).toBeVisible();

  browserErrors.allow(/status of 401/, /status of 409.*preview-invite/);
  await press(owner, new RegExp(email));
  await press(owner, 'Remove from team');
  await press(owner, 'Remove');
  await expect(owner.getByText("It's just you so far")).toBeVisible();
  await expect(host).toHaveURL(/sign-in/);
  await host.goto(link);
  await expect(host.getByText('This invite was withdrawn.')).toBeVisible();
});

test('a signed-in owner joins a second business and switches back', async ({
  server,
  business,
  staffPage: page,
}) => {
  const other = await newBusiness(server, { name: 'Pier Nine' });
  await page.goto((await invite(other, { email: business.email })).inviteUrl);
  await page.getByLabel('Your password').fill(PASSWORD);
  await press(page, 'Accept invite');
  await expect(page.getByRole('button', { name: 'Pier Nine, switch location' })).toBeVisible();

  await page.goto('/profile');
  await press(page, /^Switch business/);
  await page.getByLabel('Your password').fill(PASSWORD);
  await press(page, 'Switch');
  await expect(page.getByRole('button', { name: 'Main Street, switch location' })).toBeVisible();
});

test('an invite does not open on a kiosk', async ({ business, staffPage: page, browserErrors }) => {
  // Reads that were under way as the lock fell.
  browserErrors.allow(/status of 403/);
  await business.api.call('setKioskPin', { id: business.locationId, input: { pin: '0482' } });
  await page.goto('/manage');
  await press(page, /^Start kiosk/);
  await press(page, 'Lock and start');
  const join = page.getByRole('button', { name: 'Join the line' });
  await expect(join).toBeVisible();
  await page.goto((await invite(business)).inviteUrl);
  await expect(join).toBeVisible();
});
