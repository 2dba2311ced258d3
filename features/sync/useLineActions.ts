import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import type { LineActions } from './engine/lineActions';
import { useEngine } from './EngineContext';

export function useLineActions(): LineActions {
  const engine = useEngine();
  const location = useCurrentLocation();
  return engine.actionsAt(location);
}
