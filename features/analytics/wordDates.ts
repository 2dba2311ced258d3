import { HOUR_MS, plusDays } from '@turnlark/rules/time';
import type { DayRange } from '@turnlark/rules/types/analytics';
import { i18n } from '@/i18n';

function formatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  // Days and hours arrive as the location's calendar shows them, so no zone may shift them.
  return new Intl.DateTimeFormat(i18n.language, { ...options, timeZone: 'UTC' });
}

const STYLES = {
  hour: { hour: 'numeric' },
  day: { month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  namedDay: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { year: 'numeric', month: 'short' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

const formatters: Partial<Record<string, Intl.DateTimeFormat>> = {};

function word(epochMs: number, style: Style): string {
  const key = `${i18n.language} ${style}`;
  formatters[key] ??= formatter(STYLES[style]);
  return formatters[key].format(epochMs);
}

export function wordDay(day: string, style: Exclude<Style, 'hour'>): string {
  return word(Date.parse(day), style);
}

export function wordHour(hour: number): string {
  return word(hour * HOUR_MS, 'hour');
}

export function wordHourSpan(hour: number): string {
  return i18n.t('analytics:range.span', { from: wordHour(hour), to: wordHour(hour + 1) });
}

/** "Jan 1 – Jan 7", with the years unless it lies within the year of `today`. */
export function wordRange({ from, to }: DayRange, today?: string): string {
  const isThisYear = today && [from, to].every((day) => day.startsWith(today.slice(0, 4)));
  const style = isThisYear ? 'day' : 'date';
  if (from === to) return wordDay(from, style);
  return i18n.t('analytics:range.span', { from: wordDay(from, style), to: wordDay(to, style) });
}

/** From Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const A_MONDAY = '2024-01-01';

export function wordWeekday(weekday: number): string {
  return wordDay(plusDays(A_MONDAY, weekday), 'weekday');
}
