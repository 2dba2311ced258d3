import type { Readable } from 'node:stream';
import type { AttemptResult, DeliveryFailure } from '@turnlark/rules/types/webhooks';
import { failureOfAnswer } from '@turnlark/rules/webhooks';
import axios, { isAxiosError } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';

/** Shorter than the app's patience, so that a test of a silent receiver can say so. */
const ANSWER_MS = 8_000;

interface WebhookPost {
  url: string;
  secret: string;
  id: string;
  body: string;
}

function failureOfError(error: unknown): DeliveryFailure {
  if (!isAxiosError(error)) return 'unreachable';
  const { code = '', message } = error;
  // The filtering agent's errors carry no code.
  if (/^DNS lookup .* is not allowed/.test(message)) return 'privateAddress';
  if (code === 'ERR_CANCELED') return 'timedOut';
  if (code === 'ENOTFOUND') return 'unknownHost';
  return /CERT|TLS|SSL|UNABLE_TO_VERIFY|EPROTO/.test(code) ? 'insecure' : 'unreachable';
}

/** One signed attempt. Of the answer, only the status is read. */
export async function postWebhook(
  { url, secret, id, body }: WebhookPost,
  allowIPAddressList: string[],
  cutOff: AbortController,
): Promise<AttemptResult> {
  const sentAt = new Date();
  const deadline = setTimeout(() => cutOff.abort(), ANSWER_MS);
  try {
    const { status, data } = await axios.post<Readable>(url, Buffer.from(body), {
      headers: {
        'Content-Type': 'application/json',
        'User-Agent': 'Turnlark',
        'webhook-id': id,
        'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
        'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
      },
      httpAgent: new RequestFilteringHttpAgent({ allowIPAddressList }),
      httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList }),
      // A proxy would connect for us, past the agents' check of the address.
      proxy: false,
      maxRedirects: 0,
      responseType: 'stream',
      decompress: false,
      validateStatus: null,
      signal: cutOff.signal,
    });
    data.destroy();
    return { failure: failureOfAnswer(status), httpStatus: status };
  } catch (error) {
    return { failure: failureOfError(error), httpStatus: null };
  } finally {
    clearTimeout(deadline);
  }
}
