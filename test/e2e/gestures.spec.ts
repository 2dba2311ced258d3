import type { Page } from '@playwright/test';
import type { Business } from '../support/business';
import { button, row, showTab } from './host';
import { finger, middleOf, mouse } from './pointers';
import { expect, expectAccessible, test } from './support';

const NAMES = ['Ana', 'Ben', 'Cho', 'Dev'];

async function fillLine(business: Business, length = NAMES.length) {
  const ids: Record<string, string> = {};
  for (let index = 0; index < length; index++) {
    const name = NAMES[index] ?? `Guest ${index + 1}`;
    ids[name] = (await business.addGuest({ name })).id;
  }
  return (name: string) => ids[name]!;
}

async function order(business: Business) {
  return (await business.readLine()).entries.map(({ name }) => name);
}

const action = (page: Page, guest: string, name: string) =>
  row(page, guest).getByRole('button', { name, exact: true });
const rank = (page: Page, guest: string) => row(page, guest).getByLabel(/^Position/);
const checked = (page: Page) =>
  page.getByRole('group').getByRole('checkbox', { name: /^Select (?!all)/, checked: true });

for (const [name, connect] of Object.entries({ finger, mouse })) {
  test.describe(`with a ${name}`, () => {
    test.use({ hasTouch: name === 'finger' });

    test('a host swipes to act on guests, and holds to select them', async ({
      staffPage: page,
      business,
    }) => {
      await fillLine(business);
      const hand = await connect(page);

      await hand.press(row(page, 'Ana'));
      await expect(checked(page)).toHaveCount(1);
      await hand.release();
      await button(page, 'Select Cho').click({ modifiers: ['Shift'] });
      await expect(checked(page)).toHaveCount(3);
      await hand.press(row(page, 'Ben'));
      await hand.release();
      await expect(checked(page)).toHaveCount(2);
      await page.keyboard.press('Escape');
      await expect(checked(page)).toHaveCount(0);

      await hand.swipe(row(page, 'Dev'), 60);
      await hand.swipe(row(page, 'Ana'), 160);
      await expect(row(page, 'Ana')).toContainText('Notified');
      await hand.swipe(row(page, 'Ben'), -150);
      await action(page, 'Ben', 'Serve').click();
      await expect(rank(page, 'Cho')).toHaveText('2');
      await hand.swipe(row(page, 'Cho'), -150);
      await action(page, 'Cho', 'Cancel').click();
      await expect.poll(() => order(business)).toEqual(['Ana', 'Dev']);
      await expect(row(page, 'Dev')).toContainText('Waiting');

      await showTab(page, 'Served/Cancelled');
      await hand.swipe(row(page, 'Cho'), -150);
      await action(page, 'Cho', 'Restore').click();
      await expect.poll(() => order(business)).toEqual(['Ana', 'Cho', 'Dev']);
    });

    test('a host drags guests, past the edge and while the line changes', async ({
      staffPage: page,
      business,
    }) => {
      const idOf = await fillLine(business, 24);
      const hand = await connect(page);

      await hand.press(button(page, 'Move Dev'));
      await hand.moveTo({ y: (await middleOf(row(page, 'Ben'))).y });
      await expect(rank(page, 'Ben')).toHaveText('3');
      await business.act(idOf('Ana'), 'serve');
      await expect(rank(page, 'Ben')).toHaveText('1');
      await hand.release();
      await expect
        .poll(async () => (await order(business)).slice(0, 3))
        .toEqual(['Ben', 'Dev', 'Cho']);

      await hand.press(button(page, 'Move Cho'));
      await hand.moveTo({ y: (await middleOf(row(page, 'Dev'))).y });
      await expect(rank(page, 'Dev')).toHaveText('3');
      await business.act(idOf('Cho'), 'cancel');
      await expect(rank(page, 'Dev')).toHaveText('2');
      await hand.release();
      await expect(page.getByText('Cho has left the line, so was not moved')).toBeVisible();

      await hand.press(button(page, 'Move Ben'));
      await hand.moveTo({ y: 800 });
      await expect(rank(page, 'Guest 24')).toHaveText('21');
      await hand.release();
      await expect.poll(async () => (await order(business)).at(-1)).toBe('Ben');
      await expect(page.getByRole('dialog')).toBeHidden();
    });
  });
}

