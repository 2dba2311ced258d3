import type { setupRoutes } from '@turnlark/rules/routes/setup';
import type { Handlers } from '../http/handlers';

export const setupHandlers: Handlers<typeof setupRoutes> = {};
