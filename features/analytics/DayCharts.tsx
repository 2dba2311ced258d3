import type { DayFigures } from '@turnlark/rules/types/analytics';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from './ChartCard';
import { grainFor, groupDays, type DayGroup, type Grain } from './groupDays';
import { LazyBars } from './LazyBars';
import type { Point } from './points';
import { wordDay, wordRange } from './wordDates';
import { wordGuests, wordWait } from './wordFigures';

const UNIT_MINUTES = { minutes: 1, hours: minutesInHour, days: minutesInDay };

function unitFor(longestMin: number): keyof typeof UNIT_MINUTES {
  if (longestMin > 3 * minutesInDay) return 'days';
  return longestMin > 3 * minutesInHour ? 'hours' : 'minutes';
}

function namesOf(group: DayGroup, grain: Grain): Pick<Point, 'name' | 'tick'> {
  return {
    name: grain === 'day' ? wordDay(group.from, 'namedDay') : wordRange(group),
    tick: wordDay(group.from, grain === 'week' ? 'day' : grain),
  };
}

function averageWait({ served, totalWaitMin }: DayGroup): number | null {
  return served === 0 ? null : totalWaitMin / served;
}

export function GuestsPerDay({ days }: { days: DayFigures[] }): ReactElement {
  const { t } = useTranslation('analytics');
  const grain = grainFor(days.length);
  const points = groupDays(days, grain).map((group) => ({
    ...namesOf(group, grain),
    value: group.joined || null,
    words: wordGuests(group.joined),
  }));
  return (
    <ChartCard
      title={t(`days.title.${grain}`)}
      caption={t('days.caption')}
      empty={t('noneJoined')}
      points={points}
      drawing={LazyBars}
    />
  );
}

interface WaitProps {
  days: DayFigures[];
  longTerm: boolean;
}

export function WaitPerDay({ days, longTerm }: WaitProps): ReactElement {
  const { t } = useTranslation('analytics');
  const grain = grainFor(days.length);
  const groups = groupDays(days, grain);
  const unit = unitFor(Math.max(...groups.map((group) => averageWait(group) ?? 0)));
  const points = groups.map((group) => {
    const wait = averageWait(group);
    return {
      ...namesOf(group, grain),
      value: wait === null ? null : wait / UNIT_MINUTES[unit],
      words: wait === null ? t('waits.none') : wordWait(wait, longTerm),
    };
  });
  return (
    <ChartCard
      title={t(`waits.title.${grain}`)}
      caption={t(`waits.caption.${unit}`)}
      empty={t('waits.empty')}
      points={points}
      drawing={LazyBars}
    />
  );
}
