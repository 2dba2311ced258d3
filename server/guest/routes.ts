import { Refusal, REFUSAL_STATUS } from '@turnlark/rules/refusal';
import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import type { ServerContext } from '../src/context';
import { asRefusal, statusOf } from '../src/http/errors';
import { GUEST_PATHS } from '../src/links';
import { joinRoutes } from './join/routes';
import { pageHeaders } from './page/headers';
import { sendNotice } from './page/sendNotice';
import { previewRoutes } from './room/preview';
import { roomRoutes } from './room/routes';
import { waiverRoutes } from './waiver/routes';

export const refuseUnknownLink: RequestHandler = () => {
  throw new Refusal('missing', 'notFound');
};

/** Guests get a page where the API would answer JSON. */
export function showError({ log }: ServerContext): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const status = error instanceof URIError ? REFUSAL_STATUS.missing : statusOf(asRefusal(error));
    response.status(status);
    if (status === REFUSAL_STATUS.missing) return sendNotice(response, 'unknownLink');
    if (status < 500) return sendNotice(response, 'unreadable');
    log.error({ err: error }, 'A guest page failed');
    sendNotice(response, 'fault');
  };
}

export function guestPages(context: ServerContext): Router {
  const pages = [GUEST_PATHS.join, GUEST_PATHS.waitingRoom];
  return Router()
    .use(pages, pageHeaders(context.settings.publicUrl))
    .use(GUEST_PATHS.join, joinRoutes(context), previewRoutes(context))
    .use(GUEST_PATHS.waitingRoom, roomRoutes(context), waiverRoutes(context))
    .use(pages, refuseUnknownLink, showError(context));
}
