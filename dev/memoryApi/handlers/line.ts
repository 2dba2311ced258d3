import { arrangeLine, compareText, endedAt } from '@turnlark/rules/line/order';
import { searchFor } from '@turnlark/rules/line/search';
import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import type { lineRoutes } from '@turnlark/rules/routes/line';
import type { RouteInput } from '@turnlark/rules/routes/table';
import type { textRoutes } from '@turnlark/rules/routes/texts';
import { isIsoTime } from '@turnlark/rules/time';
import type { Entry } from '@turnlark/rules/types/entry';
import type { LineView } from '@turnlark/rules/types/line';
import type { Place, Store } from '../Store';
import { writeEntry, writeMany } from './staffWrites';
import type { Handlers } from './types';

const HISTORY_PAGE = 50;

function cursorOf(entry: Entry): string {
  return `${endedAt(entry)}_${entry.id}`;
}

function readLine(
  store: Store,
  place: Place,
  { view, cursor, search = '' }: RouteInput<'listEntries'>,
): LineView {
  const { ranked, serving, upcoming, done } = arrangeLine(place.entries.values());
  const present = place.presenter();
  const line = { revision: place.revision, now: store.now(), pace: place.tally.pace };
  if (view === 'line') {
    const unranked = { serving: serving.map(present), upcoming: upcoming.map(present) };
    return { ...line, entries: ranked.map(present), ...unranked, nextCursor: null };
  }

  if (cursor && !isIsoTime(cursor.split('_')[0] ?? ''))
    throw fieldRefusal('cursor', 'cursorInvalid');
  const matches = done
    .filter((entry) => !cursor || cursorOf(entry) < cursor)
    .filter(searchFor(search));
  const entries = matches.slice(0, HISTORY_PAGE).map(present);
  const last = matches.length > HISTORY_PAGE && entries.at(-1);
  return { ...line, entries, serving: [], upcoming: [], nextCursor: last ? cursorOf(last) : null };
}

export const lineHandlers: Handlers<typeof lineRoutes & typeof textRoutes> = {
  listEntries: (store, { place, input }) => readLine(store, place, input),
  getEntry: (_store, { place, id }) => ({
    ...place.answer(id),
    messages: place.thread(id),
    history: place.audits
      .filter(({ entryId }) => entryId === id)
      .sort((a, b) => compareText(a.at, b.at)),
  }),
  addEntry: (store, request) => {
    const { place, input } = request;
    // Each line is loaded alone, so the rules cannot see that another has the id.
    for (const other of store.places.values())
      if (other !== place && other.entries.has(input.id ?? ''))
        throw new Refusal('conflict', 'idTaken');
    return writeEntry(store, request, {
      type: 'add',
      input,
      source: 'apiKey' in request ? 'api' : 'staff',
    });
  },
  editEntry: (store, request) =>
    writeEntry(store, request, { type: 'edit', entryId: request.id, input: request.input }),
  actOnEntry: (store, request) =>
    writeEntry(store, request, { type: 'act', entryId: request.id, input: request.input }),

  sendMessage: (store, request) =>
    writeEntry(store, request, { type: 'message', entryId: request.id, ...request.input }),
  messageGuests: (store, request) =>
    writeMany(store, request, { type: 'messageGuests', input: request.input }),
  retryMessage: (store, request) =>
    writeEntry(store, request, { type: 'retryText', messageId: request.id }),
  retryLastMessage: (store, request) => {
    const latest = request.place
      .thread(request.id)
      .findLast(({ direction }) => direction === 'out');
    if (!latest) throw new Refusal('conflict', 'nothingToRetry', { entryId: request.id });
    return writeEntry(store, request, { type: 'retryText', messageId: latest.id });
  },
};
