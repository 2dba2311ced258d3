import { foldName } from '../names';
import { GUEST_COLUMNS as EXPORTED } from '../sheets/guestColumns';
import { GUEST_COLUMNS, type ColumnTarget, type GuestColumn } from '../types/imports';
import type { FieldDef } from '../types/location';

type HeaderRule = [target: ColumnTarget, pattern: Pick<RegExp, 'test'>];

const LONGEST_HEADER = 120;

/** These come before a custom field of the same name. */
const PLAIN: HeaderRule[] = [
  ['name', /^name$/],
  ['phone', /^phone$/],
  ['partySize', /^partysize$/],
  ['joinedAt', /^joined$/],
  ['appointmentAt', /^appointment$/],
  ['notes', /^notes$/],
  ['channel', /^channel$/],
  ['status', /^status$/],
];

/** Texts reach only a mobile, so it is preferred to a plain "Phone". */
const MOBILE: HeaderRule = ['phone', /^(mobile|cell)(phone)?(number|no)?$/];

/** Likeliest first. */
const FAMILIAR: HeaderRule[] = [
  ['name', /^(full|guest|customer|client|patient|attendee|party|contact)s?(full)?name$/],
  ['firstName', /^(guest|customer|client|patient)?(first(name)?|givenname|forename|fname)$/],
  ['lastName', /^(guest|customer|client|patient)?(last(name)?|familyname|surname|lname)$/],
  ['name', /^(names|guest|customer|client|patient|attendee|person|who)$/],
  ['phone', /^(guest|customer|client|patient|contact)?((tele)?phone|tel)(number|no|nr)?$/],
  ['partySize', /^(party|group)?size$|^(party|pax|covers|seats|headcount|guestcount|partyof)$/],
  ['partySize', /^(number|num|no|total)?(of|in)?(guests|people|persons|party)$/],
  ['appointmentAt', /^(appointment|appt|booking|reservation)(at|date|day|date(and)?time)?$/],
  ['appointmentAt', /^(booked|scheduled)for$/],
  ['appointmentTime', /^(appointment|appt|booking|reservation)time$/],
  ['joinedAt', /^(date)?(join(ed)?|added|created|registered|sign(ed)?up|arrived)(at|on|date)?$/],
  ['joinedAt', /^(date|date(and)?time|timestamp|(waiting)?since|check(ed)?in)$/],
  ['joinedTime', /^(join(ed)?|arrival|checkin)?time(joined|added|in)?$/],
  ['notes', /^(note|comments?|remarks?|(special)?requests?)$/],
  ['phone', /phone(number)?$|mobile|^contact(number|no)$/],
];

const IDENTIFYING: ColumnTarget[] = ['name', 'firstName', 'lastName', 'phone'];

const TIME_COLUMNS: [time: GuestColumn, date: GuestColumn][] = [
  ['joinedTime', 'joinedAt'],
  ['appointmentTime', 'appointmentAt'],
];

/** A word as it is compared: "Party size", "PARTY_SIZE" and "partySize" are one. */
export function squash(text: string): string {
  return foldName(text.slice(0, LONGEST_HEADER)).replace(/[^\p{L}\p{N}]/gu, '');
}

function ruleOf({ id, label }: FieldDef): HeaderRule {
  const wanted = squash(label);
  return [`field:${id}`, { test: (header) => header === wanted }];
}

function rulesFor(fields: FieldDef[]): HeaderRule[] {
  const distinct = fields.filter(
    ({ label }) => !PLAIN.some(([, plain]) => plain.test(squash(label))),
  );
  return [...distinct.map(ruleOf), MOBILE, ...PLAIN, ...fields.map(ruleOf), ...FAMILIAR];
}

function applyRules(headers: string[], rules: HeaderRule[]): ColumnTarget[] {
  const spellings = headers.map((header) =>
    [header, header.split(/[([](?!removed)/, 1)[0] ?? ''].map(squash).filter(Boolean),
  );
  const targets = headers.map((): ColumnTarget => 'ignore');
  for (const [target, pattern] of rules) {
    const column = spellings.findIndex(
      (each, index) => targets[index] === 'ignore' && each.some((word) => pattern.test(word)),
    );
    if (column !== -1 && !targets.includes(target)) targets[column] = target;
  }
  for (const [time, date] of TIME_COLUMNS)
    if (targets.includes(time) && !targets.includes(date)) targets[targets.indexOf(time)] = date;
  return targets;
}

/** What each header names. No target is given twice. */
export function matchHeaders(headers: string[], fields: FieldDef[]): ColumnTarget[] {
  const exported = Object.entries(EXPORTED);
  if (!exported.every(([, { heading }], column) => headers[column] === heading))
    return applyRules(headers, rulesFor(fields));
  // In our own export the rest are custom fields, even one called "Source" or "Mobile".
  return [
    ...exported.map(([key]) => GUEST_COLUMNS.find((target) => target === key) ?? 'ignore'),
    ...applyRules(headers.slice(exported.length), fields.map(ruleOf)),
  ];
}

/** How much a row looks like a header: a point for each known word, two if it identifies a guest. */
export function headerScore(cells: string[], fields: FieldDef[] = []): number {
  const known = matchHeaders(cells, fields).filter((target) => target !== 'ignore');
  return known.length + known.filter((target) => IDENTIFYING.includes(target)).length;
}
