import { io, type Socket } from 'socket.io-client';
import { UNKNOWN_LINK } from '../live/protocol';
import { BOARD_EVENTS, DISPLAY_NAMESPACE, type DisplayEvents, type DisplayState } from './protocol';

/** Several heartbeats long. */
const SILENCE_MS = 10_000;

interface Listeners {
  onNews: (news: Partial<DisplayState>) => void;
  onStale: () => void;
  onUnknownLink: () => void;
}

/**
 * Socket.IO reconnects after a drop that it sees. Any other fault, such as a dead connection that
 * looks open or a server without its database, shows as silence, and silence starts it afresh.
 */
export function followBoard(token: string, { onNews, onStale, onUnknownLink }: Listeners): void {
  const socket: Socket<DisplayEvents> = io(DISPLAY_NAMESPACE, {
    auth: { token },
    transports: ['websocket'],
  });
  let watchdog = setInterval(restart, SILENCE_MS);

  function restart(): void {
    onStale();
    socket.disconnect().connect();
  }

  function hear(news: Partial<DisplayState>): void {
    clearInterval(watchdog);
    watchdog = setInterval(restart, SILENCE_MS);
    onNews(news);
  }

  socket.on('snapshot', hear).on('heartbeat', hear);
  for (const name of BOARD_EVENTS) socket.on(name, ({ board }) => hear({ board }));
  socket.on('disconnect', (reason) => {
    onStale();
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', ({ message }) =>
    message === UNKNOWN_LINK ? onUnknownLink() : onStale(),
  );
}
