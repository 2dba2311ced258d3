import type { RouteGroup } from './define';

export const gatewayRoutes = {} as const satisfies RouteGroup;
