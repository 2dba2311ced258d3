import type { DisplayName } from '@turnlark/rules/display';
import type { ClosedReason } from '@turnlark/rules/line/opening';
import type { WaitRange } from '@turnlark/rules/line/quotes';
import type { Instant } from '@turnlark/rules/types/entry';

/** Screens connect with `auth: {token}`, and send nothing more. */
export const DISPLAY_NAMESPACE = '/display';

/** Everything a screen shows of a line, however long the line is. */
export interface Board {
  name: string;
  tz: string;
  /** The latest to be called come first. */
  called: DisplayName[];
  calledCount: number;
  next: (DisplayName & { position: number })[];
  waitingCount: number;
  /** For someone who joins now. */
  wait: WaitRange | null;
  closed: { reason: ClosedReason; opensAt: Instant | null } | null;
}

export interface DisplayState {
  board: Board;
  codeSvg: string;
  /** The server's clock: a television's own is often wrong. */
  now: Instant;
}

/** Each carries the whole board, so a screen never depends on an earlier one. */
export const BOARD_EVENTS = [
  'entry.created',
  'entry.updated',
  'entry.reordered',
  'location.updated',
] as const;

export type BoardEvent = (typeof BOARD_EVENTS)[number];

export interface DisplayEvents extends Record<
  BoardEvent,
  (change: { revision: number; board: Board }) => void
> {
  /** Always first on a connection. */
  snapshot: (state: DisplayState) => void;
  /** The board was just checked against the database. */
  heartbeat: (beat: { now: Instant }) => void;
}
