import type { privacyRoutes } from '@turnlark/rules/routes/privacy';
import type { Handlers } from '../http/handlers';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {};
