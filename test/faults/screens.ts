import { io } from 'socket.io-client';
import { DISPLAY_NAMESPACE, type Board } from '../../server/guest/display/protocol';
import { followRoom, GUEST_NAMESPACE } from '../../server/guest/live/protocol';
import type { RoomState } from '../../server/guest/room/state';
import type { ServerProcess } from './serverProcess';

function connect(address: string, pageUrl: string | null) {
  return io(address, {
    auth: { token: pageUrl!.split('/').at(-1) },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 1_000,
  });
}

export function openRoom({ url }: ServerProcess, guestUrl: string | null) {
  const socket = connect(url + GUEST_NAMESPACE, guestUrl);
  const room = { socket, state: undefined as RoomState | undefined };
  followRoom(socket, (state) => (room.state = state));
  return room;
}

export function openDisplay({ url }: ServerProcess, displayUrl: string) {
  const socket = connect(url + DISPLAY_NAMESPACE, displayUrl);
  const display = { socket, board: undefined as Board | undefined };
  socket.onAny((_name, { board = display.board }) => (display.board = board));
  return display;
}
