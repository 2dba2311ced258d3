import { button, callBack, EMPTY_LINE, field, messages, row, showTab } from './host';
import { expect, expectAccessible, test } from './support';

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 1440],
] as const) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height: 800 } });

    test('the list, a guest and their form meet WCAG AA', async ({
      staffPage: page,
      business,
      server,
    }) => {
      await expect(page.getByText(EMPTY_LINE)).toBeVisible();
      await expectAccessible(page);

      const ana = await business.addGuest({ name: 'Ana', notes: 'Patio' });
      await business.act(ana.id, 'notify');
      await callBack(server, '/inbound', { from: ana.phone, body: 'Parking now' });
      await expect(row(page, 'Ana')).toContainText(/reply/i);
      await expectAccessible(page);

      await button(page, 'Open Ana').click();
      await expect(messages(page).getByText('Parking now')).toBeVisible();
      await expectAccessible(page);
      await showTab(page, 'History');
      await expectAccessible(page);

      await button(page, 'More').click();
      await button(page, 'Edit').click();
      await field(page, 'Mobile number').fill('12');
      await button(page, 'Save').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await expectAccessible(page);
    });
  });
}
