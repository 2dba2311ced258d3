import type { Routes } from '@turnlark/rules/routes/table';
import { accountHandlers } from './account';
import { importHandlers } from './imports';
import { integrationHandlers } from './integrations';
import { kioskHandlers } from './kiosk';
import { lineHandlers } from './line';
import { locationHandlers } from './locations';
import { privacyHandlers } from './privacy';
import { reportHandlers } from './reports';
import { shiftHandlers } from './shift';
import { teamHandlers } from './team';
import type { Handlers } from './types';

/** A route without a handler is a type error. */
export const allHandlers: Handlers<Routes> = {
  ...accountHandlers,
  ...importHandlers,
  ...integrationHandlers,
  ...kioskHandlers,
  ...lineHandlers,
  ...locationHandlers,
  ...privacyHandlers,
  ...reportHandlers,
  ...shiftHandlers,
  ...teamHandlers,
};
