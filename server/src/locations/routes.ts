import { can, permissionToEdit } from '@turnlark/rules/permissions';
import { Refusal } from '@turnlark/rules/refusal';
import type { locationRoutes } from '@turnlark/rules/routes/locations';
import type { Handlers } from '../http/handlers';
import { addLocation } from './commands';
import { listLocations } from './queries';
import { changeLocation, writeLocation } from './writeLocation';

export const locationHandlers: Handlers<typeof locationRoutes> = {
  listLocations: async (context, { member }) => ({
    locations: await listLocations(context, member),
  }),
  createLocation: (context, request) =>
    writeLocation(context, request, (transaction) =>
      addLocation(context.db, transaction, request.member.accountId, request.input),
    ),
  updateLocation: (context, request) => {
    if (!can(request.member.role, permissionToEdit(request.input)))
      throw new Refusal('forbidden', 'forbidden');
    return changeLocation(context, request);
  },
};
