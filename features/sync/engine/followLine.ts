import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import type { LineEvent } from '@turnlark/rules/types/line';
import { refreshAccount } from '@/features/session/accountQueries';
import type { StaffEvent } from '@/services/realtime/types';
import { alertArrived } from '@/store/alertsSlice';
import { selectIsOnline } from '@/store/selectors';
import { checkIdleEdits, forgetErased } from './erasures';
import { distrustCachedGuests, keepGuestsOnlyAt } from './guestCaches';
import { doneQuery, refreshDetails } from './queries';
import type { EngineParts } from './types';

const CHECK_ELSEWHERE_MS = 30_000;

function entryIdsOf({ payload }: LineEvent): string[] {
  return 'entries' in payload
    ? payload.entries.map(({ id }) => id)
    : payload.messages.map(({ entryId }) => entryId);
}

/** Keeps a location's cached line current until the returned function is called. */
export function followLine(
  parts: EngineParts,
  auth: { token: string; locationId: string },
  onJoinLimited?: () => void,
): () => void {
  const { services, store, queryClient, clock, lineOf } = parts;
  const cache = lineOf(auth.locationId);
  const line = new QueryObserver(queryClient, cache.query);
  const history = new InfiniteQueryObserver(queryClient, doneQuery(services.api, auth.locationId));

  /** Its answer, or the lack of one, also tells whether the server is there and still lets us in. */
  function refetchLine(): void {
    void line.refetch({ cancelRefetch: false });
  }

  /** A read that is under way is checked again when it ends, or at the next heartbeat. */
  function catchUp(): void {
    if (!cache.catchUp() && !line.getCurrentResult().isFetching) refetchLine();
    const { data, isFetching } = history.getCurrentResult();
    const historyRevision = data?.pages[0]?.revision ?? -1;
    cache.takeHistory(historyRevision);
    if (historyRevision < (cache.read()?.skippedTo ?? -1) && !isFetching) void history.refetch();
  }

  function onEvent(event: StaffEvent): void {
    if (event.name === 'location.updated') return refreshAccount(queryClient);
    if (event.name === 'join.limited') return onJoinLimited?.();
    if (event.name === 'alert.raised') return void store.dispatch(alertArrived(event.payload));
    if (event.name === 'heartbeat') {
      clock.correct(event.payload.now);
      cache.expect(event.payload.revision);
      if (!selectIsOnline(store.getState())) refetchLine();
    } else {
      cache.takeEvent(event);
      if ('entries' in event.payload) forgetErased(parts, event.payload.entries);
      void refreshDetails(queryClient, entryIdsOf(event));
    }
    catchUp();
  }

  const room = services.realtime.join(auth, {
    onEvent,
    onDrop: refetchLine,
    onConnect: () => {
      refetchLine();
      refreshAccount(queryClient);
    },
  });

  function resume(): void {
    room.reconnect();
    refetchLine();
  }

  function onEventsSkipped(): void {
    // No event would say that a guest of another location was anonymized.
    keepGuestsOnlyAt(queryClient, [auth.locationId]);
    distrustCachedGuests(queryClient);
    void checkIdleEdits(parts);
  }

  const checks = setInterval(() => void checkIdleEdits(parts, auth.locationId), CHECK_ELSEWHERE_MS);
  let skippedTo = -1;
  const stops = [
    room.leave,
    () => clearInterval(checks),
    line.subscribe(({ data, isSuccess, isFetching }) => {
      if (!isSuccess || isFetching) return;
      if (data.skippedTo !== skippedTo) {
        skippedTo = data.skippedTo;
        onEventsSkipped();
      }
      catchUp();
    }),
    history.subscribe(({ isSuccess, isFetching }) => {
      if (isSuccess && !isFetching) catchUp();
    }),
    services.connectivity.onWake(resume),
    services.connectivity.onNetworkChange((hasNetwork) => {
      if (hasNetwork && !selectIsOnline(store.getState())) resume();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
