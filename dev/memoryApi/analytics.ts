import { breakdowns, periodFigures } from '@turnlark/rules/analytics/figures';
import { previousRange } from '@turnlark/rules/analytics/range';
import { clockSpans } from '@turnlark/rules/analytics/spans';
import type { JoinSums, OutcomeSums, PeriodSums, TextSums } from '@turnlark/rules/analytics/sums';
import { endedAt } from '@turnlark/rules/line/order';
import { percentile } from '@turnlark/rules/line/pace';
import { minutesBetween, plusMinutes } from '@turnlark/rules/time';
import type { Analytics, DayRange } from '@turnlark/rules/types/analytics';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import type { MemoryLine } from './MemoryLine';

/** Gives the local time, written as if it were UTC, or null if it is outside the range. */
type WallClock = (time: Instant | null) => string | null;

/** An entry, with the local time at which it counts. */
type Counted = { entry: Entry; wall: string };

export function wallClock(range: DayRange, tz: string): WallClock {
  const spans = clockSpans(range, tz);
  return (time) => {
    const span = time && spans.find(({ starts, ends }) => starts <= time && time < ends);
    return span ? plusMinutes(time, span.offsetSeconds / 60) : null;
  };
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

function groupBy<Key>(rows: Counted[], keyOf: (row: Counted) => Key): [Key, Counted[]][] {
  const groups = new Map<Key, Counted[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return [...groups];
}

function dayOf({ wall }: Counted): string {
  return wall.slice(0, 10);
}

function hourOfWeekOf({ wall }: Counted): number {
  const time = new Date(wall);
  return ((time.getUTCDay() + 6) % 7) * 24 + time.getUTCHours();
}

function waitOf({ joinedAt, startedAt, servedAt }: Entry): number {
  const until = startedAt ?? servedAt;
  return joinedAt && until ? minutesBetween(joinedAt, until) : 0;
}

function joinSums(rows: Counted[], cut: Partial<JoinSums>): JoinSums {
  return {
    day: null,
    hourOfWeek: null,
    source: null,
    joined: rows.length,
    people: sum(rows.map(({ entry }) => entry.partySize)),
    activeHours: new Set(rows.map(({ wall }) => wall.slice(0, 13))).size,
    ...cut,
  };
}

function endedAs(status: Entry['status'], rows: Counted[]): Entry[] {
  return rows.map(({ entry }) => entry).filter((entry) => entry.status === status);
}

function outcomeSums([day, rows]: [string, Counted[]]): OutcomeSums {
  const served = endedAs('served', rows);
  const quoted = served.flatMap((entry) =>
    entry.quotedMin === null ? [] : { quote: entry.quotedMin, wait: waitOf(entry) },
  );
  return {
    day,
    served: served.length,
    cancelled: endedAs('cancelled', rows).length,
    noShow: endedAs('no_show', rows).length,
    waitMin: sum(served.map(waitOf)),
    quoted: quoted.length,
    quotedMin: sum(quoted.map(({ quote }) => quote)),
    actualMin: sum(quoted.map(({ wait }) => wait)),
    withinQuote: quoted.filter(({ quote, wait }) => wait <= quote).length,
  };
}

function textSums(line: MemoryLine, clock: WallClock): TextSums {
  const sums = { sent: 0, delivered: 0, failed: 0, replied: 0 };
  // The entries whose last text to arrive counts, and has had no reply.
  const unanswered = new Set<string>();
  for (const { entryId, status, createdAt } of line.messages.values()) {
    if (status === 'received' && unanswered.delete(entryId)) sums.replied++;
    if (status !== 'sent' && status !== 'delivered' && status !== 'failed') continue;
    const counts = clock(createdAt) !== null;
    if (status !== 'failed') unanswered[counts ? 'add' : 'delete'](entryId);
    if (counts) sums.sent++;
    if (counts && status !== 'sent') sums[status]++;
  }
  return sums;
}

function periodSums(lines: MemoryLine[], range: DayRange): PeriodSums {
  const clocked = lines.map((line) => ({ line, clock: wallClock(range, line.location.tz) }));
  const countedBy = (timeOf: (entry: Entry) => Instant | null): Counted[] =>
    clocked.flatMap(({ line, clock }) =>
      [...line.entries.values()].flatMap((entry) => {
        const wall = clock(timeOf(entry));
        return wall ? { entry, wall } : [];
      }),
    );
  const joined = countedBy(({ joinedAt }) => joinedAt);
  const ended = countedBy(endedAt);
  const waits = endedAs('served', ended).map(waitOf);
  return {
    joins: [
      ...groupBy(joined, dayOf).map(([day, rows]) => joinSums(rows, { day })),
      ...groupBy(joined, hourOfWeekOf).map(([hourOfWeek, rows]) => joinSums(rows, { hourOfWeek })),
      ...groupBy(joined, ({ entry }) => entry.source).map(([source, rows]) =>
        joinSums(rows, { source }),
      ),
    ],
    outcomes: groupBy(ended, dayOf).map(outcomeSums),
    texts: clocked.map(({ line, clock }) => textSums(line, clock)),
    medianWaitMin: waits.length > 0 ? percentile(waits, 0.5) : null,
  };
}

/** Adds up what the server's SQL does. The rules make figures of the sums. */
export function readAnalytics(lines: MemoryLine[], range: DayRange): Analytics {
  const earlier = previousRange(range);
  const sums = periodSums(lines, range);
  const previous = periodFigures(earlier, periodSums(lines, earlier));
  return { ...periodFigures(range, sums), ...breakdowns(range, sums), previous };
}
