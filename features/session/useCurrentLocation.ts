import type { LocationView } from '@turnlark/rules/types/location';
import { useAppSelector } from '@/store/hooks';
import { useLocations } from './useLocations';

/** The chosen location while the member can reach it, else their first, if they have any. */
export function useCurrentLocation(): LocationView | undefined {
  const { data: locations } = useLocations();
  const chosenId = useAppSelector((state) => state.device.chosenLocationId);
  return locations?.find(({ id }) => id === chosenId) ?? locations?.[0];
}
