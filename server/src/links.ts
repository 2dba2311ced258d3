/** Where the guest pages live. Short, because they go into texts and QR codes. */
export const GUEST_PATHS = { join: '/j', waitingRoom: '/w', display: '/d' } as const;

export function guestPageUrl(
  settings: { publicUrl: string },
  page: keyof typeof GUEST_PATHS,
  token: string,
): string {
  return `${settings.publicUrl}${GUEST_PATHS[page]}/${token}`;
}
