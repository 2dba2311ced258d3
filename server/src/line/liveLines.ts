import { isLive } from '@turnlark/rules/line/order';
import type { Entry } from '@turnlark/rules/types/entry';
import { LRUCache } from 'lru-cache';
import { readSnapshot, type Snapshot } from './snapshot';
import type { Database } from '../db/database';
import type { NoticeBus } from '../realtime/types';

/** A shorter line is as quick to read afresh. */
const KEPT_FROM = 500;
const KEPT_ENTRIES = 40_000;
const KEPT_MS = 5 * 60_000;

export interface LiveLines {
  /** Every live entry, in no order. */
  read(locationId: string): Promise<Snapshot>;
}

/** Keeps long lines that were read lately, and trusts a copy only at the stored revision. */
export function createLiveLines({ db, notices }: { db: Database; notices: NoticeBus }): LiveLines {
  const copies = new LRUCache<string, Omit<Snapshot, 'entries'> & { byId: Map<string, Entry> }>({
    maxSize: KEPT_ENTRIES,
    sizeCalculation: (copy) => copy.byId.size,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });

  notices.subscribe('commit', ({ locationId, revision, events, pace }) => {
    const copy = copies.peek(locationId);
    if (copy?.revision !== revision - events.length) return void copies.delete(locationId);
    for (const entry of events.flatMap(({ payload }) =>
      'entries' in payload ? payload.entries : [],
    )) {
      if (isLive(entry)) copy.byId.set(entry.id, entry);
      else copy.byId.delete(entry.id);
    }
    Object.assign(copy, { revision, pace });
  });

  return {
    async read(locationId) {
      const copy = copies.get(locationId);
      const stored = copy && (await db.Location.findByPk(locationId, { attributes: ['revision'] }));
      if (stored && copy.revision >= stored.revision)
        return { revision: copy.revision, pace: copy.pace, entries: [...copy.byId.values()] };

      const { entries, ...line } = await readSnapshot(db, locationId, 'ended_at IS NULL');
      if (entries.length >= KEPT_FROM)
        copies.set(locationId, {
          ...line,
          byId: new Map(entries.map((entry) => [entry.id, entry])),
        });
      return { ...line, entries };
    },
  };
}
