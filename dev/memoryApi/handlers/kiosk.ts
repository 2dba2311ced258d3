import { kioskPlace, kioskView } from '@turnlark/rules/kiosk';
import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import type { kioskRoutes } from '@turnlark/rules/routes/kiosk';
import { presentLocation } from '../places';
import type { Place } from '../Store';
import type { Handlers } from './types';

function checkPin({ kioskPin }: Place, pin = kioskPin): void {
  if (!kioskPin) throw new Refusal('conflict', 'pinNotSet');
  if (pin !== kioskPin) throw fieldRefusal('pin', 'pinWrong');
}

export const kioskHandlers: Handlers<typeof kioskRoutes> = {
  setKioskPin: (store, { place, input }) => {
    place.kioskPin = input.pin;
    return presentLocation(store, place);
  },
  startKiosk: (_store, { place, id, session, input }) => {
    checkPin(place, input.pin);
    session.kioskLocationId = id;
  },
  leaveKiosk: (_store, { place, session, input }) => {
    checkPin(place, input.pin);
    session.kioskLocationId = null;
  },
  getKiosk: (store, { place }) => kioskView(place.location, place.tally.ranked, store.now()),
  checkInAtKiosk: (store, { place, input, once }) => {
    const { entryIds, repeated } = once(() =>
      store.write(place, { type: 'selfJoin', input, source: 'kiosk' }, 'guest'),
    );
    const entries = entryIds.map((id) => place.answer(id));
    return kioskPlace({ entries, repeated }, place.tally.pace, place.location);
  },
};
