import { reusableAnswers } from '@turnlark/rules/fields';
import { compareText } from '@turnlark/rules/line/order';
import type { shiftRoutes } from '@turnlark/rules/routes/shift';
import type { Entry } from '@turnlark/rules/types/entry';
import type { PastDraw, Prefill } from '@turnlark/rules/types/shift';
import { wallClock } from '../analytics';
import { editPlace } from '../places';
import type { Place } from '../Store';
import { writeAsStaff, writeEntry, writeMany } from './staffWrites';
import type { Handlers } from './types';

const DRAWS_LISTED = 20;

type DrawDetail = Pick<PastDraw, 'seed' | 'count' | 'maxPartySize'> &
  Record<'pool' | 'winners', string[]>;

function readDraws(place: Place): PastDraw[] {
  const latest = place.audits.filter(({ action }) => action === 'draw').slice(-DRAWS_LISTED);
  return latest.reverse().map(({ id, at, actor, detail }) => {
    const { seed, count, maxPartySize, pool, winners: winnerIds } = detail as DrawDetail;
    const winners = winnerIds.map((winnerId) => {
      const { name, ticket, partySize, status } = place.entry(winnerId);
      return { id: winnerId, name, ticket, partySize, status };
    });
    return { id, at, actor, seed, count, maxPartySize, poolSize: pool.length, winners };
  });
}

/** A phone's entries, in the order in which they were added. */
function visitsOf(places: Place[], phone: string | undefined): Entry[] {
  return places
    .flatMap((place) =>
      place
        .where((entry) => entry.phone === phone)
        .map((entry) => ({
          entry,
          addedAt: place.audits.find(({ entryId }) => entryId === entry.id)?.at ?? null,
        })),
    )
    .sort((a, b) => compareText(a.addedAt, b.addedAt))
    .map(({ entry }) => entry);
}

function prefillFrom(visits: Entry[], { location }: Place): Prefill | null {
  const latest = visits.at(-1);
  if (!latest) return null;
  const { name, partySize, channel } = latest;
  const served = visits.flatMap(({ servedAt }) => servedAt ?? []).sort();
  const latestHere = visits.findLast(({ locationId }) => locationId === location.id);
  const fields = reusableAnswers(location, latestHere?.fields ?? {});
  return {
    name,
    partySize,
    channel,
    fields,
    visitCount: served.length,
    lastVisitAt: served.at(-1) ?? null,
  };
}

export const shiftHandlers: Handlers<typeof shiftRoutes> = {
  moveEntry: (store, request) =>
    writeEntry(store, request, { type: 'move', entryId: request.id, input: request.input }),
  actInBulk: (store, request) => writeMany(store, request, { type: 'bulk', input: request.input }),
  endDay: (store, request) => writeMany(store, request, { type: 'endDay' }),
  draw: (store, request) => {
    const { place, input } = request;
    const { entryIds, poolSize = 0 } = writeAsStaff(store, request, { type: 'draw', input });
    return { entries: entryIds.map((id) => place.entry(id)).map(place.presenter()), poolSize };
  },
  listDraws: (_store, { place }) => ({ draws: readDraws(place) }),
  getPrefill: (store, { member, place, input }) =>
    prefillFrom(visitsOf(store.reachableBy(member), input.phone), place),
  listAppointments: (_store, { place, input: { day } }) => {
    const clock = wallClock({ from: day, to: day }, place.location.tz);
    const entries = place
      .where(({ appointmentAt }) => clock(appointmentAt) !== null)
      .sort((a, b) => compareText(a.appointmentAt, b.appointmentAt) || compareText(a.id, b.id));
    return { revision: place.revision, entries };
  },
  setCheckInState: (store, { place, input }) => editPlace(store, place, input),
};
