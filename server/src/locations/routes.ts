import type { locationRoutes } from '@turnlark/rules/routes/locations';
import type { Member } from '@turnlark/rules/types/account';
import type { LocationView } from '@turnlark/rules/types/location';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { writeOnce } from '../http/writeOnce';
import { addLocation, editLocation } from './commands';
import { listLocations, readLocation } from './queries';

interface LocationWrite {
  member: Member;
  id?: string;
  input: object;
  idempotencyKey?: string;
}

async function writeLocation(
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
  return readLocation(context, outcome.id);
}

export const locationHandlers: Handlers<typeof locationRoutes> = {
  listLocations: async (context, { member }) => ({
    locations: await listLocations(context, member),
  }),
  createLocation: (context, request) =>
    writeLocation(context, request, (transaction) =>
      addLocation(context.db, transaction, request.member.accountId, request.input),
    ),
  updateLocation: (context, request) =>
    writeLocation(context, request, (transaction) =>
      editLocation(context.db, transaction, request.id, request.input),
    ),
};
