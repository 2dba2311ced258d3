import type { Permission } from '@turnlark/rules/permissions';
import type { ReactElement } from 'react';
import LockLine from 'react-native-remix-icon/src/icons/LockLine';
import { useCan } from '@/features/auth/useCan';
import { DeadEnd } from './DeadEnd';

interface Props {
  to: Permission;
  children: ReactElement;
}

/** Says why a screen is closed, to someone who reaches it by its address. */
export function RequirePermission({ to, children }: Props): ReactElement {
  return useCan(to) ? children : <DeadEnd reason="forbidden" icon={LockLine} />;
}
