import type { RouteGroup } from './define';

export const displayRoutes = {} as const satisfies RouteGroup;
