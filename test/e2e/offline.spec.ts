import { appendFile, cp } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { addServiceWorker } from '../../scripts/serviceWorker';
import { startTestServer } from '../support/server';
import { button, field, row, savedCache, showTab } from './host';
import { expect, expectAccessible, test } from './support';

const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });
const offlineBanner = (page: Page) => alert(page, 'You’re offline');

function whenInstalled(page: Page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

test('12. Offline notify', async ({ staffPage: page, business, context, browserErrors }) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await business.addGuest({ name: 'Ana' });
  await expect(button(page, 'Notify Ana')).toBeEnabled();

  await context.setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
  await expect(button(page, 'Notify Ana')).toBeDisabled();
  await button(page, 'Open Ana').click();
  await expect(button(page, 'Notify')).toBeDisabled();

  await context.setOffline(false);
  await expect(offlineBanner(page)).toBeHidden();
  await expect(button(page, 'Notify')).toBeEnabled();
});

test.describe('once installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app reopens offline, keeps edits through a reload, and replays them', async ({
    staffPage: page,
    business,
    context,
    browserErrors,
  }) => {
    browserErrors.allow(/ERR_INTERNET_DISCONNECTED/, /status of 409/);
    const ids: Record<string, string> = {};
    for (const name of ['Ana', 'Ben', 'Cy']) {
      ids[name] = (await business.addGuest({ name })).id;
      await business.act(ids[name], 'notify');
    }
    await business.addGuest({ name: 'Di' });
    await whenInstalled(page);
    await expect.poll(() => savedCache(page)).toContain('"Di"');

    await context.setOffline(true);
    await page.goto('/guests/new');
    await field(page, 'Mobile number').fill('(202) 555-0123');
    await field(page, 'Name').fill('Eve');
    await button(page, 'Save').click();
    await button(page, 'Dismiss').click();
    await button(page, 'Move Eve').click();
    await button(page, 'Move to the front').click();
    for (const name of ['Cy', 'Ben', 'Ana']) await button(page, `Serve ${name}`).click();
    await expect(offlineBanner(page)).toContainText('5 changes are waiting');

    await page.reload();
    await expect(offlineBanner(page)).toContainText('5 changes are waiting');
    await expect(row(page, 'Eve')).toContainText('Pending');
    await expect(row(page, 'Di').getByLabel('Position 2')).toBeVisible();
    await business.act(ids.Ana!, 'cancel');
    await business.act(ids.Ben!, 'noShow');

    await context.setOffline(false);
    await expect(alert(page, 'Ana: This guest was already cancelled.')).toContainText(
      'Ben: This guest was marked as a no-show.',
    );
    await expect(row(page, 'Eve')).not.toContainText('Pending');
    const { entries } = await business.readLine();
    expect(entries).toMatchObject([{ name: 'Eve' }, { name: 'Di' }]);
    expect((await business.readEntry(entries[0]!.id)).history).toMatchObject([
      { action: 'add' },
      { action: 'move' },
    ]);

    await expect(alert(page, '2 changes not saved')).toContainText('Ben, Ana');
    await button(page, 'Review').click();
    await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
      /^BenServe.*no-show/,
      /^AnaServe.*cancelled/,
    ]);
    await expectAccessible(page);
    await button(page, 'Dismiss all').click();
    await expect(button(page, 'Review')).toBeHidden();
    await showTab(page, 'Served/Cancelled');
    await expect(row(page, 'Ana')).toContainText('Cancelled');
    await expect(row(page, 'Cy')).toContainText('Served');
  });

  test('it leaves other pages alone, and takes up a new build', async ({
    page,
    context,
    server,
    business,
  }, testInfo) => {
    const webAppDir = testInfo.outputPath('web');
    await cp(process.env.WEB_APP_DIR!, webAppDir, { recursive: true });
    const upgraded = await startTestServer({ beside: server, webAppDir });
    const isCached = async (path: string) =>
      (await page.goto(upgraded.url + path))!.fromServiceWorker();
    try {
      await page.goto(`${upgraded.url}/sign-in`);
      await whenInstalled(page);
      const browser = await context.newCDPSession(page);
      const { errors, data } = await browser.send('Page.getAppManifest');
      expect(errors).toEqual([]);
      const manifest = JSON.parse(data!);
      expect(manifest).toMatchObject({ name: 'Turnlark', display: 'standalone' });
      for (const { src } of manifest.icons) await expect(await page.request.get(src)).toBeOK();

      expect(await isCached(new URL(business.location.joinUrl).pathname)).toBe(false);
      expect(await isCached('/health')).toBe(false);
      expect(await isCached('/sign-in')).toBe(true);

      await appendFile(join(webAppDir, 'index.html'), '<i id="new-build"></i>');
      await addServiceWorker(webAppDir);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await button(page, 'Reload').click();
      await expect(page.locator('#new-build')).toBeAttached();
    } finally {
      await page.close();
      await upgraded.close();
    }
  });
});
