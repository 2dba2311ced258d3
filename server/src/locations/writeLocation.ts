import { toInstant } from '@turnlark/rules/time';
import type { Member } from '@turnlark/rules/types/account';
import type { LocationEdit, LocationView } from '@turnlark/rules/types/location';
import type { WebhookEdit } from '@turnlark/rules/types/webhooks';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import { writeOnce } from '../http/writeOnce';
import { liftRemovedWaiver } from '../waivers/commands';
import { editWebhook } from '../webhooks/commands';
import { editLocation } from './commands';
import { readLocation } from './queries';

interface LocationWrite {
  member: Member;
  id?: string;
  input: object;
  idempotencyKey?: string;
}

/** Makes the write once, then tells every device. */
export async function writeLocation(
  context: ServerContext,
  { member, id, input, idempotencyKey }: LocationWrite,
  write: (transaction: Transaction) => Promise<{ id: string }>,
): Promise<LocationView> {
  const { outcome } = await writeOnce(
    context,
    { scope: member.accountId, actor: member.id, idempotencyKey, request: ['location', id, input] },
    write,
  );
  context.notices.publish('locationChanged', { locationId: outcome.id });
  const location = await readLocation(context, outcome.id);
  await liftRemovedWaiver(context, location);
  return location;
}

/** For a write that changes which locations there are, so devices at the others hear too. */
export async function writeLocationList(
  context: ServerContext,
  request: LocationWrite,
  write: (transaction: Transaction) => Promise<{ id: string }>,
): Promise<LocationView> {
  const location = await writeLocation(context, request, write);
  context.notices.publish('accountChanged', { accountId: location.accountId });
  return location;
}

export function changeLocation(
  context: ServerContext,
  request: LocationWrite & { id: string; input: LocationEdit & WebhookEdit },
): Promise<LocationView> {
  const { id, input } = request;
  const { webhookUrl, webhookSecret, ...edit } = input;
  return writeLocation(context, request, async (transaction) => {
    await editLocation(context.db, transaction, id, edit, toInstant(context.parts.clock()));
    await editWebhook(context, transaction, id, { webhookUrl, webhookSecret });
    return { id };
  });
}
