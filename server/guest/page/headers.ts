import type { RequestHandler } from 'express';
import { contentSecurityPolicy, referrerPolicy } from 'helmet';

const FRAME_ANCESTORS = { nobody: "'none'", anyone: '*' };

interface PageOptions {
  /** Only a page on which nothing can be done should let `anyone` frame it. */
  framedBy?: keyof typeof FRAME_ANCESTORS;
}

/** A waiting room's address is its key, so no cache keeps these pages and no referrer names them. */
export function pageHeaders(
  publicUrl: string,
  { framedBy = 'nobody' }: PageOptions = {},
): RequestHandler[] {
  const { origin } = new URL(publicUrl);
  return [
    contentSecurityPolicy({
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'"],
        imgSrc: ["'self'"],
        // Older Safari does not count a WebSocket as 'self'.
        connectSrc: ["'self'", origin.replace(/^http/, 'ws')],
        // A form opened under another host name still redirects to the public one.
        formAction: ["'self'", origin],
        baseUri: ["'none'"],
        frameAncestors: [FRAME_ANCESTORS[framedBy]],
      },
    }),
    referrerPolicy({ policy: 'no-referrer' }),
    (_request, response, next) => {
      response.set('Cache-Control', 'no-store').vary('Accept-Language');
      if (framedBy === 'anyone') response.removeHeader('X-Frame-Options');
      next();
    },
  ];
}
