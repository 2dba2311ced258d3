import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LocationSummary } from '@turnlark/rules/types/location';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectMemberId } from '@/store/selectors';

export const SUMMARIES_KEY = 'locationSummaries';

/** A device's socket follows one location, so it asks about the others. */
const REFRESH_MS = 3_000;

/** Forgotten once no screen shows them: an old count would pass for a current one. */
export function useSummaries(): UseQueryResult<LocationSummary[]> {
  const { api } = useServices();
  const memberId = useAppSelector(selectMemberId);
  return useQuery({
    queryKey: [SUMMARIES_KEY, memberId],
    queryFn: async () => (await api.call('summarizeLocations')).locations,
    enabled: memberId !== null,
    refetchInterval: REFRESH_MS,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Undefined while the server has not answered, or has stopped answering. */
export function useSummaryOf(): (id: string) => LocationSummary | undefined {
  const { data, isError } = useSummaries();
  return (id) => (isError ? undefined : data?.find((summary) => summary.id === id));
}
