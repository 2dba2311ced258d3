import { normalizePhone } from '../phones';
import { Refusal } from '../refusal';
import { GUEST_COLUMNS, type ColumnTarget, type ImportColumn } from '../types/imports';
import { matchHeaders } from './headers';
import type { ImportSetting } from './setting';
import type { Table } from './table';
import { readWrittenTime } from './writtenTime';

const SAMPLES_SHOWN = 3;
const SAMPLES_JUDGED = 20;
const SHOWN_LENGTH = 120;

/** A cell, short enough to show. */
export function excerpt(text: string): string {
  return text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text;
}

function columnLetter(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

function sampleColumn({ body }: Table, column: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of body) {
    const cell = cells[column];
    if (cell && samples.add(excerpt(cell)).size === SAMPLES_JUDGED) break;
  }
  return [...samples];
}

/** Goes by the headers, then by what the columns hold. */
function guessTargets(
  headers: string[],
  samples: string[][],
  setting: ImportSetting,
): ColumnTarget[] {
  const { country, fields } = setting;
  const targets = matchHeaders(headers, fields);
  function claim(target: ColumnTarget, fits: (cell: string) => unknown): void {
    if (targets.includes(target)) return;
    const column = samples.findIndex(
      (cells, index) => targets[index] === 'ignore' && cells.filter(fits).length > cells.length / 3,
    );
    if (column !== -1) targets[column] = target;
  }

  claim('phone', (cell) => normalizePhone(cell, country));
  // Under a header that we don't know, a date may be a birthday and a number an age.
  if (!headers.some(Boolean)) {
    claim('joinedAt', (cell) => readWrittenTime(cell, setting)?.days);
    claim('partySize', (cell) => /^\d\d?$/.test(cell));
  }
  if (targets.includes('phone') && !targets.includes('firstName') && !targets.includes('lastName'))
    claim('name', (cell) => /^\p{L}[^@]*$/u.test(cell));
  return targets;
}

/** Whether several columns may be read as this. */
export function mayRepeat(target: ColumnTarget): boolean {
  return target === 'notes' || target === 'ignore';
}

function chosenTargets(sent: string, width: number, { fields }: ImportSetting): ColumnTarget[] {
  const allowed: ColumnTarget[] = [
    'ignore',
    ...GUEST_COLUMNS,
    ...fields.map(({ id }) => `field:${id}` as const),
  ];
  const names = sent.split(',').map((name) => name.trim());
  const targets = names.flatMap((name) => allowed.find((target) => target === name) ?? []);
  if (names.length !== width || targets.length !== width)
    throw new Refusal('invalid', 'importColumnsInvalid', { values: { width } });
  const single = targets.filter((target) => !mayRepeat(target));
  if (new Set(single).size < single.length) throw new Refusal('invalid', 'importColumnRepeated');
  return targets;
}

/** `chosen` is the `columns` option. */
export function describeColumns(
  table: Table,
  setting: ImportSetting,
  chosen: string | undefined,
): ImportColumn[] {
  const headers = Array.from({ length: table.width }, (_, column) =>
    excerpt(table.header?.cells[column] ?? ''),
  );
  const samples = headers.map((_, column) => sampleColumn(table, column));
  const targets = chosen ? chosenTargets(chosen, table.width, setting) : [];
  return guessTargets(headers, samples, setting).map((guess, column) => ({
    letter: columnLetter(column),
    header: headers[column] ?? '',
    guess,
    target: targets[column] ?? guess,
    samples: samples[column]?.slice(0, SAMPLES_SHOWN) ?? [],
  }));
}
