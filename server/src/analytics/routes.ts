import type { analyticsRoutes } from '@turnlark/rules/routes/analytics';
import type { Handlers } from '../http/handlers';
import { listLocations } from '../locations/queries';
import { readAnalytics } from './queries';

export const analyticsHandlers: Handlers<typeof analyticsRoutes> = {
  getAnalytics: (context, { location, input }) => readAnalytics(context, [location], input),
  getAllAnalytics: async (context, { member, input }) =>
    readAnalytics(context, await listLocations(context, member), input),
};
