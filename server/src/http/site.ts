import { constants } from 'node:zlib';
import { Refusal } from '@turnlark/rules/refusal';
import compression from 'compression';
import type { Express, RequestHandler } from 'express';
import { displayPages } from '../../guest/display/routes';
import { mountAssets } from '../../guest/page/assets';
import { posterPage } from '../../guest/poster/routes';
import { guestPages } from '../../guest/routes';
import type { ServerContext } from '../context';
import { GUEST_PATHS } from '../links';
import { gatewayCallbacks } from '../texts/callbacks';
import { allHandlers } from './allHandlers';
import { apiRouter } from './api';
import { answerErrors } from './errors';
import { logRequests } from './requestLog';
import { securityHeaders } from './securityHeaders';
import { webApp } from './webApp';

/** An entry point's own middleware or routers. */
export interface Additions {
  /** Sees every request first. */
  before?: (context: ServerContext) => RequestHandler;
  /** Gets what no route answered. */
  after?: (context: ServerContext) => RequestHandler;
}

/**
 * JSON shrinks well at the fastest level. Below the threshold an answer fits TCP's first flight, so
 * compressing it saves no round trip, and costs more than drawing a guest page.
 */
const QUICK_COMPRESSION = {
  threshold: '12kb',
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

function notFound(): never {
  throw new Refusal('missing', 'notFound');
}

/** Everything served over HTTP, in the order it is tried. */
export function mountSite(
  app: Express,
  context: ServerContext,
  { before, after }: Additions,
): void {
  const { db, log, parts, settings } = context;
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);

  if (log.isLevelEnabled('debug')) app.use(logRequests(log));
  if (before) app.use(before(context));
  app.use(securityHeaders(settings));
  mountAssets(app, parts.guestAssetsDir);
  app.use(compression(QUICK_COMPRESSION));
  app.use(apiRouter(context, allHandlers));
  app.use('/api', notFound);
  app.get('/health', async (_request, response) => {
    await db.rows('SELECT 1');
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
  app.use(gatewayCallbacks(context));
  app.use(GUEST_PATHS.display, displayPages(context));
  app.use(GUEST_PATHS.join, posterPage(context));
  app.use(guestPages(context));
  if (parts.webAppDir) app.use(webApp(parts.webAppDir));
  if (after) app.use(after(context));

  app.use(notFound);
  app.use(answerErrors(context));
}
