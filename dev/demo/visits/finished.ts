import { DINING_ROOM } from '../locations';
import { visitsAt, type Visit } from '../visit';

function seated(minutesAgo: number, waited: number): Pick<Visit, 'joinedMinutesAgo' | 'steps'> {
  return {
    joinedMinutesAgo: minutesAgo + waited,
    steps: [
      { minutesAgo: minutesAgo + 3, action: 'notify' },
      { minutesAgo, action: 'serve' },
    ],
  };
}

export const finished = visitsAt(DINING_ROOM, [
  { name: 'Grace Kim', phone: '+12025550106', partySize: 2, source: 'qr', ...seated(31, 17) },
  { name: 'Omar Haddad', phone: '+17035550152', partySize: 4, source: 'staff', ...seated(25, 20) },
  { name: 'Elena Petrova', phone: '+12405550195', partySize: 3, source: 'qr', ...seated(20, 21) },
  { name: 'Marcus Bell', phone: '+14435550129', partySize: 6, source: 'link', ...seated(15, 23) },
  { name: 'Nora Walsh', phone: '+12025550170', partySize: 2, source: 'staff', ...seated(9, 25) },
  { name: 'Felix Adler', phone: '+13015550113', partySize: 2, source: 'qr', ...seated(4, 26) },
  {
    name: 'Chloe Tran',
    phone: '+15715550148',
    partySize: 4,
    source: 'qr',
    joinedMinutesAgo: 33,
    steps: [{ minutesAgo: 17, reply: 'C' }],
  },
  {
    name: 'Sam Whitaker',
    phone: '+14105550185',
    partySize: 8,
    notes: 'Will book for Saturday instead.',
    source: 'staff',
    joinedMinutesAgo: 21,
    steps: [{ minutesAgo: 11, action: 'cancel' }],
  },
]);
