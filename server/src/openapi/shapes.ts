import type { JsonSchema } from './jsonSchema';

function kind(type: string, format?: string): (description?: string) => JsonSchema {
  return (description) => ({ type, format, description });
}

export const text = kind('string');
export const id = kind('string', 'uuid');
export const time = kind('string', 'date-time');
export const whole = kind('integer');
export const decimal = kind('number');
export const flag = kind('boolean');

export function choice(values: readonly string[]): JsonSchema {
  return { type: 'string', enum: values };
}

export function listOf(items: JsonSchema, description?: string): JsonSchema {
  return { type: 'array', items, description };
}

export function mapOf(type: JsonSchema['type'], description?: string): JsonSchema {
  return { type: 'object', additionalProperties: { type }, description };
}

export function ref(name: string): JsonSchema {
  return { $ref: `#/components/schemas/${name}` };
}

type AlwaysIn<Shape> = {
  [Key in keyof Shape]-?: undefined extends Shape[Key] ? never : Key;
}[keyof Shape];

/** Stops compiling when `Shape` gains or loses a field that is always there. */
export function objectOf<Shape>(
  always: Record<AlwaysIn<Shape>, JsonSchema>,
  sometimes?: Partial<Record<Exclude<keyof Shape, AlwaysIn<Shape>>, JsonSchema>>,
): JsonSchema {
  return { type: 'object', properties: { ...always, ...sometimes }, required: Object.keys(always) };
}

export function extending<Shape extends Base, Base>(
  base: string,
  added: Record<AlwaysIn<Omit<Shape, keyof Base>>, JsonSchema>,
): JsonSchema {
  return { allOf: [ref(base), objectOf<Omit<Shape, keyof Base>>(added)] };
}
