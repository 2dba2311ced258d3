import { requireMayEdit, requireReachable } from '@turnlark/rules/access';
import { archiving, copiedSettings, unarchiving } from '@turnlark/rules/locations';
import { can } from '@turnlark/rules/permissions';
import type { displayRoutes } from '@turnlark/rules/routes/display';
import type { locationRoutes } from '@turnlark/rules/routes/locations';
import type { setupRoutes } from '@turnlark/rules/routes/setup';
import type { LocationSummary } from '@turnlark/rules/types/location';
import { addPlace, editPlace, presentLocation } from '../places';
import type { Place } from '../Store';
import type { Handlers } from './types';

function summarize({ location, tally }: Place): LocationSummary {
  const { id, name, checkInState, retentionDays, archivedAt } = location;
  const counts = { waiting: tally.ranked, live: tally.live };
  return { id, name, checkInState, retentionDays, archived: archivedAt !== null, ...counts };
}

export const locationHandlers: Handlers<
  typeof locationRoutes & typeof setupRoutes & typeof displayRoutes
> = {
  listLocations: (store, { member }) => ({
    locations: store.reachableBy(member).map((place) => presentLocation(store, place)),
  }),
  summarizeLocations: (store, { member }) => ({
    locations: store.reachableBy(member, can(member.role, 'archiveLocations')).map(summarize),
  }),
  createLocation: (store, { member, input, once }) => {
    const place = once(() => addPlace(store, member.accountId, input));
    return presentLocation(store, place);
  },
  updateLocation: (store, { member, place, input }) => {
    requireMayEdit(member.role, input);
    return editPlace(store, place, input);
  },
  archiveLocation: (store, { place }) => {
    if (!place.location.archivedAt)
      Object.assign(place.location, archiving(place.tally.live, store.now()));
    return presentLocation(store, place);
  },
  unarchiveLocation: (store, { place }) => {
    if (place.location.archivedAt) Object.assign(place.location, unarchiving());
    return presentLocation(store, place);
  },
  copySettings: (store, { member, place, input }) => {
    const source = requireReachable(member, store.places.get(input.fromLocationId)?.location);
    return editPlace(store, place, copiedSettings(source, place.location));
  },
  replaceDisplayLink: (store, { place, once }) => {
    once(() => (place.displayToken = store.newSecret()));
    return presentLocation(store, place);
  },
  getWaiver: (_store, { place, id }) => {
    const record = place.signatures.get(id);
    const signedAt = place.entry(id).waiverSignedAt;
    if (!record || !signedAt) return null;
    return {
      waiverText: record.waiverText,
      signature: { ...record.signature, waiverVersion: undefined },
      signedAt,
    };
  },
};
