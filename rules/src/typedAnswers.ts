import { LIMITS } from './limits';
import { foldName } from './names';
import type { Problem } from './refusal';
import { decimal, singleLine } from './schemas/parts';
import { isIsoTime } from './time';
import type { FieldAnswer } from './types/entry';
import type { FieldDef, FieldType } from './types/location';

/** A clean answer, a problem, or undefined for no answer. */
type Reading = FieldAnswer | Problem | undefined;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const textRule = singleLine(LIMITS.answerLength);
const numberRule = decimal(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

/** Drops thousands marks where they cannot be a decimal mark: 1 000, 1,000,000, 1.000,5. */
function ungroup(text: string): string {
  const match = /^[+-]?[1-9]\d{0,2}([ ',.])\d{3}((?:\1\d{3})*(?:(?!\1)[.,]\d+)?)$/.exec(text);
  const [, mark, rest] = match ?? [];
  if (!mark || (!rest && /[.,]/.test(mark))) return text.replace(/^([+-]?0),/, '$1.');
  return text.split(mark).join('').replace(',', '.');
}

function readNumber(typed: string): Reading {
  const text = ungroup(typed.normalize('NFKC'));
  if (numberRule.isValidSync(text)) return numberRule.cast(text);
  return { code: /^[+-]?\d+,\d{3}$/.test(text) ? 'numberAmbiguous' : 'notNumber' };
}

/** Each year, month and day that the text could mean. */
function dateOrders(typed: string): string[][] {
  const parts = foldName(typed)
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[\s,./-]+/)
    .filter(Boolean);
  if (parts.length !== 3) return [];
  const months = parts.map((part) =>
    part.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(part)) + 1,
  );
  const [a = '', b = '', c = ''] = parts.map((part, index) => String(months[index] || part));
  if (a.length === 4) return [months[2] ? [a, c, b] : [a, b, c]];
  return [...(months[1] ? [] : [[c, a, b]]), ...(months[0] ? [] : [[c, b, a]])];
}

function readDate(typed: string): Reading {
  const [day, otherDay] = new Set(
    dateOrders(typed)
      .map((parts) => parts.map((part) => part.padStart(2, '0')).join('-'))
      .filter((candidate) => isIsoTime(`${candidate}T00:00`)),
  );
  if (!day) return { code: 'notDay' };
  return otherDay ? { code: 'dateAmbiguous', values: { day, otherDay } } : day;
}

function readChoice(typed: string, options: string[]): Reading {
  if (options.includes(typed)) return typed;
  return (
    options.find((option) => foldName(option) === foldName(typed)) ?? {
      code: 'notChoice',
      values: { choices: options.join(', ') },
    }
  );
}

/** An unticked box is no answer, since an HTML form sends nothing for it. */
function readTick(typed: string): Reading {
  if (/^(true|on|yes|y|1)$/i.test(typed)) return true;
  return /^(false|off|no|n|0)$/i.test(typed) ? undefined : { code: 'notYesOrNo' };
}

const READERS: Record<FieldType, (typed: string, options: string[]) => Reading> = {
  text: (typed) => typed,
  number: readNumber,
  date: readDate,
  select: readChoice,
  checkbox: readTick,
};

/** Reads one answer as a person typed it, or as a program sent it. */
export function readAnswer(
  { type, options }: Pick<FieldDef, 'type' | 'options'>,
  sent: unknown,
): Reading {
  if (sent === undefined || sent === null) return undefined;
  if (typeof sent === 'boolean' && type === 'checkbox') return sent || undefined;
  if (typeof sent !== 'string' && typeof sent !== 'number') return { code: 'answerInvalid' };
  const typed = textRule.cast(sent);
  if (!typed) return undefined;
  const max = LIMITS.answerLength;
  return typed.length > max ? { code: 'tooLong', values: { max } } : READERS[type](typed, options);
}
