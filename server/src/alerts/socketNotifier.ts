import type { DeviceNotifier } from '../parts';
import type { NoticeBus } from '../realtime/types';

/** Shows an alert on the member's open devices, whichever server they are connected to. */
export function createSocketNotifier(notices: NoticeBus): DeviceNotifier {
  return {
    notifyDevice: async (memberId, title, body) =>
      notices.publish('alertRaised', { memberId, alert: { title, body } }),
  };
}
