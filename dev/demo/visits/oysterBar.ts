import { OYSTER_BAR } from '../locations';
import { visitsAt } from '../visit';

export const oysterBar = visitsAt(OYSTER_BAR, [
  { name: 'Isaac Moreau', phone: '+12025550157', partySize: 2, source: 'qr', joinedMinutesAgo: 12 },
  { name: 'Leila Farah', phone: '+12405550138', partySize: 3, source: 'qr', joinedMinutesAgo: 5 },
]);
