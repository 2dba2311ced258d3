import { isAwaitingTurn } from '@turnlark/rules/line/order';
import { Refusal } from '@turnlark/rules/refusal';
import { toInstant } from '@turnlark/rules/time';
import { Router } from 'express';
import type { ServerContext } from '../../src/context';
import type { LineWriter } from '../../src/line/types';
import { GUEST_PATHS } from '../../src/links';
import { sendPage } from '../page/sendPage';
import type { Words } from '../page/words';
import { findGuestLink, readRooms, type GuestLink } from './queries';
import { RoomPage, roomTitle, type RoomPageProps } from './RoomPage';

function roomPath({ token }: GuestLink): string {
  return `${GUEST_PATHS.waitingRoom}/${token}`;
}

/** A page that is out of date cancels nothing: the guest is shown where things stand instead. */
async function cancelIfWaiting(line: LineWriter, link: GuestLink): Promise<void> {
  if (!isAwaitingTurn(link)) return;
  try {
    await line.write({
      locationId: link.locationId,
      command: {
        type: 'act',
        entryId: link.entryId,
        input: { action: 'cancel', expectedStatus: link.status },
      },
      actor: 'guest',
    });
  } catch (error) {
    if (!(error instanceof Refusal && error.kind === 'conflict')) throw error;
  }
}

export function roomRoutes({ db, line, parts }: ServerContext, words: Words): Router {
  const router = Router();

  router.get('/:token', async (request, response, next) => {
    const link = await findGuestLink(db, request.params.token);
    if (!link) return next();
    const state = (await readRooms(db, link.locationId, [link.token]))?.rooms.get(link.token);
    if (!state) return next();

    const props: RoomPageProps = {
      state,
      words: { language: words.language, wait: words.wait, room: words.room },
      roomPath: roomPath(link),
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

  router.post('/:token/cancel', async (request, response, next) => {
    const link = await findGuestLink(db, request.params.token);
    if (!link) return next();
    await cancelIfWaiting(line, link);
    response.redirect(303, roomPath(link));
  });

  return router;
}
