import { requireReachable } from '@turnlark/rules/access';
import { copiedSettings } from '@turnlark/rules/locations';
import type { setupRoutes } from '@turnlark/rules/routes/setup';
import { toInstant } from '@turnlark/rules/time';
import type { Handlers } from '../http/handlers';
import { editLocation, lockLocation } from '../locations/commands';
import { findLocationBy } from '../locations/queries';
import { writeLocation } from '../locations/writeLocation';
import { readWaiver } from '../waivers/queries';

export const setupHandlers: Handlers<typeof setupRoutes> = {
  copySettings: async (context, request) => {
    const { db } = context;
    const { member, id, input } = request;
    const source = requireReachable(member, await findLocationBy(db, 'id', input.fromLocationId));
    return writeLocation(context, request, async (transaction) => {
      const target = await lockLocation(db, transaction, id);
      const now = toInstant(context.parts.clock());
      return editLocation(db, transaction, id, copiedSettings(source, target), now);
    });
  },
  getWaiver: ({ db }, { id }) => readWaiver(db, id),
};
