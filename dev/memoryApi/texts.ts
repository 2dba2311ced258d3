import type { DeliveryReport } from '@turnlark/rules/line/commands';
import { isPointless } from '@turnlark/rules/texts/pointless';
import { readOptOut } from '@turnlark/rules/texts/replies';
import { routeReply } from '@turnlark/rules/texts/routing';
import { senderSpellings } from '@turnlark/rules/texts/senders';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Place, Store } from './Store';

/** Stands in for a gateway whose every text arrives. */
export function deliverTexts(store: Store, place: Place, now = store.now()): void {
  const reports = [...place.messages.values()]
    .filter(({ status }) => status === 'queued')
    .map(({ id, kind, entryId }): DeliveryReport => ({
      messageId: id,
      status: isPointless(kind, place.entry(entryId)) ? 'skipped' : 'delivered',
    }));
  if (reports.length > 0) store.write(place, { type: 'report', reports }, 'system', now);
}

/** What `POST /inbound` is to the real server. */
export function takeReply(store: Store, from: string, body: string): void {
  const phones = senderSpellings(from);
  const isTheirs = ({ phone }: Entry): boolean => phone !== null && phones.includes(phone);
  const places = [...store.places.values()];
  const candidates = places.flatMap((place) =>
    place.where(isTheirs).map((entry) => ({
      ...entry,
      createdAt: place.audits.find(({ entryId }) => entryId === entry.id)?.at ?? '',
      lastTextedAt:
        place.thread(entry.id).findLast(({ direction }) => direction === 'out')?.createdAt ?? null,
    })),
  );
  const route = routeReply(candidates, body);
  if (route) {
    const { entry, ambiguous, links } = route;
    store.write(
      store.place(entry.locationId),
      { type: 'reply', entryId: entry.id, body, ambiguous },
      'guest',
    );
    for (const { id, locationId } of links)
      store.write(store.place(locationId), { type: 'textLink', entryId: id });
  }

  const optedOut = readOptOut(body);
  if (optedOut === null) return;
  for (const phone of phones) store.optedOut[optedOut ? 'add' : 'delete'](phone);
  for (const place of places) {
    const entryIds = place.where(isTheirs).map(({ id }) => id);
    store.write(place, { type: 'syncOptOut', phones, entryIds });
  }
}
