import { urlToHttpOptions } from 'node:url';
import { sendAnswerSchema } from '@turnlark/rules/schemas/gateway';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { Agent, buildConnector, request, type Dispatcher } from 'undici';
import type { SendResult, TextGateway } from '../parts';
import { SEND_TIMEOUT_MS } from '../texts/deadlines';

const CONNECT_TIMEOUT_MS = 3_000;
const ANSWER_BYTES = 65_536;

class NeverConnected extends Error {}

/** Marks failures of DNS, TCP and TLS: the only ones that come before any byte of the text left. */
function markingConnector(): buildConnector.connector {
  const connect = buildConnector({ timeout: CONNECT_TIMEOUT_MS });
  return (options, done) =>
    connect(options, (...result) =>
      result[0] ? done(new NeverConnected(result[0].message), null) : done(...result),
    );
}

async function readAnswer({ statusCode, body }: Dispatcher.ResponseData): Promise<SendResult> {
  if (statusCode < 300) {
    const { providerId, status } = parseInput(sendAnswerSchema, await body.json());
    return { providerId: providerId || null, status };
  }
  await body.dump();
  if (statusCode === 429) return { providerId: null, status: 'unreachable' };
  if (statusCode >= 400 && statusCode < 500) return { providerId: null, status: 'failed' };
  // A gateway, or a proxy before it, can break after the text has gone out.
  throw Object.assign(new Error('The gateway gave no verdict'), { code: `HTTP_${statusCode}` });
}

/** POSTs each text as JSON to `url`. */
export function createHttpGateway(url: string, timeoutMs = SEND_TIMEOUT_MS): TextGateway {
  const dispatcher = new Agent({ connect: markingConnector(), maxResponseSize: ANSWER_BYTES });
  const { auth } = urlToHttpOptions(new URL(url));
  const headers = {
    'content-type': 'application/json',
    ...(auth && { authorization: `Basic ${Buffer.from(auth).toString('base64')}` }),
  };
  return {
    async send(channel, to, body, { ref, kind }): Promise<SendResult> {
      try {
        const answer = await request(url, {
          dispatcher,
          method: 'POST',
          headers,
          body: JSON.stringify({ channel, to, body, ref, kind }),
          signal: AbortSignal.timeout(timeoutMs),
        });
        return await readAnswer(answer);
      } catch (error) {
        if (error instanceof NeverConnected) return { providerId: null, status: 'unreachable' };
        throw error;
      }
    },
  };
}
