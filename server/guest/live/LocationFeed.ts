import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Pace } from '@turnlark/rules/types/line';
import type { ServerContext } from '../../src/context';
import type { Commit } from '../../src/line/types';
import { readRooms, type LineHead } from '../room/queries';
import type { Venue } from '../room/state';
import { Audience, type EntryStep, type GuestNamespace, type GuestSocket } from './Audience';
import { CommitSequence } from './CommitSequence';

/** The first change goes out at once; those that follow within this time go out together. */
const COALESCE_MS = 50;
/** How long an overtaken notice may take before it counts as lost. */
const GAP_PATIENCE_MS = 500;
const RETRY_MS = 1_000;
/** Past this many steps, a snapshot for each page is far less to send than the broadcast. */
const MAX_STEPS = 40;

function stepsOf({ revision, shifts }: Commit): EntryStep[] {
  return shifts.flatMap(({ before, after }) => [
    ...(before ? [{ ...before, revision, by: -1 as const }] : []),
    ...(after ? [{ ...after, revision, by: 1 as const }] : []),
  ]);
}

/**
 * Feeds one location's waiting rooms. Announcing commits and reading snapshots take turns, so a
 * page hears of every commit after its snapshot, in order. Pages never ask for anything: when a
 * notice is lost, one query puts them all right.
 */
export class LocationFeed {
  private readonly context: ServerContext;
  private readonly locationId: string;
  private readonly audience: Audience;
  private readonly commits = new CommitSequence();
  private pace?: Pace;
  private venue?: Venue;
  private gapTimer?: NodeJS.Timeout;
  private working?: Promise<void>;
  /** Notices up to this revision have had their time to arrive. */
  private overdue = 0;
  private hasWork = false;
  private closed = false;

  constructor(context: ServerContext, namespace: GuestNamespace, locationId: string) {
    this.context = context;
    this.locationId = locationId;
    this.audience = new Audience(namespace, locationId);
  }

  get isEmpty(): boolean {
    return this.audience.size === 0;
  }

  add(socket: GuestSocket): void {
    this.audience.markStale(socket);
    this.wake();
  }

  remove(socket: GuestSocket): void {
    this.audience.remove(socket);
  }

  receive(commit: Commit): void {
    this.commits.add(commit);
    this.wake();
  }

  /** Compares what the pages were told with what the database holds. */
  check({ revision, venue }: Omit<LineHead, 'locationId'>): void {
    if (!isDeepStrictEqual(venue, this.venue)) this.audience.sendVenue(venue);
    this.venue = venue;
    this.commits.hearOf(revision);
    this.watchForGap();
  }

  /** Gives every page a new snapshot, or drops it if its link has stopped working. */
  startOver(): void {
    this.audience.markAllStale();
    this.wake();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.gapTimer);
    await this.working;
  }

  private wake(): void {
    this.hasWork = true;
    this.working ??= this.work();
  }

  private async work(): Promise<void> {
    while (this.hasWork && !this.closed) {
      this.hasWork = false;
      try {
        const didBroadcast = this.announce(this.commits.takeReady());
        if (this.commits.revision < this.overdue) this.audience.markAllStale();
        await this.sendSnapshots();
        this.watchForGap();
        if (didBroadcast) await sleep(COALESCE_MS);
      } catch (error) {
        this.context.log.error({ err: error }, 'Waiting rooms could not be updated');
        this.hasWork = true;
        await sleep(RETRY_MS);
      }
    }
    this.working = undefined;
  }

  /** Returns whether every page had to be told. */
  private announce(commits: Commit[]): boolean {
    for (const { payload } of commits.flatMap((commit) => commit.events)) {
      if ('purgedThrough' in payload) this.audience.markAllStale();
      if ('entries' in payload)
        for (const entry of payload.entries) this.audience.sendOwnChange(entry, payload.revision);
    }
    const last = commits.at(-1);
    const steps = commits.flatMap(stepsOf);
    const keptPace = commits.every((commit) => isDeepStrictEqual(commit.pace, this.pace));
    if (!last || (steps.length === 0 && keptPace)) return false;

    this.pace = last.pace;
    if (steps.length > MAX_STEPS) this.audience.markAllStale();
    else this.audience.sendMove(last.revision, steps, last.pace);
    return true;
  }

  private async sendSnapshots(): Promise<void> {
    const sockets = [...this.audience.stale];
    if (sockets.length === 0) return;
    const isForEveryone = sockets.length === this.audience.size;
    const tokens = sockets.map((socket) => socket.data.token);
    const snapshot = await readRooms(this.context.db, this.locationId, tokens);
    if (this.closed) return;
    if (snapshot && isForEveryone) {
      this.commits.skipTo(snapshot.revision);
      this.pace = snapshot.pace;
    }
    if (snapshot) this.check(snapshot);
    for (const socket of sockets)
      this.audience.sendSnapshot(socket, snapshot?.rooms.get(socket.data.token));
  }

  private watchForGap(): void {
    const awaited = this.commits.latest;
    if (this.closed || this.gapTimer || this.commits.revision >= awaited) return;
    this.gapTimer = setTimeout(() => {
      this.gapTimer = undefined;
      this.overdue = awaited;
      this.wake();
    }, GAP_PATIENCE_MS);
  }
}
