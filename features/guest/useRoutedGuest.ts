import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useChooseLocation } from '@/features/session/useChooseLocation';
import { useEntry, type ShownEntry } from '@/features/sync/useEntry';

/** The guest in the page's address. A link to another location's guest switches to that location. */
export function useRoutedGuest(): ShownEntry {
  const guest = useEntry(useLocalSearchParams<{ id: string }>().id);
  const chooseLocation = useChooseLocation();
  const locationId = guest.entry?.locationId;
  useEffect(() => {
    if (locationId) chooseLocation(locationId);
  }, [chooseLocation, locationId]);
  return guest;
}
