import type { gatewayRoutes } from '@turnlark/rules/routes/gateway';
import type { Handlers } from '../http/handlers';

export const gatewayHandlers: Handlers<typeof gatewayRoutes> = {};
