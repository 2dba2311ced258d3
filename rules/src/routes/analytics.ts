import { dayRangeSchema } from '../schemas/analytics';
import type { Analytics } from '../types/analytics';
import { answers, type RouteGroup } from './define';

const figures = {
  method: 'GET',
  access: 'useReports',
  input: dayRangeSchema,
  answer: answers<Analytics>(),
} as const;

export const analyticsRoutes = {
  getAnalytics: {
    ...figures,
    path: '/api/locations/:id/analytics',
    summary: "Read a location's figures for a range of local days",
    scope: 'location',
  },
  getAllAnalytics: {
    ...figures,
    path: '/api/analytics',
    summary: 'Read the figures of all your locations together, each in its own time zone',
  },
} as const satisfies RouteGroup;
