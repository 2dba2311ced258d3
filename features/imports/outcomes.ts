import type { ImportCounts } from '@turnlark/rules/types/imports';
import type { Tone } from '@/theme/colors';

/** Every row of a file ends as exactly one of these. */
export const OUTCOME_TONES = {
  ready: 'success',
  onList: 'neutral',
  importedBefore: 'neutral',
  repeated: 'neutral',
  ended: 'neutral',
  withProblems: 'danger',
} as const satisfies Record<keyof ImportCounts, Tone>;

export const OUTCOMES = Object.keys(OUTCOME_TONES) as (keyof ImportCounts)[];

export function countRows(counts: ImportCounts): number {
  return OUTCOMES.reduce((sum, outcome) => sum + counts[outcome], 0);
}
