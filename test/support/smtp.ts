import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../server/src/adapters/smtpMailer';
import type { Mail } from '../../server/src/parts';

/** A real SMTP server on loopback. Hand `mailer` to a test server as one of its parts. */
export async function startSmtpServer() {
  const received: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo)
          received.push({ to: address, subject, text, html: html || '' });
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    url,
    received,
    mailer: createSmtpMailer({ url, from: 'Turnlark <line@example.com>' }),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type TestSmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;

/** The newest mail to an address, with the link, token and code in it. */
export function lastMailTo(mails: Mail[], address: string) {
  const mail = mails.findLast(({ to }) => to === address);
  if (!mail) throw new Error(`No mail went to ${address}`);
  const link = mail.text.match(/https?:\/\/\S+/)?.[0] ?? '';
  const code = mail.text.match(/^\w{4}-\w{4}$/m)?.[0] ?? '';
  return { ...mail, link, code, token: link.slice(link.lastIndexOf('/') + 1) };
}
