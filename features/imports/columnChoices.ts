import { mayRepeat } from '@turnlark/rules/imports/columns';
import type { ColumnTarget } from '@turnlark/rules/types/imports';

const IDENTIFYING: ColumnTarget[] = ['name', 'firstName', 'lastName', 'phone'];

/** Gives a column its meaning, taking that from any other column that may not share it. */
export function assignColumn(
  targets: ColumnTarget[],
  column: number,
  target: ColumnTarget,
): ColumnTarget[] {
  return targets.map((current, index) => {
    if (index === column) return target;
    return current === target && !mayRepeat(target) ? 'ignore' : current;
  });
}

export function tellsWho(targets: ColumnTarget[]): boolean {
  return targets.some((target) => IDENTIFYING.includes(target));
}
