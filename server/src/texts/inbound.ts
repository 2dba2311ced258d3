import type { Inbound } from '@turnlark/rules/schemas/gateway';
import { readOptOut } from '@turnlark/rules/texts/replies';
import { routeReply, type ReplyCandidate } from '@turnlark/rules/texts/routing';
import { senderSpellings } from '@turnlark/rules/texts/senders';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { isoText } from '../db/rawTable';
import { keyedHash } from '../hashing';
import { spreadOptOut, storeOptOut } from './optOuts';

interface Candidate extends ReplyCandidate {
  locationId: string;
  phone: string;
}

class AlreadySeen extends Error {}

/** The entries, in any account, under the first spelling that has some. */
async function findCandidates(db: Database, spellings: string[]): Promise<Candidate[]> {
  const entries = await db.rows<Candidate>(
    `SELECT id, location_id AS "locationId", phone, status,
       ${isoText('notified_at')} AS "notifiedAt", ${isoText('created_at')} AS "createdAt",
       (SELECT ${isoText('max(created_at)')} FROM messages WHERE entry_id = entries.id
         AND (status IN ('queued', 'sent', 'delivered') OR failure = 'outcomeUnknown')) AS "lastTextedAt"
     FROM entries WHERE phone = ANY($1::text[]) ORDER BY array_position($1::text[], phone)`,
    [spellings],
  );
  return entries.filter(({ phone }) => phone === entries[0]?.phone);
}

/** A simultaneous copy waits here for the first to commit, and is then undone by the throw. */
async function markSeen(db: Database, key: string, transaction: Transaction): Promise<void> {
  const added = await db.rows(
    'INSERT INTO seen_replies (key) VALUES ($1) ON CONFLICT DO NOTHING RETURNING key',
    [key],
    transaction,
  );
  if (added.length === 0) throw new AlreadySeen();
}

async function storeReply(context: ServerContext, { from, body, id }: Inbound): Promise<void> {
  const { db, line, settings } = context;
  const spellings = senderSpellings(from);
  const route = routeReply(await findCandidates(db, spellings), body);
  const optedOut = readOptOut(body);
  const remember = async (transaction: Transaction): Promise<void> => {
    // Not a line's own receipt: a second copy may match an entry at another location.
    if (id) await markSeen(db, keyedHash(settings, `reply ${spellings.at(-1)} ${id}`), transaction);
    if (optedOut !== null) await storeOptOut(context, transaction, from, optedOut);
  };
  const alongside = id || optedOut !== null ? remember : undefined;
  if (!route) return alongside && db.sequelize.transaction(alongside);

  await line.write({
    locationId: route.entry.locationId,
    command: { type: 'reply', entryId: route.entry.id, body, ambiguous: route.ambiguous },
    actor: 'guest',
    alongside,
  });
  await Promise.all(
    route.links.map(({ id: entryId, locationId }) =>
      line.write({ locationId, command: { type: 'textLink', entryId }, actor: 'system' }),
    ),
  );
}

export async function receiveInbound(context: ServerContext, inbound: Inbound): Promise<void> {
  if (senderSpellings(inbound.from).length === 0) return;
  try {
    await storeReply(context, inbound);
  } catch (error) {
    if (!(error instanceof AlreadySeen)) throw error;
  }
  // Also for a repeated callback, whose first try may have been cut off here.
  if (readOptOut(inbound.body) !== null) await spreadOptOut(context, inbound.from);
}

export async function forgetOldReplies(db: Database): Promise<void> {
  await db.rows(`DELETE FROM seen_replies WHERE created_at < now() - interval '7 days'`);
}
