import { useState } from 'react';
import { useChooseLocation } from '@/features/session/useChooseLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { useServices } from '@/services/ServicesContext';
import type { LocationInput } from './locationFormSchema';

/** Creates one location and switches to it. */
export function useCreateLocation(): (input: LocationInput) => Promise<void> {
  const { api, newId } = useServices();
  const storeLocation = useStoreLocation();
  const chooseLocation = useChooseLocation();
  // Fixed for the screen's life, so saving again after a lost answer makes no twin.
  const [id] = useState(newId);
  return async (input) => {
    const location = await api.call('createLocation', { input: { ...input, id } });
    storeLocation(location);
    chooseLocation(location.id);
  };
}
