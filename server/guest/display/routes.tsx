import { toInstant } from '@turnlark/rules/time';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../src/context';
import { asRefusal, statusOf } from '../../src/http/errors';
import { pageHeaders } from '../page/headers';
import { sendPage } from '../page/sendPage';
import guestWords from '../locales/en.json';
import { drawJoinCode } from '../poster/drawJoinCode';
import { refuseUnknownLink, showError } from '../routes';
import { DisplayPage, displayTitle } from './DisplayPage';
import english from './locales/en.json';
import { presentBoard } from './presentBoard';
import type { DisplayState } from './protocol';
import { findDisplayed, readFront } from './queries';
import { Standby } from './Standby';
import type { DisplayWords } from './words';

const words: DisplayWords = { ...english, language: guestWords.language, wait: guestWords.wait };
const PAGE = { language: words.language, stylesheet: 'display' };

async function readState(
  { db, parts, settings }: ServerContext,
  token: string,
): Promise<DisplayState | null> {
  const location = await findDisplayed(db, token);
  const front = location && (await readFront(db, { id: location.id }));
  if (!front) return null;
  const now = toInstant(parts.clock());
  return {
    board: presentBoard(location, front, now),
    codeSvg: await drawJoinCode(settings, location),
    now,
  };
}

function sendDisplay(response: Response, token: string, state: DisplayState | null): void {
  const props = { words, state, isStale: false };
  sendPage(response, {
    ...PAGE,
    title: displayTitle(props),
    script: 'display',
    data: { token, props },
    content: <DisplayPage {...props} />,
  });
}

function sendUnknownLink(response: Response): void {
  sendPage(response.status(404), {
    ...PAGE,
    title: words.unknownLink.title,
    content: <Standby icon="unlink" {...words.unknownLink} />,
  });
}

export function displayPages(context: ServerContext): Router {
  return Router()
    .use(pageHeaders(context.settings.publicUrl, { framedBy: 'anyone' }))
    .get('/:token', async ({ params: { token } }, response) => {
      try {
        const state = await readState(context, token);
        if (state) sendDisplay(response, token, state);
        else sendUnknownLink(response);
      } catch (err) {
        // Nobody stands by a monitor to reload it, so it gets a page that fills in by itself.
        context.log.error({ err }, 'A display could not be read');
        sendDisplay(response.status(statusOf(asRefusal(err))), token, null);
      }
    })
    .use(refuseUnknownLink, showError(context));
}
