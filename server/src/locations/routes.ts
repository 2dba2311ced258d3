import { requireMayEdit } from '@turnlark/rules/access';
import type { locationRoutes } from '@turnlark/rules/routes/locations';
import { toInstant } from '@turnlark/rules/time';
import type { Handlers } from '../http/handlers';
import { editWebhook } from '../webhooks/commands';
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
    writeLocationList(context, request, async (transaction) => {
      const { webhookUrl, webhookSecret, ...settings } = request.input;
      const added = await addLocation(context.db, transaction, request.member.accountId, settings);
      await editWebhook(context, transaction, added.id, { webhookUrl, webhookSecret });
      return added;
    }),
  updateLocation: (context, request) => {
    requireMayEdit(request.member.role, request.input);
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
