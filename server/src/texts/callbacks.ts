import { timingSafeEqual } from 'node:crypto';
import { LIMITS } from '@turnlark/rules/limits';
import { Refusal } from '@turnlark/rules/refusal';
import { inboundSchema, statusUpdateSchema } from '@turnlark/rules/schemas/gateway';
import { parseInput } from '@turnlark/rules/schemas/parse';
import express, { Router, type RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { profileCallbacks } from '../gateway/profileCallbacks';
import { keyedHash } from '../hashing';
import { bearerToken } from '../http/bearerToken';
import type { Settings } from '../settings';
import { receiveInbound } from './inbound';
import { receiveStatus } from './statuses';

function requireGatewayToken(settings: Settings): RequestHandler {
  // Hashes have one length, so the comparison gives away neither the token nor its length.
  const digest = (token: string): Buffer => Buffer.from(keyedHash(settings, token));
  const expected = settings.gatewayToken ? digest(settings.gatewayToken) : null;
  const matches = (token: unknown): boolean =>
    expected !== null && typeof token === 'string' && timingSafeEqual(digest(token), expected);

  return (request, _response, next) => {
    if (!matches(bearerToken(request)) && !matches(request.query.token))
      throw new Refusal('signedOut', 'gatewayTokenWrong');
    next();
  };
}

/** Where the gateway posts guests' replies and delivery receipts. */
export function gatewayCallbacks(context: ServerContext): Router {
  const admit = [
    requireGatewayToken(context.settings),
    express.json({ limit: LIMITS.jsonBytes }),
    express.urlencoded({ limit: LIMITS.jsonBytes }),
  ];
  return Router()
    .use(profileCallbacks(context, admit))
    .post('/inbound', ...admit, async (request, response) => {
      await receiveInbound(context, parseInput(inboundSchema, request.body));
      response.json({ ok: true });
    })
    .post('/status', ...admit, async (request, response) => {
      await receiveStatus(context, parseInput(statusUpdateSchema, request.body));
      response.json({ ok: true });
    });
}
