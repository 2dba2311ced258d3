/** Whether this could be the last part of a guest link, and so is worth looking up. */
export function isLinkToken(sent: unknown): sent is string {
  return typeof sent === 'string' && /^[\w-]{1,64}$/.test(sent);
}
