import { utils, write } from 'xlsx';
import type { Business } from '../support';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function csv(...lines: string[]) {
  return { bytes: Buffer.from(lines.join('\r\n')), contentType: 'text/csv' };
}

export function workbook(sheets: Record<string, unknown[][]>, WBProps = {}) {
  const book = { ...utils.book_new(), Workbook: { WBProps } };
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return { bytes: write(book, { type: 'buffer', compression: true }), contentType: XLSX_TYPE };
}

export function preview({ api, locationId: id }: Business, file, input = {}) {
  return api.call('previewImport', { id, file, input });
}

export function importFile({ api, locationId: id }: Business, file, input = {}) {
  return api.call('importGuests', { id, file, input });
}

export async function refusalOf({ api, locationId: id }: Business, file, input = {}) {
  const { status, body } = await api.send('importGuests', { id, file, input });
  return `${status} ${body.error?.code}`;
}
