/** Undoes what phone keyboards and word processors do unasked, and SMS charges extra for. */
export function plainPunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/…/g, '...')
    .replace(/\p{Zs}/gu, ' ');
}
