import { toInstant } from '@turnlark/rules/time';
import { Router, type Request, type Response } from 'express';
import type { ServerContext } from '../../src/context';
import { asRefusal, statusOf } from '../../src/http/errors';
import { pageHeaders } from '../page/headers';
import { languageOf, wordsFor } from '../page/language';
import { sendPage } from '../page/sendPage';
import { drawJoinCode } from '../poster/drawJoinCode';
import { refuseUnknownLink, showError } from '../routes';
import { DisplayPage, displayTitle } from './DisplayPage';
import en from './locales/en.json';
import es from './locales/es.json';
import { presentBoard } from './presentBoard';
import type { DisplayState } from './protocol';
import { findDisplayed, readFront } from './queries';
import { Standby } from './Standby';
import type { DisplayWords } from './words';

function displayWordsFor(request: Request): DisplayWords {
  const { language, wait } = wordsFor(request);
  return { ...{ en, es }[languageOf(request)], language, wait };
}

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
  const words = displayWordsFor(response.req);
  const props = { words, state, isStale: false };
  sendPage(response, {
    language: words.language,
    stylesheet: 'display',
    title: displayTitle(props),
    script: 'display',
    data: { token, props },
    content: <DisplayPage {...props} />,
  });
}

function sendUnknownLink(response: Response): void {
  const words = displayWordsFor(response.req);
  sendPage(response.status(404), {
    language: words.language,
    stylesheet: 'display',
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
