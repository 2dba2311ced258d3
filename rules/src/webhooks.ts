import type { Change } from './line/Batch';
import { HOUR_MS, MINUTE_MS } from './time';
import type { Entry } from './types/entry';
import type { Location } from './types/location';
import type {
  AttemptResult,
  DeliveryFailure,
  DeliveryStatus,
  WebhookEventType,
} from './types/webhooks';

/** All that a receiver is told of an entry. A change to anything else is no event. */
const TOLD = [
  'id',
  'kind',
  'source',
  'status',
  'name',
  'phone',
  'partySize',
  'channel',
  'fields',
  'notes',
  'ticket',
  'appointmentAt',
  'joinedAt',
  'arrivedAt',
  'notifiedAt',
  'startedAt',
  'servedAt',
  'cancelledAt',
  'extraTimeMin',
  'quotedMin',
  'waiverSignedAt',
  'optedOut',
  'anonymized',
] as const satisfies (keyof Entry)[];

/** The pause after each failed attempt. They add up to just under a day. */
const RETRY_DELAYS_MS = [
  5_000,
  ...[1, 5, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 4, 8, 8].map((hours) => hours * HOUR_MS),
];

function differs(before: Entry, after: Entry): boolean {
  const answered = Object.keys({ ...before.fields, ...after.fields });
  return (
    TOLD.some((key) => key !== 'fields' && before[key] !== after[key]) ||
    answered.some((id) => before.fields[id] !== after.fields[id])
  );
}

export function eventTypeOf({ before, after }: Change<Entry>): WebhookEventType | null {
  if (after.anonymized) return before?.anonymized ? null : 'entry.anonymized';
  if (!before) return 'entry.created';
  if (before.status !== after.status) return 'entry.status_changed';
  return differs(before, after) ? 'entry.updated' : null;
}

export function eventDataOf(
  { before, after }: Change<Entry>,
  location: Location,
  revision: number,
): object {
  const answered = location.fields.filter(({ id }) => id in after.fields);
  return {
    locationId: location.id,
    revision,
    previousStatus: before?.status ?? null,
    entry: Object.fromEntries(TOLD.map((key) => [key, after[key]])),
    fieldLabels: Object.fromEntries(answered.map(({ id, label }) => [id, label])),
  };
}

export function failureOfAnswer(httpStatus: number): DeliveryFailure | null {
  if (httpStatus >= 200 && httpStatus < 300) return null;
  return httpStatus >= 300 && httpStatus < 400 ? 'redirected' : 'refused';
}

/** Null when it is time to give up. */
export function retryDelayMs(failedAttempts: number): number | null {
  return RETRY_DELAYS_MS[failedAttempts - 1] ?? null;
}

export function finalStatusOf({ failure }: AttemptResult): DeliveryStatus {
  return failure ? 'failed' : 'delivered';
}
