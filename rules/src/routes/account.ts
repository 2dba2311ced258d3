import { accountEditSchema, deleteAccountSchema } from '../schemas/account';
import type { Profile } from '../types/account';
import { answers, type RouteGroup } from './define';

export const accountRoutes = {
  updateAccount: {
    method: 'PATCH',
    path: '/api/account',
    summary: 'Rename the business',
    access: 'manageAccount',
    input: accountEditSchema,
    answer: answers<Profile['account']>(),
  },
  deleteAccount: {
    method: 'POST',
    path: '/api/account/delete',
    summary: 'Delete the business with its locations, team and guests',
    access: 'manageAccount',
    isSlow: true,
    input: deleteAccountSchema,
    answer: answers<void>(204),
  },
} as const satisfies RouteGroup;
