import type { Command } from '@turnlark/rules/line/commands';
import { MINUTE_MS, plusMinutes, toInstant } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import { DEMO_HOST } from './logins';
import type { Visit } from './visit';

export type CastVisit = Visit & { entryId: string };

export interface Moment {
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

/** What happened in the visits, as commands, in the order in which it happened. */
export function momentsInOrder(visits: CastVisit[], now: Instant): Moment[] {
  return visits.flatMap((visit) => momentsOf(visit, now)).sort((a, b) => a.at.localeCompare(b.at));
}
