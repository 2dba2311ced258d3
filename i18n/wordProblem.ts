import type { Problem } from '@turnlark/rules/refusal';
import { i18n } from '.';

export function wordProblem({ code, values }: Problem): string {
  return i18n.t(code, { ns: 'problems', replace: values });
}
