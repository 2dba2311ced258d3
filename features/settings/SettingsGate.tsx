import type { ReactElement } from 'react';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';

/** Keeps hosts out, and starts afresh if the location changes, so no draft lands on another. */
export function SettingsGate({ children }: { children: ReactElement }): ReactElement {
  const { id } = useCurrentLocation();
  return (
    <RequirePermission key={id} to="editSettings">
      {children}
    </RequirePermission>
  );
}
