import { headerScore } from '@turnlark/rules/imports/headers';
import type { FileReading } from '@turnlark/rules/imports/plan';
import { readGuests } from '@turnlark/rules/imports/readGuests';
import type { ImportSetting } from '@turnlark/rules/imports/setting';
import { identify } from '@turnlark/rules/imports/skips';
import { HEADER_WITHIN } from '@turnlark/rules/imports/table';
import { Refusal, type Problem } from '@turnlark/rules/refusal';
import type { ImportOptions } from '@turnlark/rules/schemas/imports';
import { readCsv } from './readCsv';
import { readWorkbook, type NamedSheet } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';

export interface FileToRead {
  file: Uint8Array;
  contentType: string;
  options: ImportOptions;
  setting: ImportSetting;
}

/** Passes over a cover or instructions. */
function likeliestSheet(sheets: NamedSheet[]): number {
  const headed = sheets.findIndex(({ rows }) =>
    rows
      .slice(0, Math.min(HEADER_WITHIN, rows.length - 1))
      .some(({ cells }) => headerScore(cells) > 2),
  );
  return Math.max(0, headed);
}

export async function readFile(
  { file, contentType, options, setting }: FileToRead,
  toId: (identity: string) => string,
  wordProblem: (problem: Problem) => string,
): Promise<FileReading> {
  // File pickers often know no better type than application/octet-stream.
  const isWorkbook =
    contentType.includes('spreadsheetml') ||
    String.fromCharCode(...file.subarray(0, 4)) === ZIP_SIGNATURE;
  const { sheets, date1904 } = isWorkbook ? await readWorkbook(file) : { sheets: [] };
  const sheet = options.sheet ?? likeliestSheet(sheets);
  if (sheet > 0 && !sheets[sheet]) throw new Refusal('invalid', 'importNoSuchSheet');
  const rows = isWorkbook ? (sheets[sheet]?.rows ?? []) : readCsv(file);

  const { guests, problems, ...layout } = readGuests(rows, { ...setting, date1904 }, options);
  return {
    ...layout,
    candidates: identify(guests, toId),
    problems: problems.map((problem) => ({ ...problem, message: wordProblem(problem) })),
    sheets: sheets.map((each) => ({ name: each.name, rows: each.rows.length })),
    sheet,
  };
}
