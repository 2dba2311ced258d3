import type { DeviceNotifier } from '../../server/src/parts';

export interface DeviceNotice {
  userId: string;
  title: string;
  body: string;
}

export interface RecordingNotifier extends DeviceNotifier {
  sent: DeviceNotice[];
}

/** Keeps every notice meant for a staff device in `sent`. */
export function createRecordingNotifier(): RecordingNotifier {
  const sent: DeviceNotice[] = [];
  return {
    sent,
    async notifyDevice(userId, title, body) {
      sent.push({ userId, title, body });
    },
  };
}
