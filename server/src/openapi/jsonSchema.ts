import type { SchemaFieldDescription } from 'yup';

/** The part of JSON Schema 2020-12 that the document uses. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  description?: string;
  format?: string;
  enum?: readonly unknown[];
  default?: unknown;
  examples?: unknown[];
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema;
  required?: string[];
  items?: JsonSchema;
  maxItems?: number;
  allOf?: JsonSchema[];
}

const BOUND_KEYWORDS: Record<string, Record<string, string>> = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

export function orNull(schema: JsonSchema): JsonSchema {
  return {
    ...schema,
    type: schema.type && [schema.type, 'null'].flat(),
    enum: schema.enum && [...new Set([...schema.enum, null])],
  };
}

function mustBeSent(field: SchemaFieldDescription): boolean {
  return (
    'optional' in field && !field.optional && (field.default === undefined || 'fields' in field)
  );
}

/** What a yup schema says of itself. Its custom tests cannot be read, so this is never stricter. */
export function fromYup(field: SchemaFieldDescription): JsonSchema {
  if (!('tests' in field) || field.type === 'mixed') return {};
  const { type, tests, oneOf, nullable } = field;
  const schema: JsonSchema = {
    type: tests.some(({ name }) => name === 'integer') ? 'integer' : type,
    enum: oneOf.length > 0 ? oneOf : undefined,
    ...Object.fromEntries(
      tests.flatMap(({ name = '', params }) => {
        const keyword = BOUND_KEYWORDS[type]?.[name];
        return keyword ? [[keyword, params?.[name]]] : [];
      }),
    ),
  };

  if ('fields' in field) {
    const fields = Object.entries(field.fields);
    schema.properties = Object.fromEntries(fields.map(([name, each]) => [name, fromYup(each)]));
    schema.required = fields.filter(([, each]) => mustBeSent(each)).map(([name]) => name);
  } else schema.default = field.default;
  if ('innerType' in field && field.innerType && !Array.isArray(field.innerType))
    schema.items = fromYup(field.innerType);
  return nullable ? orNull(schema) : schema;
}
