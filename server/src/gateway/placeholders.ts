import { isRecord } from '@turnlark/rules/schemas/parts';
import { isGsm7 } from '@turnlark/rules/texts/segments';
import { PLACEHOLDERS } from '@turnlark/rules/texts/templates';
import type { Channel } from '@turnlark/rules/types/message';
import type { SendDetails } from '../parts';
import type { Environment, Settings } from '../settings';
import { profileError } from './loadProfile';

export interface OutgoingText extends SendDetails {
  channel: Channel;
  to: string;
  body: string;
}

/** What is known at start-up. */
export interface Surroundings extends Pick<Settings, 'publicUrl' | 'gatewayToken'> {
  environment: Environment;
}

export type Filler<Value = string> = (text: OutgoingText) => Value;

const PLACEHOLDER = /\{(\w+(?::[^{}]*)?)\}/g;
const TYPED_CHOICE = /^\{unicode:(true|false|0|[1-9]\d*)\|(true|false|0|[1-9]\d*)\}$/;
const VARIABLES: readonly string[] = PLACEHOLDERS;

const FROM_TEXT = new Map<string, Filler>([
  ['to', ({ to }) => to],
  ['toDigits', ({ to }) => to.replace('+', '')],
  ['body', ({ body }) => body],
  ['ref', ({ ref }) => ref],
  ['kind', ({ kind }) => kind],
  ['channel', ({ channel }) => channel],
]);

function namesIn(template: string): string[] {
  return [...template.matchAll(PLACEHOLDER)].map(([, inside = '']) => inside.replace(/:.*/, ''));
}

export function usesVariables(fields: object): boolean {
  return namesIn(JSON.stringify(fields)).some((name) => VARIABLES.includes(name));
}

/** What people typed must never shape an address or a header. */
export function refuseTypedText(template: string, field: string): void {
  const name = namesIn(template).find((each) => each === 'body' || VARIABLES.includes(each));
  if (name) throw profileError(field, `cannot hold {${name}}: put it in fields`);
}

function compilePlaceholder(inside: string, field: string, around: Surroundings): Filler {
  const [name = '', argument = ''] = inside.split(/:(.*)/s);
  if (name === 'env') {
    const secret = around.environment[argument]?.trim();
    if (!secret) throw profileError(field, `needs the environment variable ${argument}`);
    return () => secret;
  }
  if (name === 'statusUrl') {
    if (!around.gatewayToken) throw profileError(field, 'needs GATEWAY_TOKEN for {statusUrl}');
    const token = encodeURIComponent(around.gatewayToken);
    return ({ channel, ref }) => `${around.publicUrl}/status/${channel}?token=${token}&ref=${ref}`;
  }
  if (name === 'unicode') {
    const [unicode = '', gsm, extra] = argument.split('|');
    if (gsm === undefined || extra !== undefined)
      throw profileError(field, 'must give two choices, such as {unicode:2|0}');
    return ({ body }) => (isGsm7(body) ? gsm : unicode);
  }
  if (VARIABLES.includes(name)) return ({ variables }) => variables?.[name] || argument;
  const filler = FROM_TEXT.get(inside);
  if (!filler) throw profileError(field, `has the unknown placeholder {${name}}`);
  return filler;
}

/** Reads the template once, so a value that looks like a placeholder stays text. */
export function compileText(
  template: string,
  field: string,
  around: Surroundings,
  encode = (value: string, _leads: boolean): string => value,
): Filler {
  const parts = template.split(PLACEHOLDER).map((part, index, [before]): Filler => {
    if (index % 2 === 0) return () => part;
    const fill = compilePlaceholder(part, field, around);
    return (text) => encode(fill(text), index === 1 && before === '');
  });
  return (text) => parts.reduce((filled, part) => filled + part(text), '');
}

function compileValue(value: unknown, field: string, around: Surroundings): Filler<unknown> {
  if (isRecord(value)) return compileFields(value, field, around);
  if (Array.isArray(value)) {
    const items = value.map((item, index) => compileValue(item, `${field}.${index}`, around));
    return (text) => items.map((fill) => fill(text));
  }
  if (typeof value !== 'string') return () => value;
  const fill = compileText(value, field, around);
  return TYPED_CHOICE.test(value) ? (text): unknown => JSON.parse(fill(text)) : fill;
}

export function compileFields(
  fields: object,
  field: string,
  around: Surroundings,
): Filler<Record<string, unknown>> {
  const fillers = Object.entries(fields).map(
    ([key, value]) => [key, compileValue(value, `${field}.${key}`, around)] as const,
  );
  return (text) => Object.fromEntries(fillers.map(([key, fill]) => [key, fill(text)]));
}
