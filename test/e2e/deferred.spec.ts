import { button, field, row } from './host';
import { mouse } from './pointers';
import { expect, test } from './support';
import { DEFERRED_PARTS, submitSignIn } from './support/signIn';

test('the list works before the rest of the app arrives, and stays put when it does', async ({
  page,
  business,
}) => {
  for (let number = 1; number <= 40; number++) await business.addGuest({ name: `Guest ${number}` });
  let arrive = () => {};
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  await page.route(DEFERRED_PARTS, (route) => arrived.then(() => route.continue()));
  await page.goto('/sign-in', { waitUntil: 'domcontentloaded' });
  await submitSignIn(page, business);

  await button(page, 'Notify Guest 1').click();
  await expect(row(page, 'Guest 1')).toContainText('Notified');
  await button(page, 'Open Guest 1').focus();
  for (const number of [6, 11, 16, 21, 26]) {
    await page.keyboard.press('PageDown');
    await expect(button(page, `Open Guest ${number}`)).toBeFocused();
  }
  await row(page, 'Guest 26').hover({ trial: true });

  // Where the row is in every frame, until well after its element has been replaced.
  const watch = await row(page, 'Guest 26').evaluateHandle((first) => ({
    tops: (async () => {
      const tops = new Set<number | undefined>([first.getBoundingClientRect().top]);
      for (let after = 0; after < 20; after += first.isConnected ? 0 : 1) {
        await new Promise(requestAnimationFrame);
        tops.add(document.getElementById(first.id)?.getBoundingClientRect().top);
      }
      return [...tops];
    })(),
  }));
  arrive();
  expect(await watch.evaluate(({ tops }) => tops)).toHaveLength(1);
  await expect(button(page, 'Open Guest 26')).toBeFocused();

  await (await mouse(page)).swipe(row(page, 'Guest 25'), 160);
  await expect(row(page, 'Guest 25')).toContainText('Notified');
});

test('a screen whose script did not arrive offers a retry', async ({
  page,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED/);
  await page.route(DEFERRED_PARTS, (route) => route.abort());
  await page.goto('/sign-in');
  await submitSignIn(page, business);
  await button(page, 'Add guest').click();
  await expect(page.getByText(/reach the server/)).toBeVisible();

  await page.unroute(DEFERRED_PARTS);
  await button(page, 'Try again').click();
  await expect(field(page, 'Mobile number')).toBeVisible();
});
