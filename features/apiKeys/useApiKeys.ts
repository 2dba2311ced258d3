import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ApiKeyList } from '@turnlark/rules/types/apiKeys';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServices } from '@/services/ServicesContext';

const API_KEYS = 'apiKeys';
/** An owner who connects a tool watches for its first call. */
const REFRESH_MS = 10_000;

export function useApiKeys(): UseQueryResult<ApiKeyList> {
  const { api } = useServices();
  const { id } = useCurrentLocation();
  return useQuery({
    queryKey: [API_KEYS, id],
    queryFn: () => api.call('listApiKeys', { id }),
    staleTime: 0,
    refetchInterval: REFRESH_MS,
  });
}

export function useRefreshApiKeys(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [API_KEYS] });
}
