import type { DeviceNotifier } from '../../server/src/parts';

/** Writes a line for each alert. Its body names guests, and so stays out of the log. */
export function createLoggingNotifier(write: (line: string) => void): DeviceNotifier {
  return {
    notifyDevice: async (userId, title) => write(`Alert for member ${userId}: ${title}`),
  };
}
