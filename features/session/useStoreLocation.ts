import { useQueryClient } from '@tanstack/react-query';
import type { LocationView } from '@turnlark/rules/types/location';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectMemberId } from '@/store/selectors';
import { locationsQuery, refreshAccount } from './accountQueries';

/** Puts a location that was just saved in the cache, so that the next screen has it. */
export function useStoreLocation(): (saved: LocationView) => void {
  const queryClient = useQueryClient();
  const { queryKey } = locationsQuery(useServices().api, useAppSelector(selectMemberId));
  return (saved) => {
    queryClient.setQueryData<LocationView[]>(queryKey, (locations = []) =>
      locations.some(({ id }) => id === saved.id)
        ? locations.map((location) => (location.id === saved.id ? saved : location))
        : [...locations, saved],
    );
    // Replaces any read that began before the save.
    refreshAccount(queryClient);
  };
}
