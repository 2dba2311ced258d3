import { button, field, row } from './host';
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
