import type { Role } from '@turnlark/rules/types/account';
import { BOATHOUSE, DINING_ROOM, OYSTER_BAR } from './locations';

export const DEMO_ACCOUNT = { id: '4a7b0c52-6f1e-4d3a-9b58-0c1d2e3f4a00', name: 'Harbor Kitchen' };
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

/** For the terminal. */
export const HOW_TO_SIGN_IN = `Sign in with the password ${DEMO_PASSWORD}

${DEMO_LOGINS.map(({ role, email }) => `  ${role.padEnd(16)}${email}`).join('\n')}`;
