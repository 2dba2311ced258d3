import * as yup from 'yup';
import type { Problem, ProblemCode } from '../refusal';
import { isIsoTime } from '../time';

/** A yup message that is a `Problem`, to be worded later in the reader's language. */
export function problem(code: ProblemCode, values?: Problem['values']): () => Problem {
  return () => ({ code, values });
}

// PostgreSQL can store neither NUL nor half a surrogate pair; the rest is invisible noise.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

/** A string exactly as sent. Only a number is converted: yup would stringify anything. */
export function rawText(): yup.StringSchema {
  return yup
    .string()
    .typeError(problem('notText'))
    .transform((_cast: unknown, sent: unknown) => (typeof sent === 'number' ? String(sent) : sent))
    .nonNullable(problem('required'));
}

function cleanText(max: number, tidy: (text: string) => string): yup.StringSchema {
  return rawText()
    .transform((value: unknown) =>
      typeof value === 'string'
        ? tidy(value.replace(UNPRINTABLE, '').normalize('NFC')).trim()
        : value,
    )
    .max(max, problem('tooLong', { max }));
}

export function singleLine(max: number): yup.StringSchema {
  return cleanText(max, (text) => text.replace(/\s+/g, ' '));
}

export function multiLine(max: number): yup.StringSchema {
  return cleanText(max, (text) => text);
}

function readNumber(_cast: unknown, sent: unknown): unknown {
  if (typeof sent !== 'string') return sent;
  const text = sent.normalize('NFKC').trim().replace('\u2212', '-');
  if (text === '') return undefined;
  // A comma before exactly three digits could be either a decimal or a thousands mark.
  return /^[+-]?(\d+|\d*\.\d+|\d+,(?!\d{3}$)\d+)$/.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

function ranged(min: number, max: number, message: () => Problem): yup.NumberSchema {
  return yup
    .number()
    .typeError(message)
    .transform(readNumber)
    .min(min, message)
    .max(max, message)
    .nonNullable(message);
}

export function decimal(min: number, max: number): yup.NumberSchema {
  return ranged(min, max, problem('numberRange', { min, max }));
}

export function wholeNumber(min: number, max: number): yup.NumberSchema {
  const message = problem('wholeNumberRange', { min, max });
  return ranged(min, max, message).integer(message);
}

export function flag(): yup.BooleanSchema {
  return yup.boolean().typeError(problem('notYesOrNo')).nonNullable(problem('notYesOrNo'));
}

export function choice<Value extends string>(
  values: readonly Value[],
): yup.StringSchema<Value | undefined> {
  return rawText().oneOf(values, problem('notChoice', { choices: values.join(', ') }));
}

export function isRecord(sent: unknown): sent is Record<string, unknown> {
  return typeof sent === 'object' && sent !== null && !Array.isArray(sent);
}

/** A list far past its limit is refused without checking every item. */
export function listOf<Item>(
  item: yup.ISchema<Item>,
  max: number,
  tidy = (sent: unknown): unknown => sent,
): yup.ArraySchema<Item[] | undefined, yup.AnyObject> {
  return yup
    .array(item)
    .typeError(problem('notList'))
    .transform(tidy)
    .transform((list: unknown) => (Array.isArray(list) ? list.slice(0, max + 1) : list))
    .max(max, problem('listTooLong', { max }));
}

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function uuid(): yup.StringSchema {
  return rawText()
    .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
    .matches(UUID, { message: problem('notId') });
}

/** An ISO 8601 time. Without an offset it is read in the location's time zone. */
export function isoTime(): yup.StringSchema {
  return rawText().test({
    message: problem('notTime'),
    skipAbsent: true,
    test: (value) => isIsoTime(value ?? ''),
  });
}

export function isoDay(): yup.StringSchema {
  return rawText().test({
    message: problem('notDay'),
    skipAbsent: true,
    test: (value) => isIsoTime(`${value}T00:00`),
  });
}

/** Checked in one pass: a schema per item takes too long for thousands. */
export function uuidList(max: number): yup.MixedSchema<string[] | undefined> {
  const isList = (value: unknown): value is string[] =>
    Array.isArray(value) && value.every((id) => typeof id === 'string' && UUID.test(id));
  return yup
    .mixed(isList)
    .transform((value: unknown) => (isList(value) ? value.map((id) => id.toLowerCase()) : value))
    .typeError(problem('notIdList'))
    .test({ message: problem('tooMany', { max }), test: (ids) => (ids?.length ?? 0) <= max });
}
