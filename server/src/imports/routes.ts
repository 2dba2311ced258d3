import type { importsRoutes } from '@turnlark/rules/routes/imports';
import type { Handlers } from '../http/handlers';

export const importsHandlers: Handlers<typeof importsRoutes> = {};
