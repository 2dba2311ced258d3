import { senderSpellings } from '@turnlark/rules/texts/senders';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';
import type { LockedTurn } from '../line/types';
import type { Settings } from '../settings';

type Store = Pick<ServerContext, 'db' | 'settings'>;

/** The same for every spelling of a number. Only this is stored, so it outlives anonymizing. */
function hashOf(settings: Settings, phone: string): string {
  return keyedHash(settings, `opt-out ${senderSpellings(phone).at(-1)}`);
}

export async function hasOptedOut({ db, settings }: Store, phone: string): Promise<boolean> {
  const rows = await db.rows('SELECT 1 FROM opt_outs WHERE phone_hash = $1', [
    hashOf(settings, phone),
  ]);
  return rows.length > 0;
}

/** Tells each batch which of the numbers it is about to store have opted out. */
export async function loadOptOuts(
  { db, settings }: Store,
  transaction: Transaction,
  turns: LockedTurn[],
): Promise<void> {
  const asked = turns.flatMap(({ batch, needs }) =>
    needs
      .flatMap((need) => need.optOutsOf ?? [])
      .flatMap((phone) => (phone ? { batch, phone, hash: hashOf(settings, phone) } : [])),
  );
  if (asked.length === 0) return;
  const rows = await db.rows<{ hash: string }>(
    'SELECT read_opt_outs($1::text[]) AS hash',
    [asked.map(({ hash }) => hash)],
    transaction,
  );
  const stored = new Set(rows.map(({ hash }) => hash));
  for (const { batch, phone, hash } of asked) if (stored.has(hash)) batch.optedOut.add(phone);
}

/** It counts in every account, because they all text from the operator's number. */
export async function storeOptOut(
  { db, settings }: Store,
  transaction: Transaction,
  sender: string,
  optedOut: boolean,
): Promise<void> {
  await db.rows(
    optedOut
      ? 'INSERT INTO opt_outs (phone_hash) VALUES ($1) ON CONFLICT DO NOTHING'
      : 'DELETE FROM opt_outs WHERE phone_hash = $1',
    [hashOf(settings, sender)],
    transaction,
  );
}

/** Copies what is stored for a number onto all its entries. Safe to repeat. */
export async function spreadOptOut(
  { db, settings, line }: ServerContext,
  sender: string,
): Promise<void> {
  // Waits for any write that has read the earlier answer, so that its entry is found below.
  await db.rows('SELECT pg_advisory_xact_lock(opt_out_lock($1))', [hashOf(settings, sender)]);
  const phones = senderSpellings(sender);
  const lines = await db.rows<{ locationId: string; entryIds: string[] }>(
    `SELECT location_id AS "locationId", json_agg(id) AS "entryIds"
     FROM entries WHERE phone = ANY($1::text[]) GROUP BY location_id`,
    [phones],
  );
  await Promise.all(
    lines.map(({ locationId, entryIds }) =>
      line.write({
        locationId,
        command: { type: 'syncOptOut', phones, entryIds },
        actor: 'system',
      }),
    ),
  );
}
