import { liveFields } from '@turnlark/rules/fields';
import type { FieldAnswers } from '@turnlark/rules/types/entry';
import type { Location } from '@turnlark/rules/types/location';

/** What a form starts with: for each question that is asked, the given answer or a blank. */
export function answerDraft(
  location: Pick<Location, 'fields'>,
  given: FieldAnswers = {},
): FieldAnswers {
  return Object.fromEntries(
    liveFields(location).map(({ id, type }) => [
      id,
      given[id] ?? (type === 'checkbox' ? false : ''),
    ]),
  );
}
