import { button, callBack, EMPTY_LINE, field, messages, row, showTab } from './host';
import { expect, test } from './support';

test('1. Empty list', async ({ staffPage: page, business }) => {
  await expect(page.getByText(EMPTY_LINE)).toBeVisible();
  await expect(page.getByText(business.location.joinUrl)).toBeVisible();
});

test('2. Add walk-in', async ({ staffPage: page, business }) => {
  await button(page, 'Add guest').click();
  await field(page, 'Mobile number').fill('(202) 555-0123');
  await field(page, 'Name').fill('Ana');
  await field(page, 'Party size').fill('2');
  await button(page, 'Save').click();

  const ana = row(page, 'Ana');
  await expect(ana.getByLabel('Position 1')).toHaveText('1');
  await expect(ana.getByLabel('Waited')).toHaveText('0 min');
  await expect(ana.getByLabel('Party of 2')).toHaveText('2');
  await expect(ana).toContainText('Walk-in');
  await expect
    .poll(async () => (await business.readLine()).entries)
    .toMatchObject([{ name: 'Ana', phone: '+12025550123', partySize: 2, position: 1 }]);
});

test('3. Two-device sync', async ({ staffPage, secondDevice, business }) => {
  await business.addGuest({ name: 'Ana' });
  await expect(row(secondDevice, 'Ana')).toContainText('Waiting');
  await showTab(secondDevice, 'Served/Cancelled');

  await button(staffPage, 'Open Ana').click();
  await button(staffPage, 'Serve').click();

  await expect(row(secondDevice, 'Ana')).toContainText('Served', { timeout: 3_000 });
  await showTab(secondDevice, 'Waiting');
  await expect(secondDevice.getByText(EMPTY_LINE)).toBeVisible();
});

test('4. Reply confirm', async ({ staffPage: page, business, server }) => {
  const ana = await business.addGuest({ name: 'Ana' });
  await business.act(ana.id, 'notify');
  await expect(row(page, 'Ana')).toContainText('Notified');

  await callBack(server, '/inbound', { from: ana.phone, body: 'Y' });

  await expect(row(page, 'Ana')).toContainText('Confirmed');
  await button(page, 'Open Ana').click();
  await expect(messages(page).getByText('Y', { exact: true })).toBeVisible();
});

test('5. Prefill', async ({ staffPage: page, business }) => {
  const { fields } = await business.api.call('updateLocation', {
    id: business.locationId,
    input: { fields: [{ label: 'Allergies', type: 'text' }] },
  });
  const ana = await business.addGuest({
    phone: '2025550125',
    fields: { [fields[0].id]: 'Peanuts' },
  });
  await business.act(ana.id, 'serve');

  await button(page, 'Add guest').click();
  await field(page, 'Mobile number').fill('(202) 555-0125');

  await expect(field(page, 'Name')).toHaveValue('Ana');
  await expect(field(page, 'Allergies')).toHaveValue('Peanuts');
});
