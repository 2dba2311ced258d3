import { useEffect, useRef, type ReactElement } from 'react';
import { AlertToast } from '@/features/alerts/AlertToast';
import { useCan } from '@/features/auth/useCan';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useAppSelector } from '@/store/hooks';
import { selectMemberId } from '@/store/selectors';
import { useEngine } from './EngineContext';
import { warnOfJoinLimit } from './warnOfJoinLimit';

/** Keeps the current location's line live, and shows the alerts that arrive. Mount it once. */
export function LineSync(): ReactElement {
  const engine = useEngine();
  const memberId = useAppSelector(selectMemberId);
  const locationId = useCurrentLocation().id;
  const canRaiseLimit = useCan('editSettings');
  // In a ref, so that a change of role does not reconnect the line.
  const canRaise = useRef(canRaiseLimit);
  useEffect(() => {
    canRaise.current = canRaiseLimit;
  }, [canRaiseLimit]);
  useEffect(() => {
    if (!memberId) return undefined;
    return engine.follow(locationId, () => warnOfJoinLimit(canRaise.current));
  }, [engine, memberId, locationId]);
  return <AlertToast />;
}
