import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { DeliveryLog, WebhookView } from '@turnlark/rules/types/webhooks';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';

const LOG_REFRESH_MS = 3_000;

interface WebhookCache {
  storeWebhook: (webhook: WebhookView) => void;
  refreshLog: () => void;
}

export function useWebhook(): UseQueryResult<WebhookView> {
  const { api } = useServices();
  const { id } = useCurrentLocation();
  return useQuery({
    queryKey: ['webhook', id],
    queryFn: () => api.call('getWebhook', { id }),
    // The form starts from this, so an old copy must not be shown first.
    gcTime: 0,
  });
}

export function useDeliveryLog(): UseQueryResult<DeliveryLog> {
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['webhookDeliveries', id],
    queryFn: () => api.call('listWebhookDeliveries', { id }),
    staleTime: 0,
    refetchInterval: isOnline && LOG_REFRESH_MS,
  });
}

export function useWebhookCache(): WebhookCache {
  const queryClient = useQueryClient();
  const { id } = useCurrentLocation();
  return {
    storeWebhook: (webhook) => queryClient.setQueryData(['webhook', id], webhook),
    refreshLog: () => void queryClient.invalidateQueries({ queryKey: ['webhookDeliveries', id] }),
  };
}
