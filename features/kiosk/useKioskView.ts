import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { KioskView } from '@turnlark/rules/routes/kiosk';
import { useServices } from '@/services/ServicesContext';

/** A kiosk may not open the staff socket, so it asks. */
const REFRESH_MS = 5_000;

export function useKioskView(locationId: string): UseQueryResult<KioskView> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['kiosk', locationId],
    queryFn: () => api.call('getKiosk', { id: locationId }),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}
