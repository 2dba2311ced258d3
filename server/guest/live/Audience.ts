import { isDeepStrictEqual } from 'node:util';
import { compareText } from '@turnlark/rules/line/order';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Pace } from '@turnlark/rules/types/line';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';
import { ownEntry, type OwnEntry, type RoomState, type Spot, type Venue } from '../room/state';
import { Groups } from './Groups';
import type { GuestEvents, Step } from './protocol';

type Identity = { token: string; entryId: string; locationId: string };

export type GuestNamespace = Namespace<DefaultEventsMap, GuestEvents, DefaultEventsMap, Identity>;
export type GuestSocket = Socket<DefaultEventsMap, GuestEvents, DefaultEventsMap, Identity>;

/** A step with the entry that made it, which stays on the server. */
export type EntryStep = Step & { id: string };

function spotName({ priority, sortKey }: Spot): string {
  return `${priority} ${sortKey}`;
}

/**
 * One location's open waiting rooms on this server. A page is either in step, and hears of every
 * change, or stale, and hears nothing until its next snapshot.
 */
export class Audience {
  readonly stale = new Set<GuestSocket>();
  private readonly inStep = new Map<GuestSocket, { revision: number; entry: OwnEntry }>();
  private readonly byEntry = new Groups<GuestSocket>();
  private readonly bySpot = new Groups<GuestSocket>();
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
    this.bySpot.remove(socket);
    void socket.leave(this.room);
  }

  markStale(socket: GuestSocket): void {
    this.remove(socket);
    this.stale.add(socket);
  }

  markAllStale(): void {
    for (const socket of this.inStep.keys()) this.markStale(socket);
  }

  /** Without a state, the page's link has stopped working. */
  sendSnapshot(socket: GuestSocket, state: RoomState | undefined): void {
    if (!this.stale.has(socket)) return;
    if (!state) return void socket.disconnect();
    const { revision, entry } = state;
    this.stale.delete(socket);
    this.inStep.set(socket, { revision, entry });
    this.byEntry.add(socket.data.entryId, socket);
    if (entry.spot) this.bySpot.add(spotName(entry.spot), socket);
    void socket.join(this.room);
    socket.emit('snapshot', state);
  }

  sendOwnChange(changed: Entry, revision: number): void {
    for (const socket of this.byEntry.get(changed.id)) {
      const shown = this.inStep.get(socket);
      if (!shown || revision <= shown.revision) continue;
      const entry = ownEntry(changed);
      const tookNewSpot = entry.spot && !isDeepStrictEqual(entry.spot, shown.entry.spot);
      if (tookNewSpot || changed.anonymized) this.markStale(socket);
      else if (!isDeepStrictEqual(entry, shown.entry)) {
        shown.entry = entry;
        if (!entry.spot) this.bySpot.remove(socket);
        socket.emit('entry.updated', { revision, entry });
      }
    }
  }

  sendMove(revision: number, entrySteps: EntryStep[], pace: Pace): void {
    const steps = entrySteps.map((step): Step => ({
      revision: step.revision,
      priority: step.priority,
      sortKey: step.sortKey,
      by: step.by,
    }));
    const move = { revision, steps, pace };
    // These pages then skip the broadcast, having seen its revision.
    for (const [socket, tiedBy] of this.breakTies(entrySteps))
      socket.emit('entry.reordered', { ...move, tiedBy });
    this.namespace.local.to(this.room).emit('entry.reordered', move);
  }

  sendVenue(venue: Venue): void {
    this.namespace.local.to(this.room).emit('location.updated', venue);
  }

  private breakTies(steps: EntryStep[]): Map<GuestSocket, number> {
    const moved = new Map<GuestSocket, number>();
    for (const step of steps) {
      for (const socket of this.bySpot.get(spotName(step))) {
        const isNews = step.revision > (this.inStep.get(socket)?.revision ?? Infinity);
        if (isNews && compareText(step.id, socket.data.entryId) < 0)
          moved.set(socket, (moved.get(socket) ?? 0) + step.by);
      }
    }
    return moved;
  }
}
