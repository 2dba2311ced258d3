import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FrameLocator, Page } from '@playwright/test';
import { startTestServer } from '../support/server';
import { button, showTab } from './host';
import { expect, expectAccessible, test } from './support';
import { scan } from './support/scan';

const SCREENS = [
  { width: 3840, height: 2160 },
  { width: 1080, height: 1920 },
  { width: 1024, height: 768 },
  { width: 320, height: 600 },
];

const names = (page: Page | FrameLocator, name: string) =>
  page.getByRole('region', { name }).getByRole('listitem');
const code = (page: Page) => page.getByRole('img', { name: 'QR code' });

test('the display follows the line, fits any screen and outlives its server', async ({
  page,
  server,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/WebSocket/);
  const { location, locationId: id, addGuest, act, api } = business;
  const lucia = await addGuest({ name: 'García, Lucía' });
  await addGuest({ name: '' });
  let own = await startTestServer({ beside: server });
  try {
    await page.setViewportSize({ width: 1280, height: 720 });
    await page.goto(location.displayUrl.replace(server.url, own.url));
    await expect(names(page, 'Up next')).toHaveText(['1 Lucía G.', '2 Ticket 2']);
    expect(await scan(code(page))).toBe(`${location.joinUrl.replace(server.url, own.url)}?via=qr`);
    await act(lucia.id, 'notify');
    await expect(names(page, 'It’s your turn')).toHaveText(['Lucía G.']);
    await expectAccessible(page);

    await own.close();
    await expect(page.getByRole('status')).toHaveText('Reconnecting…');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(page);
    const crowd = await Promise.all(
      Array.from({ length: 22 }, () => addGuest({ name: 'Christopher Becker' })),
    );
    own = await startTestServer({ beside: server, settings: { port: own.port } });
    await expect(page.getByText('+ 17 more')).toBeVisible();
    await expect(page.getByRole('status')).toBeEmpty();

    for (const [notified, shown] of [
      [5, 6],
      [14, 12],
    ] as const) {
      const entryIds = crowd.slice(0, notified).map((guest) => guest.id);
      await api.call('actInBulk', { id, input: { action: 'notify', entryIds } });
      await expect(names(page, 'It’s your turn')).toHaveCount(shown);
      for (const screen of SCREENS) {
        await page.setViewportSize(screen);
        const filled = await page
          .locator('html')
          .evaluate((html) => ({ width: html.scrollWidth, height: html.scrollHeight }));
        expect.soft(filled).toEqual(screen);
      }
    }

    await api.call('setCheckInState', { id, input: { checkInState: 'closed' } });
    await expect(page.getByText('Check-in is closed')).toBeVisible();
    await expect(code(page)).toBeHidden();
  } finally {
    await own.close();
  }
});

test('a manager prints the poster, embeds the display and replaces its link', async ({
  staffPage: page,
  context,
  newDevice,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/404.*\/d\//);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await business.addGuest({ name: 'Ana de la Cruz' });

  await test.step('the poster scans, and takes one sheet', async () => {
    await button(page, 'Show the check-in QR code').click();
    const opened = context.waitForEvent('page');
    await button(page, 'Print a poster').click();
    const poster = await opened;
    expect(await scan(code(poster))).toBe(`${business.location.joinUrl}?via=qr`);
    await expectAccessible(poster);
    for (const format of ['A4', 'Letter'])
      expect((await poster.pdf({ format })).toString().match(/\/Type \/Page\b/g)).toHaveLength(1);
    await poster.close();
  });

  await page.goto('/settings/display');
  const preview = page.frameLocator('iframe');
  await expect(names(preview, 'Up next')).toHaveText(['1 Ana C.']);
  await expectAccessible(page);
  await button(page, 'Copy embed code').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const snippet = await page.evaluate(() => navigator.clipboard.readText());

  const website = createServer((_request, response) =>
    response.setHeader('Content-Type', 'text/html').end(snippet),
  );
  await once(website.listen(0, '127.0.0.1'), 'listening');
  const visitor = await newDevice();
  await visitor
    .goto(`http://127.0.0.1:${(website.address() as AddressInfo).port}`)
    .finally(() => website.unref());
  const embedded = visitor.frameLocator('iframe');
  await expect(names(embedded, 'Up next')).toHaveText(['1 Ana C.']);

  await page.getByRole('switch', { name: 'Tickets only' }).click();
  for (const frame of [preview, embedded])
    await expect(names(frame, 'Up next')).toHaveText(['1 Ticket 1']);

  await button(page, 'Replace link').click();
  await button(page, 'Replace').click();
  await expect(embedded.getByText('This display link doesn’t work')).toBeVisible();
  website.close();
  await expect(page.getByText(business.location.displayUrl)).toHaveCount(0);
  await expect(names(preview, 'Up next')).toHaveText(['1 Ticket 1']);

  await showTab(page, 'Waiting room');
  await expect(preview.getByText('Your place in line')).toBeVisible();
});
