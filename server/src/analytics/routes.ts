import type { analyticsRoutes } from '@turnlark/rules/routes/analytics';
import type { Handlers } from '../http/handlers';

export const analyticsHandlers: Handlers<typeof analyticsRoutes> = {};
