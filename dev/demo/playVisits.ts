import type { Command } from '@turnlark/rules/line/commands';
import { MINUTE_MS, plusMinutes, toInstant } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../../server/src/context';
import type { Database } from '../../server/src/db/database';
import { recordDemoEntry } from './ledger';
import { DEMO_HOST } from './logins';
import type { Visit } from './visit';

export type CastVisit = Visit & { entryId: string };

interface Moment {
  visit: CastVisit;
  at: Instant;
  actor: string;
  command: Command;
}

const SLOT_MS = 15 * MINUTE_MS;

function bookedTime({ bookedInMinutes }: Visit, now: Instant): Instant | undefined {
  if (bookedInMinutes === undefined) return undefined;
  return toInstant(Math.ceil(Date.parse(plusMinutes(now, bookedInMinutes)) / SLOT_MS) * SLOT_MS);
}

function momentsOf(visit: CastVisit, now: Instant): Moment[] {
  const { entryId, name, phone, partySize, notes, fields, signature, source, steps = [] } = visit;
  const joinedAt = plusMinutes(now, -visit.joinedMinutesAgo);
  const input = {
    id: entryId,
    name,
    phone,
    partySize,
    notes,
    fields,
    signature,
    appointmentAt: bookedTime(visit, now),
    madeAt: joinedAt,
  };
  const addedBy = source === 'staff' ? DEMO_HOST : 'guest';

  return [
    { visit, at: joinedAt, actor: addedBy, command: { type: 'add', source, input } },
    ...steps.map((step): Moment => {
      const at = plusMinutes(now, -step.minutesAgo);
      const command: Command =
        'reply' in step
          ? { type: 'reply', entryId, body: step.reply, ambiguous: false }
          : { type: 'act', entryId, input: { action: step.action, madeAt: at } };
      return { visit, at, command, actor: 'reply' in step ? 'guest' : DEMO_HOST };
    }),
  ];
}

/**
 * Texts, and what goes with them, always happen now, so `madeAt` does not reach them. This moves
 * them into the past as delivered. It also evens out the service gap, which the line would measure
 * from a serve that is later than this one.
 */
async function moveIntoPast(
  db: Database,
  transaction: Transaction,
  { visit, at }: Moment,
): Promise<void> {
  await db.rows(
    `WITH texts AS (
       UPDATE messages SET created_at = $2, status = replace(status, 'queued', 'delivered')
        WHERE entry_id = $1 AND created_at > $2
     ), history AS (
       UPDATE audit_events SET at = $2 WHERE entry_id = $1 AND at > $2
     )
     UPDATE entries SET
       notified_at = CASE WHEN notified_at > $2 THEN $2 ELSE notified_at END,
       cancelled_at = CASE WHEN cancelled_at > $2 THEN $2 ELSE cancelled_at END,
       last_message_status = replace(last_message_status, 'queued', 'delivered'),
       service_min = CASE WHEN service_min IS NOT NULL THEN $3::float END
     WHERE id = $1`,
    [visit.entryId, at, visit.location.defaultServiceMin],
    transaction,
  );
}

/** Plays the visits through the line's write path, in the order in which things happened. */
export async function playVisits(
  { db, line, parts }: ServerContext,
  visits: CastVisit[],
): Promise<void> {
  const now = toInstant(parts.clock());
  const moments = visits.flatMap((visit) => momentsOf(visit, now));

  for (const moment of moments.sort((a, b) => a.at.localeCompare(b.at))) {
    const { visit, actor, command } = moment;
    await line.write({
      locationId: visit.location.id,
      actor,
      command,
      async alongside(transaction) {
        await moveIntoPast(db, transaction, moment);
        await recordDemoEntry(db, transaction, visit.entryId, visit.name);
      },
    });
  }
}
