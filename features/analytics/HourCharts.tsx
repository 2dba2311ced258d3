import type { Breakdowns } from '@turnlark/rules/types/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from './ChartCard';
import { Heatmap } from './Heatmap';
import { LazyBars } from './LazyBars';
import type { Point } from './points';
import { shownHours } from './shownHours';
import { wordHour, wordHourSpan, wordWeekday } from './wordDates';
import { wordGuests } from './wordFigures';

function pointAt(hour: number, counts: number[], name: string): Point {
  const count = counts[hour] ?? 0;
  return { name, tick: wordHour(hour), value: count || null, words: wordGuests(count) };
}

export function GuestsPerHour({ hours }: Pick<Breakdowns, 'hours'>): ReactElement {
  const { t } = useTranslation('analytics');
  return (
    <ChartCard
      title={t('hours.title')}
      caption={t('hours.caption')}
      empty={t('noneJoined')}
      points={shownHours(hours).map((hour) => pointAt(hour, hours, wordHourSpan(hour)))}
      drawing={LazyBars}
    />
  );
}

export function PeakHours({ hours, heatmap }: Pick<Breakdowns, 'hours' | 'heatmap'>): ReactElement {
  const { t } = useTranslation('analytics');
  const shown = shownHours(hours);
  const points = heatmap.flatMap((counts, weekday) =>
    shown.map((hour) => {
      const name = t('peak.cell', { weekday: wordWeekday(weekday), hours: wordHourSpan(hour) });
      return pointAt(hour, counts, name);
    }),
  );
  return (
    <ChartCard
      title={t('peak.title')}
      caption={t('peak.caption')}
      empty={t('noneJoined')}
      points={points}
      columns={shown.length}
      drawing={Heatmap}
    />
  );
}
