import { EventEmitter } from 'node:events';
import { CHANNELS, type Channel } from '@turnlark/rules/types/message';
import { Agent, buildConnector } from 'undici';
import { compileRequest, type GatewayRequest } from '../gateway/compileRequest';
import { compileVerdict, noVerdict, UNREACHABLE, type Verdict } from '../gateway/compileVerdict';
import { loadProfile } from '../gateway/loadProfile';
import { usesVariables, type OutgoingText } from '../gateway/placeholders';
import type { ChannelProfile } from '../gateway/profile';
import type { ChannelTraits, SendResult, TextGateway } from '../parts';
import type { Environment, Settings } from '../settings';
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

function traitsFrom({ send, ...callbacks }: ChannelProfile): ChannelTraits {
  const usually = usesVariables(send.fields);
  const byKind = new Map(
    Object.entries(send.fieldsByKind ?? {}).map(([kind, fields = {}]) => [
      kind,
      usesVariables(fields),
    ]),
  );
  return {
    callbacks,
    perSecond: send.perSecond,
    needsVariables: (kind) => byKind.get(kind) ?? usually,
  };
}

/** The gateway that the settings describe, if any. Throws a `SettingsError` for a broken profile. */
export function createHttpGateway(
  settings: Pick<Settings, 'gatewayUrl' | 'gatewayProfile' | 'gatewayToken' | 'publicUrl'>,
  environment: Environment,
  timeoutMs = SEND_TIMEOUT_MS,
): TextGateway | undefined {
  const dispatcher = new Agent({ connect: markingConnector(), maxResponseSize: ANSWER_BYTES });

  async function exchange(request: GatewayRequest, verdict: Verdict): Promise<SendResult> {
    // undici takes an emitter for a signal, which costs far less than an AbortSignal.
    const signal = new EventEmitter();
    let timedOut = false;
    const deadline = setTimeout(() => {
      timedOut = true;
      signal.emit('abort');
    }, timeoutMs);
    try {
      // undici would send a GET again when its connection breaks.
      const answer = await dispatcher.request({ signal, idempotent: false, ...request });
      if (answer.statusCode < 300) return verdict(answer.statusCode, await answer.body.text());
      await answer.body.dump();
      return verdict(answer.statusCode, '');
    } catch (error) {
      if (error instanceof NeverConnected) return UNREACHABLE;
      throw timedOut ? noVerdict('TIMEOUT') : error;
    } finally {
      clearTimeout(deadline);
    }
  }

  const profiles = loadProfile(settings);
  const senders = new Map<Channel, (text: OutgoingText) => Promise<SendResult>>();
  const channels: TextGateway['channels'] = {};
  for (const channel of CHANNELS) {
    const profile = profiles[channel];
    if (!profile) continue;
    const field = `${channel}.send`;
    const requestFor = compileRequest(profile.send, field, { ...settings, environment });
    const verdict = compileVerdict(profile.send, field);
    senders.set(channel, (text) => exchange(requestFor(text), verdict));
    channels[channel] = traitsFrom(profile);
  }
  if (senders.size === 0) return undefined;

  return {
    channels,
    send: async (channel, to, body, details) =>
      senders.get(channel)?.({ channel, to, body, ...details }) ?? UNREACHABLE,
  };
}
