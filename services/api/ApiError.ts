import { Refusal, REFUSAL_STATUS, type Problem } from '@turnlark/rules/refusal';
import type { EntryAnswer } from '@turnlark/rules/types/entry';

/** The status of a call that got no answer. */
export const NO_ANSWER = 0;

interface ApiErrorDetail {
  problems?: Record<string, Problem>;
  entry?: EntryAnswer;
}

export class ApiError extends Error {
  readonly status: number;
  readonly problem: Problem;
  /** By field name. */
  readonly problems?: Record<string, Problem>;
  /** With a 409: the entry as the server has it. */
  readonly entry?: EntryAnswer;

  constructor(status: number, problem: Problem, detail: ApiErrorDetail = {}) {
    super(problem.code);
    this.status = status;
    this.problem = problem;
    this.problems = detail.problems;
    this.entry = detail.entry;
  }
}

/** Gives a refusal made on the device the shape that the server would have given it. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Refusal)) return new ApiError(500, { code: 'unexpected' });
  return new ApiError(REFUSAL_STATUS[error.kind], error.problem, { problems: error.fields });
}

export function problemOf(error: unknown): Problem {
  return toApiError(error).problem;
}

/** Nothing answered, or only a proxy did. */
export function isUnreachable(status: number): boolean {
  return status === NO_ANSWER || status >= 502;
}
