import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useAppSelector } from '@/store/hooks';
import { selectOwnEdits } from '@/store/selectors';
import type { CachedLine } from './engine/cachedLine';
import { lastDueTime, showLine, withPendingEdits, type ShownLine } from './engine/shownLine';
import { useEngine } from './EngineContext';

/** The current location's cached line, with pending edits applied and due bookings admitted. */
export function useShownLine(): { line: ShownLine; query: UseQueryResult<CachedLine> } {
  const { lineOf, clock } = useEngine();
  const location = useCurrentLocation();
  const query = useQuery(lineOf(location.id).query);
  const edited = withPendingEdits(query.data?.rows, useAppSelector(selectOwnEdits), location);
  const dueTime = useSyncExternalStore(clock.onTick, () => lastDueTime(edited, clock.lastTick()));
  return { line: showLine(edited, dueTime, location), query };
}
