import type { exportsRoutes } from '@turnlark/rules/routes/exports';
import type { Handlers } from '../http/handlers';

export const exportsHandlers: Handlers<typeof exportsRoutes> = {};
