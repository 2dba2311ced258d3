import { button, row, savedCache, showTab } from './host';
import { expect, test } from './support';

test.use({ serviceWorkers: 'allow' });

test('a host switches to Spanish, which lasts through a reload offline', async ({
  staffPage: page,
  business,
  context,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await business.addGuest({ name: '' });
  await business.addGuest({ name: 'Ana' });
  await expect(row(page, 'Ticket 1')).toBeVisible();

  await showTab(page, 'Manage');
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await button(page, 'Atrás').click();
  await showTab(page, 'Citas');
  await expect(page.getByLabel(/miércoles, \d+ de /).first()).toBeVisible();
  await showTab(page, 'Fila');
  await expect(row(page, 'Turno 1')).toBeVisible();
  await button(page, 'Avisar a Ana').click();
  await expect(row(page, 'Ana')).toContainText('Avisado');

  await expect.poll(() => savedCache(page)).toContain('"status":"notified"');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await context.setOffline(true);
  await page.reload();
  await button(page, 'Atender a Ana').click();
  await expect(page.getByText('1 cambio por sincronizar')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});
