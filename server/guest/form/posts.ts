import { LIMITS } from '@turnlark/rules/limits';
import type { Refusal } from '@turnlark/rules/refusal';
import express from 'express';
import type { Logger } from 'pino';
import { asRefusal, statusOf } from '../../src/http/errors';
import { wordProblem } from '../../src/http/wordProblem';
import type { FormErrors } from './state';

/** Roomy enough that an oversized signature is refused at its field, with the rest kept. */
export const readForm = express.urlencoded({ limit: LIMITS.jsonBytes });

export interface RefusedPost {
  status: number;
  errors: FormErrors;
}

function wordRefusal(refusal: Refusal | undefined, language: string): FormErrors {
  if (!refusal?.fields)
    return { general: wordProblem(refusal?.problem ?? { code: 'unexpected' }, language) };
  const fields = Object.entries(refusal.fields);
  return {
    fields: Object.fromEntries(
      fields.map(([name, problem]) => [name, wordProblem(problem, language)]),
    ),
  };
}

/** Words any error for its form, so that even a fault of ours keeps what the guest entered. */
export function refusePost(log: Logger, err: unknown, language: string): RefusedPost {
  const refusal = asRefusal(err);
  const status = statusOf(refusal);
  if (status >= 500) log.error({ err }, 'A guest form could not be saved');
  return { status, errors: wordRefusal(refusal, language) };
}
