import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Pace } from '@turnlark/rules/types/line';
import type { ServerContext } from '../../src/context';
import type { Commit } from '../../src/line/types';
import { CommitSequence } from '../../src/realtime/CommitSequence';
import { readRooms, type LineHead } from '../room/queries';
import type { Venue } from '../room/state';
import { Audience, type GuestNamespace, type GuestSocket, type LineNews } from './Audience';
import { stepsOf } from './steps';

/** The first move goes out at once; those that follow within this time go out together. */
const COALESCE_MS = 50;
/** A crowd is told less often, so the traffic stays under this however busy its line is. */
const PAGES_A_SECOND = 25_000;
/** How long an overtaken notice may take before it counts as lost. */
const GAP_PATIENCE_MS = 500;
const RETRY_MS = 1_000;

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
  private untold?: LineNews;
  private restTimer?: NodeJS.Timeout;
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
    clearTimeout(this.restTimer);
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
        const commits = this.commits.takeReady();
        if (this.commits.revision < this.overdue) this.audience.markAllStale();
        for (const commit of commits) this.gatherMoves(commit);
        await this.sendOwnChanges(commits);
        await this.sendMoves();
        await this.sendSnapshots();
        this.watchForGap();
      } catch (error) {
        this.context.log.error({ err: error }, 'Waiting rooms could not be updated');
        this.hasWork = true;
        await sleep(RETRY_MS);
      }
    }
    this.working = undefined;
  }

  private gatherMoves(commit: Commit): void {
    const { revision, pace, shifts } = commit;
    const isNewPace = !isDeepStrictEqual(pace, this.pace);
    if (shifts.length === 0 && !isNewPace) return;
    const { steps = [], paceChanged = false } = this.untold ?? {};
    for (const step of stepsOf(commit)) steps.push(step);
    this.untold = { revision, steps, pace, paceChanged: paceChanged || isNewPace };
    this.pace = pace;
  }

  private async sendOwnChanges(commits: Commit[]): Promise<void> {
    const payloads = commits.flatMap((commit) => commit.events.map((event) => event.payload));
    if (payloads.some((payload) => 'purgedThrough' in payload)) return this.audience.markAllStale();
    await this.audience.sendOwnChanges(
      payloads.flatMap((payload) =>
        'entries' in payload
          ? payload.entries.map((entry) => ({ entry, revision: payload.revision }))
          : [],
      ),
    );
  }

  /** Only moves wait their turn: a guest who is called hears of it at once. */
  private async sendMoves(): Promise<void> {
    const news = this.untold;
    if (!news || this.restTimer || this.closed) return;
    this.untold = undefined;
    const restMs = Math.max(COALESCE_MS, (1000 * this.audience.size) / PAGES_A_SECOND);
    this.restTimer = setTimeout(() => {
      this.restTimer = undefined;
      this.wake();
    }, restMs);
    await this.audience.sendMoves(news);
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
    await this.audience.sendSnapshots(sockets, snapshot?.rooms);
    // A change of settings meanwhile missed the pages that were still waiting for theirs.
    if (snapshot && this.venue && !isDeepStrictEqual(snapshot.venue, this.venue))
      this.audience.sendVenue(this.venue);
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
