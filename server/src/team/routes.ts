import type { teamRoutes } from '@turnlark/rules/routes/team';
import type { Handlers } from '../http/handlers';

export const teamHandlers: Handlers<typeof teamRoutes> = {};
