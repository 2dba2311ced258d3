import { expect, type Page } from '@playwright/test';

export interface Login {
  email: string;
  password: string;
}

/** Signs in through the form, and waits until it has given way to the app. */
export async function signIn(page: Page, { email, password }: Login) {
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).not.toHaveURL(/sign-in/);
}
