import type { RouteGroup } from './define';

export const teamRoutes = {} as const satisfies RouteGroup;
