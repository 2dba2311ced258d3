import { waitRange } from '../line/quotes';
import { formatInZone } from '../time';
import type { EntryView } from '../types/entry';
import type { Pace } from '../types/line';
import type { Location } from '../types/location';
import type { TemplateKind } from '../types/message';

const NAME_LENGTH = 24;

/** GSM-7 only. They advertise C and never CANCEL, which carriers take for an opt-out. */
export const DEFAULT_TEMPLATES: Record<TemplateKind, string> = {
  join: '{business}: Hi {name}, you are number {position} in line. Follow along: {link} Reply C to leave.',
  ready:
    "{business}: Hi {name}, it's your turn! Reply Y if you are coming, MORE for 10 more minutes or C to leave the line.",
  booking:
    '{business}: Hi {name}, you are booked for {time}. Details: {link} Reply C if you cannot come.',
};

/** Anyone can type any name beside any number, so a name must not carry a link to a stranger. */
function nameForText(name: string): string {
  const unlinked = name
    .replace(/[:/\\@]|[.\u2024\u3002\uFE52\uFF0E\uFF61](?=\S)/g, ' ')
    .replace(/\p{Nd}(?:[\s()-]*\p{Nd}){4,}/gu, ' ');
  return [...unlinked.replace(/\s+/g, ' ').trim()].slice(0, NAME_LENGTH).join('').trim();
}

export function placeholderValues(
  entry: EntryView,
  location: Location,
  pace: Pace,
): Record<string, string> {
  const range = entry.position === null ? null : waitRange(entry.position, pace, location);
  return {
    name: nameForText(entry.name),
    position: String(entry.position ?? ''),
    link: entry.guestUrl ?? '',
    business: location.name,
    wait: range ? `${range.fromMin}-${range.toMin} min` : '',
    time: entry.appointmentAt ? formatInZone(entry.appointmentAt, location.tz, 'dayAndTime') : '',
    ticket: String(entry.ticket ?? ''),
  };
}

/** One pass, so a value that looks like a placeholder stays text. An empty one takes its space with it. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/( ?)\{(\w+)\}/g, (whole, space: string, key: string) => {
    const value = values[key];
    return typeof value === 'string' ? value && space + value : whole;
  });
}
