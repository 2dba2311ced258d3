import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** What a camera would read from a QR code on the page. */
export async function scan(code: Locator) {
  const { data, width, height } = PNG.sync.read(await code.screenshot({ animations: 'disabled' }));
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? 'unreadable';
}
