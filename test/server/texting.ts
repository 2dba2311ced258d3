import { onTestFinished } from 'vitest';
import { createRecordingGateway, type SentText } from '../../dev/standIns/gateway';
import type { SendResult, TextGateway } from '../../server/src/parts';
import {
  GATEWAY_TOKEN,
  startTestServer,
  waitUntil,
  type Business,
  type TestServerOptions,
} from '../support';

type Answer = Partial<SendResult> | void;
type Script = (text: SentText) => Answer | Promise<Answer>;

/** Records texts and accepts them, unless the running test scripts another answer. */
export function createScriptedGateway() {
  const recording = createRecordingGateway();
  let script: Script | undefined;

  const send: TextGateway['send'] = async (...text) => {
    const accepted = recording.send(...text);
    const scripted = await script?.(recording.sent.at(-1)!);
    return { ...(await accepted), ...scripted };
  };

  function answer(next: Script) {
    script = next;
    onTestFinished(() => (script = undefined));
  }

  /** Leaves the matching sends unanswered until the returned function is called. */
  function hold(matches: (text: SentText) => boolean = () => true, then?: Partial<SendResult>) {
    let release = () => {};
    const released = new Promise<Answer>((resolve) => (release = () => resolve(then)));
    answer((text) => (matches(text) ? released : undefined));
    onTestFinished(release);
    return release;
  }

  const sentTo = ({ phone }: { phone: string | null }) =>
    recording.sent.filter(({ to }) => to === phone);
  return { send, answer, hold, sentTo, sent: recording.sent };
}

/** A server that lasts as long as the running test. */
export async function startOwnServer(options: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** An entry's messages, once none of them is queued. */
export function settledThread(business: Business, { id }: { id: string }) {
  return waitUntil(async () => {
    const { messages } = await business.readEntry(id);
    return messages.every(({ status }) => status !== 'queued') && messages;
  });
}

export async function callBack(
  { url }: { url: string },
  path: string,
  body: unknown,
  token: string | null = GATEWAY_TOKEN,
) {
  const response = await fetch(url + path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token !== null && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}
