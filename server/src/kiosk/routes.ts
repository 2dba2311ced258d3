import { liveFields } from '@turnlark/rules/fields';
import { nextOpening, whyClosed } from '@turnlark/rules/line/opening';
import { STARTING_PACE, waitRange } from '@turnlark/rules/line/quotes';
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
    const { name, tz, country, whatsappEnabled, waiverText } = location;
    const now = toInstant(parts.clock());
    const closed = whyClosed(location, location.tally?.ranked ?? 0, now);
    return {
      location: {
        id,
        name,
        tz,
        country,
        whatsappEnabled,
        waiverText,
        fields: liveFields(location),
      },
      closed,
      opensAt: closed === 'outsideHours' ? nextOpening(location, now) : null,
    };
  },

  checkInAtKiosk: async ({ db, line }, { id, input, tokenHash, idempotencyKey }) => {
    const { entries, repeated } = await line.write({
      locationId: id,
      command: { type: 'selfJoin', input, source: 'kiosk' },
      actor: 'guest',
      // Every guest is the same actor, so the key is tied to this device.
      idempotencyKey: idempotencyKey && `${tokenHash} ${idempotencyKey}`,
    });
    const [entry] = entries;
    // Anyone can type another person's details, so a place already held is only ever texted.
    if (repeated || !entry?.position) return { position: null, ticket: null, range: null };
    const { position, ticket } = entry;
    const location = await loadLocation(db, id);
    const range = waitRange(position, location.tally?.pace ?? STARTING_PACE, location);
    return { position, ticket, range };
  },
};
