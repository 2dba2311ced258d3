import type { RouteGroup } from './define';

export const webhooksRoutes = {} as const satisfies RouteGroup;
