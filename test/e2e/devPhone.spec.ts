import { randomBytes } from 'node:crypto';
import getPort from 'get-port';
import { chooseAddresses } from '../../dev/addresses';
import { DINING_ROOM } from '../../dev/demo/locations';
import { DEMO_HOST, DEMO_PASSWORD } from '../../dev/demo/logins';
import { startDevServer, type DevServer } from '../../dev/devServer';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { createApi } from '../support/api';
import { test as base, expect, expectAccessible } from './support';

const test = base.extend<object, { dev: DevServer }>({
  dev: [
    async ({}, use) => {
      const database = `turnlark_test_${randomBytes(6).toString('hex')}`;
      const databaseUrl = await ensureDatabase(database);
      const dev = await startDevServer(await chooseAddresses(false, await getPort()), databaseUrl);
      await use(dev);
      await dev.close();
      await dropDatabase(database);
    },
    { scope: 'worker' },
  ],
  baseURL: ({ dev }, use) => use(dev.context.settings.publicUrl),
});

test.describe.configure({ mode: 'default' });

test("a text reaches the guest's phone, and a reply from there reaches the line", async ({
  page,
  baseURL,
}) => {
  const login = { email: DEMO_HOST, password: DEMO_PASSWORD };
  const { token } = await createApi(baseURL!).call('signIn', { input: login });
  const host = createApi(baseURL!, token);
  await page.goto('/dev/phone');
  await expect(page.getByRole('button', { name: /Priya Raman/ })).toContainText('high chair');
  await expectAccessible(page);

  const input = { name: 'Ana', phone: '(202) 555-0123' };
  const { id, guestUrl } = await host.call('addEntry', { id: DINING_ROOM.id, input });
  const entry = () => host.call('getEntry', { id });
  await page.getByRole('button', { name: /555-0123/ }).click();
  await expect(page.getByRole('link')).toHaveAttribute('href', guestUrl!);

  await host.call('actOnEntry', { id, input: { action: 'notify' } });
  await expect(page.getByRole('log')).toContainText('your turn');
  await expect.poll(entry).toMatchObject({ lastMessageStatus: 'delivered' });

  await page.getByRole('button', { name: 'Y', exact: true }).click();
  await expect.poll(entry).toMatchObject({ status: 'confirmed' });

  await page.getByRole('textbox', { name: 'Reply' }).fill('<b>Parking</b> now');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('log')).toContainText('<b>Parking</b> now');
  await expect(page.getByRole('textbox', { name: 'Reply' })).toBeEmpty();
  await expect.poll(entry).toMatchObject({ unreadReplies: 1 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
});

test('a reply that cannot be sent says so and stays in the box', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED/);
  await page.route('**/replies', (route) => route.abort());
  await page.goto('/dev/phone');
  await page.getByRole('button', { name: /Tom Lindqvist/ }).click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('On our way');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('alert')).toContainText('Not delivered');
  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('On our way');
});

test('mail arrives in the mail tab, with its link', async ({ page, dev }) => {
  await page.goto('/dev/phone');
  await page.getByRole('button', { name: 'Mail', exact: true }).click();
  await expect(page.getByText('No mail yet')).toBeVisible();

  const link = `${dev.context.settings.publicUrl}/health`;
  await dev.context.parts.mailer!.send({
    to: 'ana@example.com',
    subject: 'Join the team',
    text: `Open ${link}.`,
    html: '',
  });
  await page.getByRole('button', { name: /Join the team/ }).click();
  await expect(page.getByRole('link')).toHaveAttribute('href', link);
});
