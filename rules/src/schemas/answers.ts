import * as yup from 'yup';
import { readAnswers, type SentAnswers } from '../fields';
import type { SchemaContext } from './parse';
import { isRecord, problem } from './parts';

/**
 * Answers stay as typed: the line's rules clean them. Where the context has the location's fields,
 * their problems are reported here too, so that a form shows them beside all the others.
 */
export function answers({ edit }: { edit: boolean }): yup.MixedSchema<SentAnswers | undefined> {
  return yup
    .mixed((sent): sent is SentAnswers => isRecord(sent))
    .transform((sent: unknown) => sent ?? undefined)
    .typeError(problem('notAnswers'))
    .test((sent, { options, createError }) => {
      const context: SchemaContext = options.context ?? {};
      if (!context.fields) return true;
      const stored = context.storedAnswers ?? (edit ? {} : undefined);
      const errors = Object.entries(readAnswers(context.fields, sent, { stored }).problems).map(
        ([path, { code, values }]) => createError({ path, message: problem(code, values) }),
      );
      return errors.length === 0 || new yup.ValidationError(errors);
    });
}
