import type { Channel, MessageKind } from '@turnlark/rules/types/message';
import type { CallbackProfile } from './gateway/profile';

export interface SendDetails {
  /** Our id for the message. */
  ref: string;
  kind: MessageKind;
  /** The values of the template's placeholders, for a channel that needs them. */
  variables?: Record<string, string>;
}

export interface SendResult {
  providerId: string | null;
  /** "failed" is a refusal; "unreachable" means the gateway surely never saw the text. */
  status: 'sent' | 'delivered' | 'failed' | 'unreachable';
}

export interface ChannelTraits {
  /** The most texts that all servers together may send. */
  perSecond?: number;
  needsVariables?(kind: MessageKind): boolean;
  /** How to read callbacks that come in the gateway's own shape. */
  callbacks?: CallbackProfile;
}

export interface TextGateway {
  /** Left out, it serves every channel, with no limit. */
  channels?: Partial<Record<Channel, ChannelTraits>>;
  /** Settles within `SEND_TIMEOUT_MS`, and rejects when the outcome is unknown. */
  send(channel: Channel, to: string, body: string, details: SendDetails): Promise<SendResult>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface DeviceNotifier {
  notifyDevice(userId: string, title: string, body: string): Promise<void>;
}

/** What an entry point hands to the server. A part that is left out is not set up. */
export interface Parts {
  gateway?: TextGateway;
  mailer?: Mailer;
  notifier?: DeviceNotifier;
  /** Epoch milliseconds. */
  clock: () => number;
  /** Where the built guest scripts and styles are. */
  guestAssetsDir: string;
  /** Where the built tasks for worker threads are. */
  tasksDir: string;
  /** Where the built staff web app is, if this server serves it. */
  webAppDir?: string;
}
