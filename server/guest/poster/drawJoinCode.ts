import { scanUrl } from '@turnlark/rules/joinLinks';
import QRCode from 'qrcode';
import { guestPageUrl } from '../../src/links';
import type { Settings } from '../../src/settings';

/** A location's QR code as SVG markup, black on white with its quiet zone. */
export function drawJoinCode(
  settings: Settings,
  { publicSlug }: { publicSlug: string },
): Promise<string> {
  return QRCode.toString(scanUrl(guestPageUrl(settings, 'join', publicSlug)), { type: 'svg' });
}
