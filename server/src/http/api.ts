import { LIMITS } from '@turnlark/rules/limits';
import { Refusal } from '@turnlark/rules/refusal';
import { takesQuery, type RouteDefinition } from '@turnlark/rules/routes/define';
import { routes, type RouteName, type Routes } from '@turnlark/rules/routes/table';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { promisify } from 'node:util';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import { authorizeKey, type KeyAccess } from '../apiKeys/access';
import { isApiKey } from '../apiKeys/secret';
import { authorize, type Access } from '../auth/access';
import type { ServerContext } from '../context';
import { localLimiter } from '../limits/limiter';
import { bearerToken } from './bearerToken';
import { readUpload, sendDownload, type Download } from './files';
import type { Handlers } from './handlers';
import { sendJson } from './sendJson';

/** `Handlers` has already matched each handler to its route. */
type AnyHandler = (context: ServerContext, request: object) => Promise<unknown>;

const parseJson = promisify(express.json({ limit: LIMITS.jsonBytes }));

async function readSent(
  route: RouteDefinition,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (takesQuery(route)) return request.query;
  await parseJson(request, response);
  // A body in another format must not pass for an empty edit.
  if (request.body === undefined) throw new Refusal('invalid', 'badBody');
  return request.body;
}

/** Mounts exactly the route table, each route behind the guards that the table names. */
export function apiRouter(context: ServerContext, handlers: Handlers<Routes>): Router {
  const max = LIMITS.callsPerMinute;
  const calls = localLimiter({ name: 'calls', max, windowMin: 1 });

  async function admit(
    { access: permission, scope }: RouteDefinition,
    response: Response,
    token?: string,
    id?: string,
  ): Promise<Access | KeyAccess | undefined> {
    if (permission === 'public') return undefined;
    const access = await (isApiKey(token)
      ? authorizeKey(context, { token, permission, scope, id })
      : authorize(context, { token, permission, scope, id }));
    const caller = 'apiKey' in access ? access.apiKey : access.member;
    const { allowed, retryInMs } = await calls.take(caller.id);
    if (allowed) return access;
    response.setHeader('Retry-After', Math.ceil(retryInMs / 1000));
    throw new Refusal('throttled', 'tooManyCalls', { values: { max } });
  }

  function serve(route: RouteDefinition, handler: AnyHandler): RequestHandler<{ id?: string }> {
    return async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const id = request.params.id?.toLowerCase();
      const access = await admit(route, response, bearerToken(request), id);
      const input: unknown =
        route.input &&
        parseInput(route.input, await readSent(route, request, response), {
          country: access?.location?.country,
        });
      const upload = route.upload && (await readUpload(request, response, route.upload.maxBytes));
      const answer = await handler(context, {
        id,
        input,
        idempotencyKey: request.get('Idempotency-Key') || undefined,
        ...(access ?? { address: request.ip ?? '' }),
        ...upload,
      });
      if (route.answer.isFile) await sendDownload(response, answer as Download);
      else await sendJson(response.status(route.answer.status), answer);
    };
  }

  const router = Router();
  // Spares guest pages a walk through the whole table.
  router.use(({ path }, _response, next) => next(/^\/api\//i.test(path) ? undefined : 'router'));
  for (const [name, route] of Object.entries(routes)) {
    const method = route.method.toLowerCase() as Lowercase<RouteDefinition['method']>;
    router[method](route.path, serve(route, handlers[name as RouteName] as AnyHandler));
  }
  return router;
}
