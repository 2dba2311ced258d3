import type { apiKeysRoutes } from '@turnlark/rules/routes/apiKeys';
import type { Handlers } from '../http/handlers';

export const apiKeysHandlers: Handlers<typeof apiKeysRoutes> = {};
