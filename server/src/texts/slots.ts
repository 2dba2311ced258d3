import { setTimeout as sleep } from 'node:timers/promises';
import type { Channel } from '@turnlark/rules/types/message';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import { LONGEST_WAIT_MS } from './deadlines';

/** A channel whose sends take evenly spaced slots from a timetable that all servers share. */
export interface LimitedChannel {
  channel: Channel;
  perSecond: number;
}

/** A little over a second, so that uneven travel cannot push a second's sends past the limit. */
const PADDED_SECOND_MS = 1_100;
const FREE_IN_MS = `greatest(0, extract(epoch FROM next_slot_at - clock_timestamp()) * 1000)::float8 AS "freeInMs"`;

export function slotMs({ perSecond }: LimitedChannel): number {
  return PADDED_SECOND_MS / perSecond;
}

/** Gives the time until the first free slot, or undefined while another server is booking. */
export async function lockTimetable(
  db: Database,
  { channel }: LimitedChannel,
  transaction: Transaction,
): Promise<number | undefined> {
  const [timetable] = await db.rows<{ freeInMs: number }>(
    `SELECT ${FREE_IN_MS} FROM send_timetables WHERE channel = $1 FOR UPDATE SKIP LOCKED`,
    [channel],
    transaction,
  );
  return timetable?.freeInMs;
}

/**
 * Takes the next `count` slots, and gives the `performance.now()` of the first. `moved` tells every
 * server that the channel's backlog is only waiting its turn.
 */
export async function bookSlots(
  db: Database,
  limited: LimitedChannel,
  { count, moved }: { count: number; moved: boolean },
  transaction?: Transaction,
): Promise<number> {
  const bookedMs = count * slotMs(limited);
  const [timetable] = await db.rows<{ freeInMs: number }>(
    `UPDATE send_timetables
     SET next_slot_at = greatest(next_slot_at, clock_timestamp()) + $2::float8 * interval '1 ms',
       moving_until = CASE WHEN $3 THEN now() + $4::float8 * interval '1 ms' ELSE moving_until END
     WHERE channel = $1 RETURNING ${FREE_IN_MS}`,
    [limited.channel, bookedMs, moved, LONGEST_WAIT_MS + 2 * slotMs(limited)],
    transaction,
  );
  return performance.now() + (timetable?.freeInMs ?? 0) - bookedMs;
}

export function sleepUntil(slotAt: number): Promise<void> {
  return sleep(Math.max(0, slotAt - performance.now()));
}

/** For a send that does not come from the queue. */
export async function awaitSlot(db: Database, limited: LimitedChannel): Promise<void> {
  await sleepUntil(await bookSlots(db, limited, { count: 1, moved: false }));
}
