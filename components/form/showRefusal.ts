import { isRecord } from '@turnlark/rules/schemas/parts';
import { get, type FieldValues, type Path } from 'react-hook-form';
import { wordProblem } from '@/i18n/wordProblem';
import { ApiError, problemOf } from '@/services/api/ApiError';
import type { SchemaForm } from './useSchemaForm';

/** Looks for the key, since an unanswered field's value is undefined. */
function hasField(values: FieldValues, path: string): boolean {
  const dot = path.lastIndexOf('.');
  const parent: unknown = dot < 0 ? values : get(values, path.slice(0, dot));
  return isRecord(parent) && path.slice(dot + 1) in parent;
}

/** Puts a failed save's problems at their fields, and any other where `FormError` shows it. */
export function showRefusal<Typed extends FieldValues, Clean>(
  form: SchemaForm<Typed, Clean>,
  error: unknown,
): void {
  const problems = Object.entries((error instanceof ApiError && error.problems) || {});
  const atFields = problems.filter(([name]) => hasField(form.getValues(), name));
  atFields.forEach(([name, problem], index) => {
    form.setError(
      name as Path<Typed>,
      { message: wordProblem(problem) },
      { shouldFocus: index === 0 },
    );
  });
  if (atFields.length === 0) {
    form.setError('root', { message: wordProblem(problems[0]?.[1] ?? problemOf(error)) });
  }
}
