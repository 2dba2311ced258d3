import { Refusal, REFUSAL_STATUS, type Problem } from '@turnlark/rules/refusal';
import type { ErrorBody } from '@turnlark/rules/types/error';
import type { ErrorRequestHandler } from 'express';
import type { ServerContext } from '../context';
import { isOutage } from '../db/outage';
import { readEntryView } from '../line/queries';
import { routeOf } from './requestLog';
import { wordProblem } from './wordProblem';

/** What Express and its body parsers throw. */
interface HttpError {
  status?: number;
  type?: string;
  limit?: number;
}

/** The "no" that an error stands for, or undefined if it is a fault of ours. */
export function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { status = 500, type, limit = 0 } = (error ?? {}) as HttpError;
  if (type === 'entity.too.large')
    return new Refusal('tooLarge', 'bodyTooLarge', { values: { max: limit } });
  if (type === 'entity.parse.failed') return new Refusal('invalid', 'badJson');
  if (status === 404) return new Refusal('missing', 'notFound');
  if (status < 500) return new Refusal('invalid', 'badRequest');
  return isOutage(error) ? new Refusal('unavailable', 'unavailable') : undefined;
}

export function statusOf(refusal: Refusal | undefined): number {
  return refusal ? REFUSAL_STATUS[refusal.kind] : 500;
}

function describe(problem: Problem, problems?: Record<string, Problem>): ErrorBody['error'] {
  const fields =
    problems &&
    Object.fromEntries(Object.entries(problems).map(([field, each]) => [field, wordProblem(each)]));
  return { ...problem, message: wordProblem(problem), fields, problems };
}

export function answerErrors(context: ServerContext): ErrorRequestHandler {
  // Express tells an error handler by its four parameters.
  return async (err: unknown, request, response, _next) => {
    const refusal = asRefusal(err);
    const status = statusOf(refusal);
    if (status >= 500) context.log.error({ err, route: routeOf(request) }, 'A request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const body: ErrorBody = {
      error: describe(refusal?.problem ?? { code: 'unexpected' }, refusal?.fields),
    };
    // The refusal stands even if its entry cannot be read.
    if (refusal?.entryId)
      body.entry = await readEntryView(context, refusal.entryId).catch(() => undefined);
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(status).json(body);
  };
}
