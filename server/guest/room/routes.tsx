import { renderRichText } from '@turnlark/rules/richText';
import { toInstant } from '@turnlark/rules/time';
import { Router } from 'express';
import type { ServerContext } from '../../src/context';
import { GUEST_PATHS } from '../../src/links';
import { findLocation } from '../join/findLocation';
import { wordsFor } from '../page/language';
import { sendPage } from '../page/sendPage';
import { GUEST_ACTIONS } from './guestActions';
import { findGuestLink, roomPathOf } from './queries';
import { RoomPage, roomTitle, type RoomPageProps } from './RoomPage';
import { createRoomReader } from './roomReader';

export function roomRoutes(context: ServerContext): Router {
  const { db, parts } = context;
  const router = Router();
  const readRoom = createRoomReader(db);

  router.get('/:token', async (request, response, next) => {
    const link = await findGuestLink(db, request.params.token);
    if (!link) return next();
    const [location, state] = await Promise.all([
      findLocation(db, link.publicSlug),
      readRoom(link),
    ]);
    if (!state) return next();

    const words = wordsFor(request);
    const props: RoomPageProps = {
      state,
      words: { language: words.language, wait: words.wait, room: words.room },
      contentHtml: renderRichText(location.waitingRoomMd),
      roomPath: roomPathOf(link),
      joinPath: `${GUEST_PATHS.join}/${link.publicSlug}`,
      askToCancel: request.query.ask === 'cancel',
      freshness: { connection: 'still', updatedAt: toInstant(parts.clock()) },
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
