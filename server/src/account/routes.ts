import type { accountRoutes } from '@turnlark/rules/routes/account';
import type { Handlers } from '../http/handlers';

export const accountHandlers: Handlers<typeof accountRoutes> = {};
