import type {
  Breakdowns,
  DayRange,
  FlowFigures,
  PeriodFigures,
  TextFigures,
} from '../types/analytics';
import { countDays, listDays } from './range';
import type { JoinSums, OutcomeSums, PeriodSums, TextSums } from './sums';

const WEEKDAYS = [...Array(7).keys()];
const HOURS = [...Array(24).keys()];

function total<Key extends string>(rows: Record<NoInfer<Key>, number>[], key: Key): number {
  return rows.reduce((sum, row) => sum + row[key], 0);
}

function rounded(value: number): number {
  return Number(value.toFixed(4));
}

function ratio(amount: number, count: number): number | null {
  return count === 0 ? null : rounded(amount / count);
}

function flowFigures(joins: JoinSums[], outcomes: OutcomeSums[]): FlowFigures {
  const served = total(outcomes, 'served');
  const quoted = total(outcomes, 'quoted');
  return {
    joined: total(joins, 'joined'),
    served,
    cancelled: total(outcomes, 'cancelled'),
    noShow: total(outcomes, 'noShow'),
    averageWaitMin: ratio(total(outcomes, 'waitMin'), served),
    quotedWaitMin: ratio(total(outcomes, 'quotedMin'), quoted),
    actualWaitMin: ratio(total(outcomes, 'actualMin'), quoted),
  };
}

function textFigures(texts: TextSums[]): TextFigures {
  const sent = total(texts, 'sent');
  const delivered = total(texts, 'delivered');
  const failed = total(texts, 'failed');
  const replied = total(texts, 'replied');
  return {
    sent,
    delivered,
    failed,
    replied,
    deliveredRate: ratio(delivered, sent),
    failedRate: ratio(failed, sent),
    repliedRate: ratio(replied, sent),
  };
}

export function periodFigures(range: DayRange, sums: PeriodSums): PeriodFigures {
  const { outcomes, medianWaitMin } = sums;
  const joins = sums.joins.filter(({ day }) => day !== null);
  const flow = flowFigures(joins, outcomes);
  return {
    from: range.from,
    to: range.to,
    ...flow,
    people: total(joins, 'people'),
    medianWaitMin: medianWaitMin === null ? null : rounded(medianWaitMin),
    guestsPerDay: flow.joined === 0 ? null : ratio(flow.joined, countDays(range)),
    guestsPerHour: ratio(flow.joined, total(joins, 'activeHours')),
    withinQuoteRate: ratio(total(outcomes, 'withinQuote'), total(outcomes, 'quoted')),
    texts: textFigures(sums.texts),
  };
}

/** Finds the one row with a key, as a list that is empty if there is none. */
function finder<Row, Key extends keyof Row>(rows: Row[], key: Key): (value: Row[Key]) => Row[] {
  const byKey = new Map(rows.map((row) => [row[key], [row]]));
  return (value) => byKey.get(value) ?? [];
}

export function breakdowns(range: DayRange, { joins, outcomes }: PeriodSums): Breakdowns {
  const joinsOn = finder(joins, 'day');
  const outcomesOn = finder(outcomes, 'day');
  const joinsIn = finder(joins, 'hourOfWeek');
  const cell = (weekday: number, hour: number): JoinSums[] =>
    joinsIn(weekday * HOURS.length + hour);
  const column = (hour: number): JoinSums[] => WEEKDAYS.flatMap((weekday) => cell(weekday, hour));
  return {
    days: listDays(range).map((day) => ({ day, ...flowFigures(joinsOn(day), outcomesOn(day)) })),
    hours: HOURS.map((hour) => total(column(hour), 'joined')),
    heatmap: WEEKDAYS.map((weekday) => HOURS.map((hour) => total(cell(weekday, hour), 'joined'))),
    sources: joins
      .flatMap(({ source, joined }) => (source === null ? [] : { source, joined }))
      .sort((a, b) => b.joined - a.joined || a.source.localeCompare(b.source)),
  };
}
