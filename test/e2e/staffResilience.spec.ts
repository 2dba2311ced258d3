import { PASSWORD } from '../support';
import { button, EMPTY_LINE, field, showTab } from './host';
import { expect, test } from './support';

test('the first screen is readable before the fonts arrive', async ({ page }) => {
  await page.route(/\.woff2/, () => {});
  await page.goto('/sign-in', { waitUntil: 'domcontentloaded' });
  const heading = page.getByRole('heading', { name: 'Sign in to Turnlark' });
  await expect(heading).toHaveCSS('font-family', /sans-serif/);
  const displays = await page.evaluate<string[]>('[...document.fonts].map((font) => font.display)');
  expect([...new Set(displays)]).toEqual(['swap']);
});

test('a long name leaves a toast its Dismiss button', async ({ staffPage: page }) => {
  await button(page, 'Add guest').first().click();
  await page.getByRole('textbox', { name: /phone|mobile/i }).fill('2025550123');
  await field(page, 'Name').fill('W'.repeat(60));
  await button(page, 'Save').click();
  await expect(button(page, 'Dismiss')).toBeInViewport({ ratio: 0.9 });
});

test("saving a location keeps a colleague's change to another setting", async ({
  staffPage: page,
  business,
}) => {
  await showTab(page, 'Manage');
  await page.getByRole('button', { name: 'Edit location' }).click();
  await page.getByLabel('Location name').fill('Side Street');
  await business.api.call('updateLocation', {
    id: business.location.id,
    input: { defaultServiceMin: 12 },
  });
  await button(page, 'Save').click();
  await expect(page.getByText(EMPTY_LINE)).toBeVisible();
  const { locations } = await business.api.call('listLocations');
  expect(locations[0]).toMatchObject({ name: 'Side Street', defaultServiceMin: 12 });
});

test('Enter during a slow save does not send the form again', async ({ page, business }) => {
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  let sent = 0;
  await page.goto('/sign-in');
  await page.route(/sign-in/, async (route) => {
    sent += 1;
    await answered;
    await route.continue();
  });
  const password = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email').fill(business.email);
  await password.fill(PASSWORD);
  await password.press('Enter');
  await expect.poll(() => sent).toBe(1);
  await password.press('Enter');
  answer();
  await expect(page.getByText(EMPTY_LINE)).toBeVisible();
  expect(sent).toBe(1);
});
