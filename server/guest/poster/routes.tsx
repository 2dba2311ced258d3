import { Router } from 'express';
import type { ServerContext } from '../../src/context';
import { guestPageUrl } from '../../src/links';
import { findLocation } from '../join/findLocation';
import { pageHeaders } from '../page/headers';
import { languageOf, wordsFor } from '../page/language';
import { sendPage } from '../page/sendPage';
import { fill } from '../page/words';
import { showError } from '../routes';
import { drawJoinCode } from './drawJoinCode';
import en from './locales/en.json';
import es from './locales/es.json';
import { PosterPage } from './PosterPage';

const PATH = '/:slug/poster';

export function posterPage(context: ServerContext): Router {
  const { db, settings } = context;
  return Router()
    .use(PATH, pageHeaders(settings.publicUrl))
    .get(PATH, async (request, response) => {
      const location = await findLocation(db, request.params.slug);
      const words = { en, es }[languageOf(request)];
      const { name, publicSlug } = location;
      const joinUrl = guestPageUrl(settings, 'join', publicSlug);
      const codeSvg = await drawJoinCode(settings, location);
      sendPage(response, {
        language: wordsFor(request).language,
        title: fill(words.title, { name }),
        stylesheet: 'poster',
        script: 'poster',
        content: <PosterPage {...{ words, name, joinUrl, codeSvg }} />,
      });
    })
    .use(showError(context));
}
