import { LIMITS } from '@turnlark/rules/limits';
import { can, permissionToAct } from '@turnlark/rules/permissions';
import { ENTRY_ACTIONS } from '@turnlark/rules/types/entry';
import { SIGNATURE_BOX } from '@turnlark/rules/waiver';
import type { JsonSchema } from './jsonSchema';
import { id, listOf, mapOf, text, whole } from './shapes';

const STAFF_ACTIONS = ENTRY_ACTIONS.filter((action) => !can('apiKey', permissionToAct(action)));

/** What the yup schemas cannot tell of the fields that an integration sends. */
const NOTES: Record<string, JsonSchema> = {
  id: id('Your own id for the entry. Adding it again changes nothing.'),
  phone: {
    description:
      "A mobile number. Without a prefix it is read in the location's country. A new guest needs one unless `noPhone` is true.",
    examples: ['+12025550123'],
  },
  noPhone: { description: 'The guest has no phone, and gets no texts.' },
  fields: mapOf(
    ['string', 'number', 'boolean', 'null'],
    'Answers to custom fields, by field id. In an edit, null removes an answer.',
  ),
  signature: {
    type: 'object',
    description: "The guest's signature on the location's waiver, typed or drawn.",
    properties: {
      typedName: text(),
      strokes: listOf(
        listOf(listOf(whole())),
        `Lines of [x, y] points within ${SIGNATURE_BOX.width} by ${SIGNATURE_BOX.height}.`,
      ),
    },
  },
  appointmentAt: {
    description: "An ISO 8601 time. Without an offset it is read in the location's time zone.",
  },
  madeAt: { description: 'When this happened, if it is sent late. An ISO 8601 time.' },
  formAt: { description: 'When the sender last read the custom fields. An ISO 8601 time.' },
  action: { description: `An API key may take any but ${STAFF_ACTIONS.join(', ')}.` },
  expectedStatus: { description: 'The answer is 409 if the entry has another status by now.' },
  expectedNotifiedAt: { description: "The entry's `notifiedAt`, so that two calls send one text." },
  restoreTo: {
    description: 'With `restore`, the earlier status to go back to in place of `waiting`.',
  },
  entryIds: { ...listOf(id()), maxItems: LIMITS.bulkEntries },
  view: { description: '`done` lists those who were served, cancelled or did not show.' },
  cursor: { description: 'The `nextCursor` of the page before.' },
  search: { description: 'Narrows `view=done` by name, phone or ticket.' },
  day: { format: 'date', description: "In the location's time zone." },
};

export function withNotes({ properties = {}, ...input }: JsonSchema): JsonSchema {
  const noted = Object.entries(properties).map(
    ([name, field]) => [name, { ...field, ...NOTES[name] }] as const,
  );
  return { ...input, properties: Object.fromEntries(noted) };
}
