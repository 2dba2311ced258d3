import { isLive } from '@turnlark/rules/line/order';
import { endedBy, retentionCutoff } from '@turnlark/rules/line/retention';
import { Refusal } from '@turnlark/rules/refusal';
import type { privacyRoutes } from '@turnlark/rules/routes/privacy';
import type { Handlers } from './types';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  countPurgeable: (store, { place, input }) => {
    const cutoff = retentionCutoff(input.days, store.now());
    return { count: place.where((entry) => !entry.anonymized && endedBy(entry, cutoff)).length };
  },
  purge: (store, { place, member }) => {
    if (!place.location.retentionDays) throw new Refusal('conflict', 'noRetention');
    const { done = 0 } = store.write(place, { type: 'purge' }, member.email);
    // The step that finds nothing left is the one that tells devices.
    store.write(place, { type: 'purge' }, member.email);
    return { count: done };
  },
  findPerson: (store, { member, input }) => {
    const visits = store
      .placesOf(member.accountId)
      .flatMap((place) => place.where(({ phone }) => phone === input.phone));
    return { entries: visits.length, live: visits.filter(isLive).length };
  },
  erasePerson: (store, { member, input: { phone } }) => {
    let erased = 0;
    for (const place of store.placesOf(member.accountId))
      erased += store.write(place, { type: 'erasePhone', phone }, member.email).done ?? 0;
    return { erased };
  },
};
