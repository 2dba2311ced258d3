import { compareText } from '@turnlark/rules/line/order';
import type { analyticsRoutes } from '@turnlark/rules/routes/analytics';
import type { FileContent } from '@turnlark/rules/routes/define';
import type { exportsRoutes } from '@turnlark/rules/routes/exports';
import { guestColumns, guestRows } from '@turnlark/rules/sheets/guestSheet';
import { reportSheets } from '@turnlark/rules/sheets/reportSheets';
import type { Sheet } from '@turnlark/rules/sheets/types';
import type { DayRange } from '@turnlark/rules/types/analytics';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import { csvChunks } from '../../../server/src/exports/csv';
import { writeWorkbook } from '../../../server/src/exports/xlsx';
import { readAnalytics, wallClock } from '../analytics';
import type { Place } from '../Store';
import type { Handlers } from './types';

function entriesIn(place: Place, range: DayRange): Entry[] {
  const clock = wallClock(range, place.location.tz);
  const timeOf = (entry: Entry): Instant | null => entry.joinedAt ?? entry.appointmentAt;
  return place
    .where((entry) => clock(timeOf(entry)) !== null)
    .sort((a, b) => compareText(timeOf(a), timeOf(b)) || a.sortKey - b.sortKey);
}

function guestSheet(place: Place, range: DayRange): Sheet {
  const entries = entriesIn(place, range);
  const fields = place.location.fields.filter(
    ({ id, archived }) => !archived || entries.some((entry) => id in entry.fields),
  );
  return {
    name: 'Guests',
    columns: guestColumns(fields),
    rows: entries.map(guestRows(fields, place.location.tz)),
  };
}

async function toCsv(sheets: Sheet[]): Promise<FileContent> {
  let text = '';
  for await (const chunk of csvChunks(sheets.map((sheet) => ({ ...sheet, rows: [sheet.rows] }))))
    text += chunk;
  return { bytes: new TextEncoder().encode(text), contentType: 'text/csv' };
}

async function toWorkbook(sheets: Sheet[]): Promise<FileContent> {
  const packed = sheets.map((sheet) => ({
    ...sheet,
    rows: [new Blob([JSON.stringify(sheet.rows)])],
  }));
  return {
    bytes: new Uint8Array(await writeWorkbook(packed)),
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  };
}

export const reportHandlers: Handlers<typeof analyticsRoutes & typeof exportsRoutes> = {
  getAnalytics: (_store, { place, input }) => readAnalytics([place], input),
  getAllAnalytics: (store, { member, input }) => readAnalytics(store.reachableBy(member), input),
  countExportable: (_store, { place, input }) => ({ count: entriesIn(place, input).length }),
  exportFile: (_store, { place, input }) => {
    const sheets =
      input.type === 'guests'
        ? [guestSheet(place, input)]
        : reportSheets(readAnalytics([place], input));
    return input.format === 'csv' ? toCsv(sheets) : toWorkbook(sheets);
  },
};
