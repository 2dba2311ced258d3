import { waitRange } from '../line/quotes';
import { formatInZone } from '../time';
import type { EntryView } from '../types/entry';
import type { Pace } from '../types/line';
import type { Location, TemplateEdit } from '../types/location';
import { TEMPLATE_KINDS, type TemplateKind } from '../types/message';

const NAME_LENGTH = 24;

export const PLACEHOLDERS = [
  'name',
  'business',
  'position',
  'wait',
  'ticket',
  'time',
  'link',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

const IN_LINE = ['name', 'business', 'position', 'wait', 'ticket', 'link'] as const;
const BOOKED = ['name', 'business', 'time', 'link'] as const;

/** The placeholders worth offering for each text. The others are allowed, and may come out blank. */
export const PLACEHOLDERS_BY_KIND: Record<TemplateKind, readonly Placeholder[]> = {
  join: IN_LINE,
  ready: ['name', 'business', 'ticket', 'link'],
  close: IN_LINE,
  followup: ['name', 'business'],
  booking: BOOKED,
  reminder: BOOKED,
};

/**
 * GSM-7 only. They advertise C and never CANCEL, which carriers take for an opt-out. A guest's
 * first text says how to stop them.
 */
export const DEFAULT_TEMPLATES: Record<TemplateKind, string> = {
  join: '{business}: Hi {name}, you are number {position} in line. Follow along: {link} Reply C to leave, STOP to opt out.',
  ready:
    "{business}: Hi {name}, it's your turn! Reply Y if you are coming, MORE for 10 more minutes or C to leave the line.",
  close:
    "{business}: Hi {name}, you're getting close: number {position} in line. Please start heading back. Reply C to leave.",
  followup: '{business}: Hi {name}, thanks for coming! How was your visit? Reply to let us know.',
  booking:
    '{business}: Hi {name}, you are booked for {time}. Details: {link} Reply C if you cannot come, STOP to opt out.',
  reminder: '{business}: Hi {name}, see you on {time}. Details: {link} Reply C if you cannot come.',
};

/** After a wait of weeks, a turn is an offer to take or leave, and ten minutes mean nothing. */
const LONG_TERM_READY =
  '{business}: Hi {name}, we have a place for you! Reply Y if you still want it or C to leave the list.';

export function defaultTemplate(
  kind: TemplateKind,
  { longTerm }: Pick<Location, 'longTerm'>,
): string {
  return longTerm && kind === 'ready' ? LONG_TERM_READY : DEFAULT_TEMPLATES[kind];
}

export function wordingOf(kind: TemplateKind, location: Location): string {
  return location.templates[kind] ?? defaultTemplate(kind, location);
}

/** An edit after which only these texts differ from the defaults. */
export function replacingAllTemplates(templates: TemplateEdit): TemplateEdit {
  return Object.fromEntries(TEMPLATE_KINDS.map((kind) => [kind, templates[kind] ?? null]));
}

/** The first thing in braces that would reach a guest unfilled, as it was typed. */
export function unknownPlaceholder(template: string): string | undefined {
  return template
    .match(/\{+[^{}\n]{0,40}\}+|\{+\w+|\w+\}+/g)
    ?.find((typed) => !PLACEHOLDERS.some((known) => typed === `{${known}}`));
}

/** Anyone can type any name beside any number, so a name must not carry a link to a stranger. */
function nameForText(name: string): string {
  const unlinked = name
    .replace(/[:/\\@]|[.\u2024\u3002\uFE52\uFF0E\uFF61](?=\S)/g, ' ')
    .replace(/\p{Nd}(?:[\s()-]*\p{Nd}){4,}/gu, ' ');
  return [...unlinked.replace(/\s+/g, ' ').trim()].slice(0, NAME_LENGTH).join('').trim();
}

export function placeholderValues(
  entry: Pick<EntryView, 'name' | 'position' | 'guestUrl' | 'appointmentAt' | 'ticket'>,
  location: Location,
  pace: Pace,
): Record<Placeholder, string> {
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
