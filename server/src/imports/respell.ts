/** How a respelled workbook says that it counts its days from 1904. */
export const DATE_1904 = 'date1904="1"';

/** The reader takes an error such as #REF! for an empty cell. */
function errorsAsText(xml: string): string {
  return xml.replace(/(<(?:\w+:)?c\b[^<>]*\st=)"e"/g, '$1"str"');
}

/** It misses a 1904 calendar declared as "true", which puts every date four years early. */
function calendarAsDigit(xml: string): string {
  return xml.replace(/date1904\s*=\s*(["'])(?:true|1)\1/, DATE_1904);
}

/** It ignores custom formats numbered under 100, as SheetJS writes them, and gives no dates. */
function formatsRenumbered(xml: string): string {
  const declared = new Set(xml.match(/(?<=numFmt numFmtId=")[6-9]\d(?=")/g));
  return xml.replace(/(?<=numFmtId=")\d+/g, (id) => (declared.has(id) ? `10${id}` : id));
}

const RESPELLINGS: [part: RegExp, change: (xml: string) => string][] = [
  [/^xl\/worksheets\/.*\.xml$/, errorsAsText],
  [/^xl\/workbook\.xml$/, calendarAsDigit],
  [/^xl\/styles\.xml$/, formatsRenumbered],
];

/** A workbook's part, without the spellings that read-excel-file silently misreads. */
export function respell(name: string, content: Buffer): Buffer {
  const change = RESPELLINGS.find(([part]) => part.test(name))?.[1];
  // Latin-1 gives every byte back as it was.
  return change ? Buffer.from(change(content.toString('latin1')), 'latin1') : content;
}
