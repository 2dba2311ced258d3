import { headerScore } from '@turnlark/rules/imports/headers';
import {
  HEADER_WITHIN,
  tooManyRows,
  toSheetRow,
  type SheetRow,
} from '@turnlark/rules/imports/table';
import { LIMITS } from '@turnlark/rules/limits';
import { Refusal } from '@turnlark/rules/refusal';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 50_000;

function decode(file: Uint8Array): string {
  // UTF-16 without a byte-order mark can pass for UTF-8, with a NUL beside each letter.
  if (file.includes(0)) throw new Refusal('invalid', 'importNotUtf8');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new Refusal('invalid', 'importNotUtf8');
  }
}

/** The one that gives the best header. Papa's own guess, which a title can mislead, breaks a tie. */
function findSeparator(text: string): string {
  const opening = (delimiter?: string): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(text.slice(0, OPENING_LENGTH), {
      delimiter,
      delimitersToGuess: SEPARATORS,
      skipEmptyLines: 'greedy',
    });
  const candidates = [opening().meta.delimiter, ...SEPARATORS];
  const scores = candidates.map((separator) =>
    Math.max(
      ...opening(separator)
        .data.slice(0, HEADER_WITHIN)
        .map((cells) => headerScore(cells.slice(0, LIMITS.importColumns))),
    ),
  );
  return candidates[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readCsv(file: Uint8Array): SheetRow[] {
  const text = decode(file).replace(/\r\n?/g, '\n').trimEnd();
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: findSeparator(text),
    newline: '\n',
    step: ({ data, errors }) => {
      row++;
      if (errors.length > 0)
        throw new Refusal('invalid', 'importBrokenQuotes', { values: { row } });
      const filled = toSheetRow(row, data);
      if (filled && rows.push(filled) > LIMITS.importRows + HEADER_WITHIN) throw tooManyRows();
    },
  });
  return rows;
}
