import type { RouteGroup } from './define';

export const setupRoutes = {} as const satisfies RouteGroup;
