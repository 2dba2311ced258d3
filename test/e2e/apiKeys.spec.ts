import { createApi } from '../support/api';
import { answer, button, field, history, savedCache, showTab } from './host';
import { expect, expectAccessible, test } from './support';

test('an owner makes a key, a till adds a guest with it, and the owner revokes it', async ({
  staffPage: page,
  context,
  server,
  business: { locationId: id },
}) => {
  async function copy(label: string) {
    await button(page, label).click();
    await expect(button(page, label)).toBeHidden();
    return page.evaluate(() => navigator.clipboard.readText());
  }
  const keys = page.getByRole('list', { name: 'API keys' }).getByRole('listitem');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Integrations' }).click();

  await field(page, 'Name of a new key').fill('Front till');
  await page.keyboard.press('Enter');
  await expect(keys).toContainText([/Front till.*Not used yet/]);
  await expectAccessible(page);
  const key = await copy('Copy key');
  expect(await copy('Copy address')).toBe(`${server.url}/api/locations/${id}/entries`);
  await button(page, 'I’ve saved it').click();
  await expect(page.getByText(key)).toBeHidden();

  const opening = context.waitForEvent('page');
  await button(page, 'OpenAPI document').click();
  const reference = await opening;
  await expect(reference).toHaveURL(`${server.url}/api/openapi.json`);
  await reference.close();

  const till = createApi(server.url, key);
  const guest = await till.call('addEntry', { id, input: { name: 'Zoë', noPhone: true } });
  await page.goto(`/guests/${guest.id}`);
  await showTab(page, 'History');
  await expect(history(page)).toContainText(['by Front till (API)']);

  await page.goto('/settings/integrations');
  await expect(keys).toContainText([new RegExp(`Ends in ${key.slice(-4)}.*Last used`)]);
  expect(await savedCache(page)).not.toContain(key);
  await button(page, 'Revoke Front till').click();
  await answer(page, 'Revoke this key?', 'Revoke');
  await expect(page.getByText('Key revoked')).toBeVisible();
  await expect(keys).toHaveCount(0);
  expect((await till.send('listEntries', { id })).status).toBe(401);
});
