import { io, type Socket } from 'socket.io-client';
import { GUEST_NAMESPACE, UNKNOWN_LINK, type GuestEvents } from '../live/protocol';

const RETRY_MS = 5_000;

/** A socket that finds its way back from anything. Each new connection starts with a snapshot. */
export function connect(token: string): Socket<GuestEvents> {
  const socket: Socket<GuestEvents> = io(GUEST_NAMESPACE, {
    auth: { token },
    transports: ['websocket'],
  });

  // Socket.IO retries by itself only while `active`: not after the server has turned it away.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', (error) => {
    if (error.message === UNKNOWN_LINK) location.reload();
    else if (!socket.active) setTimeout(() => socket.connect(), RETRY_MS * (0.5 + Math.random()));
  });

  // After sleep or a change of network, a dead connection can look open for most of a minute.
  const reconnect = (): void => {
    if (!document.hidden) socket.disconnect().connect();
  };
  document.addEventListener('visibilitychange', reconnect);
  addEventListener('online', reconnect);
  return socket;
}
