import type { Page } from '@playwright/test';
import { utils, write } from 'xlsx';
import { button, field, row, showTab, textsTo } from './host';
import { expect, expectAccessible, test } from './support';

const MESSY = `Toddler room waiting list;;;;
;;;;
DATE ADDED; Guest name ;Guests;MOBILE;Sprouts
14.03.2026;Zoë Müller;2;(202) 555-0111;Mornings only
02.04.2026;Sean O'Neil;1;202.555.0112;
;;;;
25.04.2026;García, Lucía;lots;555-01;Twins
30.01.2026;李 明;1;2025550114;
14.03.2026;Zoë Müller;2;(202) 555-0111;Mornings only
`;

const items = (page: Page, name: string) =>
  page.getByRole('list', { name, exact: true }).getByRole('listitem');

async function choose(page: Page, label: string, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function select(page: Page, label: string, option: string) {
  await page.getByLabel(label).click();
  await page.getByLabel('Search', { exact: true }).fill(option);
  await page.getByText(option, { exact: true }).last().click();
  await expect(page.getByLabel(label)).toContainText(option);
}

test('a messy list is corrected, reviewed and added, and only once', async ({
  staffPage: page,
  business,
  browserErrors,
}) => {
  browserErrors.allow(/status of 4\d\d.*imports\/preview/);
  await showTab(page, 'Manage');
  await page.getByRole('button', { name: /^Import/ }).click();
  await choose(page, 'Choose a file', 'old.csv', Buffer.from('Name\nZoë Müller', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('UTF-8');
  await expectAccessible(page);

  await choose(page, 'Choose a file', 'toddlers.csv', MESSY);
  await expect(page.getByLabel('Column A')).toContainText('Date joined');
  await expect(page.getByLabel('Column D')).toContainText('Mobile number');
  await expect(page.getByText('Mornings only · Twins')).toBeVisible();
  await expect(page.getByLabel('Column E')).toContainText('Don’t import');
  await select(page, 'Column E', 'Notes');
  await button(page, 'Continue').click();

  await expect(items(page, 'Totals')).toHaveText([/3To add/, /1Repeated/, /1With problems/]);
  await expect(page.getByText(/not imported: Toddler room waiting list/)).toBeVisible();
  const problems = items(page, 'Rows with problems');
  await expect(problems).toHaveText([/García, LucíaRow 7/]);
  await expect(problems).toContainText('MOBILE: “555-01”');
  await expect(problems).toContainText('Guests: “lots”');
  await expect(page.getByRole('switch', { name: 'Text them' })).not.toBeChecked();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByLabel('Column E')).toContainText('Notes');
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await button(page, 'Add 3 guests').click();
  await expect(page.getByRole('heading', { name: '3 guests were added' })).toBeVisible();
  await expect(items(page, 'Totals')).toHaveText([/3Added/, /1Repeated/, /1With problems/]);
  await expectAccessible(page);

  await button(page, 'Open the waitlist').click();
  await expect(row(page, 'Zoë Müller')).toBeVisible();
  const { entries } = await business.readLine();
  expect(entries).toMatchObject([
    { name: '李 明' },
    { name: 'Zoë Müller', notes: expect.stringContaining('Mornings only') },
    { name: "Sean O'Neil", joinedAt: expect.stringContaining('2026-04-02') },
  ]);
  for (const { id } of entries) expect((await business.readEntry(id)).messages).toEqual([]);

  await page.goto('/import');
  await choose(page, 'Choose a file', 'toddlers.csv', MESSY);
  await button(page, 'Continue').click();
  await expect(page.getByText('There is nobody to add from this file.')).toBeVisible();
  await showTab(page, 'Left out 4');
  await expect(items(page, 'Left out').first()).toContainText(/Zoë Müller.*Already on the list/);
});

test('a long workbook asks about its dates, and texts only when told to', async ({
  staffPage: page,
  server,
}) => {
  const book = utils.book_new();
  const families = Array.from({ length: 150 }, (_, index) => [`Family ${index}`, '', '05/06/2026']);
  const sheets = {
    Infants: [
      ['Name', 'Phone'],
      ['Ben', '2025550178'],
    ],
    Toddlers: [['Name', 'Phone', 'Joined'], ['Ana', '2025550177', '03/04/2026'], ...families],
  };
  for (const [name, cells] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(cells), name);

  await page.goto('/import');
  await choose(page, 'Choose a file', 'rooms.xlsx', write(book, { type: 'buffer' }));
  await expect(page.getByLabel('Sheet to import')).toContainText('Infants');
  await select(page, 'Sheet to import', 'Toddlers');
  await expect(page.getByText('151 rows')).toBeVisible();
  await button(page, 'Continue').click();

  await expect(page.getByText('Row 2 says “03/04/2026”. Which day is that?')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Apr 3, 2026/, /Mar 4, 2026/]);
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('radio', { name: 'Apr 3, 2026' }).click();
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await expect(page.getByText('Sheet not imported: Infants')).toBeVisible();
  await expect(items(page, 'To add')).toHaveCount(20);
  await expect(items(page, 'To add').first()).toContainText('Joined Apr 3, 2026');
  await field(page, 'Find a name or row number').fill('family 149');
  await expect(items(page, 'To add')).toHaveText([/Family 149Row 152/]);

  await page.getByRole('switch', { name: 'Text them' }).click();
  await button(page, 'Add 151 guests and text 1').click();
  await expect(page.getByRole('heading', { name: '151 guests were added' })).toBeVisible();
  await expect.poll(() => textsTo(server, '+12025550177', 'join')).toHaveLength(1);
});
