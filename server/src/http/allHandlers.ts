import type { Routes } from '@turnlark/rules/routes/table';
import { authHandlers } from '../auth/routes';
import { lineHandlers } from '../line/routes';
import { locationHandlers } from '../locations/routes';
import { setupHandlers } from '../setup/routes';
import { displayHandlers } from '../display/routes';
import { kioskHandlers } from '../kiosk/routes';
import { teamHandlers } from '../team/routes';
import { accountHandlers } from '../account/routes';
import { privacyHandlers } from '../privacy/routes';
import { analyticsHandlers } from '../analytics/routes';
import { exportsHandlers } from '../exports/routes';
import { importsHandlers } from '../imports/routes';
import { gatewayHandlers } from '../gateway/routes';
import { webhooksHandlers } from '../webhooks/routes';
import { apiKeysHandlers } from '../apiKeys/routes';
import { shiftHandlers } from '../shift/routes';
import { textHandlers } from '../texts/routes';
import type { Handlers } from './handlers';

export const allHandlers: Handlers<Routes> = {
  ...authHandlers,
  ...locationHandlers,
  ...lineHandlers,
  ...shiftHandlers,
  ...apiKeysHandlers,
  ...webhooksHandlers,
  ...gatewayHandlers,
  ...importsHandlers,
  ...exportsHandlers,
  ...analyticsHandlers,
  ...privacyHandlers,
  ...accountHandlers,
  ...teamHandlers,
  ...kioskHandlers,
  ...displayHandlers,
  ...setupHandlers,
  ...textHandlers,
};
