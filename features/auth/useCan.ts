import { can, type Permission } from '@turnlark/rules/permissions';
import { useSession } from '@/features/session/useSession';

export function useCan(permission: Permission): boolean {
  const { profile } = useSession();
  return profile ? can(profile.member.role, permission) : false;
}
