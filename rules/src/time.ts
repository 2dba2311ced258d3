import { tzOffset } from '@date-fns/tz';
import type { Instant } from './types/entry';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ISO_TIME = /^([12]\d{3}-\d\d-\d\d)T\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)?$/;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function plusMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

export function minutesBetween(from: Instant, to: Instant): number {
  return Math.max(0, Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

export function isIsoTime(text: string): boolean {
  const day = ISO_TIME.exec(text)?.[1];
  // Date.parse alone takes 30 February for 2 March.
  return (
    day !== undefined &&
    !Number.isNaN(Date.parse(text)) &&
    toInstant(Date.parse(day)).startsWith(day)
  );
}

function offsetMs(epochMs: number, tz: string): number {
  return tzOffset(tz, new Date(epochMs)) * MINUTE_MS;
}

/** What a clock in `tz` shows at that instant, as 2027-03-01T19:30. */
export function wallTime(instant: Instant, tz: string): string {
  const epochMs = Date.parse(instant);
  return toInstant(epochMs + offsetMs(epochMs, tz)).slice(0, 16);
}

// A zone's offset is slow to look up, and the commands of a batch all ask about one instant.
const latestDays = new Map<string, { instant: Instant; day: string }>();

export function localDay(instant: Instant, tz: string): string {
  const latest = latestDays.get(tz);
  if (latest?.instant === instant) return latest.day;
  const day = wallTime(instant, tz).slice(0, 10);
  latestDays.set(tz, { instant, day });
  return day;
}

/**
 * The instant an ISO time stands for, read in `tz` if it has no offset. A time that the clocks
 * skip gives null; one that they repeat gives its first occurrence.
 */
export function resolveTime(isoTime: string, tz: string): Instant | null {
  if (/(Z|[+-]\d\d:\d\d)$/.test(isoTime)) return toInstant(Date.parse(isoTime));
  const wallMs = Date.parse(`${isoTime}Z`);
  const match = [wallMs - DAY_MS, wallMs + DAY_MS]
    .map((nearby) => wallMs - offsetMs(nearby, tz))
    .find((candidate) => candidate + offsetMs(candidate, tz) === wallMs);
  return match === undefined ? null : toInstant(match);
}

export function plusDays(day: string, days: number): string {
  return toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);
}

/** Where the clocks skip midnight, the day starts at one. */
export function startOfDay(day: string, tz: string): Instant {
  return (
    resolveTime(`${day}T00:00`, tz) ??
    resolveTime(`${day}T01:00`, tz) ??
    startOfDay(plusDays(day, 1), tz)
  );
}

const TIME_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dayAndTime: {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInZone(
  instant: Instant,
  tz: string,
  style: keyof typeof TIME_STYLES,
  locale = 'en-US',
): string {
  const key = `${locale} ${tz} ${style}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...TIME_STYLES[style], timeZone: tz });
  formatters.set(key, formatter);
  // The narrow space before "PM" is not in GSM-7 and would halve a text's capacity.
  return formatter.format(new Date(instant)).replace(/\s/g, ' ');
}
