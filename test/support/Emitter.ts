import { EventEmitter } from 'node:events';
import type { Realtime, RoomListener, StaffEvent } from '@/services/realtime/types';

/** Realtime with no socket. The app hears exactly what a test emits, when it emits it. */
export class Emitter implements Realtime {
  private signals = new EventEmitter();

  join({ locationId }: { locationId: string }, { onConnect, onDrop, onEvent }: RoomListener) {
    const listeners = Object.entries({ connect: onConnect, drop: onDrop, [locationId]: onEvent });
    for (const [signal, listener] of listeners) this.signals.on(signal, listener);
    queueMicrotask(() => {
      onConnect();
      onEvent({ name: 'heartbeat', payload: { revision: 0, now: new Date().toISOString() } });
    });
    return {
      // A dropped connection comes back when the test says so.
      reconnect: () => {},
      leave: () => listeners.forEach(([signal, listener]) => this.signals.off(signal, listener)),
    };
  }

  emit(locationId: string, event: StaffEvent) {
    this.signals.emit(locationId, event);
  }

  dropEveryone() {
    this.signals.emit('drop');
  }

  reconnectEveryone() {
    this.signals.emit('connect');
  }
}
