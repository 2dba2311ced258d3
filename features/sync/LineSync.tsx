import { useEffect } from 'react';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useAppSelector } from '@/store/hooks';
import { selectMemberId } from '@/store/selectors';
import { useEngine } from './EngineContext';

/** Keeps the current location's line live. Mount it once. */
export function LineSync(): null {
  const engine = useEngine();
  const memberId = useAppSelector(selectMemberId);
  const locationId = useCurrentLocation().id;
  useEffect(
    () => (memberId ? engine.follow(locationId) : undefined),
    [engine, memberId, locationId],
  );
  return null;
}
