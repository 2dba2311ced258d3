import { minutesBetween } from '../time';
import type { Entry } from '../types/entry';
import type { Pace } from '../types/line';
import { compareText } from './order';
import { STARTING_PACE } from './quotes';

const MEDIAN = { window: 20, needs: 5 };
const RANGE = { window: 200, needs: 30 };
const SAME_MOMENT_MS = 5;

/** How many of the latest served guests `learnPace` reads. */
export const PACE_WINDOW = RANGE.window;

export type ServedSample = Pick<
  Entry,
  'id' | 'joinedAt' | 'startedAt' | 'quotedMin' | 'serviceMin'
>;

/** Interpolates between neighbours, as PostgreSQL's percentile_cont does. */
export function percentile(values: number[], fraction: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const index = (sorted.length - 1) * fraction;
  const below = sorted[Math.floor(index)] ?? 0;
  return below + ((sorted[Math.ceil(index)] ?? 0) - below) * (index % 1);
}

/** A bulk serve made offline is replayed guest by guest, an instant apart. They share one gap too. */
function sharedGaps(latest: ServedSample[]): number[] {
  const groups: number[][] = [];
  let laterMs = Infinity;
  for (const { startedAt, serviceMin } of latest) {
    const startedMs = Date.parse(startedAt ?? '');
    if (laterMs - startedMs > SAME_MOMENT_MS) groups.push([]);
    groups.at(-1)?.push(serviceMin ?? 0);
    laterMs = startedMs;
  }
  return groups.flatMap((gaps) => gaps.fill(gaps.reduce((sum, gap) => sum + gap) / gaps.length));
}

export function learnPace(samples: Iterable<ServedSample>): Pace {
  const latest = [...samples]
    .filter((sample) => typeof sample.serviceMin === 'number')
    .sort((a, b) => compareText(b.startedAt, a.startedAt) || compareText(b.id, a.id))
    .slice(0, RANGE.window);
  const gaps = sharedGaps(latest).slice(0, MEDIAN.window);
  const ratios = latest.flatMap(({ joinedAt, startedAt, quotedMin }) =>
    joinedAt && startedAt && quotedMin ? [minutesBetween(joinedAt, startedAt) / quotedMin] : [],
  );
  return {
    ...STARTING_PACE,
    ...(gaps.length >= MEDIAN.needs && { minutesPerGuest: percentile(gaps, 0.5) }),
    ...(ratios.length >= RANGE.needs && {
      low: percentile(ratios, 0.1),
      high: percentile(ratios, 0.9),
    }),
  };
}
