import { HIGH_CHAIR, SEATING } from '../fields';
import { DINING_ROOM } from '../locations';
import { visitsAt } from '../visit';

/** Of the guest who was just notified and has yet to answer. */
export const AWAITING_REPLY_PHONE = '+13015550162';

export const inLine = visitsAt(DINING_ROOM, [
  {
    name: 'Maya Okafor',
    phone: '+12025550141',
    partySize: 4,
    notes: 'Birthday. Window table if one opens up.',
    fields: { [SEATING.id]: 'Inside' },
    source: 'staff',
    joinedMinutesAgo: 27,
    steps: [
      { minutesAgo: 3, action: 'notify' },
      { minutesAgo: 2, reply: 'Y' },
    ],
  },
  {
    name: 'Daniel Reyes',
    phone: AWAITING_REPLY_PHONE,
    partySize: 2,
    source: 'qr',
    joinedMinutesAgo: 23,
    steps: [{ minutesAgo: 1, action: 'notify' }],
  },
  {
    name: 'Priya Raman',
    phone: '+17035550118',
    partySize: 5,
    source: 'link',
    joinedMinutesAgo: 19,
    steps: [{ minutesAgo: 6, reply: 'Could we get a high chair?' }],
  },
  {
    name: 'Tom Lindqvist',
    phone: '+14105550177',
    partySize: 2,
    fields: { [SEATING.id]: 'Bar' },
    source: 'qr',
    joinedMinutesAgo: 14,
  },
  {
    name: 'Walter Boyd',
    partySize: 1,
    notes: 'Waiting at the bar, green jacket.',
    source: 'staff',
    joinedMinutesAgo: 10,
  },
  {
    name: 'Sofía Marín',
    phone: '+15715550134',
    partySize: 3,
    notes: 'Shellfish allergy.',
    fields: { [SEATING.id]: 'Terrace', [HIGH_CHAIR.id]: true },
    source: 'staff',
    joinedMinutesAgo: 7,
  },
  { name: 'Jun Watanabe', phone: '+12025550189', partySize: 2, source: 'qr', joinedMinutesAgo: 2 },
]);
