import { Readable } from 'node:stream';
import { Refusal } from '@turnlark/rules/refusal';
import type { exportsRoutes } from '@turnlark/rules/routes/exports';
import { workbookProblem, type ExportChoice } from '@turnlark/rules/schemas/exports';
import { exportFileName } from '@turnlark/rules/sheets/fileName';
import { guestColumns, guestRows } from '@turnlark/rules/sheets/guestSheet';
import { reportSheets } from '@turnlark/rules/sheets/reportSheets';
import type { Cell, Sheet } from '@turnlark/rules/sheets/types';
import type { Location } from '@turnlark/rules/types/location';
import { readAnalytics } from '../analytics/queries';
import type { Database } from '../db/database';
import type { Handlers } from '../http/handlers';
import { readLocation } from '../locations/queries';
import { csvChunks } from './csv';
import { countEntries, readEntries, readFields } from './queries';
import type { StreamedSheet } from './types';
import { buildWorkbook } from './workbook';

async function guestSheet(
  db: Database,
  location: Location,
  choice: ExportChoice,
): Promise<StreamedSheet> {
  const problem =
    choice.format === 'xlsx' && workbookProblem(await countEntries(db, location, choice));
  if (problem) throw new Refusal('overLimit', problem.code, problem);

  const fields = await readFields(db, location, choice);
  const toRow = guestRows(fields, location.tz);
  async function* rows(): AsyncGenerator<Cell[][]> {
    for await (const entries of readEntries(db, location, choice)) yield entries.map(toRow);
  }
  return { name: 'Guests', columns: guestColumns(fields), rows: rows() };
}

function inOneBatch(sheet: Sheet): StreamedSheet {
  return { ...sheet, rows: [sheet.rows] };
}

export const exportsHandlers: Handlers<typeof exportsRoutes> = {
  countExportable: async ({ db }, { location, input }) => ({
    count: await countEntries(db, location, input),
  }),

  exportFile: async (context, { id, input }) => {
    const location = await readLocation(context, id);
    const sheets =
      input.type === 'guests'
        ? [await guestSheet(context.db, location, input)]
        : reportSheets(await readAnalytics(context, [location], input)).map(inOneBatch);
    return {
      name: exportFileName(location.name, input),
      content:
        input.format === 'csv'
          ? Readable.from(csvChunks(sheets), { objectMode: false })
          : await buildWorkbook(context, sheets),
    };
  },
};
