import type { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@turnlark/rules/time';
import type { LocationView } from '@turnlark/rules/types/location';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { editsForgotten, type PendingEdit } from '@/store/editsSlice';
import { selectMemberId } from '@/store/selectors';
import { locationsQuery } from './accountQueries';

const TOPIC = 'leftovers';
const KEPT_MS = 30 * DAY_MS;

interface Leftovers {
  /** Drops an account's edits when it is deleted from this device. */
  start(): () => void;
  /** Drops the old edits of everyone but this member. */
  expire(memberId: string | null): void;
}

/** Pending and refused edits hold guests' details, and their maker may never come back. */
export function createLeftovers(
  { api, tabs }: Services,
  store: AppStore,
  queryClient: QueryClient,
): Leftovers {
  function forget(isLeftOver: (edit: PendingEdit) => boolean): void {
    const { edits, refused } = store.getState();
    const ids = [...edits.pending, ...refused.unseen].filter(isLeftOver).map(({ id }) => id);
    if (ids.length === 0) return;
    store.dispatch(editsForgotten(ids));
    tabs.tell(TOPIC, ids);
  }

  /** Notes the account first: another call's 401 may end the sign-in before this one is answered. */
  function watchDeletion(): (status: number) => void {
    const memberId = selectMemberId(store.getState());
    const locations = queryClient.getQueryData<LocationView[]>(
      locationsQuery(api, memberId).queryKey,
    );
    const locationIds = new Set(locations?.map(({ id }) => id));
    return (status) => {
      if (status === 204)
        forget((edit) => edit.memberId === memberId || locationIds.has(edit.entry.locationId));
    };
  }

  return {
    start: () => {
      const stops = [
        api.watch(({ route }) => (route === 'deleteAccount' ? watchDeletion() : (): void => {})),
        tabs.listen<string[]>(TOPIC, (ids) => void store.dispatch(editsForgotten(ids))),
      ];
      return () => stops.forEach((stop) => stop());
    },
    expire: (memberId) => {
      const oldest = Date.now() + store.getState().device.clockOffsetMs - KEPT_MS;
      forget((edit) => edit.memberId !== memberId && Date.parse(edit.madeAt) < oldest);
    },
  };
}
