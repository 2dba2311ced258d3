import { renderRichText } from '@turnlark/rules/richText';
import { toInstant } from '@turnlark/rules/time';
import { Router } from 'express';
import type { ServerContext } from '../../src/context';
import type { Database } from '../../src/db/database';
import { sharedRuns } from '../../src/db/sharedRuns';
import { GUEST_PATHS } from '../../src/links';
import { wordsFor } from '../page/language';
import { sendPage } from '../page/sendPage';
import { GUEST_ACTIONS } from './guestActions';
import { findGuestLink, readRooms, roomPathOf, type GuestLink } from './queries';
import { RoomPage, roomTitle, type RoomPageProps } from './RoomPage';

type RoomContent = Pick<RoomPageProps, 'state' | 'contentHtml'>;

/** For links to one location. One that has just stopped working gets nothing. */
async function readContents(
  db: Database,
  links: [GuestLink, ...GuestLink[]],
): Promise<(RoomContent | undefined)[]> {
  const tokens = links.map((link) => link.token);
  const snapshot = await readRooms(db, links[0].locationId, tokens);
  const contentHtml = renderRichText(snapshot?.waitingRoomMd ?? '');
  return tokens.map((token) => {
    const state = snapshot?.rooms.get(token);
    return state && { state, contentHtml };
  });
}

export function roomRoutes(context: ServerContext): Router {
  const { db, parts } = context;
  const router = Router();
  const readContent = sharedRuns(
    (link: GuestLink) => link.locationId,
    (links) => readContents(db, links),
  );

  router.get('/:token', async (request, response, next) => {
    const link = await findGuestLink(db, request.params.token);
    if (!link) return next();
    const content = await readContent(link);
    if (!content) return next();

    const words = wordsFor(request);
    const props: RoomPageProps = {
      words: { language: words.language, wait: words.wait, room: words.room },
      roomPath: roomPathOf(link),
      joinPath: `${GUEST_PATHS.join}/${link.publicSlug}`,
      askToCancel: request.query.ask === 'cancel',
      freshness: { connection: 'still', updatedAt: toInstant(parts.clock()) },
      ...content,
    };
    sendPage(response, {
      language: words.language,
      title: roomTitle(props),
      content: <RoomPage {...props} />,
      script: 'room',
      data: { token: link.token, props },
    });
  });

  for (const [name, action] of Object.entries(GUEST_ACTIONS)) {
    router.post(`/:token/${name}`, async (request, response, next) => {
      const link = await findGuestLink(db, request.params.token);
      if (!link) return next();
      await action(context, link);
      response.redirect(303, roomPathOf(link));
    });
  }

  return router;
}
