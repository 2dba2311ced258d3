import type { Cell, CellKind } from '@turnlark/rules/sheets/types';
import { DAY_MS } from '@turnlark/rules/time';
import { utils, write, type CellObject, type WorkSheet } from 'xlsx';
import type { PackedSheet } from './types';

const DAY_ZERO_MS = Date.parse('1899-12-30');
/** Excel has no days before 1900, and miscounts that year's first two months. */
const FIRST_DAY = '1900-03-01';
/** These two are built in, and Excel shows them in the reader's own order of day and month. */
const DATE_FORMATS = { date: 'm/d/yy', time: 'm/d/yy h:mm' };
const WIDTHS: Record<CellKind, number> = { text: 12, number: 8, date: 12, time: 17 };
const FILTER_BUTTON_WIDTH = 3;

/** Excel would read "_x0041_" as "A", and XML forbids the last two code points. */
function literal(text: string): string {
  return text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').replace(/[\ufffe\uffff]/g, '');
}

function toCell(value: Cell, kind: CellKind = 'text'): CellObject | undefined {
  if (value === null || value === '') return undefined;
  if (typeof value === 'number') return { t: 'n', v: value };
  // The text format keeps "=1+1" and "+1202…" as they are, even after the cell is edited.
  if (kind === 'text' || kind === 'number' || value < FIRST_DAY)
    return { t: 's', v: literal(value), z: '@' };
  // A Date would pass through the server's time zone. The tenth of a millisecond is for readers
  // that round down, which would show 19:30 as 19:29.
  const wallMs =
    kind === 'date' ? Date.parse(value) : Date.parse(`${value.replace(' ', 'T')}Z`) + 0.1;
  return { t: 'n', v: (wallMs - DAY_ZERO_MS) / DAY_MS, z: DATE_FORMATS[kind] };
}

async function toWorksheet({ columns, rows }: PackedSheet): Promise<WorkSheet> {
  const sheet = utils.aoa_to_sheet([columns.map(({ heading }) => toCell(heading))], {
    dense: true,
  } as object);
  for (const blob of rows) {
    const batch = JSON.parse(await blob.text()) as Cell[][];
    const cells = batch.map((row) => row.map((value, at) => toCell(value, columns[at]?.kind)));
    utils.sheet_add_aoa(sheet, cells, { origin: -1 });
  }
  sheet['!autofilter'] = { ref: sheet['!ref'] ?? 'A1' };
  sheet['!cols'] = columns.map(({ heading, kind, width = WIDTHS[kind] }) => ({
    wch: Math.max(width, heading.length + FILTER_BUTTON_WIDTH),
  }));
  return sheet;
}

export async function writeWorkbook(sheets: PackedSheet[]): Promise<Uint8Array> {
  const workbook = utils.book_new();
  for (const sheet of sheets)
    utils.book_append_sheet(workbook, await toWorksheet(sheet), sheet.name);
  return write(workbook, { type: 'buffer', bookSST: true, compression: true }) as Uint8Array;
}
