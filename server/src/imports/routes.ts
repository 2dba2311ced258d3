import type { importsRoutes } from '@turnlark/rules/routes/imports';
import type { Handlers } from '../http/handlers';
import { planImport } from './planImport';
import { runImport } from './runImport';

export const importsHandlers: Handlers<typeof importsRoutes> = {
  previewImport: async (context, request) => (await planImport(context, request)).preview,
  importGuests: runImport,
};
