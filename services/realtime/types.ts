import type { StaffEventPayloads } from '@turnlark/rules/types/line';

export type StaffEvent = {
  [Name in keyof StaffEventPayloads]: { name: Name; payload: StaffEventPayloads[Name] };
}[keyof StaffEventPayloads];

export interface RoomListener {
  /** Also after each reconnection. */
  onConnect(): void;
  /** The connection dropped, or an attempt to make it failed or was refused. */
  onDrop(): void;
  onEvent(event: StaffEvent): void;
}

export interface Room {
  /** Skips the wait before the next attempt, if the connection is down. */
  reconnect(): void;
  leave(): void;
}

export interface Realtime {
  join(auth: { token: string; locationId: string }, listener: RoomListener): Room;
}
