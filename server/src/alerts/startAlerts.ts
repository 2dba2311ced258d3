import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';
import { happeningsIn, type AlertKind, type Happening } from './happenings';
import { readAlertFacts } from './queries';
import { createSocketNotifier } from './socketNotifier';
import { wordAlert } from './wordAlert';

const SWEEP_MS = 250;
/** After an alert, a location's next ones of that kind are gathered for this long. */
const GATHER_MS = 15_000;
const NAMED_GUESTS = 2;

interface Gathering {
  locationId: string;
  kind: AlertKind;
  untold: Happening[];
  toldAt: number;
}

/**
 * Tells staff of self-joins and replies. Only the server that stored one speaks of it. A write pays
 * for noting an id: names are read when the alert goes out, so an erased one is never shown.
 */
export function startAlerts({ db, log, notices, parts }: ServerContext): () => Promise<void> {
  const notifiers = [createSocketNotifier(notices), parts.notifier ?? []].flat();
  const gatherings = new Map<string, Gathering>();

  notices.subscribeToOwn('commit', ({ locationId, events }) => {
    for (const happening of events.flatMap(happeningsIn)) {
      const { kind } = happening;
      const key = `${kind} ${locationId}`;
      const gathering = gatherings.get(key) ?? { locationId, kind, untold: [], toldAt: 0 };
      gathering.untold.push(happening);
      gatherings.set(key, gathering);
    }
  });

  async function tell({ locationId, kind }: Gathering, happenings: Happening[]): Promise<void> {
    const entryIds = [...new Set(happenings.map(({ entryId }) => entryId))];
    const facts = await readAlertFacts(db, {
      locationId,
      entryIds: entryIds.slice(0, NAMED_GUESTS),
      messageId: happenings[0]?.messageId ?? null,
    });
    if (!facts) return;
    const counts = { count: happenings.length, guestCount: entryIds.length };
    const { title, body } = wordAlert(kind, counts, facts);
    await Promise.all(
      notifiers.flatMap((notifier) =>
        facts.members.map(({ id }) => notifier.notifyDevice(id, title, body)),
      ),
    );
  }

  return repeat(log, SWEEP_MS, () => {
    const now = parts.clock();
    const telling: Promise<void>[] = [];
    for (const [key, gathering] of gatherings) {
      // A clock that was set back must not silence a location.
      if (Math.abs(now - gathering.toldAt) < GATHER_MS) continue;
      gathering.toldAt = now;
      if (gathering.untold.length === 0) gatherings.delete(key);
      else telling.push(tell(gathering, gathering.untold.splice(0)));
    }
    return Promise.all(telling);
  });
}
