import type { Analytics, FlowFigures, PeriodFigures } from '../types/analytics';
import { toTenths } from './cells';
import { SOURCE_WORDS } from './guestColumns';
import type { Column, Sheet } from './types';

type Readings<Figures> = Record<string, (figures: Figures) => number | null>;

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

function percent(rate: number | null): number | null {
  return rate === null ? null : rate * 100;
}

const DAILY: Readings<FlowFigures> = {
  Joined: ({ joined }) => joined,
  Served: ({ served }) => served,
  Cancelled: ({ cancelled }) => cancelled,
  'No-shows': ({ noShow }) => noShow,
  'Average wait (min)': ({ averageWaitMin }) => averageWaitMin,
  'Average quote (min)': ({ quotedWaitMin }) => quotedWaitMin,
  'Average wait when quoted (min)': ({ actualWaitMin }) => actualWaitMin,
};

const OVERALL: Readings<PeriodFigures> = {
  ...DAILY,
  'Served within their quote (%)': ({ withinQuoteRate }) => percent(withinQuoteRate),
  'Median wait (min)': ({ medianWaitMin }) => medianWaitMin,
  'People in all parties': ({ people }) => people,
  'Guests per day': ({ guestsPerDay }) => guestsPerDay,
  'Guests per hour': ({ guestsPerHour }) => guestsPerHour,
  'Texts sent': ({ texts }) => texts.sent,
  'Texts delivered (%)': ({ texts }) => percent(texts.deliveredRate),
  'Texts failed (%)': ({ texts }) => percent(texts.failedRate),
  'Texts replied to (%)': ({ texts }) => percent(texts.repliedRate),
};

function numbers(headings: string[]): Column[] {
  return headings.map((heading) => ({ heading, kind: 'number' }));
}

export function reportSheets(analytics: Analytics): Sheet[] {
  const { previous, days, hours, heatmap, sources } = analytics;
  const periods = [analytics, previous];
  return [
    {
      name: 'Summary',
      columns: [
        { heading: 'Figure', kind: 'text', width: 32 },
        ...numbers(periods.map(({ from, to }) => `${from} to ${to}`)),
      ],
      rows: Object.entries(OVERALL).map(([label, read]) => [
        label,
        ...periods.map((period) => toTenths(read(period))),
      ]),
    },
    {
      name: 'By day',
      columns: [{ heading: 'Day', kind: 'date' }, ...numbers(Object.keys(DAILY))],
      rows: days.map((figures) => [
        figures.day,
        ...Object.values(DAILY).map((read) => toTenths(read(figures))),
      ]),
    },
    {
      name: 'By hour',
      columns: [{ heading: 'Hour', kind: 'text' }, ...numbers(['Joined', ...WEEKDAYS])],
      rows: hours.map((joined, hour) => [
        `${String(hour).padStart(2, '0')}:00`,
        joined,
        ...heatmap.map((weekday) => weekday[hour] ?? 0),
      ]),
    },
    {
      name: 'How guests joined',
      columns: [{ heading: 'Source', kind: 'text', width: 16 }, ...numbers(['Joined'])],
      rows: sources.map(({ source, joined }) => [SOURCE_WORDS[source], joined]),
    },
  ];
}
