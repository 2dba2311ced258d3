import { headerScore } from '@turnlark/rules/imports/headers';
import { readGuests } from '@turnlark/rules/imports/readGuests';
import type { ImportSetting } from '@turnlark/rules/imports/setting';
import { identify, type Candidate } from '@turnlark/rules/imports/skips';
import { HEADER_WITHIN } from '@turnlark/rules/imports/table';
import { Refusal } from '@turnlark/rules/refusal';
import type { ImportOptions } from '@turnlark/rules/schemas/imports';
import type { ImportPreview } from '@turnlark/rules/types/imports';
import { v4 } from 'uuid';
import { keyedHash } from '../../hashing';
import { wordProblem } from '../../http/wordProblem';
import { serveTask } from '../../threads/serveTask';
import { readCsv } from '../readCsv';
import { readWorkbook, type NamedSheet } from '../readWorkbook';

export interface FileToRead {
  file: Uint8Array;
  isWorkbook: boolean;
  options: ImportOptions;
  setting: ImportSetting;
  locationId: string;
  secretKey: string;
}

export interface FileReading extends Omit<ImportPreview, 'rows' | 'counts' | 'room'> {
  candidates: Candidate[];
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

export async function readImportFile(task: FileToRead): Promise<FileReading> {
  const { file, isWorkbook, options, setting, locationId } = task;
  const sheets = isWorkbook ? await readWorkbook(file) : [];
  const sheet = options.sheet ?? likeliestSheet(sheets);
  if (sheet > 0 && !sheets[sheet]) throw new Refusal('invalid', 'importNoSuchSheet');
  const rows = isWorkbook ? (sheets[sheet]?.rows ?? []) : readCsv(file);

  const { guests, problems, ...layout } = readGuests(rows, setting, options);
  // Keyed, because an entry's id outlives its anonymizing.
  const toId = (identity: string): string =>
    v4({ random: Buffer.from(keyedHash(task, `import ${locationId} ${identity}`), 'base64url') });
  return {
    ...layout,
    candidates: identify(guests, toId),
    problems: problems.map((problem) => ({ ...problem, message: wordProblem(problem) })),
    sheets: sheets.map((each) => ({ name: each.name, rows: each.rows.length })),
    sheet,
  };
}

serveTask(readImportFile);
