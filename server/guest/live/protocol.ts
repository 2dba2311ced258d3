import { compareRank } from '@turnlark/rules/line/order';
import type { Pace } from '@turnlark/rules/types/line';
import type { Socket } from 'socket.io-client';
import type { OwnEntry, RoomState, Spot, Venue } from '../room/state';

/** Pages connect with `auth: {token}`, and send nothing more. */
export const GUEST_NAMESPACE = '/guest';

/** The message of the connection error for a link that does not work. */
export const UNKNOWN_LINK = 'unknownLink';

/** Someone took (1) or left (-1) a spot, which moves everyone behind it by as much. */
export interface Step extends Spot {
  revision: number;
  by: 1 | -1;
}

export interface LineMove {
  revision: number;
  steps: Step[];
  pace: Pace;
  /** What the steps at this guest's very spot come to. Ids decide those, so the server does. */
  tiedBy?: number;
}

export interface GuestEvents {
  /** Always first on a connection, and again whenever a page could not work out its place. */
  snapshot: (state: RoomState) => void;
  /** The guest's own entry, which kept its spot or left the line. */
  'entry.updated': (change: { revision: number; entry: OwnEntry }) => void;
  'entry.reordered': (move: LineMove) => void;
  'location.updated': (venue: Venue) => void;
}

function applyMove(state: RoomState, { revision, steps, pace, tiedBy = 0 }: LineMove): RoomState {
  if (revision <= state.revision) return state;
  const { spot } = state.entry;
  if (!spot || state.position === null) return { ...state, revision, pace };
  const position = steps
    .filter((step) => step.revision > state.revision)
    .filter((step) => compareRank({ ...step, id: '' }, { ...spot, id: '' }) < 0)
    .reduce((sum, step) => sum + step.by, state.position + tiedBy);
  return { ...state, revision, pace, position };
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
