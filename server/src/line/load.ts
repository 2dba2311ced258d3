import type { Batch } from '@turnlark/rules/line/Batch';
import { PACE_WINDOW, type ServedSample } from '@turnlark/rules/line/pace';
import { retentionCutoff } from '@turnlark/rules/line/retention';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import { wideRows } from '../db/jsonRows';
import type { LocationRow } from '../db/models/locations';
import { isoText } from '../db/rawTable';
import { Statement } from '../db/Statement';
import { locationColumns } from '../locations/columns';
import { purgeableSql } from '../privacy/queries';
import type { LockedTurn } from './types';

/** A backlog is worked off over several ticks, so that taps get the lock in between. */
const DUE_PER_TICK = 500;
const ANONYMIZED_PER_STEP = 100;

/** Must be a statement of its own: one that waits for the lock still reads from before the wait. */
export async function lockLocations(
  db: Database,
  transaction: Transaction,
  locationIds: string[],
  wait: boolean,
): Promise<Map<string, LocationRow>> {
  const locations = await wideRows<LocationRow>(
    db,
    `SELECT ${locationColumns(db)} FROM locations WHERE id = ANY($1::uuid[]) FOR NO KEY UPDATE ${wait ? '' : 'SKIP LOCKED'}`,
    [locationIds],
    transaction,
  );
  return new Map(locations.map((location) => [location.id, location]));
}

async function loadMessages(
  db: Database,
  transaction: Transaction,
  ids: string[],
): Promise<Message[]> {
  if (ids.length === 0) return [];
  return wideRows(
    db,
    `SELECT ${db.raw.messages.columns} FROM messages WHERE id = ANY($1::uuid[])`,
    [ids],
    transaction,
  );
}

/** The candidates for the entry ranked next after `id`: on its side of the line, and atop each side. */
function searchesBehind(id: string | null, sql: Statement): string[] {
  const anchor = `FROM entries WHERE id = ${sql.bind(id)}::uuid`;
  return [
    'priority',
    'NOT priority',
    `priority = (SELECT priority ${anchor}) AND (sort_key, id) > (SELECT sort_key, id ${anchor})`,
  ].map((side) => `ranked AND ${side} ORDER BY sort_key, id LIMIT 1`);
}

/** Conditions on `entries` for what a turn cannot name by id. */
function searchesOf(
  { locationId, needs, batch }: LockedTurn,
  sql: Statement,
  now: Instant,
): string[] {
  const { retentionDays } = batch.location;
  const phones = needs.flatMap((need) => need.phones ?? []);
  const people = needs.flatMap((need) => need.people ?? []);
  return [
    people.length > 0 &&
      `phone = ANY(${sql.bind(people.map(({ phone }) => phone))}) AND name = ANY(${sql.bind(people.map(({ name }) => name))})
       AND served_at IS NULL AND cancelled_at IS NULL`,
    phones.length > 0 &&
      `phone = ANY(${sql.bind(phones)}) AND served_at IS NULL AND cancelled_at IS NULL`,
    needs.some((need) => need.due) &&
      `wake_at <= ${sql.bind(now)} ORDER BY wake_at LIMIT ${DUE_PER_TICK}`,
    needs.some((need) => need.expired) &&
      retentionDays &&
      `${purgeableSql(sql.bind(retentionCutoff(retentionDays, now)))} ORDER BY ended_at LIMIT ${ANONYMIZED_PER_STEP}`,
    ...needs.map(
      ({ visitsOf }) => visitsOf && `phone = ${sql.bind(visitsOf)} LIMIT ${ANONYMIZED_PER_STEP}`,
    ),
    ...needs.flatMap(({ behind }) => (behind ? searchesBehind(behind.id, sql) : [])),
  ].flatMap((search) => (search ? `location_id = ${sql.bind(locationId)} AND ${search}` : []));
}

function namedEntryIds({ needs }: LockedTurn): string[] {
  return needs.flatMap((need) => need.entryIds ?? []);
}

export async function loadNeeds(
  db: Database,
  transaction: Transaction,
  turns: LockedTurn[],
  now: Instant,
): Promise<void> {
  const messages = await loadMessages(
    db,
    transaction,
    turns.flatMap(({ needs }) => needs.flatMap((need) => need.messageIds ?? [])),
  );
  const entryIds = [...turns.flatMap(namedEntryIds), ...messages.map((message) => message.entryId)];
  const sql = new Statement();
  const conditions = turns.flatMap((turn) => searchesOf(turn, sql, now));
  if (entryIds.length > 0) conditions.push(`id = ANY(${sql.bind(entryIds)}::uuid[])`);
  if (conditions.length === 0) return;

  const selects = conditions.map((condition) => `(SELECT * FROM entries WHERE ${condition})`);
  const entries = await wideRows<Entry>(
    db,
    `SELECT ${db.raw.entries.columns} FROM (${selects.join(' UNION ALL ')}) entries`,
    sql.values,
    transaction,
  );
  for (const turn of turns) {
    const named = new Set(namedEntryIds(turn));
    turn.batch.load({
      // A named entry of another location is loaded too, so that the rules can refuse its id.
      entries: entries.filter(
        (entry) => entry.locationId === turn.locationId || named.has(entry.id),
      ),
      messages: messages.filter((message) => message.locationId === turn.locationId),
    });
  }
}

export async function loadWholeLine(
  db: Database,
  transaction: Transaction,
  batch: Batch,
): Promise<void> {
  const entries = await wideRows<Entry>(
    db,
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
