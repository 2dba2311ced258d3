import { useMutation } from '@tanstack/react-query';
import type { PersonFound } from '@turnlark/rules/routes/privacy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { announceFailure } from '@/features/sync/announceFailure';
import { useServices } from '@/services/ServicesContext';

interface Person extends PersonFound {
  phone: string;
}

export interface Erasure {
  /** Resolves to whether any visit has the phone. If so, `EraseDialog` asks about it. */
  find(phone: string): Promise<boolean>;
  found: Person | undefined;
  erase(phone: string): void;
  isErasing: boolean;
  close(): void;
}

export function useErasure(onErased?: () => void): Erasure {
  const { t } = useTranslation('privacy');
  const { api } = useServices();
  const { country } = useCurrentLocation();
  const [found, setFound] = useState<Person>();
  const erasing = useMutation({
    mutationFn: (phone: string) => api.call('erasePerson', { input: { phone, country } }),
    gcTime: 0,
    onError: announceFailure,
    onSuccess: ({ erased }) => {
      showToast({ tone: 'success', message: t('erase.done', { count: erased }) });
      onErased?.();
    },
  });

  return {
    find: async (phone) => {
      const visits = await api.call('findPerson', { input: { phone, country } });
      if (visits.entries > 0) setFound({ ...visits, phone });
      return visits.entries > 0;
    },
    found,
    // The reset keeps the phone from staying in the mutation cache.
    erase: (phone) => erasing.mutate(phone, { onSettled: () => erasing.reset() }),
    isErasing: erasing.isPending,
    close: () => setFound(undefined),
  };
}
