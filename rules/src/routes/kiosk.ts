import type { RouteGroup } from './define';

export const kioskRoutes = {} as const satisfies RouteGroup;
