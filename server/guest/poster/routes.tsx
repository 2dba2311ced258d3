import { Refusal } from '@turnlark/rules/refusal';
import { Router } from 'express';
import type { ServerContext } from '../../src/context';
import { guestPageUrl } from '../../src/links';
import { findLocationBy } from '../../src/locations/queries';
import { isLinkToken } from '../linkToken';
import { pageHeaders } from '../page/headers';
import { sendPage } from '../page/sendPage';
import { fill } from '../page/words';
import { showError } from '../routes';
import { drawJoinCode } from './drawJoinCode';
import words from './locales/en.json';
import { PosterPage } from './PosterPage';

const PATH = '/:slug/poster';

export function posterPage(context: ServerContext): Router {
  const { db, settings } = context;
  return Router()
    .use(PATH, pageHeaders(settings.publicUrl))
    .get(PATH, async ({ params: { slug } }, response) => {
      const location = isLinkToken(slug) && (await findLocationBy(db, 'publicSlug', slug));
      if (!location) throw new Refusal('missing', 'notFound');
      const { name } = location;
      const joinUrl = guestPageUrl(settings, 'join', slug);
      const codeSvg = await drawJoinCode(settings, location);
      sendPage(response, {
        language: words.language,
        title: fill(words.title, { name }),
        stylesheet: 'poster',
        script: 'poster',
        content: <PosterPage {...{ words, name, joinUrl, codeSvg }} />,
      });
    })
    .use(showError(context));
}
