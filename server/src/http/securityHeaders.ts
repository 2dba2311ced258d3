import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** What presumes HTTPS is left out on a plain-HTTP local network, where it breaks pages. */
export function securityHeaders({ publicUrl }: Settings): RequestHandler {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Older Safari does not count a WebSocket as 'self'.
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        fontSrc: ["'self'", 'data:'],
        // The previews, when the app was opened under another host name.
        frameSrc: ["'self'", new URL(publicUrl).origin],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
  });
}
