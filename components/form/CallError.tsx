import type { ReactElement } from 'react';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
import { Notice } from '../ui/Notice';

/** Why a call failed, where there is no form to say so. */
export function CallError({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice message={wordProblem(problemOf(error))} />;
}
