import { button, field, row } from './host';
import { expect, test } from './support';

test('a returning guest is filled in, but never over what the host types', async ({
  staffPage: page,
  business,
}) => {
  for (const partySize of [2, 4]) {
    const { id } = await business.addGuest({ name: 'Ana Souza', phone: '2025550141', partySize });
    await business.act(id, 'serve');
  }
  await button(page, 'Add guest').click();
  await field(page, 'Mobile number').fill('(202) 555-0141');
  await expect(page.getByText('Returning guest · 2 visits')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Ana Souza');
  await expect(field(page, 'Party size')).toHaveValue('4');

  await field(page, 'Mobile number').fill('(202) 555-0142');
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(field(page, 'Party size')).toHaveValue('1');

  await field(page, 'Party size').fill('3');
  await field(page, 'Mobile number').fill('202 555 0141');
  await expect(field(page, 'Name')).toHaveValue('Ana Souza');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Ana Souza Lima\n');
  await expect
    .poll(async () => (await business.readLine()).entries)
    .toMatchObject([{ name: 'Ana Souza Lima', partySize: 3 }]);
});

test('offline, a phone that is in line gets a warning, and a guest needs no phone', async ({
  staffPage: page,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await business.addGuest({ name: 'Ana', phone: '2025550143' });
  await expect(row(page, 'Ana')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'Add guest').click();
  await field(page, 'Name').fill('Ben');
  await field(page, 'Mobile number').fill('202-555-0143');
  await expect(page.getByText('Ana is already number 1 in line with this phone')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Add guest').click();
  await page.getByRole('switch', { name: 'No phone' }).click();
  await field(page, 'Name').fill('Cy');
  await button(page, 'Save').click();
  await expect(row(page, 'Cy')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await business.readLine()).entries)
    .toMatchObject([
      { name: 'Ana' },
      { name: 'Ben', phone: '+12025550143' },
      { name: 'Cy', phone: null },
    ]);
});
