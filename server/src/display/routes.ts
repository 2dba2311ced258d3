import type { displayRoutes } from '@turnlark/rules/routes/display';
import type { Handlers } from '../http/handlers';

export const displayHandlers: Handlers<typeof displayRoutes> = {};
