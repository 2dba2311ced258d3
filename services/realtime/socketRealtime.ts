import { io } from 'socket.io-client';
import type { Realtime, StaffEvent } from './types';

const RETRY_REFUSED_MS = 5_000;
/** Two missed heartbeats. */
const SILENCE_MS = 12_000;

export function createSocketRealtime(serverUrl: string, silenceMs = SILENCE_MS): Realtime {
  return {
    join: (auth, listener) => {
      const socket = io(serverUrl, { auth, transports: ['websocket'], forceNew: true });
      let retry: ReturnType<typeof setTimeout> | undefined;
      let silence: ReturnType<typeof setTimeout> | undefined;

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

      /** After sleep, or on Wi-Fi that leads nowhere, a dead socket looks open for most of a minute. */
      function onSignOfLife(): void {
        clearTimeout(silence);
        silence = setTimeout(() => {
          if (socket.connected) socket.disconnect().connect();
        }, silenceMs);
      }

      socket.on('connect', onSignOfLife).onAny(onSignOfLife);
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
          clearTimeout(silence);
          socket.off().offAny().disconnect();
        },
      };
    },
  };
}
