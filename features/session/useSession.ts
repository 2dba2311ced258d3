import { useQuery } from '@tanstack/react-query';
import type { Profile } from '@turnlark/rules/types/account';
import { useEngine } from '@/features/sync/EngineContext';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectMemberId } from '@/store/selectors';
import type { SessionStatus } from '@/store/sessionSlice';
import { profileQuery } from './accountQueries';
import type { Session } from './createSession';

interface SessionView {
  status: SessionStatus;
  profile: Profile | undefined;
  /** Signs in with a token from the server. Resolves with the profile and locations loaded. */
  begin(token: string): Promise<void>;
  signOut: Session['signOut'];
}

export function useSession(): SessionView {
  const { begin, signOut } = useEngine().session;
  const status = useAppSelector((state) => state.session.status);
  const { data } = useQuery(profileQuery(useServices().api, useAppSelector(selectMemberId)));
  return { status, profile: data, begin, signOut };
}
