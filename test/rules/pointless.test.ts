import { isPointless } from '@turnlark/rules/texts/pointless';
import { ENTRY_STATUSES } from '@turnlark/rules/types/entry';
import { expect, test } from 'vitest';

test.each([
  ['join', ['waiting', 'notified', 'confirmed']],
  ['booking', ['waiting', 'notified', 'confirmed']],
  ['ready', ['notified', 'confirmed']],
  ['close', ['waiting']],
  ['reminder', ['waiting']],
  ['followup', ['served']],
  ['link', ['waiting', 'notified', 'confirmed', 'serving']],
  ['notice', ENTRY_STATUSES],
  ['custom', ENTRY_STATUSES],
] as const)('a %s text is worth sending only to a guest who is %j', (kind, statuses) => {
  expect(ENTRY_STATUSES.filter((status) => !isPointless(kind, { status }))).toEqual(statuses);
});
