import type { Batch } from '@turnlark/rules/line/Batch';
import type { Needs } from '@turnlark/rules/line/needs';
import { PACE_WINDOW, type ServedSample } from '@turnlark/rules/line/pace';
import { Refusal } from '@turnlark/rules/refusal';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import type { LocationRow } from '../db/models/locations';
import { isoText } from '../db/rawTable';
import { Statement } from '../db/Statement';

/** A backlog is worked off over several ticks, so that taps get the lock in between. */
const DUE_PER_TICK = 500;

/** Must be a statement of its own: one that waits for the lock still reads from before the wait. */
export async function lockLocation(
  db: Database,
  transaction: Transaction,
  locationId: string,
): Promise<LocationRow> {
  const [location] = await db.rows<LocationRow>(
    `SELECT ${db.raw.locations.columns} FROM locations WHERE id = $1 FOR NO KEY UPDATE`,
    [locationId],
    transaction,
  );
  if (!location) throw new Refusal('missing', 'notFound');
  return location;
}

export async function loadNeeds(
  db: Database,
  transaction: Transaction,
  batch: Batch,
  needs: Needs[],
  now: Instant,
): Promise<void> {
  const messageIds = needs.flatMap((need) => need.messageIds ?? []);
  const messages =
    messageIds.length === 0
      ? []
      : await db.rows<Message>(
          `SELECT ${db.raw.messages.columns} FROM messages WHERE id = ANY($1::uuid[]) AND location_id = $2`,
          [messageIds, batch.location.id],
          transaction,
        );

  const entryIds = [
    ...needs.flatMap((need) => need.entryIds ?? []),
    ...messages.map((message) => message.entryId),
  ];
  const phones = needs.flatMap((need) => need.phones ?? []);
  const sql = new Statement();
  const here = (): string => `location_id = ${sql.bind(batch.location.id)}`;
  const conditions = [
    // Not limited to this location, so that the rules can refuse an id that another one holds.
    entryIds.length > 0 && `id = ANY(${sql.bind(entryIds)}::uuid[])`,
    phones.length > 0 &&
      `phone = ANY(${sql.bind(phones)}) AND ${here()} AND served_at IS NULL AND cancelled_at IS NULL`,
    needs.some((need) => need.due) &&
      `wake_at <= ${sql.bind(now)} AND ${here()} ORDER BY wake_at LIMIT ${DUE_PER_TICK}`,
  ].filter(Boolean);
  const selects = conditions.map(
    (condition) => `(SELECT ${db.raw.entries.columns} FROM entries WHERE ${condition})`,
  );
  const entries =
    selects.length === 0
      ? []
      : await db.rows<Entry>(selects.join(' UNION ALL '), sql.values, transaction);
  batch.load({ entries, messages });
}

export async function loadWholeLine(
  db: Database,
  transaction: Transaction,
  batch: Batch,
): Promise<void> {
  const entries = await db.rows<Entry>(
    `SELECT ${db.raw.entries.columns} FROM entries WHERE location_id = $1 AND ended_at IS NULL`,
    [batch.location.id],
    transaction,
  );
  batch.load({ entries, whole: true });
}

export async function relearnPace(
  db: Database,
  transaction: Transaction,
  batch: Batch,
): Promise<void> {
  const changedIds = batch.paceChanges().map((entry) => entry.id);
  if (changedIds.length === 0) return;
  const samples = await db.rows<ServedSample>(
    `SELECT id, ${isoText('joined_at')} AS "joinedAt", ${isoText('started_at')} AS "startedAt",
       quoted_min AS "quotedMin", service_min AS "serviceMin"
     FROM entries WHERE location_id = $1 AND service_min IS NOT NULL AND id <> ALL($2::uuid[])
     ORDER BY started_at DESC, id DESC LIMIT ${PACE_WINDOW}`,
    [batch.location.id, changedIds],
    transaction,
  );
  batch.relearnPace(samples);
}
