import { io } from 'socket.io-client';
import type { Realtime, StaffEvent } from './types';

const RETRY_REFUSED_MS = 5_000;

export function createSocketRealtime(serverUrl: string): Realtime {
  return {
    join: (auth, listener) => {
      const socket = io(serverUrl, { auth, transports: ['websocket'], forceNew: true });
      let retry: ReturnType<typeof setTimeout> | undefined;

      function reconnect(): void {
        clearTimeout(retry);
        if (!socket.connected) socket.disconnect().connect();
      }

      function onDrop(): void {
        // Socket.IO gives up when the server says no, though its reason may pass.
        clearTimeout(retry);
        if (!socket.active) retry = setTimeout(reconnect, RETRY_REFUSED_MS);
        listener.onDrop();
      }

      socket.on('connect', listener.onConnect);
      socket.on('connect_error', onDrop);
      socket.on('disconnect', onDrop);
      socket.onAny((name: string, payload: unknown) =>
        listener.onEvent({ name, payload } as StaffEvent),
      );

      return {
        reconnect,
        leave: () => {
          clearTimeout(retry);
          socket.off().offAny().disconnect();
        },
      };
    },
  };
}
