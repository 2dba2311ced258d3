import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { newBusiness } from '../support/business';
import { byHeading, readCsv, readWorkbook } from '../support/sheets';
import { button } from './host';
import { expect, expectAccessible, signIn, test } from './support';

const NAMES = ['Müller', '李', 'Ana', 'Ben', 'Chloe'];

async function exportAs(page: Page, format: RegExp) {
  await page.getByRole('radio', { name: format }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('9. Export', async ({ staffPage: page, business }) => {
  for (const name of NAMES) await business.act((await business.addGuest({ name })).id, 'serve');
  // Chromium on Linux has no share sheet.
  const shared: string[] = [];
  await page.exposeFunction('recordShare', (name: string) => shared.push(name));
  await page.addInitScript(`
    navigator.canShare = ({ files }) => files[0].type === 'text/csv';
    navigator.share = ({ files }) => recordShare(files[0].name);
  `);
  await page.goto('/export');
  await expect(page.getByText('· 5 guests')).toBeVisible();

  const csv = await exportAs(page, /^CSV/);
  expect(csv.name).toMatch(/^main-street-guests-.+\.csv$/);
  expect(byHeading(readCsv(csv.bytes))).toMatchObject(
    NAMES.map((Name) => ({ Name, Status: 'Served' })),
  );
  await button(page, 'Share').click();
  await expect.poll(() => shared).toEqual([csv.name]);
  await expectAccessible(page);

  const workbook = await exportAs(page, /^Excel/);
  expect((await readWorkbook(workbook.bytes)).Guests).toHaveLength(6);
  await expect(page.getByText(`Downloaded ${workbook.name}`)).toBeVisible();
  await expect(button(page, 'Share')).toBeHidden();
});

test('a long-term list is exported whole unless other days are chosen', async ({
  page,
  server,
}) => {
  const business = await newBusiness(server, { longTerm: true });
  const { id } = await business.addGuest();
  await business.addGuest();
  await server.context.db.rows(
    "UPDATE entries SET joined_at = joined_at - interval '270 days' WHERE id = $1 RETURNING id",
    [id],
  );
  await signIn(page, business);
  await page.goto('/export');
  await expect(page.getByRole('radio', { name: 'Custom' })).toBeChecked();
  await expect(page.getByText('· 2 guests')).toBeVisible();
});
