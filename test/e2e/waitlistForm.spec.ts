import { button, field, history, row, showTab } from './host';
import { expect, test } from './support';

test('phone, name and Enter add a guest, once', async ({ staffPage: page, business }) => {
  await button(page, 'Add guest').click();
  await expect(field(page, 'Mobile number')).toBeFocused();
  await page.keyboard.type('202.555.0131\nAna\n\n');

  await expect(page.getByRole('tab', { name: 'Waiting 1' })).toBeVisible();
  await expect
    .poll(async () => (await business.readLine()).entries)
    .toMatchObject([{ name: 'Ana', phone: '+12025550131', partySize: 1 }]);
});

test('a bad phone or party size is explained at its field, and what was typed stays', async ({
  staffPage: page,
  business,
}) => {
  const typed = {
    'Mobile number': '555-123-4567',
    Name: 'Ana',
    'Party size': '51',
    Notes: 'High chair',
  };
  await button(page, 'Add guest').click();
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await button(page, 'Save').click();

  await expect(field(page, 'Mobile number')).toHaveAccessibleDescription(
    /Enter a mobile number, such as/,
  );
  await expect(field(page, 'Party size')).toHaveAccessibleDescription(/1 to 50/);
  for (const [label, text] of Object.entries(typed))
    await expect(field(page, label)).toHaveValue(text);
  expect((await business.readLine()).entries).toEqual([]);

  await field(page, 'Mobile number').fill('(202) 555-0132');
  await button(page, 'One fewer').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Ana').getByLabel('Party of 50')).toBeVisible();
});

test('an edit keeps what a colleague changed meanwhile', async ({ staffPage: page, business }) => {
  const { id } = await business.addGuest({ name: 'Ana', notes: 'Patio' });
  await button(page, 'Open Ana').click();
  await button(page, 'More').click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Ana Souza');
  await field(page, 'Notes').fill('');
  await business.api.call('editEntry', { id, input: { partySize: 6 } });
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Ana Souza' })).toBeVisible();
  await expect
    .poll(() => business.readEntry(id))
    .toMatchObject({ name: 'Ana Souza', notes: '', partySize: 6 });
});

test('WhatsApp is offered only where it is switched on', async ({ staffPage: page, business }) => {
  const whatsApp = page.getByRole('radio', { name: 'WhatsApp' });
  await button(page, 'Add guest').click();
  await field(page, 'Mobile number').fill('2025550133');
  await expect(whatsApp).toBeHidden();

  await business.api.call('updateLocation', {
    id: business.locationId,
    input: { whatsappEnabled: true },
  });
  await whatsApp.click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await business.readLine()).entries)
    .toMatchObject([{ channel: 'whatsapp' }]);
});

test('More moves a guest, copies their link, and marks a no-show that can be undone', async ({
  staffPage: page,
  business,
}) => {
  async function more(action: string) {
    await button(page, 'More').click();
    await button(page, action).click();
  }
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await business.addGuest({ name: 'Ana' });
  const { id, guestUrl } = await business.addGuest({ name: 'Ben' });
  await button(page, 'Open Ben').click();
  await expect(page.getByText(/^Quoted \d+ min$/)).toBeVisible();
  await expect(page.getByText(/^Still to wait: about \d+\u2060–\u2060\d+\smin$/)).toBeVisible();

  await more('Move to front');
  await more('Copy guest link');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(guestUrl);
  await more('No-show');
  await button(page, 'Undo').click();
  await more('Start');

  await showTab(page, 'History');
  await expect(history(page)).toContainText([
    'Joined the line',
    'Moved from number 2 to 1',
    'Marked as a no-show',
    'Restored',
    'Service started',
  ]);
  await expect(history(page).nth(1)).toContainText(`by ${business.email}`);
  expect(await business.readEntry(id)).toMatchObject({ status: 'serving' });
});
