import { useAppSelector } from '@/store/hooks';
import { selectOwnEdits } from '@/store/selectors';

export function usePendingCount(): number {
  return useAppSelector((state) => selectOwnEdits(state).length);
}
