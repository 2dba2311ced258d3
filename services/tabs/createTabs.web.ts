import type { Tabs } from './types';

const TURN_KEY = 'turnlark.sendingSince';
const TURN_MS = 5_000;

type TurnStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/**
 * The turn is a short lease rather than a Web Lock, which plain-HTTP origins lack and a frozen tab
 * would keep. Should two tabs ever overlap, idempotency keys make that harmless.
 */
export function createTabs(
  storage: TurnStorage = localStorage,
  channel = new BroadcastChannel('turnlark'),
): Tabs {
  let ownTurn: string | undefined;

  return {
    tell: (topic, message) => channel.postMessage({ topic, message }),
    listen: <Message>(topic: string, listener: (message: Message) => void) => {
      function onMessage({ data }: MessageEvent<{ topic: string; message: Message }>): void {
        if (data.topic === topic) listener(data.message);
      }
      channel.addEventListener('message', onMessage);
      return () => channel.removeEventListener('message', onMessage);
    },
    takeTurn: () => {
      const turn = storage.getItem(TURN_KEY);
      if (turn !== ownTurn && Math.abs(Date.now() - Number(turn)) < TURN_MS) return false;
      ownTurn = String(Date.now());
      try {
        storage.setItem(TURN_KEY, ownTurn);
      } catch {
        // Storage is full, and sending the queue is what will empty it.
      }
      return true;
    },
    endTurn: () => {
      if (storage.getItem(TURN_KEY) === ownTurn) storage.removeItem(TURN_KEY);
      ownTurn = undefined;
    },
  };
}
