import type { Page } from '@playwright/test';
import { newBusiness } from '../support';
import { lastMailTo, startSmtpServer, type TestSmtpServer } from '../support/smtp';
import { test as base, expect, expectAccessible } from './support';

const test = base.extend<{ smtp: TestSmtpServer }>({
  smtp: async ({ server }, use) => {
    const smtp = await startSmtpServer();
    server.context.parts.mailer = smtp.mailer;
    await use(smtp);
    server.context.parts.mailer = server.mailer;
    await smtp.close();
  },
});

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('a mailed link signs in only by its button, and a code does on another device', async ({
  page,
  business,
  smtp,
  newDevice,
  browserErrors,
}) => {
  browserErrors.allow(/status of 400.*(check-link|with-code)/);
  await page.goto('/sign-in');
  await field(page, 'Email').fill(business.email);
  await press(page, 'Send me a sign-in link');
  await press(page, 'Send link');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const first = lastMailTo(smtp.received, business.email);

  for (let opened = 0; opened < 2; opened++) {
    await page.goto(first.link);
    await expect(page.getByText(`Sign in as ${business.email}`)).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Open in the phone app' })).toHaveAttribute(
    'href',
    `turnlark://link/${first.token}?server=${encodeURIComponent(new URL(first.link).origin)}`,
  );
  await expectAccessible(page);
  await press(page, 'Sign in');
  await expect(page.getByText('No one waiting')).toBeVisible();

  const tablet = await newDevice();
  await tablet.goto(first.link);
  await expect(tablet.getByText('This link has already been used.')).toBeVisible();
  await press(tablet, 'Get a new link');
  await field(tablet, 'Email').fill(business.email);
  await press(tablet, 'Send link');
  await field(tablet, 'Code').fill(first.code);
  await press(tablet, 'Sign in');
  await expect(field(tablet, 'Code')).toHaveAccessibleDescription(/already been used/);
  await field(tablet, 'Code').fill(lastMailTo(smtp.received, business.email).code);
  await tablet.keyboard.press('Enter');
  await expect(tablet.getByText('No one waiting')).toBeVisible();
});

test('a password is reset and changed, and its owner signs out everywhere', async ({
  page,
  secondDevice,
  business,
  smtp,
  browserErrors,
}) => {
  browserErrors.allow(/status of 401/);
  await page.goto('/sign-in');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(page.getByRole('heading', { name: 'Forgot your password?' })).toBeVisible();
  await field(page, 'Email').fill(business.email);
  await press(page, 'Send link');
  await expect(page.getByText(`Sent to ${business.email}`)).toBeVisible();
  await press(page, 'Send another link');
  await expect(field(page, 'Email')).toHaveValue(business.email);

  await page.goto(lastMailTo(smtp.received, business.email).link);
  await page.getByLabel('New password', { exact: true }).fill('a second password');
  await press(page, 'Save and sign in');
  await expect(page.getByText('No one waiting')).toBeVisible();
  await expect(secondDevice).toHaveURL(/sign-in/);

  await page.goto('/profile/password');
  await page.getByLabel('Current password', { exact: true }).fill('a second password');
  await page.getByLabel('New password', { exact: true }).fill('a third password');
  await press(page, 'Save password');
  await expect(page.getByText('Password changed.')).toBeVisible();

  await page.goto('/profile');
  await page.getByText('Sign out everywhere').click();
  await press(page, 'Sign out all devices');
  await expect(page).toHaveURL(/sign-in/);
});

test("a link warns before it replaces someone's sign-in, and never opens a kiosk", async ({
  staffPage: page,
  business,
  server,
  smtp,
  browserErrors,
}) => {
  // Reads that were under way as the sign-in ended, or as the lock fell.
  browserErrors.allow(/status of 40[13]/);
  const other = await newBusiness(server);
  await other.addGuest({ name: 'Odalys' });
  async function openNewLink() {
    await server.api.call('requestSignInLink', { input: { email: other.email } });
    await page.goto(lastMailTo(smtp.received, other.email).link);
  }
  await openNewLink();
  await expect(page.getByText(`${business.email} is signed in on this device`)).toBeVisible();
  await press(page, 'Sign in');
  await expect(page.getByText('Odalys').first()).toBeVisible();

  await page.goto('/settings/kiosk');
  await page.getByLabel('New staff PIN').fill('0482');
  await press(page, 'Save PIN');
  await page.getByRole('button', { name: /^Start kiosk/ }).click();
  await press(page, 'Lock and start');
  await expect(page.getByRole('button', { name: 'Join the line' })).toBeVisible();
  await openNewLink();
  await expect(page.getByRole('button', { name: 'Join the line' })).toBeVisible();
});
