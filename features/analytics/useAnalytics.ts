import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@turnlark/rules/time';
import type { Analytics, DayRange } from '@turnlark/rules/types/analytics';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';

/** Of one location, or with no `id` of all. Kept fresh only while the tab is in view. */
export function useAnalytics(id: string | null, input: DayRange): UseQueryResult<Analytics> {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['analytics', id, input],
    queryFn: () =>
      id === null
        ? api.call('getAllAnalytics', { input })
        : api.call('getAnalytics', { id, input }),
    enabled: isOnline && isFocused,
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
}
