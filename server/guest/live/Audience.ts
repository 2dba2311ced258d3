import { isDeepStrictEqual } from 'node:util';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Pace } from '@turnlark/rules/types/line';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';
import { inSlices } from '../../src/inSlices';
import { ownEntry, type OwnEntry, type RoomState, type Venue } from '../room/state';
import { Groups } from './Groups';
import type { GuestEvents } from './protocol';
import { movesOf, type Placed, type Step } from './steps';

const PAGES_A_SLICE = 32;

type Identity = { token: string; entryId: string; locationId: string };

export type GuestNamespace = Namespace<DefaultEventsMap, GuestEvents, DefaultEventsMap, Identity>;
export type GuestSocket = Socket<DefaultEventsMap, GuestEvents, DefaultEventsMap, Identity>;

/** What the commits up to `revision` did to the line as a whole. */
export interface LineNews {
  revision: number;
  steps: Step[];
  pace: Pace;
  paceChanged: boolean;
}

interface Shown {
  /** Of the page's snapshot. */
  revision: number;
  entry: OwnEntry;
  /** Null outside the ranked line. */
  place: Placed | null;
}

/**
 * One location's open waiting rooms on this server. A page is either in step, and hears of every
 * change that concerns it, or stale, and hears nothing until its next snapshot.
 */
export class Audience {
  readonly stale = new Set<GuestSocket>();
  private readonly inStep = new Map<GuestSocket, Shown>();
  private readonly byEntry = new Groups<GuestSocket>();
  private readonly namespace: GuestNamespace;
  private readonly room: string;

  constructor(namespace: GuestNamespace, locationId: string) {
    this.namespace = namespace;
    this.room = locationId;
  }

  get size(): number {
    return this.stale.size + this.inStep.size;
  }

  remove(socket: GuestSocket): void {
    this.stale.delete(socket);
    this.inStep.delete(socket);
    this.byEntry.remove(socket);
    void socket.leave(this.room);
  }

  markStale(socket: GuestSocket): void {
    this.remove(socket);
    this.stale.add(socket);
  }

  markAllStale(): void {
    for (const socket of this.inStep.keys()) this.markStale(socket);
  }

  async sendSnapshots(sockets: GuestSocket[], byToken?: Map<string, RoomState>): Promise<void> {
    for await (const slice of inSlices(sockets, PAGES_A_SLICE))
      for (const socket of slice) this.sendSnapshot(socket, byToken?.get(socket.data.token));
  }

  async sendOwnChanges(changes: { entry: Entry; revision: number }[]): Promise<void> {
    for await (const slice of inSlices(changes, PAGES_A_SLICE))
      for (const { entry, revision } of slice) this.sendOwnChange(entry, revision);
  }

  async sendMoves({ revision, steps, pace, paceChanged }: LineNews): Promise<void> {
    const unaware = [...this.inStep].filter(([, shown]) => shown.revision < revision);
    const places = unaware.map(([, shown]) => shown.place).filter((place) => place !== null);
    const moves = movesOf(places, steps);
    for await (const slice of inSlices(unaware, PAGES_A_SLICE)) {
      // Pages that move alike share a message, which is then encoded once.
      const idsByMove = new Map<number, string[]>();
      for (const [socket, { place }] of slice) {
        const by = (place && moves.get(place)) ?? 0;
        if (by === 0 && !paceChanged) continue;
        const ids = idsByMove.get(by) ?? [];
        if (ids.push(socket.id) === 1) idsByMove.set(by, ids);
      }
      for (const [by, ids] of idsByMove)
        this.namespace.local.to(ids).emit('entry.reordered', { revision, by, pace });
    }
  }

  sendVenue(venue: Venue): void {
    this.namespace.local.to(this.room).emit('location.updated', venue);
  }

  /** Without a state, the page's link has stopped working. */
  private sendSnapshot(socket: GuestSocket, state: RoomState | undefined): void {
    if (!this.stale.has(socket)) return;
    if (!state) return void socket.disconnect();
    const { revision, entry } = state;
    const id = socket.data.entryId;
    this.stale.delete(socket);
    this.inStep.set(socket, {
      revision,
      entry,
      place: entry.spot && { id, revision, ...entry.spot },
    });
    this.byEntry.add(id, socket);
    void socket.join(this.room);
    socket.emit('snapshot', state);
  }

  private sendOwnChange(changed: Entry, revision: number): void {
    for (const socket of this.byEntry.get(changed.id)) {
      const shown = this.inStep.get(socket);
      if (!shown || revision <= shown.revision) continue;
      const entry = ownEntry(changed);
      const tookNewSpot = entry.spot && !isDeepStrictEqual(entry.spot, shown.entry.spot);
      if (tookNewSpot || changed.anonymized) this.markStale(socket);
      else if (!isDeepStrictEqual(entry, shown.entry)) {
        shown.entry = entry;
        if (!entry.spot) shown.place = null;
        socket.emit('entry.updated', { revision, entry });
      }
    }
  }
}
