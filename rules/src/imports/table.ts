import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { FieldDef } from '../types/location';
import { headerScore } from './headers';

/** How far down a header is looked for, not counting empty rows. */
export const HEADER_WITHIN = 30;

const MIDNIGHT = /[ T](?:0?0:00(?::00(?:\.0+)?)?|12:00(?::00)?\sAM)$/i;

/** A row that holds something. `row` is its number in a spreadsheet. */
export interface SheetRow {
  row: number;
  cells: string[];
}

export interface Table {
  titles: SheetRow[];
  header: SheetRow | null;
  body: SheetRow[];
  /** Up to the last column that holds anything. */
  width: number;
}

export function tooManyRows(): Refusal {
  return new Refusal('tooLarge', 'importTooManyRows', { values: { max: LIMITS.importRows } });
}

/** Takes off what keeps a spreadsheet from reading text as a formula or number: '+1… or ="01". */
function plainCell(cell: string): string {
  return cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\t\n\uFF1D\uFF0B\uFF0D\uFF20])/, '')
    .trim();
}

/** Null for an empty row. */
export function toSheetRow(row: number, written: string[]): SheetRow | null {
  const max = LIMITS.importColumns;
  if (written.some((cell, column) => column >= max && cell.trim()))
    throw new Refusal('tooLarge', 'importTooManyColumns', { values: { max } });
  const cells = written.slice(0, max).map(plainCell);
  return cells.some(Boolean) ? { row, cells } : null;
}

function filledCount({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

function holdsPhone({ cells }: SheetRow): boolean {
  return cells.some((cell) => /^[\d\s()+.-]+$/.test(cell) && cell.replace(/\D/g, '').length > 8);
}

/** Where the guests start, and whether the row before is their header. */
function findStart(rows: SheetRow[], fields: FieldDef[]): { start: number; headed: boolean } {
  const top = rows.slice(0, HEADER_WITHIN);
  const firstPhone = top.findIndex(holdsPhone);
  const scores = top.map((row) => (holdsPhone(row) ? 0 : headerScore(row.cells, fields)));
  const best = Math.max(...scores);
  const known = scores.indexOf(best);
  // Below a phone number, one familiar word is more likely a note than a header.
  if (best > (firstPhone !== -1 && firstPhone < known ? 2 : 0))
    return { start: known + 1, headed: true };

  const first = top.findIndex((row) => filledCount(row) > 1 || holdsPhone(row));
  const headed = first < firstPhone && !top[first]?.cells.some((cell) => /^\W*\d/.test(cell));
  return { start: Math.max(0, first) + Number(headed), headed };
}

/** A column of dates whose every time is midnight holds dates alone. */
export function withoutMidnights(body: SheetRow[], dateColumns: number[]): SheetRow[] {
  const untimed = new Set(dateColumns);
  for (const { cells } of body)
    cells.forEach((cell, column) => {
      if (cell.includes(':') && !MIDNIGHT.test(cell)) untimed.delete(column);
    });
  return body.map(({ row, cells }) => ({
    row,
    cells: cells.map((cell, column) => (untimed.has(column) ? cell.replace(MIDNIGHT, '') : cell)),
  }));
}

export function findTable(rows: SheetRow[], fields: FieldDef[]): Table {
  const { start, headed } = findStart(rows, fields);
  const body = rows.slice(start);
  if (body.length === 0) throw new Refusal('invalid', 'importEmpty');
  if (body.length > LIMITS.importRows) throw tooManyRows();

  const titles = rows.slice(0, start - Number(headed));
  let width = 0;
  for (const { cells } of rows.slice(titles.length))
    while (cells.slice(width).some(Boolean)) width++;
  return {
    titles,
    header: (headed && rows[start - 1]) || null,
    body,
    width,
  };
}
