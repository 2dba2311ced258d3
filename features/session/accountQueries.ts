import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { Profile } from '@turnlark/rules/types/account';
import type { LocationView } from '@turnlark/rules/types/location';
import type { Api } from '@/services/api/types';

export function profileQuery(api: Api, memberId: string | null): UseQueryOptions<Profile> {
  return {
    queryKey: ['account', memberId, 'profile'],
    queryFn: () => api.call('getProfile'),
    enabled: memberId !== null,
  };
}

export function locationsQuery(api: Api, memberId: string | null): UseQueryOptions<LocationView[]> {
  return {
    queryKey: ['account', memberId, 'locations'],
    queryFn: async () => (await api.call('listLocations')).locations,
    enabled: memberId !== null,
  };
}

/** Reads the member's role and locations again, which screens are gated on. */
export function refreshAccount(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ['account'] });
}
