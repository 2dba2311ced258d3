import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { TeamMember } from '@turnlark/rules/types/team';
import { useServices } from '@/services/ServicesContext';

const TEAM_KEY = ['team'];
/** An owner often watches the list while the person beside them accepts. */
const REFRESH_MS = 10_000;

export function useTeam(): UseQueryResult<TeamMember[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: TEAM_KEY,
    queryFn: async () => (await api.call('listTeam')).members,
    staleTime: 0,
    refetchInterval: REFRESH_MS,
  });
}

export function useRefreshTeam(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: TEAM_KEY });
}
