/** What every QR code holds. The marker is how an entry knows that it came from a scan. */
export function scanUrl(joinUrl: string): string {
  return `${joinUrl}?via=qr`;
}
