import type { RouteGroup } from './define';

export const analyticsRoutes = {} as const satisfies RouteGroup;
