import type { Locator } from '@playwright/test';
import { uniquePhone } from '../support/phones';
import { button, field, messages, row, textsTo } from './host';
import { expect, test } from './support';

const MOST_TAB_STOPS = 60;

const hasFocus = (target: Locator) => target.evaluate((found) => found === document.activeElement);

/** Unlike `focus`, this fails on a control that Tab cannot reach. */
async function tabTo(target: Locator) {
  await expect(target).toBeEnabled();
  for (let stops = 0; stops < MOST_TAB_STOPS && !(await hasFocus(target)); stops++)
    await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused();
}

async function choose(target: Locator) {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
}

test.use({ viewport: { width: 1280, height: 800 } });

test('a host works a shift by keyboard alone', async ({ staffPage: page, business, server }) => {
  const { keyboard } = page;
  const phones = { Ana: uniquePhone(), Ben: uniquePhone(), Cho: uniquePhone() };
  const tab = (name: string) => page.getByRole('tab', { name });

  await test.step('three parties walk in', async () => {
    for (const [name, phone] of Object.entries(phones)) {
      await choose(button(page, 'Add guest'));
      await expect(field(page, 'Mobile number')).toBeFocused();
      await keyboard.type(`${phone}\n${name}\n`);
      await expect(row(page, name)).toContainText('Sent');
    }
  });

  await test.step('the first is notified, written to and served', async () => {
    await choose(button(page, 'Open Ana'));
    await choose(button(page, 'Notify Ana'));
    await expect.poll(() => textsTo(server, phones.Ana, 'ready')).toHaveLength(1);
    await tabTo(field(page, 'Write a message'));
    await keyboard.type('Your table is by the window\n');
    await expect(messages(page).last()).toContainText(/by the window.*Sent/);
    await choose(button(page, 'Serve'));
    await expect(tab('Waiting 2')).toBeVisible();
  });

  await test.step('the others change places and are notified together', async () => {
    await tabTo(button(page, 'Open Ben'));
    await keyboard.press('Alt+ArrowDown');
    await expect(row(page, 'Ben').getByLabel('Position 2')).toBeVisible();
    await expect(button(page, 'Open Ben')).toBeFocused();
    await keyboard.press('Space');
    await keyboard.press('Shift+ArrowUp');
    await choose(page.getByRole('toolbar').getByRole('button', { name: 'Notify' }));
    await expect(page.getByText('2 done, 0 skipped')).toBeVisible();
  });

  await test.step('the day ends', async () => {
    await choose(button(page, 'Waitlist options'));
    await choose(page.getByRole('button', { name: 'End day' }));
    await choose(button(page, 'Cancel 2 guests'));
    await expect(page.getByRole('dialog')).toBeHidden();
    await choose(tab('Served/Cancelled'));
    await expect(row(page, 'Ana')).toContainText('Served');
    await expect(row(page, 'Cho')).toContainText('Cancelled');
    expect((await business.readLine()).entries).toEqual([]);
  });
});
