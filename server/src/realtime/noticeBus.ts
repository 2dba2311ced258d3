import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { NoticeBus, Notices } from './types';

type Envelope = [name: keyof Notices, notice: unknown];

export function createNoticeBus(io: Server, log: Logger): NoticeBus {
  const local = new EventEmitter().setMaxListeners(0);
  const own = new EventEmitter();
  const outgoing: Envelope[] = [];

  /** The write behind a notice has committed, so nothing that follows may fail it. */
  async function shielded(work: () => unknown): Promise<void> {
    try {
      await work();
    } catch (err) {
      log.error({ err }, 'A notice was not handled');
    }
  }

  async function tellOtherServers(): Promise<void> {
    const envelopes = outgoing.splice(0);
    if ((await io.sockets.adapter.serverCount()) > 1) io.serverSideEmit('notices', envelopes);
  }

  function subscriberOf(emitter: EventEmitter): NoticeBus['subscribe'] {
    return (name, listener) => {
      emitter.on(name, (notice: Notices[typeof name]) => void shielded(() => listener(notice)));
    };
  }

  io.on('notices', (envelopes: Envelope[]) => {
    for (const envelope of envelopes) local.emit(...envelope);
  });

  return {
    publish: (name, notice) => {
      // One NOTIFY carries all the notices of an event-loop turn.
      if (outgoing.push([name, notice]) === 1) setImmediate(() => void shielded(tellOtherServers));
      local.emit(name, notice);
      own.emit(name, notice);
    },
    subscribe: subscriberOf(local),
    subscribeToOwn: subscriberOf(own),
  };
}
