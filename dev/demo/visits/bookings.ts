import { DINING_ROOM } from '../locations';
import { visitsAt } from '../visit';

const byPhone = { source: 'staff', joinedMinutesAgo: 26 * 60 } as const;

export const bookings = visitsAt(DINING_ROOM, [
  { ...byPhone, name: 'Noor Haddad', phone: '+14105550161', partySize: 4, bookedInMinutes: 60 },
  {
    ...byPhone,
    name: 'Felix Wagner',
    phone: '+14105550162',
    partySize: 2,
    bookedInMinutes: 75,
    notes: 'Anniversary, window table',
  },
  { ...byPhone, name: 'Yuki Mori', phone: '+14105550163', partySize: 6, bookedInMinutes: 75 },
  { ...byPhone, name: 'Camille Roux', phone: '+14105550164', partySize: 3, bookedInMinutes: 135 },
  {
    ...byPhone,
    name: 'Tunde Bakare',
    phone: '+14105550165',
    partySize: 8,
    bookedInMinutes: 25 * 60,
    notes: 'Team dinner',
  },
]);
