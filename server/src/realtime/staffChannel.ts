import { toInstant } from '@turnlark/rules/time';
import type { StaffEventPayloads } from '@turnlark/rules/types/line';
import type { Server, Socket } from 'socket.io';
import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';
import type { Commit } from '../line/types';
import { orderCommits, type CommitOrder } from './commitOrder';
import { admitStaff, askToRefresh, recheckAccess, watcherOf } from './staffAccess';

const HEARTBEAT_MS = 5_000;

const memberRoom = (memberId: string): string => `member ${memberId}`;

/** Staff devices, on the default namespace, with a room per location and one per member. */
export function startStaffChannel(context: ServerContext, io: Server): () => Promise<void> {
  const { db, log, notices, parts } = context;
  const staff = io.of('/');
  const orders = new Map<string, CommitOrder>();
  const connected = (): Socket[] => [...staff.sockets.values()];

  function tellRoom<Name extends keyof StaffEventPayloads>(
    room: string,
    name: Name,
    payload: StaffEventPayloads[Name],
  ): void {
    // Socket.IO would encode the event even for an empty room.
    if (staff.adapter.rooms.has(room)) staff.local.to(room).emit<string>(name, payload);
  }

  function tellOfCommit({ locationId, events }: Commit): void {
    for (const { name, payload } of events) tellRoom(locationId, name, payload);
  }

  /** Checks access too: a sign-out's notice can be lost, or pass a socket that is connecting. */
  async function sendHeartbeats(sockets: Socket[]): Promise<void> {
    if (sockets.length === 0) return;
    await recheckAccess(context, sockets);
    const rows = await db.rows<{ id: string; revision: number }>(
      'SELECT id, revision FROM locations WHERE id = ANY($1) AND archived_at IS NULL',
      [sockets.map((socket) => watcherOf(socket).location.id)],
    );
    const revisions = new Map(rows.map(({ id, revision }) => [id, revision]));
    const now = toInstant(parts.clock());
    for (const socket of sockets) {
      const revision = revisions.get(watcherOf(socket).location.id);
      if (revision === undefined) socket.disconnect(true);
      else if (socket.connected)
        socket.emit('heartbeat', { revision, now } satisfies StaffEventPayloads['heartbeat']);
    }
  }

  staff.use((socket, next) => void admitStaff(context, socket).then(next));
  staff.on('connection', (socket) => {
    const { location, member } = watcherOf(socket);
    void socket.join([location.id, memberRoom(member.id)]);
    if (!orders.has(location.id)) orders.set(location.id, orderCommits(tellOfCommit));
    sendHeartbeats([socket]).catch((err: unknown) => log.error({ err }, 'A heartbeat failed'));
  });
  staff.adapter.on('delete-room', (room: string) => {
    orders.get(room)?.close();
    orders.delete(room);
  });

  notices.subscribe('commit', (commit) => orders.get(commit.locationId)?.add(commit));
  notices.subscribe('locationChanged', ({ locationId }) =>
    tellRoom(locationId, 'location.updated', { locationId }),
  );
  notices.subscribe('joinLimitHit', ({ locationId }) =>
    tellRoom(locationId, 'join.limited', { locationId }),
  );
  notices.subscribe('alertRaised', ({ memberId, alert }) =>
    tellRoom(memberRoom(memberId), 'alert.raised', alert),
  );
  notices.subscribe('accessChanged', ({ memberId }) =>
    recheckAccess(
      context,
      connected().filter((socket) => watcherOf(socket).member.id === memberId),
    ),
  );
  notices.subscribe('accountChanged', async ({ accountId }) => {
    const sockets = connected().filter(
      (socket) => watcherOf(socket).member.accountId === accountId,
    );
    await sendHeartbeats(sockets);
    sockets.forEach(askToRefresh);
  });

  return repeat(log, HEARTBEAT_MS, () => sendHeartbeats(connected()));
}
