import { minutesInHour } from 'date-fns/constants';
import { wordDuration } from '@/features/guest/wordDuration';
import { i18n } from '@/i18n';

export function wordNumber(value: number): string {
  return i18n.t('analytics:figure.number', { value });
}

export function wordGuests(count: number): string {
  return i18n.t('analytics:figure.guests', { count });
}

/** Whole percents, except where they would pass for none or all. */
export function wordShare(share: number): string {
  const isNearAnEnd = share < 0.01 || (share > 0.99 && share < 1);
  return i18n.t('analytics:figure.share', { share, maximumFractionDigits: isNearAnEnd ? 2 : 0 });
}

export function wordWait(minutes: number, longTerm: boolean): string {
  return wordDuration(Math.round(minutes), longTerm && minutes >= minutesInHour);
}

/** "Up 12% from 368". Two figures that read the same have not changed. */
export function wordChange(
  value: number | null,
  previous: number | null,
  word: (value: number) => string,
): string {
  if (value === null || previous === null) return i18n.t('analytics:change.unknown');
  const before = word(previous);
  if (word(value) === before) return i18n.t('analytics:change.same');
  if (before === word(0)) return i18n.t('analytics:change.fromZero', { before });
  const share = wordShare(Math.abs(value - previous) / previous);
  return i18n.t(`analytics:change.${value > previous ? 'up' : 'down'}`, { share, before });
}
