import type { Role } from '@turnlark/rules/types/account';
import { BOATHOUSE, DINING_ROOM, OYSTER_BAR } from './locations';

export const DEMO_PASSWORD = 'harbor-demo';
export const DEMO_HOST = 'host@harbor.example';

export const DEMO_LOGINS: { role: Role; email: string; locationIds: string[] }[] = [
  { role: 'owner', email: 'owner@harbor.example', locationIds: [] },
  {
    role: 'manager',
    email: 'manager@harbor.example',
    locationIds: [DINING_ROOM.id, OYSTER_BAR.id, BOATHOUSE.id],
  },
  { role: 'host', email: DEMO_HOST, locationIds: [DINING_ROOM.id] },
];
