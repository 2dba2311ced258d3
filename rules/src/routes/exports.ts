import type { RouteGroup } from './define';

export const exportsRoutes = {} as const satisfies RouteGroup;
