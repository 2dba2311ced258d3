import { plusDays } from '@turnlark/rules/time';
import { useTranslation } from 'react-i18next';
import { EVERY_DAY } from './schedule';

const A_SUNDAY = '2023-01-01';

interface Weekday {
  day: number;
  short: string;
  long: string;
}

/** The days' names, from Monday, which keeps the weekend together. */
export function useWeek(): Weekday[] {
  const { i18n } = useTranslation();
  const short = new Intl.DateTimeFormat(i18n.language, { weekday: 'short', timeZone: 'UTC' });
  const long = new Intl.DateTimeFormat(i18n.language, { weekday: 'long', timeZone: 'UTC' });
  return EVERY_DAY.map((offset) => {
    const day = (offset + 1) % EVERY_DAY.length;
    const date = new Date(plusDays(A_SUNDAY, day));
    return { day, short: short.format(date), long: long.format(date) };
  });
}
