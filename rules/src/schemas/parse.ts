import { ValidationError, type AnySchema, type InferType } from 'yup';
import { Refusal, type Problem } from '../refusal';
import type { FieldAnswers } from '../types/entry';
import type { Country, FieldDef } from '../types/location';

/** What a schema may need to know about the location it is checked for. */
export interface SchemaContext {
  country?: Country;
  fields?: readonly FieldDef[];
  waiverText?: string;
  /** Of the entry being edited. They stand even if the fields have changed since. */
  storedAnswers?: FieldAnswers;
}

function problemsByField(error: ValidationError): Record<string, Problem> {
  const fields: Record<string, Problem> = {};
  for (const { path, errors } of error.inner) {
    const message: unknown = errors[0];
    if (path)
      fields[path] ??= typeof message === 'object' ? (message as Problem) : { code: 'required' };
  }
  return fields;
}

/** Returns clean input, or throws a `Refusal` that names each bad field. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  sent: unknown,
  context: SchemaContext = {},
): InferType<Schema> {
  try {
    return schema.validateSync(sent, {
      context,
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // yup throws a TypeError when it tries to convert an object such as {"toString": 1}.
    const fields = error instanceof ValidationError ? problemsByField(error) : {};
    if (Object.keys(fields).length === 0) throw new Refusal('invalid', 'badBody');
    throw new Refusal('invalid', 'invalid', { fields });
  }
}
