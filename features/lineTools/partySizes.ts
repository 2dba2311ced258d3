import { LIMITS } from '@turnlark/rules/limits';

/** The sizes that tables come in. */
export const PARTY_SIZES = {
  any: { min: 1, max: LIMITS.partySize },
  two: { min: 1, max: 2 },
  four: { min: 3, max: 4 },
  six: { min: 5, max: 6 },
  large: { min: 7, max: LIMITS.partySize },
} as const;

export type PartySize = keyof typeof PARTY_SIZES;

export function isOfSize({ partySize }: { partySize: number }, size: PartySize): boolean {
  const { min, max } = PARTY_SIZES[size];
  return min <= partySize && partySize <= max;
}
