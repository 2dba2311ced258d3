import { button, callBack, messages, row, showTab, textsTo } from './host';
import { expect, test } from './support';

test('two devices tapping Notify send one text, and the slower one is told', async ({
  staffPage,
  secondDevice,
  business,
  server,
  browserErrors,
}) => {
  browserErrors.allow(/409/);
  const ana = await business.addGuest({ name: 'Ana' });
  const readyTexts = () => textsTo(server, ana.phone!, 'ready');
  await secondDevice.route('**/actions', async (route) => {
    await expect.poll(readyTexts).toHaveLength(1);
    await route.continue();
  });

  await button(secondDevice, 'Notify Ana').click();
  await button(staffPage, 'Notify Ana').click();

  await expect(secondDevice.getByRole('alert')).toContainText(
    'Ana: This guest was already notified.',
  );
  await expect(row(secondDevice, 'Ana')).toContainText('Notified');
  const stored = (await business.readEntry(ana.id)).messages;
  expect(stored.filter(({ kind }) => kind === 'ready')).toHaveLength(1);
  expect(readyTexts()).toHaveLength(1);
});

test('a double tap acts once, on one guest', async ({ staffPage: page, business }) => {
  await business.addGuest({ name: 'Ana' });
  await business.addGuest({ name: 'Ben' });
  const line = async () =>
    (await business.readLine()).entries.map(({ name, status }) => `${name} ${status}`);

  await button(page, 'Notify Ana').dblclick({ delay: 40 });
  await expect(row(page, 'Ana')).toContainText('Notified');
  await expect.poll(line).toEqual(['Ana notified', 'Ben waiting']);

  await button(page, 'Serve Ana').dblclick({ delay: 40 });
  await expect(row(page, 'Ben')).toContainText('Waiting');
  await expect.poll(line).toEqual(['Ben waiting']);
});

test('Undo and Restore put a guest back in their place', async ({ staffPage: page, business }) => {
  const ana = await business.addGuest({ name: 'Ana' });
  await business.addGuest({ name: 'Ben' });
  await business.act(ana.id, 'notify');

  await button(page, 'Serve Ana').click();
  await button(page, 'Undo').click();
  await expect(row(page, 'Ana').getByLabel('Position 1')).toBeVisible();
  await expect(row(page, 'Ana')).toContainText('Notified');

  await button(page, 'Open Ana').click();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await showTab(page, 'Served/Cancelled');
  await button(page, 'Restore Ana').click();
  await showTab(page, 'Waiting');
  await expect(row(page, 'Ana').getByLabel('Position 1')).toBeVisible();
  await expect(row(page, 'Ana')).toContainText('Waiting');
  await expect
    .poll(async () => (await business.readEntry(ana.id)).history.map(({ action }) => action))
    .toEqual(['add', 'notify', 'serve', 'restore', 'cancel', 'restore']);
});

test('minutes waited and lateness follow the server’s clock', async ({
  staffPage: page,
  business,
  server,
}) => {
  const ana = await business.addGuest({ name: 'Ana' });
  await business.act(ana.id, 'notify');
  server.clock.advanceMinutes(65);
  await page.reload();
  await expect(row(page, 'Ana').getByLabel('Waited')).toHaveText('1h 5m');
  await expect(row(page, 'Ana')).toContainText('Notified · late');
});

test('guests with no name, being served or booked for later are all on the list', async ({
  staffPage: page,
  business,
}) => {
  await business.addGuest({ name: '' });
  await business.act((await business.addGuest({ name: 'Ben' })).id, 'start');
  await business.addGuest({ name: 'Cleo', appointmentAt: '2099-07-01T13:30' });

  await expect(row(page, 'Ticket 1').getByLabel('Position 1')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Being served' })).toBeVisible();
  await expect(row(page, 'Ben')).toContainText('Being served');
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await expect(row(page, 'Cleo')).toContainText('Jul 1, 1:30 PM');
});

test('an unknown reply shows on every device until someone reads it', async ({
  staffPage,
  secondDevice,
  business,
  server,
}) => {
  const ana = await business.addGuest({ name: 'Ana' });
  await callBack(server, '/inbound', { from: ana.phone, body: 'Can we add <b>one</b> more?' });
  await expect(row(secondDevice, 'Ana')).toContainText('New reply');

  await button(staffPage, 'Open Ana').click();
  await expect(messages(staffPage).getByText('Can we add <b>one</b> more?')).toBeVisible();
  await expect(row(secondDevice, 'Ana')).not.toContainText('New reply');
});

test('a failed text says why, and is retried from its row or its thread', async ({
  staffPage: page,
  business,
  server,
}) => {
  const ana = await business.addGuest({ name: 'Ana' });
  async function failAttempt(attempt: number) {
    await expect.poll(() => textsTo(server, ana.phone!, 'join')).toHaveLength(attempt);
    const { providerId } = textsTo(server, ana.phone!, 'join').at(-1)!;
    await callBack(server, '/status', { providerId, status: 'failed' });
  }

  await failAttempt(1);
  await button(page, 'Text to Ana failed. Retry').click();
  await failAttempt(2);
  await page.goto(`/guests/${ana.id}`);
  await expect(messages(page)).toContainText(['It did not reach the guest’s phone.']);
  await button(page, 'Retry').click();
  await expect(messages(page)).toContainText(['SMS · Sent']);
  expect(textsTo(server, ana.phone!, 'join')).toHaveLength(3);
});

test('offline, Notify is disabled and Serve waits as pending', async ({
  staffPage: page,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const ana = await business.addGuest({ name: 'Ana' });
  await expect(button(page, 'Notify Ana')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(button(page, 'Notify Ana')).toBeDisabled();
  await button(page, 'Open Ana').click();
  await expect(button(page, 'Notify')).toBeDisabled();
  await button(page, 'Serve').click();
  await expect(page.getByText('Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await business.readEntry(ana.id)).status).toBe('served');
  await expect(messages(page)).toHaveCount(1);
});

test('the list keeps its place while a guest is opened', async ({ staffPage: page, business }) => {
  for (let place = 1; place <= 40; place++) await business.addGuest({ name: `Guest ${place}` });
  await expect(page.getByRole('tab', { name: 'Waiting 40' })).toBeVisible();
  await row(page, 'Guest 1').hover();
  await page.mouse.wheel(0, 2_600);
  await expect(row(page, 'Guest 30')).toBeInViewport();

  await button(page, 'Open Guest 30').click();
  await expect(messages(page)).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(row(page, 'Guest 30')).toBeInViewport();
});
