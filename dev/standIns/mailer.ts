import type { Mail, Mailer } from '../../server/src/parts';

export interface RecordingMailer extends Mailer {
  sent: Mail[];
}

/** Accepts every mail and keeps it in `sent`. */
export function createRecordingMailer(onSend?: (mail: Mail) => void): RecordingMailer {
  const sent: Mail[] = [];
  return {
    sent,
    async send(mail) {
      sent.push(mail);
      onSend?.(mail);
    },
  };
}
