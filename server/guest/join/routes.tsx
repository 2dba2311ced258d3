import { checkGeofence } from '@turnlark/rules/geofence';
import { LIMITS } from '@turnlark/rules/limits';
import { REFUSAL_STATUS } from '@turnlark/rules/refusal';
import { selfJoinSchema } from '@turnlark/rules/schemas/entry';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { toInstant } from '@turnlark/rules/time';
import cookieParser from 'cookie-parser';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../src/context';
import { readForm, refusePost, type RefusedPost } from '../form/posts';
import type { SentForm } from '../form/state';
import { wordsFor } from '../page/language';
import { sendNotice } from '../page/sendNotice';
import { sendPage } from '../page/sendPage';
import { fill } from '../page/words';
import { signatureFromForm } from '../waiver/sentSignature';
import { answersFromForm } from './answers';
import { closureOf } from './closure';
import { wordGeofenceRefusal } from './distances';
import { findLocation } from './findLocation';
import { createJoinCounter, type JoinCounter } from './joinLimit';
import { joinLine, newFormKey } from './joinLine';
import { JoinPage, type JoinPageProps } from './JoinPage';
import { forgetVisit, recallVisit, rememberVisit } from './lastVisit';

function sendForm(response: Response, props: Omit<JoinPageProps, 'formKey'>): void {
  const { words, location } = props;
  sendPage(response, {
    language: words.language,
    title: `${words.join.title} · ${location.name}`,
    script: 'join',
    content: <JoinPage formKey={newFormKey()} {...props} />,
  });
}

/** Answers a join that works. One that does not is returned or thrown, to go back to its form. */
async function tryJoin(
  { line }: ServerContext,
  countJoin: JoinCounter,
  response: Response,
  { words, location, sent }: Pick<JoinPageProps, 'words' | 'location' | 'sent'>,
): Promise<RefusedPost | void> {
  const { ip, query } = response.req;
  const fields = answersFromForm(location.fields, sent);
  const signature = signatureFromForm(sent);
  const input = parseInput(selfJoinSchema, { ...sent, fields, signature }, location);

  const outside = checkGeofence(location, sent);
  if (outside) {
    const general = wordGeofenceRefusal(words, location, outside);
    return { status: REFUSAL_STATUS.forbidden, errors: { general } };
  }

  const usage = await countJoin({ location, address: ip });
  if (!usage.allowed) {
    response.set('Retry-After', String(Math.ceil(usage.retryInMs / 1000)));
    const limit = { max: location.joinsPerAddress, windowMin: LIMITS.joinWindowMin };
    return {
      status: REFUSAL_STATUS.throttled,
      errors: { general: fill(words.join.tooMany, limit) },
    };
  }

  const command = { type: 'selfJoin', input, source: query.via === 'qr' ? 'qr' : 'link' } as const;
  const guestUrl = await joinLine(line, location.id, command, sent.key);
  const repeated = location.waiverText ? 'repeatedWithWaiver' : 'repeated';
  if (!guestUrl) return sendNotice(response, repeated, location.name);
  rememberVisit(response, location, guestUrl);
  response.redirect(303, guestUrl);
}

export function joinRoutes(context: ServerContext): Router {
  const { db, log, parts } = context;
  const countJoin = createJoinCounter(context);
  const router = Router();

  router.get('/:slug', cookieParser(), async (request, response) => {
    const location = await findLocation(db, request.params.slug);
    if (location.archivedAt) return sendNotice(response, 'locationArchived', location.name);
    const words = wordsFor(request);
    const closure = closureOf(words, location, toInstant(parts.clock()));
    if (closure) return sendNotice(response, closure.reason, location.name, closure.reopens);
    const last = await recallVisit(db, request, location);
    const form = { sent: last ?? {}, errors: {}, remembered: Boolean(last) };
    sendForm(response, { words, location, closure, ...form });
  });

  router.post('/:slug', readForm, async (request, response) => {
    const location = await findLocation(db, request.params.slug);
    const sent = { ...(request.body as SentForm | undefined) };
    if (sent.forget) {
      forgetVisit(response, location);
      return response.redirect(303, request.originalUrl);
    }

    const words = wordsFor(request);
    const visit = { words, location, sent };
    const refused = await tryJoin(context, countJoin, response, visit).catch((error: unknown) =>
      refusePost(log, error, words.language),
    );
    if (!refused) return;
    const closure = closureOf(words, location, toInstant(parts.clock()));
    // The page words a closed line itself, and not as the guest's mistake.
    const errors = closure && refused.status === REFUSAL_STATUS.conflict ? {} : refused.errors;
    sendForm(response.status(refused.status), { ...visit, closure, errors });
  });

  return router;
}
