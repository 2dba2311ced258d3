import type { Entry } from '@turnlark/rules/types/entry';
import type { Location } from '@turnlark/rules/types/location';
import { locationsQuery } from '@/features/session/accountQueries';
import { editSettled } from '@/store/editsSlice';
import { guestsErased } from '@/store/guestsErased';
import { refusalsDismissed } from '@/store/refusedSlice';
import { selectIsOnline, selectMemberId } from '@/store/selectors';
import { blankCachedGuests, keepGuestsOnlyAt } from './guestCaches';
import type { EngineParts } from './types';

/** Takes those of the entries that are anonymized out of all that this device holds. */
export function forgetErased({ store, queryClient, notices }: EngineParts, entries: Entry[]): void {
  const erased = new Map(
    entries.filter((entry) => entry.anonymized).map((entry) => [entry.id, entry]),
  );
  if (erased.size === 0) return;
  blankCachedGuests(queryClient, erased);
  store.dispatch(guestsErased([...erased.keys()]));

  const state = store.getState();
  const refused = state.refused.unseen.filter(({ entry }) => erased.has(entry.id));
  if (refused.length > 0) store.dispatch(refusalsDismissed(refused.map(({ id }) => id)));
  for (const edit of state.edits.pending) {
    const entry = erased.get(edit.entry.id);
    if (!entry) continue;
    store.dispatch(editSettled(edit.id));
    if (edit.memberId === selectMemberId(state)) notices.editRefused(entry, { code: 'anonymized' });
  }
}

function reachableIds({ services, store, queryClient }: EngineParts): string[] | undefined {
  const { queryKey } = locationsQuery(services.api, selectMemberId(store.getState()));
  return queryClient.getQueryData<Location[]>(queryKey)?.map(({ id }) => id);
}

/**
 * Asks after the guests in edits that are not being sent, and so get no answer: refused ones, and
 * another member's.
 */
export async function checkIdleEdits(parts: EngineParts, exceptAt?: string): Promise<void> {
  const { services, store } = parts;
  const { edits, refused, session } = store.getState();
  const locationIds = reachableIds(parts)?.filter((id) => id !== exceptAt) ?? [];
  const others = edits.pending.filter(({ memberId }) => memberId !== session.memberId);
  const idle = [...refused.unseen, ...others];
  const ids = new Set(
    idle.filter(({ entry }) => locationIds.includes(entry.locationId)).map(({ entry }) => entry.id),
  );
  // The server never had these.
  for (const { command, entry } of idle) if (command.type === 'add') ids.delete(entry.id);
  for (const { problem, entry } of refused.unseen)
    if (problem.code === 'entryNotFound') ids.delete(entry.id);

  for (const id of ids) {
    const state = store.getState();
    if (!selectIsOnline(state) || selectMemberId(state) !== session.memberId) return;
    const entry = await services.api.call('getEntry', { id }).catch(() => undefined);
    if (entry) forgetErased(parts, [entry]);
  }
}

/** Nothing more is heard of a location that the member has lost, so its guests go with it. */
export function forgetLostLocations(parts: EngineParts): () => void {
  return parts.queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isAccountRead = type === 'updated' && (query.queryKey as unknown[])[0] === 'account';
    const locationIds = isAccountRead && reachableIds(parts);
    if (locationIds) keepGuestsOnlyAt(parts.queryClient, locationIds);
  });
}
