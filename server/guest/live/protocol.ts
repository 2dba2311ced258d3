import type { Pace } from '@turnlark/rules/types/line';
import type { Socket } from 'socket.io-client';
import type { OwnEntry, RoomState, Venue } from '../room/state';

/** Pages connect with `auth: {token}`, and send nothing more. */
export const GUEST_NAMESPACE = '/guest';

/** The message of the connection error for a link that does not work. */
export const UNKNOWN_LINK = 'unknownLink';

/** The same size, however many guests came or went. */
export interface LineMove {
  revision: number;
  /** Places further back, so usually negative. */
  by: number;
  pace: Pace;
}

export interface GuestEvents {
  /** Always first on a connection, and again whenever a page's place has to be read afresh. */
  snapshot: (state: RoomState) => void;
  /** The guest's own entry, which kept its spot or left the line. */
  'entry.updated': (change: { revision: number; entry: OwnEntry }) => void;
  'entry.reordered': (move: LineMove) => void;
  'location.updated': (venue: Venue) => void;
}

function applyMove(state: RoomState, { revision, by, pace }: LineMove): RoomState {
  return { ...state, revision, pace, position: state.position && state.position + by };
}

/** Keeps a room's state in step with its socket. */
export function followRoom(socket: Socket<GuestEvents>, show: (state: RoomState) => void): void {
  let state: RoomState;
  socket.on('snapshot', (snapshot) => show((state = snapshot)));
  socket.on('entry.reordered', (move) => show((state = applyMove(state, move))));
  socket.on('location.updated', (venue) => show((state = { ...state, venue })));
  socket.on('entry.updated', ({ entry }) =>
    show((state = { ...state, entry, position: entry.spot && state.position })),
  );
}
