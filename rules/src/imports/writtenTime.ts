import { DAY_MS, isIsoTime, toInstant } from '../time';
import { readAnswer } from '../typedAnswers';
import type { Instant } from '../types/entry';
import type { DateOrder } from '../types/imports';
import type { ImportSetting } from './setting';

/** A date, a time of day or both, as a cell spells them. */
export interface WrittenTime {
  /** YYYY-MM-DD under each order. They differ only if the spelling allows both. */
  days: Record<DateOrder, string> | null;
  /** HH:mm:ss, with an offset if one was written. */
  clock: string | null;
  /** What parts the numbers of a date like 14.03.2026, and the order that it proves, if any. */
  separator?: string;
  proves?: DateOrder;
  /** Where a two-digit year stands: last in 14.03.26, but at either end in 26-03-04. */
  shortYear?: 'last' | 'unclear';
}

const LONGEST = 80;
/** A two-digit year further ahead than this is of the last century. */
const YEARS_AHEAD = 5;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);

const CLOCK =
  /(^|[\s,]|\dt)(\d\d?)(?=:|(?:\.\d\d)? ?[ap]\.?m)(?:[:.](\d\d)(?::(\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)?(?:([+-]\d\d):?(\d\d)?)?$/;
const FILLER = /\b((mon|tue|wed|thu|fri|sat|sun)[a-z]*|at|of|the)\b/g;

/** A spreadsheet's times have no zone, and come back a fraction of a second off. */
export function spellSheetTime(wallMs: number): string {
  const [day = '', clock = ''] = toInstant(Math.round(wallMs / 1000) * 1000).split(/[T.]/);
  // A time alone is stored as one on the workbook's first day, in 1899 or 1904.
  return `${day < '1904-01-02' ? '' : day} ${clock.replace(/:00$/, '')}`.trim();
}

/** A date that lost its format, and shows as the count of days behind it. */
function spellSerial(text: string, epochMs: number): string {
  if (!/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return text;
  const days = Number(text.replace(',', '.'));
  return spellSheetTime(epochMs + days * DAY_MS).replace(/ 00:00$/, '');
}

function readClock(match: RegExpExecArray): string | null {
  const [, , hours, minutes = '00', seconds = '00', half, utc, zoneHours, zoneMinutes] = match;
  if (half && Number(hours) > 12) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes ?? '00'}` : utc ? 'Z' : '';
  const clock = `${String(hour).padStart(2, '0')}:${minutes}:${seconds}${zone}`;
  return Number.isNaN(Date.parse(`2000-01-01T${clock}`)) ? null : clock;
}

function withFullYear(date: string, now: Instant): string {
  if (/\d{4}/.test(date)) return date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const latest = Number(now.slice(2, 4)) + YEARS_AHEAD;
  return date.replace(/'?(\d\d)$/, (_, year: string) => (Number(year) > latest ? 19 : 20) + year);
}

/** Whether the first of three numbers is as likely to be the year as the last. */
function mayStartWithYear(numbers: string[], separator: string | undefined, now: Instant): boolean {
  const isNear = (year?: string): boolean =>
    Math.abs(Number(year) - Number(now.slice(2, 4))) <= YEARS_AHEAD;
  const [first, , last] = numbers;
  if (numbers.some(({ length }) => length !== 2) || !isIsoTime(`20${numbers.join('-')}T00:00`))
    return false;
  return isNear(first) || (separator === '-' && !isNear(last));
}

/** What a date in numbers shows of the way its file writes dates. */
function readSpelling(date: string, now: Instant): Omit<WrittenTime, 'days' | 'clock'> {
  const [, first = '', separator, second = '', last = ''] =
    /^(\d\d?) ?(\D) ?(\d\d?)\W+(\d{4}|\d\d)$/.exec(date) ?? [];
  if (mayStartWithYear([first, second, last], separator, now))
    return { separator, shortYear: first === last ? undefined : 'unclear' };
  const proves = Number(first) > 12 ? 'dayFirst' : Number(second) > 12 ? 'monthFirst' : undefined;
  return { separator, proves, shortYear: last.length === 2 ? 'last' : undefined };
}

function readDays(date: string): WrittenTime['days'] {
  const reading = readAnswer({ type: 'date', options: [] }, date);
  if (typeof reading === 'string') return { dayFirst: reading, monthFirst: reading };
  if (typeof reading !== 'object' || reading.code !== 'dateAmbiguous') return null;
  return { monthFirst: String(reading.values?.day), dayFirst: String(reading.values?.otherDay) };
}

/** Null if the text is neither a date nor a time. */
export function readWrittenTime(
  cell: string,
  { now, date1904 }: ImportSetting,
): WrittenTime | null {
  if (cell.length > LONGEST) return null;
  const text = spellSerial(
    cell
      .normalize('NFKC')
      .replace(/\p{Cf}|^'/gu, '')
      .replace(/\p{Pd}/gu, '-')
      .replace(/[\s年月日]+/g, ' ')
      .toLowerCase()
      .trim(),
    date1904 ? EPOCH_1904_MS : EPOCH_1900_MS,
  );
  const time = CLOCK.exec(text);
  const clock = time && readClock(time);
  if (time && !clock) return null;

  const beforeClock = time ? text.slice(0, time.index + Number(time[1]?.length === 2)) : text;
  const date = beforeClock.replace(FILLER, '').replace(/^[ ,.]+|[ ,.-]+$/g, '');
  if (!beforeClock) return clock ? { days: null, clock } : null;
  const days = readDays(withFullYear(date, now));
  return days && { days, clock, ...readSpelling(date, now) };
}
