import type { LocationView } from '@turnlark/rules/types/location';
import { useState } from 'react';
import { useAppSelector } from '@/store/hooks';
import { useLocations } from './useLocations';

/** The chosen location while the member can reach it, else their first. */
export function useCurrentLocation(): LocationView {
  const { data: locations } = useLocations();
  const chosenId = useAppSelector((state) => state.device.chosenLocationId);
  const current = locations?.find(({ id }) => id === chosenId) ?? locations?.[0];
  // A screen can render once more while it closes because the last location was taken away.
  const [first] = useState(current);
  const location = current ?? first;
  if (!location) throw new Error('This screen must be shown only to members with a location.');
  return location;
}
