import type { ImportOptions } from '../schemas/imports';
import type { ColumnTarget, ImportPreview } from '../types/imports';
import { describeColumns, excerpt } from './columns';
import { DateReader } from './DateReader';
import { headerScore } from './headers';
import { readRow, type ReadRow } from './readRow';
import { RowCells, type RowProblem } from './RowCells';
import { APPOINTMENT, JOINED } from './rowTimes';
import type { ImportSetting } from './setting';
import { findTable, withoutMidnights, type SheetRow } from './table';

const PROBLEMS_PER_ROW = 4;

interface SheetReading extends Pick<
  ImportPreview,
  'columns' | 'headerRow' | 'titleRows' | 'dateQuestion'
> {
  guests: ReadRow[];
  problems: RowProblem[];
}

/** A header without one known word may be the first guest of a file that has no header. */
function doubtHeader(header: SheetRow | null, { fields }: ImportSetting): RowProblem[] {
  if (!header || headerScore(header.cells, fields) > 0) return [];
  const cells = new RowCells(header, []);
  cells.refuse({ code: 'importHeaderUnknown' });
  return cells.problems;
}

/** Every row comes back as a title, the header, a guest or a problem. */
export function readGuests(
  rows: SheetRow[],
  setting: ImportSetting,
  options: ImportOptions,
): SheetReading {
  const table = findTable(rows, setting.fields);
  const columns = describeColumns(table, setting, options.columns);
  const dateFields = setting.fields.filter(({ type }) => type === 'date');
  const dated = [
    JOINED,
    APPOINTMENT,
    ...dateFields.map(({ id }): ColumnTarget[] => [`field:${id}`]),
  ];
  const dateColumns = columns.flatMap(({ target }, column) =>
    dated.flat().includes(target) ? column : [],
  );
  const body = withoutMidnights(table.body, dateColumns).map((row) => {
    const cells = new RowCells(row, columns);
    // An unquoted separator has pushed the values into the wrong columns.
    if (table.header && row.cells.slice(table.header.cells.length).some(Boolean))
      cells.refuse({ code: 'importExtraCells' });
    return cells;
  });
  const aligned = body.filter((cells) => cells.problems.length === 0);

  const dates = new DateReader(
    aligned.flatMap((cells) => dated.map((targets) => cells.value(...targets))),
    setting,
    options.dateOrder,
  );
  const guests = aligned.flatMap((cells) => readRow(cells, dates, setting) ?? []);
  const doubts = doubtHeader(table.header, setting);
  return {
    guests,
    problems: [...doubts, ...body.flatMap((cells) => cells.problems.slice(0, PROBLEMS_PER_ROW))],
    columns,
    headerRow: table.header && doubts.length === 0 ? table.header.row : null,
    titleRows: table.titles.map(({ row, cells }) => ({
      row,
      text: excerpt(cells.filter(Boolean).join(', ')),
    })),
    dateQuestion: dates.question,
  };
}
