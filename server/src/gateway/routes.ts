import type { gatewayRoutes } from '@turnlark/rules/routes/gateway';
import type { Handlers } from '../http/handlers';
import { traitsOf } from './channels';
import { sendTestText } from './testText';

export const gatewayHandlers: Handlers<typeof gatewayRoutes> = {
  getTexting: async ({ parts, settings }) => ({
    connected: {
      sms: traitsOf(parts, 'sms') !== undefined,
      whatsapp: traitsOf(parts, 'whatsapp') !== undefined,
    },
    takesReplies: settings.gatewayToken !== undefined,
  }),

  sendTestText: (context, { location, input }) => sendTestText(context, location, input),
};
