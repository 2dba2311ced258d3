import type { Problem } from '@turnlark/rules/refusal';
import type { Entry } from '@turnlark/rules/types/entry';
import { i18n } from '@/i18n';
import { wordProblem } from '@/i18n/wordProblem';

/** A problem's own words speak of one guest. Under several names it takes its plural, if it has one. */
export function wordReason(problem: Problem, guests: Pick<Entry, 'id'>[]): string {
  const forOne = wordProblem(problem);
  if (new Set(guests.map(({ id }) => id)).size === 1) return forOne;
  return i18n.t(`sync:several.${problem.code}`, { defaultValue: forOne, replace: problem.values });
}
