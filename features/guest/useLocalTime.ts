import { formatInZone, localDay } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import { useTranslation } from 'react-i18next';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useToday } from './useToday';

/** Words a time as the location's clock shows it, with its day unless that is today. */
export function useLocalTime(): (instant: Instant) => string {
  const { language } = useTranslation().i18n;
  const { tz } = useCurrentLocation();
  const today = useToday();
  return (instant) =>
    formatInZone(instant, tz, localDay(instant, tz) === today ? 'time' : 'dayAndTime', language);
}
