import type { StaffEventPayloads } from '@turnlark/rules/types/line';
import { io } from 'socket.io-client';

type EventName = keyof StaffEventPayloads;
type Received = {
  [Name in EventName]: { name: Name; payload: StaffEventPayloads[Name] };
}[EventName];

/**
 * A staff device that collects its events. Resolves at the first heartbeat, or rejects with the
 * server's refusal. It never reconnects, so it ends with its server.
 */
export async function connectStaff(
  { url }: { url: string },
  { token, locationId }: { token?: unknown; locationId?: unknown },
) {
  const socket = io(url, {
    auth: { token, locationId },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const events: Received[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('heartbeat', resolve).once('connect_error', reject),
  );
  return {
    socket,
    events,
    payloads: <Name extends EventName>(name: Name) =>
      events
        .filter((event) => event.name === name)
        .map((event) => event.payload as StaffEventPayloads[Name]),
    close: () => void socket.disconnect(),
  };
}
