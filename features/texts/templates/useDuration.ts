import { useTranslation } from 'react-i18next';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;

/** Words minutes in the largest unit that holds them exactly. */
export function useDuration(): (minutes: number) => string {
  const { t } = useTranslation('texts', { keyPrefix: 'duration' });
  return (minutes) => {
    if (minutes % DAY_MIN === 0) return t('days', { count: minutes / DAY_MIN });
    if (minutes % HOUR_MIN === 0) return t('hours', { count: minutes / HOUR_MIN });
    return t('minutes', { count: minutes });
  };
}
