import { foldName } from './names';
import { Refusal, type Problem } from './refusal';
import { readAnswer } from './typedAnswers';
import type { FieldAnswer, FieldAnswers, Instant } from './types/entry';
import type { FieldDef, FieldDraft, Location } from './types/location';

/** By field id, as typed. In an edit, a blank or null removes an answer. */
export type SentAnswers = Record<string, FieldAnswer | null | undefined>;

interface Circumstances {
  /** Makes it an edit: only answers that differ from these are checked, and the rest stay. */
  stored?: FieldAnswers;
  /** It was filled in before the fields were last tightened. */
  olderForm?: boolean;
}

/** The fields that forms ask, in order. */
export function liveFields({ fields }: { fields: readonly FieldDef[] }): FieldDef[] {
  return fields.filter((field) => !field.archived);
}

/** Whether answers that were good before could be refused after. */
export function tightens(before: readonly FieldDef[], after: readonly FieldDef[]): boolean {
  return liveFields({ fields: after }).some(({ id, required, options }) => {
    const was = before.find((field) => field.id === id && !field.archived);
    return (required && !was?.required) || was?.options.some((option) => !options.includes(option));
  });
}

export function tightenedSince(
  { fieldsTightenedAt }: Pick<Location, 'fieldsTightenedAt'>,
  at: Instant,
): boolean {
  return fieldsTightenedAt !== null && fieldsTightenedAt > at;
}

/** The answers that are good, and a problem at `fields.<id>` for each that is not. */
export function readAnswers(
  fields: readonly FieldDef[],
  sent: Record<string, unknown> = {},
  { stored, olderForm = false }: Circumstances = {},
): { answers: FieldAnswers; problems: Record<string, Problem> } {
  const answers = { ...stored };
  const problems: Record<string, Problem> = {};

  for (const { id, type, options, required, archived } of fields) {
    if (stored && (sent[id] === undefined || sent[id] === stored[id])) continue;
    const outdated = archived || olderForm;
    const listed = readAnswer({ type, options }, sent[id]);
    const unlisted = outdated && type === 'select' && typeof listed === 'object';
    const answer = unlisted ? readAnswer({ type: 'text', options }, sent[id]) : listed;

    if (typeof answer === 'object') {
      // No form shows a removed field, so nobody could put its problem right.
      if (!archived) problems[`fields.${id}`] = answer;
    } else if (answer !== undefined) answers[id] = answer;
    else if (required && !outdated && (!stored || id in stored))
      problems[`fields.${id}`] = { code: type === 'checkbox' ? 'tickNeeded' : 'required' };
    else delete answers[id];
  }

  const unknownId = Object.keys(sent).find((key) => !fields.some(({ id }) => id === key));
  if (unknownId !== undefined) problems[`fields.${unknownId}`] = { code: 'fieldUnknown' };
  return { answers, problems };
}

/** Returns clean answers, or throws a `Refusal` that names each bad one. */
export function checkAnswers(...asked: Parameters<typeof readAnswers>): FieldAnswers {
  const { answers, problems } = readAnswers(...asked);
  if (Object.keys(problems).length > 0)
    throw new Refusal('invalid', 'invalid', { fields: problems });
  return answers;
}

/** Those of an earlier visit's answers that today's form would accept. */
export function reusableAnswers(
  location: { fields: readonly FieldDef[] },
  earlier: FieldAnswers,
): FieldAnswers {
  return readAnswers(liveFields(location), earlier).answers;
}

/**
 * A location's fields once `wanted` are the live ones. The others are archived, so that their
 * answers keep a label. For the same reason, a field whose type changes becomes a new field.
 */
export function reviseFields(
  stored: readonly FieldDef[],
  wanted: readonly FieldDraft[],
  newId: () => string,
): FieldDef[] {
  const unclaimed = stored.filter((field) => !wanted.some(({ id }) => id === field.id));

  function idFor({ id, label, type }: FieldDraft): string {
    if (id && !stored.some((field) => field.id === id && field.type !== type)) return id;
    const namesake = unclaimed.find(
      (field) => field.type === type && foldName(field.label) === foldName(label),
    );
    return namesake?.id ?? newId();
  }

  const live = wanted.map((field) => ({
    id: idFor(field),
    label: field.label,
    type: field.type,
    options: field.type === 'select' ? [...new Set(field.options)] : [],
    required: field.required,
    archived: false,
  }));
  const removed = stored.filter((field) => !live.some(({ id }) => id === field.id));
  return [...live, ...removed.map((field) => ({ ...field, archived: true }))];
}
