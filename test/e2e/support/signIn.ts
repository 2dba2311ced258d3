import { expect, type Page } from '@playwright/test';

interface Login {
  email: string;
  password: string;
}

/** The script that the app fetches after its first screen. */
export const DEFERRED_PARTS = /deferredParts/;

/** Signs in once the whole app has arrived, which takes less time than a person's typing. */
export async function signIn(page: Page, login: Login) {
  const [parts] = await Promise.all([page.waitForResponse(DEFERRED_PARTS), page.goto('/sign-in')]);
  await parts.finished();
  await submitSignIn(page, login);
}

/** Fills in the form, and waits until it has given way to the app. */
export async function submitSignIn(page: Page, { email, password }: Login) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).not.toHaveURL(/sign-in/);
}
