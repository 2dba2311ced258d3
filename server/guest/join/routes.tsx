import { checkGeofence } from '@turnlark/rules/geofence';
import { LIMITS } from '@turnlark/rules/limits';
import { whyClosed } from '@turnlark/rules/line/opening';
import { Refusal, REFUSAL_STATUS } from '@turnlark/rules/refusal';
import { selfJoinSchema } from '@turnlark/rules/schemas/entry';
import { parseInput } from '@turnlark/rules/schemas/parse';
import express, { Router, type Response } from 'express';
import type { ServerContext } from '../../src/context';
import type { Database } from '../../src/db/database';
import type { LocationRow } from '../../src/db/models/locations';
import { asRefusal, statusOf } from '../../src/http/errors';
import { wordProblem } from '../../src/http/wordProblem';
import { sharedLimiter } from '../../src/limits/limiter';
import { isLinkToken } from '../linkToken';
import { sendNotice } from '../page/sendNotice';
import { sendPage } from '../page/sendPage';
import { fill, type Words } from '../page/words';
import { wordGeofenceRefusal } from './distances';
import type { FormErrors, SentForm } from './JoinForm';
import { joinLine, newFormKey } from './joinLine';
import { JoinPage } from './JoinPage';

interface Visit {
  words: Words;
  location: LocationRow;
  sent: SentForm;
  source: 'qr' | 'link';
}

async function findLocation(db: Database, publicSlug: string): Promise<LocationRow> {
  const location =
    isLinkToken(publicSlug) && (await db.Location.findOne({ where: { publicSlug }, raw: true }));
  if (!location) throw new Refusal('missing', 'notFound');
  return location;
}

function sendForm(
  response: Response,
  { words, location, sent }: Omit<Visit, 'source'>,
  errors: FormErrors = {},
): void {
  sendPage(response, {
    language: words.language,
    title: `${words.join.title} · ${location.name}`,
    script: 'join',
    content: <JoinPage {...{ words, location, sent, errors }} formKey={newFormKey()} />,
  });
}

function wordRefusal(refusal: Refusal | undefined): FormErrors {
  if (!refusal?.fields) return { general: wordProblem(refusal?.problem ?? { code: 'unexpected' }) };
  const fields = Object.entries(refusal.fields);
  return {
    fields: Object.fromEntries(fields.map(([name, problem]) => [name, wordProblem(problem)])),
  };
}

async function answerJoin(context: ServerContext, response: Response, visit: Visit): Promise<void> {
  const { words, location, sent, source } = visit;
  const input = parseInput(selfJoinSchema, sent, location);

  const outside = checkGeofence(location, sent);
  if (outside) {
    const general = wordGeofenceRefusal(words, location, outside);
    return sendForm(response.status(REFUSAL_STATUS.forbidden), visit, { general });
  }

  const limit = { name: 'joins', max: location.joinsPerAddress, windowMin: LIMITS.joinWindowMin };
  const usage = await sharedLimiter(context, limit).take(`${location.id} ${response.req.ip}`);
  if (!usage.allowed) {
    response
      .status(REFUSAL_STATUS.throttled)
      .set('Retry-After', String(Math.ceil(usage.retryInMs / 1000)));
    return sendForm(response, visit, { general: fill(words.join.tooMany, limit) });
  }

  const guestUrl = await joinLine(
    context.line,
    location.id,
    { type: 'selfJoin', input, source },
    sent.key,
  );
  if (guestUrl) response.redirect(303, guestUrl);
  else sendNotice(response, words, 'repeated', location.name);
}

export function joinRoutes(context: ServerContext, words: Words): Router {
  const router = Router().use(express.urlencoded());

  router.get('/:slug', async (request, response) => {
    const location = await findLocation(context.db, request.params.slug);
    const closed = whyClosed(location);
    if (closed) sendNotice(response, words, closed, location.name);
    else sendForm(response, { words, location, sent: {} });
  });

  router.post('/:slug', async (request, response) => {
    const visit: Visit = {
      words,
      location: await findLocation(context.db, request.params.slug),
      sent: { ...(request.body as SentForm | undefined) },
      source: request.query.via === 'qr' ? 'qr' : 'link',
    };
    try {
      await answerJoin(context, response, visit);
    } catch (err) {
      // Even a fault of ours keeps what the guest typed.
      const refusal = asRefusal(err);
      if (statusOf(refusal) >= 500) context.log.error({ err }, 'A guest could not join');
      sendForm(response.status(statusOf(refusal)), visit, wordRefusal(refusal));
    }
  });

  return router;
}
