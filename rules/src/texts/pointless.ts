import { isAwaitingTurn, isLive } from '../line/order';
import type { EntryStatus } from '../types/entry';
import type { MessageKind } from '../types/message';

/** The guest has been told that it is their turn, and it still is. */
export function isCalled({ status }: { status: EntryStatus }): boolean {
  return status === 'notified' || status === 'confirmed';
}

/** Whether what happened to the guest since a text was queued has made it untrue or useless. */
export function isPointless(kind: MessageKind, entry: { status: EntryStatus }): boolean {
  switch (kind) {
    case 'join':
    case 'booking':
      return !isAwaitingTurn(entry);
    case 'close':
    case 'reminder':
      return entry.status !== 'waiting';
    case 'followup':
      return entry.status !== 'served';
    case 'ready':
      return !isCalled(entry);
    case 'link':
      return !isLive(entry);
    case 'notice':
    case 'custom':
    case 'reply':
      return false;
  }
}

/** Whether a guest needs only the newest such text. A corrected number or time queues another. */
export function isReplaceable(kind: MessageKind): boolean {
  return kind === 'join' || kind === 'booking' || kind === 'ready';
}
