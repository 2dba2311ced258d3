import type { StringSchema } from 'yup';
import { LIMITS } from '../limits';
import { ANONYMIZED_ENTRY } from '../line/anonymize';
import { examplePhone, normalizePhone } from '../phones';
import { multiLine, singleLine, wholeNumber } from '../schemas/parts';
import { readAnswer } from '../typedAnswers';
import type { FieldAnswer, FieldAnswers } from '../types/entry';
import type { ColumnTarget, ImportRow } from '../types/imports';
import type { Country, FieldDef } from '../types/location';
import { excerpt } from './columns';
import type { DateReader } from './DateReader';
import { squash } from './headers';
import type { RowCells } from './RowCells';
import { readTimes, type RowTimes } from './rowTimes';
import type { ImportSetting } from './setting';
import { readEnded } from './status';

export type ReadRow = Omit<ImportRow, 'skip'> & RowTimes;

const TOTAL = /^((grand|sub) ?)?totals?\b|^(sum|count|average):?$/i;
const REMARK = /^[^\p{L}\p{N}]+$|^[#*]|:|\d{4}|\d (rows|records|guests)|^(\S+ ){6}/iu;
const SCIENTIFIC = /^\d([.,]\d+)?e\+?\d+$/i;

const nameRule = singleLine(LIMITS.nameLength);
const notesRule = multiLine(LIMITS.notesLength);
const partyRule = wholeNumber(1, LIMITS.partySize);

function tidy(rule: StringSchema, text: string): string {
  return text && (rule.cast(text) ?? '');
}

function checkLength(cells: RowCells, text: string, max: number, ...targets: ColumnTarget[]): void {
  if (text.length > max) cells.refuse({ code: 'tooLong', values: { max } }, ...targets);
}

function readPhone(cells: RowCells, country: Country): string | null {
  const text = cells.value('phone').replace(/^(\d{7,})[.,]00?$/, '$1');
  if (!text) return null;
  if (SCIENTIFIC.test(text)) return cells.refuse({ code: 'importPhoneRounded' }, 'phone');
  return (
    normalizePhone(text, country) ??
    cells.refuse({ code: 'phoneInvalid', values: { example: examplePhone(country) } }, 'phone')
  );
}

function readPartySize(cells: RowCells): number | null {
  const text = cells.value('partySize').replace(/^'|^party of|(people|persons?|guests?|pax)$/i, '');
  const written = SCIENTIFIC.test(text) ? Number(text.replace(',', '.')) : text;
  const size = text ? partyRule.cast(written, { assert: false }) : 1;
  const values = { min: 1, max: LIMITS.partySize };
  return size && Number.isInteger(size) && size >= values.min && size <= values.max
    ? size
    : cells.refuse({ code: 'wholeNumberRange', values }, 'partySize');
}

function readField(cells: RowCells, field: FieldDef, dates: DateReader): FieldAnswer | null {
  const target = `field:${field.id}` as const;
  const written = cells.text(target);
  if (field.type === 'date' && cells.value(target)) {
    const date = dates.read(written, cells.row);
    if ('code' in date) return cells.refuse(date, target);
    return date.day ?? cells.refuse({ code: 'importNotDate' }, target);
  }
  const answer = readAnswer(
    field,
    (field.type === 'checkbox' && /^[x✓✔]$/i.test(written)) || written,
  );
  if (typeof answer !== 'object') return answer ?? null;
  if (!cells.value(target)) return null;
  const choices = answer.values?.choices;
  return cells.refuse(
    choices ? { ...answer, values: { choices: excerpt(String(choices)) } } : answer,
    target,
  );
}

/** A required field may stay empty, since the guest is not there to be asked. */
function readFields(cells: RowCells, fields: FieldDef[], dates: DateReader): FieldAnswers {
  const answers: FieldAnswers = {};
  for (const field of fields) {
    const answer = readField(cells, field, dates);
    if (answer !== null) answers[field.id] = answer;
  }
  return answers;
}

/** A row without a phone may be a guest, or a total or a remark under the list. */
function checkPhoneless(cells: RowCells, name: string, ended: boolean): void {
  if (!name) cells.refuse({ code: 'importNobody' });
  else if (ended && name === ANONYMIZED_ENTRY.name) cells.refuse({ code: 'anonymized' });
  else if (TOTAL.test(name) || (cells.filled.length === 1 && REMARK.test(name)))
    cells.refuse({ code: 'importNotAGuest' });
}

/** Null if the row has problems, which are then in `cells`. */
export function readRow(
  cells: RowCells,
  dates: DateReader,
  setting: ImportSetting,
): ReadRow | null {
  const name = tidy(nameRule, cells.name);
  const notes = tidy(notesRule, cells.text('notes'));
  const ended = readEnded(cells);
  if (!cells.value('phone')) checkPhoneless(cells, name, ended);
  if (cells.problems.length > 0) return null;

  checkLength(cells, name, LIMITS.nameLength, 'name', 'firstName', 'lastName');
  checkLength(cells, notes, LIMITS.notesLength, 'notes');
  const guest: ReadRow = {
    row: cells.row,
    name,
    phone: readPhone(cells, setting.country),
    partySize: readPartySize(cells) ?? 1,
    ...readTimes(cells, dates, setting, ended),
    channel: squash(cells.text('channel')) === 'whatsapp' ? 'whatsapp' : 'sms',
    notes,
    fields: readFields(cells, setting.fields, dates),
    ended,
  };
  return cells.problems.length > 0 ? null : guest;
}
