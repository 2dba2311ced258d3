export interface Wording {
  [key: string]: string | Wording;
}

/** Spanish gives whole millions a plural form of their own, which would fall back to English. */
export function withMillions(wording: Wording): Wording {
  const filled: Wording = {};
  for (const [key, value] of Object.entries(wording)) {
    filled[key] = typeof value === 'string' ? value : withMillions(value);
    if (key.endsWith('_other')) filled[key.replace(/_other$/, '_many')] = value;
  }
  return filled;
}
