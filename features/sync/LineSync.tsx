import { useEffect, useEffectEvent } from 'react';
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
  const onJoinLimited = useEffectEvent(() => warnOfJoinLimit(canRaiseLimit));
  useEffect(
    () => (memberId ? engine.follow(locationId, () => onJoinLimited()) : undefined),
    [engine, memberId, locationId],
  );
  return null;
}
