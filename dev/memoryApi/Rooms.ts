import { Refusal } from '@turnlark/rules/refusal';
import type { Realtime, Room, RoomListener, StaffEvent } from '@/services/realtime/types';
import { admit } from './admit';
import { presentLocation } from './places';
import type { Store } from './Store';
import { overTheWire } from './wire';

interface Watcher {
  token: string;
  locationId: string;
  listener: RoomListener;
  /** Its member, account and locations as it last heard of them. Null while it is shut out. */
  known?: string | null;
}

/** Staff devices, each following one location. */
export class Rooms implements Realtime {
  private readonly watchers = new Set<Watcher>();
  private readonly store: Store;

  constructor(store: Store) {
    this.store = store;
    store.onEvent = (locationId, event) => {
      for (const watcher of this.watchers)
        if (watcher.locationId === locationId) this.tell(watcher, event);
    };
  }

  join(auth: { token: string; locationId: string }, listener: RoomListener): Room {
    const watcher = { ...auth, listener };
    this.watchers.add(watcher);
    this.check(watcher);
    return {
      reconnect: () => this.check(watcher),
      leave: () => void this.watchers.delete(watcher),
    };
  }

  /** Drops the devices that would no longer be let in, and tells those whose account has changed. */
  recheck(): void {
    for (const watcher of this.watchers) this.check(watcher);
  }

  sendHeartbeats(watchers: Iterable<Watcher> = this.watchers): void {
    const now = this.store.now();
    for (const watcher of watchers) {
      const revision = this.store.places.get(watcher.locationId)?.revision ?? 0;
      this.tell(watcher, { name: 'heartbeat', payload: { revision, now } });
    }
  }

  private check(watcher: Watcher): void {
    const { known: before, locationId, listener } = watcher;
    watcher.known = this.accountAsSeenBy(watcher);
    if (watcher.known === before) return;
    if (!watcher.known) return this.later(watcher, () => listener.onDrop());
    if (before) return this.tell(watcher, { name: 'location.updated', payload: { locationId } });
    this.later(watcher, () => listener.onConnect());
    this.sendHeartbeats([watcher]);
  }

  private accountAsSeenBy({ token, locationId: id }: Watcher): string | null {
    const { store } = this;
    try {
      const caller = admit(store, { token, permission: 'runLine', scope: 'location', id });
      if (!('member' in caller)) return null;
      const { accountId } = caller.member;
      const locations = store.placesOf(accountId).map((place) => presentLocation(store, place));
      return JSON.stringify([caller.member, store.account(accountId), locations]);
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }

  private tell(watcher: Watcher, event: StaffEvent): void {
    const sent = overTheWire(event);
    if (watcher.known) this.later(watcher, () => watcher.listener.onEvent(sent));
  }

  /** As over a socket, nothing is heard within the call that caused it, nor after leaving. */
  private later(watcher: Watcher, hear: () => void): void {
    setTimeout(() => this.watchers.has(watcher) && hear(), 0);
  }
}
