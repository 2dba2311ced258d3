import * as yup from 'yup';
import { LIMITS } from '../limits';
import { CHANNELS } from '../types/message';
import { selfJoinSchema } from './entry';
import { choice, multiLine, problem, singleLine } from './parts';

const ID_LENGTH = 255;

export const GATEWAY_STATUSES = ['sent', 'delivered', 'failed'] as const;
export type GatewayStatus = (typeof GATEWAY_STATUSES)[number];

/** What a gateway with no profile may say of a text. */
export const STATUS_WORDS: Record<string, GatewayStatus> = {
  sent: 'sent',
  accepted: 'sent',
  queued: 'sent',
  sending: 'sent',
  delivered: 'delivered',
  read: 'delivered',
  failed: 'failed',
  refused: 'failed',
  rejected: 'failed',
  undelivered: 'failed',
};

function readStatus(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const word = value.trim().toLowerCase();
  return Object.hasOwn(STATUS_WORDS, word) ? STATUS_WORDS[word] : word;
}

/** The closing mark is a symbol and not punctuation, so what is left never reads as a keyword. */
function shorten(value: unknown): unknown {
  if (typeof value !== 'string' || value.length <= LIMITS.messageLength) return value;
  return `${value.slice(0, LIMITS.messageLength - 1).replace(/\p{Cs}$/u, '')}\u22EF`;
}

const status = choice(GATEWAY_STATUSES).transform(readStatus).required(problem('required'));

export const inboundSchema = yup
  .object({
    from: singleLine(ID_LENGTH).required(problem('required')),
    // A guest cannot be asked to correct a text, so a long one is cut and not refused.
    body: multiLine(LIMITS.messageLength).transform(shorten).defined(problem('required')),
    id: singleLine(ID_LENGTH).nullable(),
  })
  .required();
export type Inbound = yup.InferType<typeof inboundSchema>;

export const providerIdSchema = singleLine(ID_LENGTH);

export const statusUpdateSchema = yup
  .object({ providerId: providerIdSchema.required(problem('required')), status })
  .required();
export type StatusUpdate = yup.InferType<typeof statusUpdateSchema>;

export const testTextSchema = selfJoinSchema
  .pick(['phone'])
  .shape({ channel: choice(CHANNELS).default('sms') })
  .required();
export type TestText = yup.InferType<typeof testTextSchema>;