test.describe('in a long line', () => {
  test.use({ hasTouch: true });

  test('an open swipe stays with its guest, and offers no text offline', async ({
    staffPage: page,
    business,
    browserErrors,
  }) => {
    browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
    await fillLine(business, 40);
    const hand = await finger(page);
    await hand.swipe(row(page, 'Ana'), -150);
    await expect(action(page, 'Ana', 'Notify')).toBeEnabled();
    await expect(page.getByRole('tab', { name: 'Waiting 40' })).toBeVisible();
    await page.context().setOffline(true);
    await expect(action(page, 'Ana', 'Notify')).toBeDisabled();
    await expect(action(page, 'Ana', 'Serve')).toBeEnabled();

    await hand.press(row(page, 'Dev'));
    await hand.moveTo({ y: 100 });
    await hand.release();
    await expect(row(page, 'Ana')).not.toBeInViewport();
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(row(page, 'Guest 40')).toBeInViewport({ timeout: 500 });
    }).toPass();
    const others = page.getByRole('group', { name: /^Guest \d/ });
    await expect(others.getByRole('button', { name: 'Serve', exact: true })).toHaveCount(0);
    const lefts = () =>
      others
        .getByRole('button', { name: /^Open/ })
        .evaluateAll((cards) => [...new Set(cards.map((card) => card.getBoundingClientRect().x))]);
    await expect.poll(lefts).toEqual([16]);
  });

  test('the keyboard walks, moves, selects and opens in the order shown', async ({
    staffPage: page,
    business,
  }) => {
    await fillLine(business, 30);
    await expect(page.getByRole('tab', { name: 'Waiting 30' })).toBeVisible();
    async function press(key: string, focused: string) {
      await page.keyboard.press(key);
      await expect(button(page, focused)).toBeFocused();
    }

    await button(page, 'Add guest').focus();
    await press('Shift+Tab', 'Open Ana');
    await press('End', 'Open Guest 30');
    for (let guest = 29; guest >= 18; guest--) await press('ArrowUp', `Open Guest ${guest}`);
    await expect(row(page, 'Guest 18')).toBeInViewport();
    await press('Tab', 'Move Guest 18');
    await press('ArrowUp', 'Move Guest 18');
    await expect(rank(page, 'Guest 18')).toHaveText('17');
    await press('Tab', 'Notify Guest 18');
    await press('Tab', 'Add guest');
    await press('Shift+Tab', 'Open Guest 18');

    await press('Home', 'Open Ana');
    await press('Alt+ArrowDown', 'Open Ana');
    await expect.poll(async () => (await order(business)).slice(0, 2)).toEqual(['Ben', 'Ana']);
    await press('Space', 'Deselect Ana');
    await press('Shift+ArrowDown', 'Deselect Cho');
    await expect(checked(page)).toHaveCount(2);
    await expectAccessible(page);
    await press('Escape', 'Open Cho');

    await press('ArrowLeft', 'Open Cho');
    await action(page, 'Cho', 'Cancel').focus();
    await press('Enter', 'Open Dev');
    await press('Tab', 'Move Dev');
    await page.keyboard.press('Enter');
    await button(page, 'Move to the front').press('Enter');
    await expect(rank(page, 'Dev')).toHaveText('1');
    await button(page, 'Undo').press('Enter');
    await expect(rank(page, 'Dev')).toHaveText('3');
    await button(page, 'Open Dev').press('Enter');
    await expect(page).toHaveURL(/\/guests\//);
  });
});
