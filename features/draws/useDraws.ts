import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { DrawRequest } from '@turnlark/rules/schemas/shift';
import type { PastDraw } from '@turnlark/rules/types/shift';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';

/** One just made has no time or author to show. */
export type ShownDraw = Pick<PastDraw, 'count' | 'poolSize' | 'winners'> & Partial<PastDraw>;

export function usePastDraws(): UseQueryResult<PastDraw[]> {
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['draws', id],
    queryFn: async () => (await api.call('listDraws', { id })).draws,
    enabled: isOnline,
    staleTime: 0,
  });
}

export function useDraw(): (terms: Omit<DrawRequest, 'seed'>) => Promise<ShownDraw> {
  const { api, newId } = useServices();
  const { id } = useCurrentLocation();
  const queryClient = useQueryClient();
  return async (terms) => {
    // An id is 122 random bits from expo-crypto.
    const input = { ...terms, seed: newId() };
    const { entries, poolSize } = await api
      .call('draw', { id, input })
      // A draw whose answer was lost may still have been made.
      .finally(() => void queryClient.invalidateQueries({ queryKey: ['draws', id] }));
    return { count: terms.count, poolSize, winners: entries };
  };
}
