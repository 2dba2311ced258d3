import { randomUUID } from 'node:crypto';
import type { Channel } from '@turnlark/rules/types/message';
import type { SendDetails, TextGateway } from '../../server/src/parts';

export interface SentText extends SendDetails {
  channel: Channel;
  to: string;
  body: string;
  providerId: string;
}

interface RecordingGateway extends TextGateway {
  sent: SentText[];
}

/** Accepts every text and keeps it in `sent`. Nothing leaves the process. */
export function createRecordingGateway(onSend?: (text: SentText) => void): RecordingGateway {
  const sent: SentText[] = [];
  return {
    sent,
    async send(channel, to, body, { ref, kind }) {
      const text = { channel, to, body, ref, kind, providerId: randomUUID() };
      sent.push(text);
      onSend?.(text);
      return { providerId: text.providerId, status: 'sent' };
    },
  };
}
