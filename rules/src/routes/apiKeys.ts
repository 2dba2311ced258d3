import type { RouteGroup } from './define';

export const apiKeysRoutes = {} as const satisfies RouteGroup;
