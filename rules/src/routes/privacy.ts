import type { RouteGroup } from './define';

export const privacyRoutes = {} as const satisfies RouteGroup;
