import type { RouteGroup } from './define';

export const importsRoutes = {} as const satisfies RouteGroup;
