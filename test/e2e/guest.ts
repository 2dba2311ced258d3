import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name });
export const pad = (page: Page) => page.getByRole('img', { name: 'Pad for drawing' });
export const expectLive = (page: Page) =>
  expect(page.getByRole('status')).toHaveText('Live · updated just now');

/** Presses a button that loads a page, and waits for that page's script. */
export async function submit(page: Page, name: string) {
  await Promise.all([page.waitForEvent('load'), button(page, name).click()]);
}

export async function join(page: Page, name: string, phone = '(202) 555-0123') {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Mobile number').fill(phone);
  await submit(page, 'Join the line');
}

/** A wave from a tenth of the way across the pad to beyond its right edge. */
export async function drawSignature(page: Page) {
  await pad(page).scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await pad(page).boundingBox())!;
  await page.mouse.move(x + width / 10, y + height / 2);
  await page.mouse.down();
  for (let step = 2; step <= 10; step++)
    await page.mouse.move(x + (width * step) / 10 + 5, y + height * (step % 2 ? 0.7 : 0.25));
  await page.mouse.up();
}

export async function drawByFinger(page: Page) {
  await pad(page).scrollIntoViewIfNeeded();
  const { x, y } = (await pad(page).boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  for (const step of [1, 2, 3, 4])
    await screen.send('Input.dispatchTouchEvent', {
      type: step === 1 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + 40 * step, y: y + 20 * step }],
    });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function hasInk(page: Page) {
  return pad(page).evaluate((canvas: HTMLCanvasElement) =>
    canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean),
  );
}
