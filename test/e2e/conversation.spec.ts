import { LIMITS } from '@turnlark/rules/limits';
import { selfJoin } from '../server/checkInSupport';
import { uniquePhone } from '../support/phones';
import { button, callBack, field, messages, row, selectAll, textsTo } from './host';
import { expect, expectAccessible, test } from './support';

test('a host is alerted to a guest, and holds a conversation with them', async ({
  staffPage: page,
  business,
  server,
  browserErrors,
}) => {
  const alerts = page.getByRole('log', { name: 'Alerts' });
  const box = field(page, 'Write a message');
  const phone = uniquePhone();
  await business.api.call('updateLocation', {
    id: business.locationId,
    input: { followupDelayMin: 60, gettingClosePosition: 0 },
  });
  await business.act((await business.addGuest({ name: 'Ana' })).id, 'notify');
  await business.addGuest({ name: 'Ben' });

  await button(page, 'Serve Ana').click();
  const { id } = (await selfJoin(server, business, { name: 'Tom Becker', phone })).entries[0]!;
  await expect(alerts).toContainText(/A guest joined Main Street.*Tom Becker/);
  await button(page, 'Undo').click();
  await expect(row(page, 'Ana')).toBeVisible();
  await callBack(server, '/inbound', { from: phone, body: 'Can we add one more person?' });

  await test.step('each guest keeps their own draft', async () => {
    await button(page, 'Open Tom Becker').click();
    await box.fill('Of course, {nmae}');
    await button(page, 'Back').click();
    await button(page, 'Open Ben').click();
    await expect(box).toHaveValue('');
    await button(page, 'Back').click();
    await button(page, 'Open Tom Becker').click();
    await box.press('Enter');
    await expect(box).toHaveAccessibleDescription(/\{nmae\} is not a placeholder/);
  });

  await test.step('a draft outlasts being offline, and Enter sends it', async () => {
    browserErrors.allow(/ERR_INTERNET_DISCONNECTED|WebSocket/);
    await page.context().setOffline(true);
    await box.fill('Of course, see you soon');
    await expect(box).toHaveAccessibleDescription(/needs a connection/);
    await page.context().setOffline(false);
    await expect(button(page, 'Send message')).toBeEnabled();
    await box.press('Enter');
    await expect(messages(page).last()).toContainText(/see you soon.*Sent/);
    await expect(messages(page).last()).toBeInViewport();
    await expect(box).toHaveValue('');
    await expect(box).toBeFocused();
  });

  await test.step('a failed text is retried and delivered', async () => {
    const report = (status: string) =>
      callBack(server, '/status', {
        providerId: textsTo(server, phone, 'custom').at(-1)!.providerId,
        status,
      });
    await report('failed');
    await expect(messages(page).last()).toContainText('Failed');
    await expect(page.getByText('Agreed to texts at check-in')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Retry').click();
    await expect(messages(page).last()).toContainText('· Sent');
    await report('delivered');
    await expect(messages(page).last()).toContainText('Delivered');
  });

  await button(page, 'Getting close').click();
  await expect(button(page, 'Getting close')).toBeDisabled();
  await expect.poll(() => textsTo(server, phone, 'close')).toHaveLength(1);

  await button(page, 'More').click();
  await page.getByRole('switch', { name: 'Follow-up text' }).click();
  await expect.poll(() => business.readEntry(id)).toMatchObject({ followUpOff: true });
  await button(page, 'Close').click();

  await callBack(server, '/inbound', { from: phone, body: 'STOP' });
  await expect(page.getByText('They can reply START')).toBeVisible();
  await expect(box).toBeHidden();
  await button(page, 'Back').click();
  await expect(row(page, 'Tom Becker')).toContainText('Opted out');
  await callBack(server, '/inbound', { from: phone, body: 'START' });

  await page.setViewportSize({ width: 1180, height: 720 });
  await button(page, 'Open Tom Becker').click();
  await box.fill('Welcome back');
  await button(page, 'Send message').click();
  await expect(messages(page).getByText('Welcome back')).toBeInViewport();
  await expect(box).toBeInViewport();
  await expect(button(page, 'Serve')).toBeInViewport();
  await expectAccessible(page);
});

test('one message goes to all selected guests who can get texts', async ({
  staffPage: page,
  business,
  server,
}) => {
  await business.addGuest({ name: 'Ana' });
  const ben = await business.addGuest({ name: 'Ben' });
  await business.addGuest({ name: 'Cy', phone: undefined, noPhone: true });
  await expect(row(page, 'Cy')).toBeVisible();
  await selectAll(page);
  await button(page, 'Message').click();
  await field(page, 'Your message').fill('Sorry {name}, we are running late.');
  await button(page, 'Close').click();
  await button(page, 'Message').click();
  await button(page, 'Send to 2 guests').click();
  await expect(page.getByRole('dialog', { name: '2 done, 1 skipped' })).toContainText(
    /Cy.*no phone number/,
  );
  await expect
    .poll(() => textsTo(server, ben.phone!, 'custom'))
    .toMatchObject([{ body: expect.stringContaining('Sorry Ben, we are running late.') }]);
});

test('a text past a daily limit names the limit', async ({ staffPage: page, business, server }) => {
  const ana = await business.act((await business.addGuest()).id, 'notify');
  await expect.poll(() => business.readEntry(ana.id)).toMatchObject({ lastMessageStatus: 'sent' });
  await server.context.db.rows(
    `UPDATE messages SET status = 'failed',
       failure = CASE kind WHEN 'join' THEN 'dailyLimit' ELSE 'foreignLimit' END WHERE entry_id = $1`,
    [ana.id],
  );
  await button(page, 'Open Ana').click();
  for (const limit of [LIMITS.textsPerDay, LIMITS.foreignTextsPerDay])
    await expect(page.getByText(`used all ${limit.toLocaleString('en')} of today`)).toBeVisible();
});
