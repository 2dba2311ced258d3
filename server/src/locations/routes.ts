import { can, permissionToEdit } from '@turnlark/rules/permissions';
import { Refusal } from '@turnlark/rules/refusal';
import type { locationRoutes } from '@turnlark/rules/routes/locations';
import { toInstant } from '@turnlark/rules/time';
import type { Handlers } from '../http/handlers';
import { archiveLocation, unarchiveLocation } from './archive';
import { addLocation } from './commands';
import { listLocations, summarizeLocations } from './queries';
import { changeLocation, writeLocationList } from './writeLocation';

export const locationHandlers: Handlers<typeof locationRoutes> = {
  listLocations: async (context, { member }) => ({
    locations: await listLocations(context, member),
  }),
  summarizeLocations: async ({ db }, { member }) => ({
    locations: await summarizeLocations(db, member),
  }),
  createLocation: (context, request) =>
    writeLocationList(context, request, (transaction) =>
      addLocation(context.db, transaction, request.member.accountId, request.input),
    ),
  updateLocation: (context, request) => {
    if (!can(request.member.role, permissionToEdit(request.input)))
      throw new Refusal('forbidden', 'forbidden');
    return changeLocation(context, request);
  },
  archiveLocation: (context, request) =>
    writeLocationList(context, { ...request, input: { archived: true } }, (transaction) =>
      archiveLocation(context.db, transaction, request.id, toInstant(context.parts.clock())),
    ),
  unarchiveLocation: (context, request) =>
    writeLocationList(context, { ...request, input: { archived: false } }, (transaction) =>
      unarchiveLocation(context.db, transaction, request.id),
    ),
};
