import type { kioskRoutes } from '@turnlark/rules/routes/kiosk';
import type { Handlers } from '../http/handlers';

export const kioskHandlers: Handlers<typeof kioskRoutes> = {};
