import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { minutesToHours } from 'date-fns/minutesToHours';
import { i18n } from '@/i18n';

/** "25 min" or "1h 5m"; days and hours after a day, and always on a long-term list. */
export function wordDuration(total: number, longTerm = false): string {
  const days = Math.floor(total / minutesInDay);
  const hours = minutesToHours(total % minutesInDay);
  const minutes = total % minutesInHour;
  if (longTerm || days > 0) return i18n.t('guest:duration.days', { days, hours });
  if (hours === 0) return i18n.t('guest:duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('guest:duration.wholeHours', { hours });
  return i18n.t('guest:duration.hours', { hours, minutes });
}
