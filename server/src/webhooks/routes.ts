import type { webhooksRoutes } from '@turnlark/rules/routes/webhooks';
import type { Handlers } from '../http/handlers';

export const webhooksHandlers: Handlers<typeof webhooksRoutes> = {};
