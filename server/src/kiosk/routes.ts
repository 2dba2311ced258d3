import { kioskPlace, kioskView } from '@turnlark/rules/kiosk';
import { STARTING_PACE } from '@turnlark/rules/line/quotes';
import { Refusal } from '@turnlark/rules/refusal';
import type { kioskRoutes } from '@turnlark/rules/routes/kiosk';
import { toInstant } from '@turnlark/rules/time';
import { hashPassword } from '../auth/passwords';
import type { Database } from '../db/database';
import type { LocationRow } from '../db/models/locations';
import type { Handlers } from '../http/handlers';
import { findLocationBy } from '../locations/queries';
import { writeLocation } from '../locations/writeLocation';
import { checkPin, storePinHash } from './pin';

async function loadLocation(db: Database, id: string): Promise<LocationRow> {
  const location = await findLocationBy(db, 'id', id);
  if (!location) throw new Refusal('missing', 'notFound');
  return location;
}

export const kioskHandlers: Handlers<typeof kioskRoutes> = {
  setKioskPin: async (context, request) => {
    const hash = await hashPassword(request.input.pin);
    return writeLocation(context, request, (transaction) =>
      storePinHash(context.db, transaction, request.id, hash),
    );
  },

  startKiosk: async (context, request) => {
    const { id, member, tokenHash } = request;
    await checkPin(context, request);
    await context.db.Session.update({ kioskLocationId: id }, { where: { tokenHash } });
    context.notices.publish('accessChanged', { memberId: member.id });
  },

  leaveKiosk: async (context, request) => {
    const { tokenHash } = request;
    await checkPin(context, request);
    await context.db.Session.update({ kioskLocationId: null }, { where: { tokenHash } });
  },

  getKiosk: async ({ db, parts }, { id }) => {
    const location = await loadLocation(db, id);
    return kioskView(location, location.tally?.ranked ?? 0, toInstant(parts.clock()));
  },

  checkInAtKiosk: async ({ db, line }, { id, input, tokenHash, idempotencyKey }) => {
    const joined = await line.write({
      locationId: id,
      command: { type: 'selfJoin', input, source: 'kiosk' },
      actor: 'guest',
      // Every guest is the same actor, so the key is tied to this device.
      idempotencyKey: idempotencyKey && `${tokenHash} ${idempotencyKey}`,
    });
    const location = await loadLocation(db, id);
    return kioskPlace(joined, location.tally?.pace ?? STARTING_PACE, location);
  },
};
