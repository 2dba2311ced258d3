import { ALLOW_LOOPBACK, answerWith, startReceiver, verified } from '../server/webhookReceiver';
import { answer, button, field } from './host';
import { test as base, expect, expectAccessible } from './support';

const test = base.extend<{ receiver: Awaited<ReturnType<typeof startReceiver>> }>({
  receiver: async ({ server, business }, use) => {
    const receiver = await startReceiver();
    const { settings } = server.context;
    const { webhookAllowAddresses } = settings;
    Object.assign(settings, ALLOW_LOOPBACK);
    await use(receiver);
    await business.api.call('removeWebhook', { id: business.locationId });
    Object.assign(settings, { webhookAllowAddresses });
    receiver.close();
  },
});

test('an owner connects a webhook, tests it, follows its log and removes it', async ({
  staffPage: page,
  business,
  receiver,
}) => {
  const url = field(page, 'Webhook URL');
  const secret = page.getByText(/^whsec_/);
  const log = page.getByRole('list', { name: 'Recent deliveries' }).getByRole('listitem');
  await page.goto('/settings/integrations');
  await url.fill('our till');
  await button(page, 'Save webhook').click();
  await expect(page.getByText('Enter the whole address')).toBeVisible();
  await url.fill(receiver.url);
  await url.press('Enter');
  await expect(page.getByText('Nothing sent yet')).toBeVisible();

  await button(page, 'Send a test event').click();
  await expect(page.getByText('The test arrived')).toBeVisible();
  await expect(log).toHaveText([/Test event.*Delivered/]);
  await button(page, 'Reveal secret').click();
  const firstSecret = await secret.innerText();
  expect(verified(firstSecret, receiver.requests[0]).type).toBe('webhook.test');

  await button(page, 'Replace secret').click();
  await answer(page, 'Replace the secret?', 'Replace');
  await expect(page.getByText('Secret replaced')).toBeVisible();
  await expect(secret).not.toHaveText(firstSecret);
  receiver.answer = answerWith(503);
  await business.addGuest({ name: 'Ana' });
  await expect(log.first()).toHaveText(/Guest added.*Retrying.*error 503.*Next try/);
  expect(verified(await secret.innerText(), receiver.requests[1]).data.entry.name).toBe('Ana');
  await expectAccessible(page);

  await button(page, 'Remove webhook').click();
  await answer(page, 'Remove this webhook?', 'Remove');
  await expect(url).toHaveValue('');
  await expect(secret).toBeHidden();
});
