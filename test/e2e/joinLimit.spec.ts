import { uniquePhone } from '../support/phones';
import { button, row } from './host';
import { expect, test } from './support';

test('staff hear that guests are being turned away, and are offered the limit', async ({
  staffPage: page,
  business,
}) => {
  const { api, location } = business;
  const join = (name: string) =>
    fetch(location.joinUrl, {
      method: 'POST',
      body: new URLSearchParams({ name, phone: uniquePhone() }),
    });
  await api.call('updateLocation', { id: location.id, input: { joinsPerAddress: 1 } });
  await join('Ana');
  await expect(row(page, 'Ana')).toBeVisible();

  expect((await join('Ben')).status).toBe(429);
  await expect(page.getByText('Guests are being turned away')).toBeVisible();
  await button(page, 'Raise limit').click();
  await expect(page).toHaveURL(/\/settings\/limits$/);
});
