import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

interface Device {
  down(at: Point): Promise<unknown>;
  move(to: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

const STEPS = 8;

export async function middleOf(target: Locator): Promise<Point> {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

function pointer(device: Device) {
  let at = { x: 0, y: 0 };

  async function press(target: Locator) {
    // Waits until it has stopped moving and nothing covers it.
    await target.hover({ trial: true });
    at = await middleOf(target);
    await device.down(at);
  }

  async function moveTo({ x = at.x, y = at.y }: Partial<Point>) {
    for (let step = 1; step <= STEPS; step++) {
      const share = step / STEPS;
      await device.move({ x: at.x + (x - at.x) * share, y: at.y + (y - at.y) * share });
    }
    at = { x, y };
  }

  async function swipe(target: Locator, distance: number) {
    await press(target);
    await moveTo({ x: at.x + distance });
    await device.up();
  }

  return { press, moveTo, swipe, release: device.up };
}

export async function mouse(page: Page) {
  return pointer({
    down: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  });
}

/** Real touches, which Chromium also turns into scrolling and taps. */
export async function finger(page: Page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return pointer({
    down: (at) => touch('touchStart', at),
    move: (to) => touch('touchMove', to),
    up: () => touch('touchEnd'),
  });
}
