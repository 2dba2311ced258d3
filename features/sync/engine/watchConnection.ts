import { refreshAccount } from '@/features/session/accountQueries';
import { isUnreachable } from '@/services/api/ApiError';
import { selectIsOnline } from '@/store/selectors';
import { connectionChanged } from '@/store/sessionSlice';
import type { EngineParts } from './types';

/**
 * The app is offline from a lost network or an unanswered call until the server answers again.
 * An answer outranks the device, which reports no network even when the server runs on it.
 */
export function watchConnection({ services, store, queryClient }: EngineParts): () => void {
  let networkLosses = 0;
  const stops = [
    services.connectivity.onNetworkChange((hasNetwork) => {
      if (!hasNetwork) {
        networkLosses += 1;
        store.dispatch(connectionChanged(false));
      } else if (!selectIsOnline(store.getState())) {
        refreshAccount(queryClient);
      }
    }),
    services.api.watch(() => {
      const lossesBefore = networkLosses;
      return (status) => {
        if (lossesBefore === networkLosses)
          store.dispatch(connectionChanged(!isUnreachable(status)));
      };
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
