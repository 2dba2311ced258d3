import type { FieldValues, Path } from 'react-hook-form';
import { wordProblem } from '@/i18n/wordProblem';
import { ApiError, problemOf } from '@/services/api/ApiError';
import type { SchemaForm } from './useSchemaForm';

/** Puts a failed save's problems at their fields, and any other where `FormError` shows it. */
export function showRefusal<Typed extends FieldValues, Clean>(
  form: SchemaForm<Typed, Clean>,
  error: unknown,
): void {
  const problems = Object.entries((error instanceof ApiError && error.problems) || {});
  const atFields = problems.filter(([name]) => name in form.getValues());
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
