import { wordProblem } from '@/i18n/wordProblem';
import { toApiError } from '@/services/api/ApiError';

/** Why a message did not go. A fault in its wording says more than the refusal as a whole. */
export function wordUnsent(error: unknown): string {
  const { problem, problems } = toApiError(error);
  return wordProblem(Object.values(problems ?? {})[0] ?? problem);
}
