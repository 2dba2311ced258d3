import type { Settings } from './settings';

/** Where the guest pages live. Short, because they go into texts and QR codes. */
export const GUEST_PATHS = { join: '/j', waitingRoom: '/w', display: '/d' } as const;

export function guestPageUrl(
  settings: Pick<Settings, 'publicUrl'>,
  page: keyof typeof GUEST_PATHS,
  token: string,
): string {
  return `${settings.publicUrl}${GUEST_PATHS[page]}/${token}`;
}
