import { Refusal } from '@turnlark/rules/refusal';
import { CHANNELS, type Channel } from '@turnlark/rules/types/message';
import { Router, type Request, type RequestHandler } from 'express';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { receiveInbound } from '../texts/inbound';
import { receiveStatus } from '../texts/statuses';
import { traitsOf } from './channels';
import { textAt } from './payload';
import type { CallbackProfile } from './profile';
import { readReplies, readStatuses } from './readCallback';

/** A large batch of receipts leaves most of the database's connections to the line. */
const STATUSES_AT_ONCE = 4;

async function storeEvents(
  context: ServerContext,
  channel: Channel,
  { inbound, status }: CallbackProfile,
  request: Request,
): Promise<void> {
  const replies = inbound && (await readReplies(request, inbound));
  const statuses = status && (await readStatuses(request, status));
  // In turn, because a guest's replies count in the order they were sent.
  for (const reply of replies?.items ?? []) await receiveInbound(context, reply);
  const limit = pLimit(STATUSES_AT_ONCE);
  await Promise.all(
    (statuses?.items ?? []).map((update) => limit(receiveStatus, context, update, channel)),
  );

  const refusal = replies?.refusal ?? statuses?.refusal;
  if (!refusal) return;
  // A refused batch would come again and again, for the sake of one picture or sticker.
  if (inbound?.each || status?.each || Array.isArray(request.body))
    context.log.warn(
      { channel, unread: Object.keys(refusal.fields ?? {}) },
      'Passed over an event that does not fit the gateway profile',
    );
  else if (!replies?.items.length && !statuses?.items.length) throw refusal;
}

function serveCallback(
  context: ServerContext,
  channel: Channel,
  profile: CallbackProfile,
): RequestHandler {
  const { allowGet, challenge, reply } = profile.callback ?? {};
  const methods = allowGet ? ['GET', 'POST'] : ['POST'];
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const echo = textAt(request.query, challenge) ?? textAt(request.body, challenge);
    if (echo !== undefined) {
      response.type('text/plain').send(echo);
      return;
    }
    // Express also hands HEAD to a GET route.
    if (!methods.includes(request.method)) throw new Refusal('invalid', 'callbackNeedsPost');
    await storeEvents(context, channel, profile, request);
    if (reply) response.type(reply.type ?? 'text/plain').send(reply.body);
    else response.json({ ok: true });
  };
}

/** Each channel's addresses for callbacks in its gateway's own shape. */
export function profileCallbacks(context: ServerContext, admit: RequestHandler[]): Router {
  const router = Router();
  for (const channel of CHANNELS) {
    const { inbound, status, callback } = traitsOf(context.parts, channel)?.callbacks ?? {};
    const addresses: Record<string, CallbackProfile> = {
      inbound: { inbound },
      status: { status },
      callback: { inbound, status },
    };
    for (const [name, reads] of Object.entries(addresses)) {
      if (!reads.inbound && !reads.status) continue;
      const handlers = [...admit, serveCallback(context, channel, { ...reads, callback })];
      router.route(`/${name}/${channel}`).get(handlers).post(handlers);
    }
  }
  return router;
}
