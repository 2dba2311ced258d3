import type { AnySchema, InferType } from 'yup';
import { authRoutes } from './auth';
import type { Answer } from './define';
import { lineRoutes } from './line';
import { locationRoutes } from './locations';
import { setupRoutes } from './setup';
import { displayRoutes } from './display';
import { kioskRoutes } from './kiosk';
import { teamRoutes } from './team';
import { accountRoutes } from './account';
import { privacyRoutes } from './privacy';
import { analyticsRoutes } from './analytics';
import { exportsRoutes } from './exports';
import { importsRoutes } from './imports';
import { gatewayRoutes } from './gateway';
import { webhooksRoutes } from './webhooks';
import { apiKeysRoutes } from './apiKeys';
import { shiftRoutes } from './shift';
import { textRoutes } from './texts';

/** Every API route. The server mounts and guards exactly these; the app calls them by name. */
export const routes = {
  ...authRoutes,
  ...locationRoutes,
  ...lineRoutes,
  ...shiftRoutes,
  ...apiKeysRoutes,
  ...webhooksRoutes,
  ...gatewayRoutes,
  ...importsRoutes,
  ...exportsRoutes,
  ...analyticsRoutes,
  ...privacyRoutes,
  ...accountRoutes,
  ...teamRoutes,
  ...kioskRoutes,
  ...displayRoutes,
  ...setupRoutes,
  ...textRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export type RouteInput<Name extends RouteName> = Routes[Name] extends {
  input: infer Schema extends AnySchema;
}
  ? InferType<Schema>
  : undefined;

export type RouteAnswer<Name extends RouteName> =
  Routes[Name]['answer'] extends Answer<infer Body> ? Body : never;
