import { stringify, type Options } from 'csv-stringify/sync';
import type { StreamedSheet } from './types';

/** Without it, Excel reads UTF-8 as a local code page. */
const BYTE_ORDER_MARK = '\ufeff';

const FOR_EXCEL: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Unquoted, these would start a new cell for some readers, and that cell could be a formula.
  quoted_match: /[\r\n\t;]/,
};

/** Reads rows only as fast as they are taken. An empty line parts one sheet from the next. */
export async function* csvChunks(sheets: StreamedSheet[]): AsyncGenerator<string> {
  for (const [index, { columns, rows }] of sheets.entries()) {
    const headings = stringify([columns.map(({ heading }) => heading)], FOR_EXCEL);
    // It waits for the first rows, so that a failure to read them can still be answered in words.
    let opening = (index === 0 ? BYTE_ORDER_MARK : '\r\n') + headings;
    for await (const batch of rows) {
      yield opening + stringify(batch, FOR_EXCEL);
      opening = '';
    }
    if (opening) yield opening;
  }
}
