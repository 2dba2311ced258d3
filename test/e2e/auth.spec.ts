import { PASSWORD, uniqueEmail } from '../support';
import { expect, expectAccessible, test } from './support';

test('a signed-out visitor is sent to sign in', async ({ page }) => {
  await page.goto('/manage');
  await expect(page.getByRole('heading', { name: 'Sign in to Turnlark' })).toBeVisible();
  await expectAccessible(page);
});

test('a new owner signs up and has a line without typing anything more', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByLabel('Business name').fill('Harbor Kitchen');
  await page.getByLabel('Email').fill(` ${uniqueEmail().toUpperCase()} `);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Location name')).toHaveValue('Harbor Kitchen');
  await page.getByRole('button', { name: 'Create location' }).click();
  await expect(page.getByText('No one waiting')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Harbor Kitchen, switch location' })).toBeVisible();
});

test('sign-up names each problem at its field and keeps what was typed', async ({
  page,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/status of 4.*sign-up/);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/sign-up');
  const password = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email').fill('ana@');
  await password.fill('short');
  await password.press('Enter');
  await expect(page.getByLabel('Business name')).toHaveAccessibleDescription('This is required.');
  await expect(page.getByLabel('Business name')).toBeFocused();
  await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/Enter an email address/);
  await expect(password).toHaveAccessibleDescription('Use at least 8 characters.');
  await expectAccessible(page);

  await page.getByLabel('Business name').fill('Harbor Kitchen');
  await page.getByLabel('Email').fill(business.email);
  await password.fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/already has an account/);
  await expect(password).toHaveValue(PASSWORD);
});

test('a wrong password can be seen and corrected', async ({ page, business, browserErrors }) => {
  browserErrors.allow(/status of 4.*sign-in/);
  await page.goto('/sign-in');
  const password = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email').fill(business.email);
  await password.fill('not the password');
  await password.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(/email and password don.t match/);

  await expect(password).toHaveJSProperty('type', 'password');
  await page.getByRole('button', { name: 'Show password' }).click();
  await expect(password).toHaveJSProperty('type', 'text');
  await password.fill(business.password);
  await password.press('Enter');
  await expect(page.getByText('No one waiting')).toBeVisible();
});

test('signing out lasts through a reload', async ({ staffPage: page, business }) => {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await expect(page.getByText(business.email)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in/);
  await page.goto('/');
  await expect(page).toHaveURL(/sign-in/);
});

test('signing out warns of edits that have not been sent', async ({
  staffPage: page,
  context,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await expect(page.getByText('No one waiting')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add guest' }).click();
  await page.getByLabel('Mobile number').fill('(202) 555-0123');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not reached the server');
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/manage/);
});

test('an unknown address leads back to the waitlist', async ({ staffPage: page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to the waitlist' }).click();
  await expect(page.getByText('No one waiting')).toBeVisible();
});
