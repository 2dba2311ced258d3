import { randomUUID } from 'node:crypto';
import { isLive } from '@turnlark/rules/line/order';
import { HOUR_MS } from '@turnlark/rules/time';
import type { ServerContext } from '../../server/src/context';
import { topUpHistory } from './history/topUpHistory';
import { HISTORY_DAYS } from './history/trade';
import { createLedger, deleteUntouched, listDemoEntries, type DemoEntry } from './ledger';
import { DEMO_LOCATIONS } from './locations';
import { playVisits } from './playVisits';
import { DEMO_VISITS } from './visits';

/** A demo guest whom a person served or cancelled comes back for a new visit after this long. */
const RETURNS_AFTER_MS = 8 * HOUR_MS;

async function remove({ db, line }: ServerContext, entry: DemoEntry): Promise<void> {
  await line.write({
    locationId: entry.locationId,
    actor: 'system',
    // The line counts its live entries, so it has to see this one end.
    command: isLive(entry)
      ? { type: 'act', entryId: entry.id, input: { action: 'cancel' } }
      : { type: 'tick' },
    alongside: (transaction) => deleteUntouched(db, transaction, entry.id),
  });
}

/** Plays the demo's visits again, as of now. Whatever a person made or touched stays as it is. */
export async function refreshDemo(
  context: ServerContext,
  historyDays = HISTORY_DAYS,
): Promise<void> {
  const { db, parts } = context;
  await createLedger(db);
  const entries = await listDemoEntries(db);
  const untouched = entries.filter(({ touched }) => !touched);
  const stillAround = entries.filter(
    ({ touched, endedAt }) =>
      touched && (!endedAt || parts.clock() - endedAt.getTime() < RETURNS_AFTER_MS),
  );

  for (const entry of untouched) await remove(context, entry);
  await playVisits(
    context,
    DEMO_VISITS.flatMap((visit) => {
      const isTheirs = (entry: DemoEntry): boolean => entry.visitName === visit.name;
      if (stillAround.some(isTheirs)) return [];
      // With the same id, a screen that is open on this guest carries on.
      return { ...visit, entryId: untouched.find(isTheirs)?.id ?? randomUUID() };
    }),
  );
  await topUpHistory(context, historyDays);

  // No event tells of rows deleted or moved into the past. A gap in revisions makes devices refetch.
  await db.Location.increment('revision', { where: { id: DEMO_LOCATIONS.map(({ id }) => id) } });
}
