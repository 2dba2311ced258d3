import type { Page } from '@playwright/test';
import type { Business } from '../support/business';
import { button, field, history, row, showTab } from './host';
import { finger, mouse } from './pointers';
import { expect, expectAccessible, signIn, test } from './support';

const WAIVER = 'I climb at <b>my own</b> risk.\n\nI will follow the staff’s instructions.';
const MARKUP = '<img src=x onerror=alert(1)> $t(title) {{label}}';

const pad = (page: Page) => page.getByRole('img', { name: 'Signature pad' });
const answers = (page: Page) => page.getByRole('list', { name: 'Answers' }).getByRole('listitem');

function setUp({ api, locationId }: Business, input: object) {
  return api.call('updateLocation', { id: locationId, input });
}

test('answers of every type are checked, kept as text, and outlive their field', async ({
  page,
  business,
}) => {
  const { fields } = await setUp(business, {
    fields: [
      { label: '<i>Pet</i>', type: 'text', required: true },
      { label: 'Weight', type: 'number' },
      { label: 'Born', type: 'date' },
      { label: 'Species', type: 'select', options: ['Dog', 'Cat'], required: true },
      { label: 'Vaccinated', type: 'checkbox' },
    ],
  });
  await signIn(page, business);
  await button(page, 'Add guest').click();
  await button(page, 'Back').click();
  await button(page, 'Add guest').click();
  await field(page, 'Mobile number').fill('202 555 0161');
  await field(page, 'Name').fill('Ana');
  await field(page, 'Weight').fill('heavy');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await expect(page.getByText('Check the answer to “<i>Pet</i>”.')).toBeVisible();
  await expect(field(page, '<i>Pet</i>')).toBeFocused();

  await field(page, '<i>Pet</i>').fill(MARKUP);
  await field(page, 'Weight').fill('4,5');
  await page.getByLabel('Born').fill('2021-03-04');
  await page.getByRole('checkbox', { name: 'Vaccinated' }).press('Space');
  await expect(page.getByText('Check the answer to “Species”.')).toBeVisible();
  await page.getByRole('radio', { name: 'Cat' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Open Ana').click();
  await expect(answers(page)).toHaveText([
    `<i>Pet</i>${MARKUP}`,
    'Weight4.5',
    'BornMar 4, 2021',
    'SpeciesCat',
    'VaccinatedYes',
  ]);

  // A question that became required after Ana joined does not hold up an edit.
  await setUp(business, {
    fields: [...fields.slice(1), { label: 'Breed', type: 'text', required: true }],
  });
  await expect(answers(page).last()).toContainText('no longer asked');
  await button(page, 'More').click();
  await button(page, 'Edit').click();
  await field(page, 'Weight').fill('0');
  await button(page, 'Clear Born').click();
  await page.getByRole('checkbox', { name: 'Vaccinated' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await business.readLine()).entries[0].fields)
    .toEqual({ [fields[0].id]: MARKUP, [fields[1].id]: 0, [fields[3].id]: 'Cat' });
});

test('a signature drawn by finger and mouse is seen again with the text as signed', async ({
  newDevice,
  business,
}) => {
  await setUp(business, { waiverText: WAIVER });
  const page = await newDevice({ hasTouch: true, viewport: { width: 390, height: 700 } });
  await signIn(page, business);
  await button(page, 'Add guest').click();
  await field(page, 'Mobile number').fill('202 555 0162');
  await field(page, 'Name').fill('Ana');
  const ink = pad(page).locator('path');
  const [byMouse, byFinger] = [await mouse(page), await finger(page)];

  await byMouse.swipe(pad(page), -80);
  await expect(ink).toHaveAttribute('d', /^M300 100L/);
  await button(page, 'Clear').click();
  await expect(page.getByText('Sign here')).toBeVisible();

  await byFinger.press(pad(page));
  const box = (await pad(page).boundingBox())!;
  await byFinger.moveTo({ y: box.y + box.height + 40 });
  await byFinger.moveTo({ x: box.x + 40, y: box.y + 30 });
  await byFinger.release();
  expect(await pad(page).boundingBox()).toEqual(box);
  await byMouse.swipe(pad(page), 80);
  await expect(ink).toHaveAttribute('d', /^M300 100L.*L300 200L.*M300 100L/);
  const drawn = (await ink.getAttribute('d'))!;
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await business.readLine()).entries)
    .toMatchObject([{ waiverPending: false }]);

  await setUp(business, { waiverText: 'Other words.' });
  await button(page, 'Open Ana').click();
  await showTab(page, 'Waiver');
  await expect(page.getByRole('img', { name: 'Signature' }).locator('path')).toHaveAttribute(
    'd',
    drawn,
  );
  await expect(page.getByText(WAIVER)).toBeVisible();
  await expect(page.getByText(/^Signed on .+ at \d/)).toBeVisible();
});

test('Serve leads a guest with a pending waiver to sign it, even offline', async ({
  page,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await setUp(business, { waiverText: WAIVER });
  const { id } = await business.addGuest({ name: 'Ana' });
  await signIn(page, business);
  await expect(row(page, 'Ana')).toContainText('Waiver pending');
  await page.context().setOffline(true);

  await button(page, 'Open Ana').click();
  await button(page, 'Serve').click();
  await button(page, 'Sign and serve').click();
  await expect(page.getByText('Sign the waiver, or type your name, to continue.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Type' }).click();
  await field(page, 'Full name').fill('Ana Souza');
  await button(page, 'Sign and serve').click();
  await expect(page.getByText('Ana was served')).toBeVisible();

  await showTab(page, 'Waiver');
  await page.context().setOffline(false);
  await expect(page.getByText('Ana Souza')).toBeVisible();
  expect(await business.readEntry(id)).toMatchObject({ status: 'served', waiverPending: false });
  await showTab(page, 'History');
  await expect(history(page).filter({ hasText: 'Signed the waiver' })).toBeVisible();
});
