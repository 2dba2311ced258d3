import type { Channel, MessageFailure } from './message';

export interface Texting {
  /** Whether a gateway is set up for the channel. Only a test text shows that it works. */
  connected: Record<Channel, boolean>;
  /** Whether the server takes replies and delivery receipts. */
  takesReplies: boolean;
}

export interface TestTextResult {
  status: 'sent' | 'delivered' | 'failed';
  failure: MessageFailure | null;
}
