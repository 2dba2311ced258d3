import type { Stroke } from '@turnlark/rules/signatureShape';
import { BIRTH_DATE, BOAT, CAN_SWIM, EMERGENCY_CONTACT, HOURS_OUT } from '../fields';
import { BOATHOUSE } from '../locations';
import { visitsAt } from '../visit';

/** Slanted loops that trail off, like a name signed in a hurry. */
const scrawl: Stroke = Array.from({ length: 170 }, (_, step) => {
  const rise = (14 + 56 * Math.exp(-step / 45)) * Math.cos(step / 4);
  return [Math.round(90 + step * 2.4 + 24 * Math.sin(step / 4) - rise / 3), Math.round(100 + rise)];
});

export const boathouse = visitsAt(BOATHOUSE, [
  {
    name: 'Irina Volkova',
    phone: '+14435550112',
    partySize: 2,
    source: 'qr',
    joinedMinutesAgo: 16,
    fields: {
      [BOAT.id]: 'Tandem kayak',
      [HOURS_OUT.id]: 2,
      [BIRTH_DATE.id]: '1991-06-14',
      [EMERGENCY_CONTACT.id]: 'Ivan, (443) 555-0190',
      [CAN_SWIM.id]: true,
    },
    signature: { strokes: [scrawl] },
  },
  {
    name: 'Kwame Asante',
    phone: '+14435550146',
    partySize: 1,
    source: 'kiosk',
    joinedMinutesAgo: 9,
    fields: { [BOAT.id]: 'Paddleboard', [HOURS_OUT.id]: 1.5, [CAN_SWIM.id]: true },
    signature: { typedName: 'Kwame Asante' },
  },
  {
    name: 'Bridget Doyle',
    phone: '+14435550173',
    partySize: 3,
    notes: 'Phoned ahead from the parking lot.',
    source: 'staff',
    joinedMinutesAgo: 4,
    fields: { [BOAT.id]: 'Single kayak', [CAN_SWIM.id]: true },
  },
]);
