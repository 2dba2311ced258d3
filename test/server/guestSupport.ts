import { io } from 'socket.io-client';
import { followRoom, GUEST_NAMESPACE } from '../../server/guest/live/protocol';
import type { RoomState } from '../../server/guest/room/state';

export function tokenOf({ guestUrl }: { guestUrl: string | null }) {
  return guestUrl!.split('/').at(-1)!;
}

export async function openPage(url: string | null, init?: RequestInit) {
  const response = await fetch(url!, { redirect: 'manual', ...init });
  const { status, headers } = response;
  return { status, headers, location: headers.get('location'), html: await response.text() };
}

export function postForm(url: string, fields: Record<string, string> = {}) {
  return openPage(url, { method: 'POST', body: new URLSearchParams(fields) });
}

/** What a page shows, without its markup or the data for its script. */
export function textOf({ html }: { html: string }) {
  return html.replace(/="[^"]*"/g, '').replace(/(<[^>]*>|\s)+/g, ' ');
}

/** A waiting room's socket, followed as the page follows it. Resolves at its first snapshot. */
export async function openRoom({ url }: { url: string }, token: unknown) {
  const socket = io(url + GUEST_NAMESPACE, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const room = {
    socket,
    state: {} as RoomState,
    events: [] as { name: string; payload: unknown }[],
  };
  socket.onAny((name, payload) => room.events.push({ name, payload }));
  followRoom(socket, (state) => (room.state = state));
  await new Promise((resolve, reject) =>
    socket.once('snapshot', resolve).once('connect_error', reject),
  );
  return room;
}

export type Room = Awaited<ReturnType<typeof openRoom>>;
