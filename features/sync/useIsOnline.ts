import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/selectors';

/** False while the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
