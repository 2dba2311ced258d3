import { activateKeepAwakeAsync, useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';

const TAG = 'kiosk';

/** A browser may refuse, and lets go whenever its tab is hidden. */
export function useStayAwake(): void {
  const { connectivity } = useServices();
  useKeepAwake(TAG, { suppressDeactivateWarnings: true });
  useEffect(
    () => connectivity.onWake(() => void activateKeepAwakeAsync(TAG).catch(() => undefined)),
    [connectivity],
  );
}
