import { toSheetRow, type SheetRow } from '@turnlark/rules/imports/table';
import { spellSheetTime } from '@turnlark/rules/imports/writtenTime';
import { LIMITS } from '@turnlark/rules/limits';
import { Refusal } from '@turnlark/rules/refusal';
import { DAY_MS } from '@turnlark/rules/time';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';
import { DATE_1904, respell } from './respell';

/** Deflate expands at most a thousandfold, so the limit is passed by at most 8 MB. */
const CHUNK_BYTES = 8_192;

export interface NamedSheet {
  name: string;
  rows: SheetRow[];
}

interface Workbook {
  /** Those that hold anything. */
  sheets: NamedSheet[];
  date1904?: boolean;
}

/**
 * The archive's parts by name. The sizes an archive declares can be false, so its bytes are
 * counted as they come out, and the reader is handed only those.
 */
function unpackWithinLimit(file: Uint8Array): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpacked = 0;
  const archive = new Unzip((part) => {
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast): void => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > LIMITS.importUnpackedBytes) {
        const max = LIMITS.importUnpackedBytes / 1_000_000;
        throw new Refusal('tooLarge', 'importUnpacksTooLarge', { values: { max } });
      }
      chunks.push(chunk);
      if (isLast) parts.set(part.name, respell(part.name, Buffer.concat(chunks)));
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < file.length; start += CHUNK_BYTES)
    archive.push(file.subarray(start, start + CHUNK_BYTES), start + CHUNK_BYTES >= file.length);
  return parts;
}

/** A workbook stores a date alone as its midnight, so only a column with other times shows any. */
function spellCells(data: (CellValue | null)[][]): string[][] {
  const timed = new Set<number>();
  for (const cells of data)
    cells.forEach((value, column) => {
      if (value instanceof Date && value.getTime() % DAY_MS !== 0) timed.add(column);
    });
  return data.map((cells) =>
    cells.map((value, column) => {
      if (!(value instanceof Date)) return String(value ?? '');
      const text = spellSheetTime(value.getTime());
      return timed.has(column) ? text : text.replace(/ 00:00$/, '');
    }),
  );
}

export async function readWorkbook(file: Uint8Array): Promise<Workbook> {
  try {
    const parts = unpackWithinLimit(file);
    const sheets = (await readXlsxFile(zipSync(Object.fromEntries(parts), { level: 0 })))
      .map(({ sheet, data }) => ({
        name: sheet,
        rows: spellCells(data).flatMap((cells, index) => toSheetRow(index + 1, cells) ?? []),
      }))
      .filter(({ rows }) => rows.length > 0);
    return { sheets, date1904: parts.get('xl/workbook.xml')?.includes(DATE_1904) };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', 'importBrokenWorkbook');
  }
}
