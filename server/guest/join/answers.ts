import type { FieldAnswers } from '@turnlark/rules/types/entry';
import type { SentForm } from '../form/state';

const PREFIX = 'fields.';

/** A custom field's name in the form, which is also where the rules report its problems. */
export function answerName(fieldId: string): string {
  return PREFIX + fieldId;
}

export function answersToForm(answers: FieldAnswers): SentForm {
  return Object.fromEntries(
    Object.entries(answers).map(([id, answer]) => [answerName(id), String(answer)]),
  );
}

export function answersFromForm(fields: { id: string }[], sent: SentForm): Record<string, unknown> {
  return Object.fromEntries(
    fields.filter(({ id }) => answerName(id) in sent).map(({ id }) => [id, sent[answerName(id)]]),
  );
}
