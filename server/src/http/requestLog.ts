import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** The route's pattern. The address itself may hold a token or a phone. */
export function routeOf(request: Request): string {
  const route = request.route as { path: unknown } | undefined;
  return `${request.method} ${String(route?.path ?? '(no route)')}`;
}

export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.once('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      log.debug({ route: routeOf(request), status: response.statusCode, ms }, 'Answered');
    });
    next();
  };
}
