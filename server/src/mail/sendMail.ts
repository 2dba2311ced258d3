import type { ServerContext } from '../context';
import { asHtml, asText } from './layout';
import type { Letter, MailOutcome } from './types';

export async function sendMail(
  { parts: { mailer }, log }: Pick<ServerContext, 'parts' | 'log'>,
  letter: Letter,
): Promise<MailOutcome> {
  if (!mailer) return 'notSetUp';
  const { to, subject } = letter;
  try {
    await mailer.send({ to, subject, text: asText(letter), html: asHtml(letter) });
    return 'sent';
  } catch (error) {
    // A mail server's own words often quote the recipient.
    const { name, code, responseCode } = error as Record<string, unknown>;
    log.warn({ type: name, code, responseCode }, 'A mail could not be sent');
    return 'failed';
  }
}
