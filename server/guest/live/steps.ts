import { compareRank, type RankKey } from '@turnlark/rules/line/order';
import type { Commit } from '../../src/line/types';

/** Someone took (1) or left (-1) a spot, which moves everyone behind it by as much. */
export interface Step extends RankKey {
  revision: number;
  by: 1 | -1;
}

export interface Placed extends RankKey {
  /** Its place takes every step up to this revision into account. */
  revision: number;
}

export function stepsOf({ revision, shifts }: Commit): Step[] {
  return shifts.flatMap(({ before, after }) => [
    ...(before ? [{ ...before, revision, by: -1 as const }] : []),
    ...(after ? [{ ...after, revision, by: 1 as const }] : []),
  ]);
}

/** Walks the line from the front, adding up the steps that it passes. */
function* walkLine<Page extends Placed>(pages: Page[], sorted: Step[]): Generator<[Page, number]> {
  let [passed, by] = [0, 0];
  for (const page of pages.sort(compareRank)) {
    for (let step = sorted[passed]; step && compareRank(step, page) < 0; step = sorted[++passed])
      if (step.revision > page.revision) by += step.by;
    if (by !== 0) yield [page, by];
  }
}

/** The pages that `steps`, oldest first, move, and by how many places. */
export function movesOf<Page extends Placed>(pages: Page[], steps: Step[]): Map<Page, number> {
  // Pages that have seen the same steps share a walk. Nearly all have seen none.
  const beforeAll = (steps[0]?.revision ?? Infinity) - 1;
  const bySeen = new Map<number, Page[]>();
  for (const page of pages) {
    const seen = Math.max(page.revision, beforeAll);
    const group = bySeen.get(seen) ?? [];
    if (group.push(page) === 1) bySeen.set(seen, group);
  }
  const sorted = steps.toSorted(compareRank);
  return new Map([...bySeen.values()].flatMap((group) => [...walkLine(group, sorted)]));
}
