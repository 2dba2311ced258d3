import type { ExtendedError, Server, Socket } from 'socket.io';
import type { ServerContext } from '../../src/context';
import { repeat } from '../../src/jobs/repeat';
import { Groups } from '../live/Groups';
import { UNKNOWN_LINK } from '../live/protocol';
import { BoardFeed, type DisplayNamespace } from './BoardFeed';
import { DISPLAY_NAMESPACE } from './protocol';
import { findDisplayed } from './queries';

/** How soon a lost notice, or the start or end of opening hours, is found. */
const CHECK_EVERY_MS = 2_000;

/** Resolves to the error that turns the screen away, if any. */
async function admit(
  { db, log }: ServerContext,
  screen: Pick<Socket, 'handshake' | 'data'>,
): Promise<ExtendedError | undefined> {
  try {
    const location = await findDisplayed(db, screen.handshake.auth.token);
    if (!location) return new Error(UNKNOWN_LINK);
    screen.data = { token: location.displayToken, locationId: location.id };
    return undefined;
  } catch (err) {
    log.error({ err }, 'A display link could not be checked');
    return new Error('unavailable');
  }
}

/** Keeps this server's public displays live. Returns the function that stops it. */
export function startDisplayChannel(context: ServerContext, io: Server): () => Promise<void> {
  const { log, notices } = context;
  const namespace: DisplayNamespace = io.of(DISPLAY_NAMESPACE);
  const byToken = new Map<string, BoardFeed>();
  const byLocation = new Groups<BoardFeed>();

  namespace.use((screen, next) => void admit(context, screen).then(next));
  namespace.on('connection', (screen) => {
    const { token, locationId } = screen.data;
    const feed = byToken.get(token) ?? new BoardFeed(context, namespace, token);
    byToken.set(token, feed);
    byLocation.add(locationId, feed);
    feed.add(screen);
    screen.on('disconnect', () => {
      feed.remove(screen);
      if (!feed.isEmpty) return;
      byToken.delete(token);
      byLocation.remove(feed);
      void feed.close();
    });
  });

  notices.subscribe('commit', ({ locationId, events }) => {
    for (const feed of byLocation.get(locationId))
      for (const { name } of events) if (name !== 'message.updated') feed.hearOf(name);
  });
  notices.subscribe('locationChanged', ({ locationId }) => {
    for (const feed of byLocation.get(locationId)) feed.hearOf('location.updated');
  });
  const stopChecking = repeat(log, CHECK_EVERY_MS, async () => {
    for (const feed of byToken.values()) feed.check();
  });

  return async () => {
    await Promise.all([stopChecking(), ...[...byToken.values()].map((feed) => feed.close())]);
  };
}
