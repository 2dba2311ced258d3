import { providerIdSchema } from '@turnlark/rules/schemas/gateway';
import type { SendResult } from '../parts';
import { profileError } from './loadProfile';
import { meets, statusFor, textAt } from './payload';
import type { SendProfile } from './profile';

/** Throws when the answer says neither yes nor no. */
export type Verdict = (statusCode: number, body: string) => SendResult;

export const UNREACHABLE: SendResult = { providerId: null, status: 'unreachable' };
const REFUSED: SendResult = { providerId: null, status: 'failed' };

/** Only the code is logged. */
export function noVerdict(code: string): Error {
  return Object.assign(new Error('The gateway gave no verdict'), { code });
}

function compilePattern(source: string, field: string): RegExp {
  try {
    return new RegExp(source);
  } catch {
    throw profileError(field, 'is not a valid regular expression');
  }
}

export function compileVerdict({ ok, id, status }: SendProfile, field: string): Verdict {
  const pattern = typeof ok === 'string' ? compilePattern(ok, `${field}.ok`) : undefined;
  const conditions = typeof ok === 'string' ? undefined : ok;

  function readSuccess(body: string): SendResult {
    const match = pattern?.exec(body);
    if (match === null) return REFUSED;
    const answer: unknown = conditions || id || status ? JSON.parse(body) : undefined;
    if (!meets(answer, conditions)) return REFUSED;
    const said = status ? statusFor(textAt(answer, status.value) ?? '', status.map) : 'sent';
    if (!said) throw noVerdict('UNKNOWN_STATUS');
    const providerId = providerIdSchema.validateSync(textAt(answer, id) ?? match?.groups?.id);
    return { providerId: providerId || null, status: said };
  }

  return (statusCode, body) => {
    if (statusCode < 300) return readSuccess(body);
    if (statusCode === 429) return UNREACHABLE;
    if (statusCode >= 400 && statusCode < 500) return REFUSED;
    // A gateway, or a proxy before it, can break after the text has gone out.
    throw noVerdict(`HTTP_${statusCode}`);
  };
}
