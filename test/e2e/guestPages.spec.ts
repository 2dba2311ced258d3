import { gzipSync } from 'node:zlib';
import type { Response, WebSocketRoute } from '@playwright/test';
import { button, expectLive, heading, join } from './guest';
import { expect, test } from './support';

test('a guest joins, moves up, is called and is served, without a reload', async ({
  page,
  business,
}) => {
  const ahead = await business.addGuest();
  await page.goto(`${business.location.joinUrl}?via=qr`);
  await button(page, 'One more').click();
  await join(page, 'Tom');
  await expect(page.getByTestId('position')).toHaveText('2');
  await expectLive(page);

  await business.act(ahead.id, 'serve');
  await expect(page.getByTestId('position')).toHaveText('1');
  const tom = (await business.readLine()).entries[0]!;
  expect(tom).toMatchObject({ name: 'Tom', partySize: 2, source: 'qr' });
  await business.act(tom.id, 'notify');
  await expect(heading(page, 'It’s your turn')).toBeVisible();
  await expect(page).toHaveTitle('It’s your turn · Main Street');
  await business.act(tom.id, 'serve');
  await expect(heading(page, 'Thanks for coming')).toBeVisible();
});

for (const javaScriptEnabled of [true, false]) {
  test(`a guest fixes a typo, joins and cancels, ${javaScriptEnabled ? 'with' : 'without'} scripts`, async ({
    newDevice,
    business,
    browserErrors,
  }) => {
    browserErrors.allow(/status of 400/);
    const page = await newDevice({ javaScriptEnabled });
    await page.goto(business.location.joinUrl);
    await join(page, '"></div><img src=x>', '555');
    const phone = page.getByLabel('Mobile number');
    await expect(phone).toHaveAccessibleDescription(/such as \(201\) 555-0123/);
    await phone.fill('202 555 0123');
    await phone.press('Enter');
    await expect(page.getByRole('banner')).toContainText('"></div><img src=x> · Party of 1');

    await button(page, 'Cancel my place').click();
    await button(page, 'Keep my place').click();
    await button(page, 'Cancel my place').click();
    expect((await business.readLine()).entries).toHaveLength(1);
    await button(page, 'Yes, cancel').click();
    await expect(heading(page, 'Your place was cancelled')).toBeVisible();
    expect((await business.readLine()).entries).toEqual([]);
  });
}

test('Back lets a second guest join from the same phone', async ({ page, business }) => {
  await page.goto(business.location.joinUrl);
  await join(page, 'Ana');
  await expectLive(page);
  await page.goBack();
  await join(page, 'Ben');
  await expect(page.getByTestId('position')).toHaveText('2');
});

test('a room catches up after its connection drops, and after the phone sleeps', async ({
  page,
  business,
}) => {
  const ahead = await Promise.all([1, 2, 3, 4].map(() => business.addGuest()));
  const guest = await business.addGuest();
  let reachable = true;
  let connection!: { page: WebSocketRoute; server: WebSocketRoute };
  await page.routeWebSocket(/socket\.io/, async (route) => {
    if (reachable) connection = { page: route, server: route.connectToServer() };
    else await route.close();
  });
  await page.goto(guest.guestUrl!);
  await expectLive(page);

  await expect(page.getByTestId('position')).toHaveText('5');
  reachable = false;
  await connection.page.close();
  await expect(page.getByRole('status')).toContainText('Reconnecting');
  for (const { id } of ahead.slice(0, 2)) await business.act(id, 'serve');
  reachable = true;
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByTestId('position')).toHaveText('3');

  // Asleep: the connection looks open, but nothing arrives.
  connection.server.onMessage(() => {});
  await business.act(ahead[2].id, 'serve');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByTestId('position')).toHaveText('2');
  await expectLive(page);
});

test('the join page is at most 40 KB gzipped, and the waiting room 50 KB', async ({
  newDevice,
  business,
}) => {
  const budgets = {
    [business.location.joinUrl]: 40_000,
    [(await business.addGuest()).guestUrl!]: 50_000,
  };
  for (const [url, budget] of Object.entries(budgets)) {
    const page = await newDevice();
    const responses: Response[] = [];
    page.on('response', (response) => responses.push(response));
    await page.goto(url);
    const files = responses.filter((response) => !response.url().endsWith('.png'));
    const icon = await page.request.get('/guest-assets/favicon.png');
    const bodies = await Promise.all([...files, icon].map((file) => file.body()));
    expect(bodies).toHaveLength(4);
    expect(bodies.reduce((sum, body) => sum + gzipSync(body).length, 0)).toBeLessThan(budget);
  }
});
