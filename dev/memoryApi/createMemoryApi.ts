import { isDue } from '@turnlark/rules/line/bookings';
import { isAwaitingTurn } from '@turnlark/rules/line/order';
import type { Instant } from '@turnlark/rules/types/entry';
import type { Transport } from '@/services/api/types';
import type { Realtime } from '@/services/realtime/types';
import { Rooms } from './Rooms';
import { Store, type MemoryParts, type Place } from './Store';
import { deliverTexts, takeReply } from './texts';
import { memoryTransport } from './transport';

const WAKE_MS = 500;
const HEARTBEAT_MS = 5_000;

interface MemoryApi {
  store: Store;
  transport: Transport;
  realtime: Realtime;
  replyAsGuest(from: string, body: string): void;
  close(): void;
}

/** A tick sorts the whole history, so it is spared while it would do nothing. */
function needsTick({ tally, entries }: Place, now: Instant): boolean {
  const hasCome = (time?: Instant | null): boolean => Boolean(time && time <= now);
  return (
    hasCome(tally.closeCheckAt) ||
    [...entries.values()].some(
      (entry) =>
        isDue(entry, now) || hasCome(isAwaitingTurn(entry) ? entry.remindAt : entry.followUpAt),
    )
  );
}

/** A fake of the whole API, which keeps everything in memory and reaches nothing outside. */
export function createMemoryApi(parts: MemoryParts): MemoryApi {
  const store = new Store(parts);
  const rooms = new Rooms(store);
  const serve = memoryTransport(store);

  function wake(): void {
    for (const place of store.places.values()) {
      if (needsTick(place, store.now())) store.write(place, { type: 'tick' });
      deliverTexts(store, place);
    }
  }
  const timers = [
    setInterval(wake, WAKE_MS),
    setInterval(() => rooms.sendHeartbeats(), HEARTBEAT_MS),
  ];

  return {
    store,
    transport: (request) => serve(request).finally(() => rooms.recheck()),
    realtime: rooms,
    replyAsGuest: (from, body) => takeReply(store, from, body),
    close: () => timers.forEach((timer) => clearInterval(timer)),
  };
}
