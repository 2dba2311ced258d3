import { useEffect, useRef } from 'react';
import { useCan } from '@/features/auth/useCan';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useAppSelector } from '@/store/hooks';
import { selectMemberId } from '@/store/selectors';
import { useEngine } from './EngineContext';
import { warnOfJoinLimit } from './warnOfJoinLimit';

/** Keeps the current location's line live. Mount it once. */
export function LineSync(): null {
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
  return null;
}
