import type { Server } from 'socket.io';
import type { ServerContext } from '../src/context';
import { repeat } from '../src/jobs/repeat';
import type { GuestNamespace } from './live/Audience';
import { LocationFeed } from './live/LocationFeed';
import { GUEST_NAMESPACE, UNKNOWN_LINK } from './live/protocol';
import { findGuestLink, readLineHeads } from './room/queries';

/** How soon a lost notice is found when no other follows it. */
const CHECK_EVERY_MS = 2_000;

/** Keeps this server's open waiting rooms live. Returns the function that stops it. */
export function startGuestChannel(context: ServerContext, io: Server): () => Promise<void> {
  const { db, log, notices } = context;
  const namespace: GuestNamespace = io.of(GUEST_NAMESPACE);
  const feeds = new Map<string, LocationFeed>();

  async function checkLines(locationIds: string[]): Promise<void> {
    const watched = locationIds.filter((id) => feeds.has(id));
    if (watched.length === 0) return;
    const deleted = new Set(watched);
    for (const head of await readLineHeads(db, watched)) {
      deleted.delete(head.locationId);
      feeds.get(head.locationId)?.check(head);
    }
    for (const id of deleted) feeds.get(id)?.startOver();
  }

  namespace.use((socket, next) => {
    findGuestLink(db, socket.handshake.auth.token).then(
      (link) => {
        if (!link) return next(new Error(UNKNOWN_LINK));
        socket.data = link;
        next();
      },
      (error: unknown) => {
        log.error({ err: error }, 'A guest link could not be checked');
        next(new Error('unavailable'));
      },
    );
  });

  namespace.on('connection', (socket) => {
    const { locationId } = socket.data;
    const feed = feeds.get(locationId) ?? new LocationFeed(context, namespace, locationId);
    feeds.set(locationId, feed);
    feed.add(socket);
    socket.on('disconnect', () => {
      feed.remove(socket);
      if (!feed.isEmpty) return;
      feeds.delete(locationId);
      void feed.close();
    });
  });

  notices.subscribe('commit', (commit) => feeds.get(commit.locationId)?.receive(commit));
  notices.subscribe('locationChanged', ({ locationId }) => {
    checkLines([locationId]).catch((error: unknown) =>
      log.error({ err: error }, 'A changed location could not be read'),
    );
  });
  const stopChecking = repeat(log, CHECK_EVERY_MS, () => checkLines([...feeds.keys()]));

  return async () => {
    await Promise.all([stopChecking(), ...[...feeds.values()].map((feed) => feed.close())]);
  };
}
