import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LocationView } from '@turnlark/rules/types/location';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectMemberId } from '@/store/selectors';
import { locationsQuery } from './accountQueries';

export function useLocations(): UseQueryResult<LocationView[]> {
  return useQuery(locationsQuery(useServices().api, useAppSelector(selectMemberId)));
}
