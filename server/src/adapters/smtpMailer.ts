import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';
import type { Mailer } from '../parts';

/** Someone is waiting to hear how it went, and the app gives up on a call after 10 seconds. */
const DEADLINE_MS = 8_000;

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport(
    {
      url,
      dnsTimeout: DEADLINE_MS,
      connectionTimeout: DEADLINE_MS,
      greetingTimeout: DEADLINE_MS,
      socketTimeout: DEADLINE_MS,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send(mail) {
      await pTimeout(transport.sendMail({ ...mail }), { milliseconds: DEADLINE_MS });
    },
  };
}
