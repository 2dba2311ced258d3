import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { LocationView } from '@turnlark/rules/types/location';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { refreshAccount } from '@/features/session/accountQueries';
import { announceFailure } from '@/features/sync/announceFailure';
import { useServices } from '@/services/ServicesContext';
import { SUMMARIES_KEY } from './useSummaries';

/** Takes a location's id, and says in a toast how it went. */
export function useArchiving(
  step: 'archive' | 'unarchive',
): UseMutationResult<LocationView, Error, string> {
  const { t } = useTranslation('locations');
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation<LocationView, Error, string>({
    mutationFn: (id) => api.call(`${step}Location`, { id }),
    onSuccess: ({ name }) => showToast({ tone: 'success', message: t(`${step}.done`, { name }) }),
    onError: announceFailure,
    onSettled: () => {
      refreshAccount(queryClient);
      return queryClient.invalidateQueries({ queryKey: [SUMMARIES_KEY] });
    },
  });
}
