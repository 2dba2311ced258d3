import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Texting } from '@turnlark/rules/types/gateway';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServices } from '@/services/ServicesContext';

export function useTexting(): UseQueryResult<Texting> {
  const { api } = useServices();
  const { id } = useCurrentLocation();
  return useQuery({ queryKey: ['texting', id], queryFn: () => api.call('getTexting', { id }) });
}
