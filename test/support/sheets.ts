import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';

// Neither library is the one that writes our files.

export function readCsv(bytes: Uint8Array) {
  return Papa.parse<string[]>(new TextDecoder().decode(bytes), {
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}

/** Each sheet's rows, by its name. */
export async function readWorkbook(bytes: Uint8Array) {
  const sheets = await readXlsxFile(Buffer.from(bytes));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

export function byHeading([headings = [], ...rows]: unknown[][] = []): Record<string, unknown>[] {
  return rows.map((row) => Object.fromEntries(headings.map((heading, at) => [heading, row[at]])));
}
