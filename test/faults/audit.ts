import { isDeepStrictEqual } from 'node:util';
import type { Entry } from '@turnlark/rules/types/entry';
import type { ApiRequest } from '@/services/api/types';
import type { Load } from './load';
import type { Stage } from './stage';

const SAMPLE_EVERY_MS = 200;

function tally(keys: string[]) {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** How many of `these` are left once each of `those` has cancelled one like it. */
function surplus(these: string[], those: string[]) {
  const matched = tally(those);
  return [...tally(these)].reduce(
    (sum, [key, count]) => sum + Math.max(0, count - (matched.get(key) ?? 0)),
    0,
  );
}

/** Names each change as a guest's history does, and once however often it was sent. */
function changesIn(requests: ApiRequest[]) {
  const writes = requests.filter(({ idempotencyKey }) => idempotencyKey);
  return [...new Map(writes.map((write) => [write.idempotencyKey, write])).values()].map(
    ({ route, id, input }) => {
      const { id: newId, action } = input as { id?: string; action?: string };
      return `${newId ?? id} ${action ?? route.replace('Entry', '')}`;
    },
  );
}

export async function auditChanges({ sql }: Stage, { business, hosts }: Load) {
  const { rows } = await sql.query<{ change: string }>(
    `SELECT entry_id || ' ' || action AS change FROM audit_events
     WHERE location_id = $1 AND actor <> 'guest'`,
    [business.locationId],
  );
  const stored = rows.map(({ change }) => change);
  const answers = hosts.flatMap(({ network }) => network.answers);
  const sent = changesIn(hosts.flatMap(({ network }) => network.requests));
  const acknowledged = changesIn(
    hosts.flatMap((host) => host.acknowledged()).map(({ request }) => request),
  );
  // The app itself promises an add, and moving the first guest to the front leaves no trace.
  const promised = [
    ...hosts.flatMap(({ addedIds }) => addedIds.map((id) => `${id} add`)),
    ...acknowledged.filter((change) => !/ (add|move)$/.test(change)),
  ];
  return {
    acknowledged: acknowledged.length,
    lost: surplus(promised, stored),
    storedTwice: surplus(stored, sent),
    serverErrors: answers.filter(({ response }) => response.status === 500).length,
  };
}

/** What guests did themselves: each join is a phone, and each reply a body, that comes once. */
export async function auditGuests({ sql }: Stage, { business, guests }: Load) {
  const { rows } = await sql.query<{ change: string }>(
    `SELECT phone AS change FROM entries WHERE location_id = $1 AND source = 'link'
     UNION ALL SELECT body FROM messages WHERE location_id = $1 AND direction = 'in'`,
    [business.locationId],
  );
  const stored = rows.map(({ change }) => change);
  const acknowledged = [...guests.joined.map(({ phone }) => phone), ...guests.replies];
  return {
    acknowledged: acknowledged.length,
    lost: surplus(acknowledged, stored),
    storedTwice: stored.length - new Set(stored).size,
    refused: guests.refusals.length,
  };
}

export async function auditTexts({ sql, gateway }: Stage, { business }: Load) {
  const { rows } = await sql.query<{ id: string; status: string; text: string }>(
    `SELECT id, status, entry_id || kind AS text FROM messages WHERE location_id = $1`,
    [business.locationId],
  );
  const { rows: owed } = await sql.query<{ text: string }>(
    `SELECT id || 'join' AS text FROM entries WHERE location_id = $1
     UNION ALL SELECT entry_id || 'ready' FROM audit_events WHERE location_id = $1 AND action = 'notify'`,
    [business.locationId],
  );
  const thatAre = (status: string) => rows.flatMap((row) => (row.status === status ? row.id : []));
  const ids = new Set(rows.map(({ id }) => id));
  const arrived = gateway.posts.map(({ body }) => body).filter(({ ref }) => ids.has(ref!));
  const refs = arrived.map(({ ref }) => ref!);
  return {
    sent: thatAre('sent').length,
    failed: thatAre('failed').length,
    queued: thatAre('queued').length,
    // Each guest has a number of their own, and is due one text of a kind.
    sentTwice: arrived.length - new Set(arrived.map(({ to, kind }) => `${to} ${kind}`)).size,
    lost: surplus(thatAre('sent'), refs),
    neverQueued: surplus(
      owed.map(({ text }) => text),
      rows.map(({ text }) => text),
    ),
  };
}

/** The hosts, waiting rooms and displays that show anything but what the database holds. */
export async function countWrongClients(
  { sql }: Stage,
  { business, hosts, rooms, displays }: Load,
) {
  const { rows } = await sql.query<Entry & { ranked: boolean }>(
    `SELECT id, status, notes, ranked, extra_time_min AS "extraTimeMin",
       last_message_status AS "lastMessageStatus"
     FROM entries WHERE location_id = $1 ORDER BY priority DESC, sort_key, id`,
    [business.locationId],
  );
  const line = rows.filter(({ ranked }) => ranked);
  const shown = (guests: Entry[]) =>
    guests.map((it) => [it.id, it.status, it.notes, it.extraTimeMin, it.lastMessageStatus]);
  const wrongHosts = hosts.filter(
    (host) => host.pending().length > 0 || !isDeepStrictEqual(shown(host.line()), shown(line)),
  );
  const wrongRooms = rows.filter((guest) => {
    const state = rooms.get(guest.id)?.state;
    const position = line.indexOf(guest) + 1 || null;
    return state?.entry.stage !== guest.status || state.position !== position;
  });
  const waiting = line.flatMap(({ status }, index) => (status === 'waiting' ? index + 1 : []));
  const wrongDisplays = displays.filter(
    ({ board }) =>
      board?.waitingCount !== waiting.length ||
      board.calledCount !== line.length - waiting.length ||
      board.next.some(({ position }, index) => position !== waiting[index]),
  );
  return wrongHosts.length + wrongRooms.length + wrongDisplays.length;
}

/** Keeps looking at how long each text is queued, and for any skipped while its guest still waits. */
export function watchTexts({ sql }: Stage, { business }: Load) {
  const waits = new Map<string, number>();
  const dropped = new Set<string>();
  const sampling = setInterval(async () => {
    const { rows } = await sql.query<{ id: string; status: string; seconds: number }>(
      `SELECT messages.id, messages.status, extract(epoch FROM now() - queued_at)::float8 AS seconds
       FROM messages JOIN entries ON entries.id = entry_id WHERE messages.location_id = $1
         AND (messages.status = 'queued' OR messages.status = 'skipped' AND ranked)`,
      [business.locationId],
    );
    for (const { id, status, seconds } of rows) {
      if (status === 'queued') waits.set(id, seconds);
      else dropped.add(id);
    }
  }, SAMPLE_EVERY_MS);
  return { dropped, seconds: () => [...waits.values()], stop: () => clearInterval(sampling) };
}
