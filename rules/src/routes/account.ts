import type { RouteGroup } from './define';

export const accountRoutes = {} as const satisfies RouteGroup;
