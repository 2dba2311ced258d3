import type { englishProblems } from './locales/en';

export type ProblemCode = keyof typeof englishProblems;

/** A reason, kept apart from its wording so that each reader gets their own language. */
export interface Problem {
  code: ProblemCode;
  values?: Record<string, string | number>;
}

export const REFUSAL_STATUS = {
  invalid: 400,
  signedOut: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  tooLarge: 413,
  overLimit: 422,
  throttled: 429,
  unavailable: 503,
} as const;

export type RefusalKind = keyof typeof REFUSAL_STATUS;

interface RefusalDetail {
  values?: Problem['values'];
  fields?: Record<string, Problem>;
  /** The entry whose current state goes back with a conflict. */
  entryId?: string;
}

/** An expected "no". Anything else that is thrown is a fault. */
export class Refusal extends Error {
  readonly kind: RefusalKind;
  readonly problem: Problem;
  readonly fields?: Record<string, Problem>;
  readonly entryId?: string;

  constructor(kind: RefusalKind, code: ProblemCode, detail: RefusalDetail = {}) {
    super(code);
    this.kind = kind;
    this.problem = { code, values: detail.values };
    this.fields = detail.fields;
    this.entryId = detail.entryId;
  }
}

export function fieldRefusal(
  field: string,
  code: ProblemCode,
  values?: Problem['values'],
): Refusal {
  return new Refusal('invalid', 'invalid', { fields: { [field]: { code, values } } });
}
