import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { toInstant } from '@turnlark/rules/time';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';
import type { ServerContext } from '../../src/context';
import { drawJoinCode } from '../poster/drawJoinCode';
import { presentBoard } from './presentBoard';
import type { Board, BoardEvent, DisplayEvents } from './protocol';
import { findDisplayed, readFront, type Front } from './queries';

/** The first change goes out at once; those that follow within this time go out together. */
const COALESCE_MS = 200;

interface DisplayLink {
  token: string;
  locationId: string;
}

type Screen = Socket<DefaultEventsMap, DisplayEvents, DefaultEventsMap, DisplayLink>;
export type DisplayNamespace = Namespace<
  DefaultEventsMap,
  DisplayEvents,
  DefaultEventsMap,
  DisplayLink
>;

/**
 * Feeds all the screens on one link with one read and one broadcast. Notices only say when to
 * read, so a lost or overtaken one can delay the board but never make it wrong.
 */
export class BoardFeed {
  private readonly context: ServerContext;
  private readonly namespace: DisplayNamespace;
  private readonly token: string;
  private readonly screens = new Set<Screen>();
  private readonly newcomers = new Set<Screen>();
  private front?: Front | null;
  private board?: Board;
  private codeSvg?: string;
  private cause?: BoardEvent;
  private owesHeartbeat = false;
  private hasWork = false;
  private working?: Promise<void>;
  private closed = false;

  constructor(context: ServerContext, namespace: DisplayNamespace, token: string) {
    this.context = context;
    this.namespace = namespace;
    this.token = token;
  }

  get isEmpty(): boolean {
    return this.screens.size === 0;
  }

  add(screen: Screen): void {
    this.screens.add(screen);
    this.newcomers.add(screen);
    this.wake();
  }

  remove(screen: Screen): void {
    this.screens.delete(screen);
    this.newcomers.delete(screen);
  }

  hearOf(cause: BoardEvent): void {
    // Changes that go out together take the most telling name: every text causes an update.
    if (!this.cause || this.cause === 'entry.updated') this.cause = cause;
    this.wake();
  }

  check(): void {
    this.owesHeartbeat = true;
    this.wake();
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.working;
  }

  private wake(): void {
    this.hasWork = true;
    this.working ??= this.work();
  }

  private async work(): Promise<void> {
    while (this.hasWork && !this.closed) {
      const { cause } = this;
      this.cause = undefined;
      this.hasWork = false;
      try {
        await this.refresh(cause);
      } catch (err) {
        // The next check tries again.
        this.context.log.error({ err }, 'A display could not be updated');
      }
      if (cause) await sleep(COALESCE_MS);
    }
    this.working = undefined;
  }

  private async refresh(cause?: BoardEvent): Promise<void> {
    const { db, parts, settings } = this.context;
    // Looked up by link each time, so a replaced one hears of no later change.
    const location = await findDisplayed(db, this.token);
    const hasMoved = location?.revision !== this.front?.revision;
    if (location && hasMoved) this.front = await readFront(db, { id: location.id });
    if (!location || !this.front) {
      for (const screen of this.screens) screen.disconnect();
      return;
    }
    this.codeSvg ??= await drawJoinCode(settings, location);

    const now = toInstant(parts.clock());
    const board = presentBoard(location, this.front, now);
    const room = this.namespace.local.to(this.token);
    if (!isDeepStrictEqual(board, this.board)) {
      const name = cause ?? this.cause ?? (hasMoved ? 'entry.updated' : 'location.updated');
      room.emit(name, { revision: this.front.revision, board });
    }
    this.board = board;
    if (this.owesHeartbeat) room.emit('heartbeat', { now });
    this.owesHeartbeat = false;

    for (const screen of this.newcomers) {
      screen.emit('snapshot', { board, codeSvg: this.codeSvg, now });
      void screen.join(this.token);
    }
    this.newcomers.clear();
  }
}
